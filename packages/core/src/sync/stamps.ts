import type { DiaryRecord, Unstamped } from '../records/record';
import { isDeletedPerson, type Entry, type Version } from './entry';

// An editor may stay open long after its version was replaced, and names it only by its `updatedAt`.
// So a device remembers a little of the last versions that it has held.

const STAMPS_KEPT = 50;

/** A person's is the whole version. The first release kept only `writer` and `updatedAt`. */
export interface Stamp
  extends Pick<Version, 'writer' | 'updatedAt'>, Partial<Omit<Version, 'writer' | 'updatedAt'>> {
  /** Of a meal that was in a conflict, and so may leave, or that shares its millisecond with another version. */
  itemIds?: string[];
}

function itemIdsOf(record: Unstamped<DiaryRecord> | null | undefined): string[] | undefined {
  return record?.kind === 'meal' ? record.items.map(({ id }) => id) : undefined;
}

/** The stamps to keep once an entry has changed. */
export function stampsAfter(stamps: readonly Stamp[], before: Entry, after: Entry): Stamp[] {
  if (after.kind === 'draft') return [];
  // A deleted person's earlier versions are erased with the rest.
  if (isDeletedPerson(after)) return after.versions;
  // The outgoing versions are noted again, since less may have been noted when they came.
  const versions = [...before.versions, ...after.versions];
  const noted = versions.map((version): Stamp => {
    if (after.kind === 'person') return version;
    const { writer, counter, updatedAt, record } = version;
    const isShared = [...stamps, ...versions].some(
      (each) => each.updatedAt === updatedAt && each.writer !== writer,
    );
    return {
      writer,
      counter,
      updatedAt,
      itemIds: isShared || before.versions.length > 1 ? itemIdsOf(record) : undefined,
    };
  });
  const byName = new Map([...stamps, ...noted].map((stamp) => [stamp.writer + stamp.updatedAt, stamp]));
  return [...byName.values()].slice(-STAMPS_KEPT);
}

/**
 * The stamps of the versions that an edit may have been made on. Of two meals saved in one millisecond,
 * one is ruled out when the edit holds an item that only the other has.
 */
export function stampsNamedBy(edit: Unstamped<DiaryRecord>, stamps: readonly Stamp[]): Stamp[] {
  const named = stamps.filter(({ updatedAt }) => updatedAt === edit.updatedAt);
  const inherited = (itemIdsOf(edit) ?? []).filter((id) =>
    named.some(({ itemIds }) => itemIds?.includes(id)),
  );
  const possible = named.filter(({ itemIds }) => !itemIds || inherited.every((id) => itemIds.includes(id)));
  return possible.length > 0 ? possible : named;
}
