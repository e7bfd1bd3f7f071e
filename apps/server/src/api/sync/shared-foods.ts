import type { FoodRecord } from '@carb-diary/core/records/food';
import type { Unstamped } from '@carb-diary/core/records/record';
import { currentRecord, emptyEntry, entryKey, type EntryName } from '@carb-diary/core/sync/entry';
import { versionsShown, written } from '@carb-diary/core/sync/write';
import { randomUUID } from 'node:crypto';
import { entryRefusal } from './checks';
import { commitPlan } from './commit';
import { entriesOf } from './record-backup';
import { ROWS_PER_COMMIT, SHARED_OWNER, type RecordStore } from './record-store';

// For the command line, which reaches the store with no device in between.

export async function listSharedFoods(store: RecordStore): Promise<FoodRecord[]> {
  const foods = new Map<string, FoodRecord>();
  for await (const entry of entriesOf(store, SHARED_OWNER)) {
    const record = currentRecord(entry);
    if (record?.kind === 'food') foods.set(entry.id, record);
    else foods.delete(entry.id);
  }
  return [...foods.values()];
}

function sharedName({ id }: { id: string }): EntryName {
  return { kind: 'food', id, shared: true };
}

/** Adds foods, or replaces those that have their ids. One invalid food throws before any is saved. */
export async function saveSharedFoods(
  store: RecordStore,
  foods: readonly Unstamped<FoodRecord>[],
): Promise<void> {
  const pen = { writer: randomUUID(), counter: 1, now: Date.now(), random: Math.random };
  const unique = [...new Map(foods.map((food) => [food.id, { ...food, scope: 'shared' as const }])).values()];
  for (const food of unique) {
    const refusal = entryRefusal(written(emptyEntry(sharedName(food)), food, [], pen).entry);
    if (refusal) throw new Error(`The food ${food.id} cannot be shared: ${JSON.stringify(refusal)}`);
  }
  for (let start = 0; start < unique.length; start += ROWS_PER_COMMIT) {
    const some = unique.slice(start, start + ROWS_PER_COMMIT);
    await commitPlan(store, SHARED_OWNER, async (head) => {
      const rows = await store.get(SHARED_OWNER, some.map(sharedName).map(entryKey));
      const stored = new Map(rows.map(({ entry }) => [entry.id, entry]));
      const entries = some.map((food) => {
        const entry = stored.get(food.id) ?? emptyEntry(sharedName(food));
        return written(entry, food, versionsShown(entry), pen).entry;
      });
      return { change: { head, entries }, result: null };
    });
  }
}
