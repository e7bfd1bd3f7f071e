import type { Day } from '@carb-diary/core/records/days';
import type { Meal } from '@carb-diary/core/records/meal';
import type { Person } from '@carb-diary/core/records/person';
import type { DiaryRecord, RecordKind, RecordOf } from '@carb-diary/core/records/record';

export type StoreWrite = { restore: DiaryRecord } | { remove: { kind: RecordKind; id: string } };

/** What export and import need of the device's database. The replica is one. */
export interface RecordStore {
  persons(): Promise<Person[]>;
  meals(personId: string, from: Day, to: Day): Promise<Meal[]>;
  page<Kind extends RecordKind>(kind: Kind, afterId: string | null, limit: number): Promise<RecordOf<Kind>[]>;
  lookup<Kind extends RecordKind>(
    kind: Kind,
    ids: readonly string[],
  ): Promise<Map<string, RecordOf<Kind> | 'removed'>>;
  write(writes: readonly StoreWrite[]): Promise<void>;
  localValue(key: string): Promise<unknown>;
  setLocalValue(key: string, value: unknown): Promise<void>;
}

/** The live record, `removed`, or undefined for an id that the diary never held. */
export type Held = DiaryRecord | 'removed' | undefined;

export type RecordKey = Pick<DiaryRecord, 'kind' | 'id'>;

/** What the diary holds under each key, with one query for each kind. */
export async function lookUp(
  store: RecordStore,
  keys: readonly RecordKey[],
): Promise<(key: RecordKey) => Held> {
  const found = new Map<RecordKind, Map<string, Held>>();
  for (const kind of new Set(keys.map((key) => key.kind))) {
    const ids = keys.filter((key) => key.kind === kind).map((key) => key.id);
    found.set(kind, await store.lookup(kind, ids));
  }
  return ({ kind, id }) => found.get(kind)?.get(id);
}

export function isLive(held: Held): held is DiaryRecord {
  return typeof held === 'object';
}

const PAGE = 100;

/** Visits every record of a kind, a page at a time, and lets the screen draw between pages. */
export async function pagesOf<Kind extends RecordKind>(
  store: Pick<RecordStore, 'page'>,
  kind: Kind,
  visit: (page: RecordOf<Kind>[]) => void | Promise<void>,
): Promise<void> {
  let page = await store.page(kind, null, PAGE);
  while (page.length > 0) {
    await visit(page);
    await new Promise((resume) => setTimeout(resume, 0));
    page = await store.page(kind, page.at(-1)?.id ?? null, PAGE);
  }
}
