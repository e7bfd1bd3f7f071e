import type { Day } from '@carb-diary/core/records/days';
import type { FoodRecord } from '@carb-diary/core/records/food';
import type { Draft, Meal, MealTerms } from '@carb-diary/core/records/meal';
import type { Person } from '@carb-diary/core/records/person';
import type { Plan } from '@carb-diary/core/records/plan';
import type { DiaryRecord, RecordKind, RecordOf, Unstamped } from '@carb-diary/core/records/record';

export type Write =
  /** A `yielding` edit is stamped just after the version it was made on, so that any rival edit wins. */
  | { put: Unstamped<DiaryRecord>; yielding?: boolean }
  /** From a backup: it keeps its `updatedAt` if its id is new here, and else edits what is held. */
  | { restore: DiaryRecord }
  | { remove: { kind: RecordKind; id: string } };

export interface DayTotal {
  day: Day;
  carbs: number;
}

/** `sync` stands for the outbox, the conflicts and the progress of syncing. */
export type ReplicaTopic = RecordKind | 'sync';

/** One account's records on this device. Screens read and write nothing else. */
export interface Replica {
  /**
   * Stamps, validates and commits the records with their outbox entries, all or none. Removing a
   * person removes their meals, drafts and plans. Putting a removed meal or food back undoes its removal.
   * Rejects with a `ReplicaError`.
   */
  write(writes: readonly Write[]): Promise<void>;
  get<Kind extends RecordKind>(kind: Kind, id: string): Promise<RecordOf<Kind> | null>;
  /** An edit's own id, unless the version that it was made on has since become a meal of its own. */
  editedMealId(id: string, madeOn: string): Promise<string>;
  /** An id that this device has never held is absent from the map. */
  lookup<Kind extends RecordKind>(
    kind: Kind,
    ids: readonly string[],
  ): Promise<Map<string, RecordOf<Kind> | 'removed'>>;
  /** Oldest first, without those who were merged into another. */
  persons(): Promise<Person[]>;
  /** Those who were merged too. */
  everyPerson(): Promise<Person[]>;
  /** Personal and shared. */
  foods(): Promise<FoodRecord[]>;
  /** Every device's, newest first. */
  drafts(personId: string): Promise<Draft[]>;
  /** Both days included, in order, those that have become meals too. */
  plans(personId: string, from: Day, to: Day): Promise<Plan[]>;
  /** Both days included, in the order eaten. */
  meals(personId: string, from: Day, to: Day): Promise<Meal[]>;
  /** Newest first. */
  recentMeals(personId: string, limit: number): Promise<Meal[]>;
  /** Newest first: for each of the typed words that an item was chosen for, the last meal before a day to hold it. */
  mealsWithChoices(personId: string, before: Day, limit: number): Promise<Meal[]>;
  /** Newest first: the meals that match. */
  searchMeals(personId: string, matches: (meal: MealTerms) => boolean, limit: number): Promise<Meal[]>;
  countMeals(personId: string): Promise<number>;
  /** In order, and only the days that have a meal. */
  dayTotals(personId: string, from: Day, to: Day): Promise<DayTotal[]>;
  /** Every record of a kind, a page at a time, in order of id. */
  page<Kind extends RecordKind>(kind: Kind, afterId: string | null, limit: number): Promise<RecordOf<Kind>[]>;
  /** A JSON value that stays on this device and is erased with the account's data. Null when absent. */
  localValue(key: string): Promise<unknown>;
  setLocalValue(key: string, value: unknown): Promise<void>;
  /** Called after each commit, local or pulled. Returns the way to stop listening. */
  subscribe(listener: (topics: ReadonlySet<ReplicaTopic>) => void): () => void;
}
