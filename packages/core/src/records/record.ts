import type { FoodRecord } from './food';
import type { Draft, Meal } from './meal';
import type { Person } from './person';
import type { Plan } from './plan';

/** Raised when older apps would misread a record. Adding a field does not: they keep it untouched. */
export const RECORD_FORMAT = 1;

export interface RecordStamp {
  format: number;
  /** ISO instant, set by the replica on every write. */
  updatedAt: string;
}

/** What a device stores and syncs. Each is written whole, under an id made on the device. */
export type DiaryRecord = Person | FoodRecord | Meal | Draft | Plan;
export type RecordKind = DiaryRecord['kind'];
export type RecordOf<Kind extends RecordKind> = Extract<DiaryRecord, { kind: Kind }>;

export const RECORD_KINDS = ['person', 'food', 'meal', 'draft', 'plan'] as const satisfies RecordKind[];

/**
 * Of two rival versions of these the later wins, with no question, since neither was eaten. Older apps
 * depend on it for plans: they would offer a conflict of any kind, even one that they cannot show.
 */
export function keepsOneVersion(kind: RecordKind): boolean {
  return kind === 'draft' || kind === 'plan';
}

/** A record on its way to the replica. An edit keeps the stamp of the version it was made on. */
export type Unstamped<R extends DiaryRecord> = R extends unknown
  ? Omit<R, keyof RecordStamp> & Partial<RecordStamp>
  : never;

export interface RecordProblem {
  /** The field at fault, such as `items[2].carbs`. */
  path: string;
  /** The rule that it breaks. It never quotes the value, which may be health data. */
  rule: string;
}

/** Core does no I/O, so whoever calls it supplies the source of ids. */
export type NewId = () => string;
