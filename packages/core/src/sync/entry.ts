import type { DiaryRecord, RecordKind } from '../records/record';

/** What an edit of a person descends from, so that changes to different fields can be combined. */
export interface Lineage {
  /** The ids of its ancestors that have no lineage: the first version, or an older app's. */
  origins: string[];
  /** For each field changed since, each writer's last counter. */
  edits: Record<string, Record<string, number>>;
}

/** One write. `writer` and `counter` are its id, so receiving it twice changes nothing. */
export interface Version {
  /** The database that it was written in. */
  writer: string;
  /** Rises with each write of that writer. */
  counter: number;
  updatedAt: string;
  /** Null for a deletion. */
  record: DiaryRecord | null;
  lineage?: Lineage;
}

export interface EntryName {
  kind: RecordKind;
  id: string;
  /** A shared food, which belongs to no account. */
  shared: boolean;
}

/** All that a device or the server knows of one record: what is stored, sent and merged. */
export interface Entry extends EntryName {
  /** Each writer's last counter. A write that is seen and is not in `versions` was replaced. */
  seen: Record<string, number>;
  /** The winner first, then the losers of a conflict. None once its person is deleted. */
  versions: Version[];
}

export function entryKey({ kind, id, shared }: EntryName): string {
  return `${shared ? 'shared' : kind}:${id}`;
}

export function personKey(id: string): string {
  return entryKey({ kind: 'person', id, shared: false });
}

export function nameOf(record: DiaryRecord): EntryName {
  return { kind: record.kind, id: record.id, shared: record.kind === 'food' && record.scope === 'shared' };
}

/** An id alone does not say whether its food is shared. The personal one comes first. */
export function possibleNames(kind: RecordKind, id: string): EntryName[] {
  return (kind === 'food' ? [false, true] : [false]).map((shared) => ({ kind, id, shared }));
}

export function emptyEntry({ kind, id, shared }: EntryName): Entry {
  return { kind, id, shared, seen: {}, versions: [] };
}

export type VersionName = Pick<Version, 'writer' | 'counter'>;

export function versionId({ writer, counter }: VersionName): string {
  return `${writer}:${counter}`;
}

export function lastSeen({ seen }: Entry, writer: string): number {
  return Object.hasOwn(seen, writer) ? (seen[writer] ?? 0) : 0;
}

export function hasSeen(entry: Entry, { writer, counter }: VersionName): boolean {
  return lastSeen(entry, writer) >= counter;
}

export function currentRecord(entry: Entry): DiaryRecord | null {
  return entry.versions[0]?.record ?? null;
}

export function isDeletedPerson(entry: Entry): boolean {
  return entry.kind === 'person' && entry.versions[0]?.record === null;
}

/** Whose meal, draft or plan it is. */
export function personOf({ record }: Version): string | null {
  return record?.kind === 'meal' || record?.kind === 'draft' || record?.kind === 'plan'
    ? record.personId
    : null;
}

export function personsOf(entries: readonly Entry[]): string[] {
  return [...new Set(entries.flatMap((entry) => entry.versions.flatMap((each) => personOf(each) ?? [])))];
}
