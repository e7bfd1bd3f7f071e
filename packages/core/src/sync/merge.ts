import { keepsOneVersion } from '../records/record';
import { hasSeen, lastSeen, personOf, versionId, type Entry, type Version } from './entry';

function latestFirst(a: Version, b: Version): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt < b.updatedAt ? 1 : -1;
  if (a.writer !== b.writer) return a.writer < b.writer ? 1 : -1;
  return b.counter - a.counter;
}

function holds({ versions }: Entry, { writer, counter }: Version): boolean {
  return versions.some((each) => each.writer === writer && each.counter === counter);
}

/**
 * The one merge rule, for devices and the server. A version goes only when the other side has seen
 * and replaced it, so neither order, repetition nor a wrong clock can lose one. Clocks only rank
 * the versions that remain.
 */
export function mergeEntries(a: Entry, b: Entry): Entry {
  const seen = { ...a.seen };
  for (const [writer, counter] of Object.entries(b.seen)) {
    seen[writer] = Math.max(counter, lastSeen(a, writer));
  }
  const deletions =
    a.kind === 'person' ? [...a.versions, ...b.versions].filter(({ record }) => record === null) : [];
  const remaining = [
    ...a.versions.filter((version) => holds(b, version) || !hasSeen(b, version)),
    ...b.versions.filter((version) => !hasSeen(a, version)),
  ];
  // Deleting a person is final.
  const versions = (deletions.length > 0 ? deletions : remaining).sort(latestFirst);
  const single = deletions.length > 0 || keepsOneVersion(a.kind);
  return {
    kind: a.kind,
    id: a.id,
    shared: a.shared,
    seen,
    versions: single ? versions.slice(0, 1) : versions,
  };
}

export function sameEntry(a: Entry, b: Entry): boolean {
  const writers = Object.keys(a.seen);
  return (
    writers.length === Object.keys(b.seen).length &&
    writers.every((writer) => lastSeen(a, writer) === lastSeen(b, writer)) &&
    a.versions.length === b.versions.length &&
    a.versions.every((version) => holds(b, version))
  );
}

/** The entry after a write that replaces some of its versions. The others stay as a conflict. */
export function withVersion(entry: Entry, version: Version, replaced: readonly Version[]): Entry {
  const gone = new Set(replaced.map(versionId));
  return {
    ...entry,
    seen: { ...entry.seen, [version.writer]: version.counter },
    versions: [version, ...entry.versions.filter((each) => !gone.has(versionId(each)))].sort(latestFirst),
  };
}

/** Erases the content of deleted persons. It stays seen, so no late copy brings it back. */
export function withoutPersons(entry: Entry, personIds: ReadonlySet<string>): Entry {
  const versions = entry.versions.filter((version) => !personIds.has(personOf(version) ?? ''));
  return versions.length === entry.versions.length ? entry : { ...entry, versions };
}

function content({ record }: Version): string {
  return JSON.stringify(record && { ...record, updatedAt: undefined });
}

export function sameContent(a: Version, b: Version): boolean {
  return a === b || content(a) === content(b);
}

/** More than one is a conflict. Two devices that made the same change have nothing to settle. */
export function distinctVersions({ versions }: Entry): Version[] {
  return versions.filter(
    (version, index) => versions.findIndex((each) => sameContent(each, version)) === index,
  );
}
