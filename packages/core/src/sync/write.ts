import { keepsOneVersion, RECORD_FORMAT, type DiaryRecord, type Unstamped } from '../records/record';
import { currentRecord, lastSeen, type Entry, type Version } from './entry';
import { sameContent, withVersion } from './merge';
import { withLineage } from './person-fields';
import type { Stamp } from './stamps';

/** Who writes, and when. */
export interface Pen {
  writer: string;
  /** Above any that this writer has used. */
  counter: number;
  /** Milliseconds, by a clock that may be wrong. */
  now: number;
  random: () => number;
}

const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');
const SPREAD_MS = 60_000;

/** Later than every version known, whatever the clock says. */
function nextStamp({ versions: [winner] }: Entry, madeOn: string | undefined, pen: Pen): string {
  const latest = Math.max(Date.parse(winner?.updatedAt ?? '') || 0, Date.parse(madeOn ?? '') || 0);
  // An edit names its version by its stamp, so two slow clocks must not both choose "just after".
  const spread = winner && winner.writer !== pen.writer ? Math.floor(pen.random() * SPREAD_MS) : 0;
  return new Date(Math.min(pen.now > latest ? pen.now : latest + 1 + spread, LAST_INSTANT)).toISOString();
}

/** The winner, with any that say the same: what the user sees. A conflict's losers are left. */
export function versionsShown({ versions }: Entry): Version[] {
  const [winner] = versions;
  return winner ? versions.filter((version) => sameContent(version, winner)) : [];
}

/**
 * For an edit of a person that was made on a version which has been replaced since: that version.
 * The edit then replaces nothing, and is combined with what came meanwhile. Null for any other write.
 */
export function outdatedParents(
  { versions }: Entry,
  madeOn: string | undefined,
  held: readonly Stamp[],
): Version[] | null {
  if (versions.some(({ updatedAt }) => updatedAt === madeOn)) return null;
  const parents = held.filter((each): each is Version => 'record' in each && each.updatedAt === madeOn);
  const [first] = parents;
  if (!first) return null;
  return parents.every((each) => sameContent(each, first)) ? parents : [];
}

/**
 * The versions that a write replaces: the one it was made on or, when that is gone, this writer's
 * own write since. Another writer's version that it was not made on is never among them. So when
 * `held` shows that two writers used the same millisecond, both stay, as a conflict.
 */
export function versionsReplaced(
  entry: Entry,
  madeOn: string | undefined,
  writer: string,
  held: readonly Stamp[],
): Version[] {
  const { kind, versions } = entry;
  if (keepsOneVersion(kind)) return versions;
  const named = versions.filter(({ updatedAt }) => updatedAt === madeOn);
  const [first] = named;
  const isCertain =
    first !== undefined &&
    named.every((each) => sameContent(each, first)) &&
    held.every((stamp) => stamp.updatedAt !== madeOn || named.some((each) => each.writer === stamp.writer));
  const base = isCertain
    ? first
    : versions.find((each) => each.writer === writer && each.updatedAt > (madeOn ?? ''));
  return versions.filter(
    (each) => (base !== undefined && sameContent(each, base)) || (madeOn === undefined && !each.record),
  );
}

type OptionalField<R> = R extends unknown
  ? { [K in keyof R]-?: undefined extends R[K] ? K : never }[keyof R]
  : never;

/** Leaving out one of these removes it. Any other field that a write lacks is a newer app's. */
const OPTIONAL_FIELDS: Record<OptionalField<DiaryRecord>, true> = {
  density: true,
  refusePercent: true,
  tableName: true,
  listedAs: true,
  published: true,
  importId: true,
  unsorted: true,
  region: true,
  birthYear: true,
};

function newerFields(old: object, record: object): object {
  return Object.fromEntries(
    Object.entries(old).filter(([field]) => !(field in record) && !(field in OPTIONAL_FIELDS)),
  );
}

/** The entry after a write, or after a deletion when `content` is null, with the version written. */
export function written(
  entry: Entry,
  content: Unstamped<DiaryRecord> | null,
  replaced: readonly Version[],
  pen: Pen,
  parents = replaced,
): { entry: Entry; version: Version } {
  const updatedAt = nextStamp(entry, content?.updatedAt, pen);
  const stamped = content && { ...content, format: RECORD_FORMAT, updatedAt };
  // From the winner too: the version that an editor had open may have been replaced since.
  const before = { ...currentRecord(entry), ...replaced[0]?.record };
  const record = stamped && { ...stamped, ...newerFields(before, stamped) };
  const counter = Math.max(pen.counter, lastSeen(entry, pen.writer) + 1);
  const version = withLineage({ writer: pen.writer, counter, updatedAt, record }, parents);
  return { entry: withVersion(entry, version, replaced), version };
}
