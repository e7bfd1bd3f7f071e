import { hasSeen, personOf } from '@carb-diary/core/sync/entry';
import { withoutPersons } from '@carb-diary/core/sync/merge';
import { insertRows, type Transaction } from './database';
import { ALL_RECORDS, Slots, UNSENT_RECORDS } from './slots';
import type { SqlValue } from './sql-driver';

const STRAND = 'INSERT OR REPLACE INTO stranded_meals';
const ERASED = `person_id = NULL, day = NULL, eaten_at = NULL, carbs = NULL, words = NULL, body = NULL,
  planned_day = NULL, versions = '[]'`;

/** Sets aside all of a person's meals for the user to move, export or discard. */
export function strandMeals({ sql }: Transaction, personId: string, name: string): Promise<void> {
  const meals = 'SELECT id, ?, body FROM records WHERE person_id = ? AND day IS NOT NULL';
  return sql.run(`${STRAND} ${meals}`, [name, personId]);
}

/**
 * Erases a deleted person's meals, drafts and plans. The server does the same, so none needs sending.
 * `elsewhere` is given when another device deleted them: unsent meals are then set aside.
 */
export async function erasePerson(
  tx: Transaction,
  personId: string,
  elsewhere: { name: string | null } | null,
): Promise<void> {
  const gone = new Set([personId]);
  const slots = new Slots(tx);
  const stranded: SqlValue[][] = [];
  const delicate = [
    ...(await slots.select(`${ALL_RECORDS} WHERE conflicted = 1 AND turn IS NULL`)),
    ...(await slots.select(`${UNSENT_RECORDS} WHERE o.kind IN ('meal', 'draft', 'plan')`)),
  ];
  for (const { entry, unsent } of delicate) {
    const kept = withoutPersons(entry, gone);
    const base = unsent && withoutPersons(unsent.base, gone);
    if (kept === entry && base === (unsent?.base ?? null)) continue;
    slots.set({ entry: kept, unsent: unsent && base && { turn: unsent.turn, base, refusal: null } });
    const meal = entry.versions.find((each) => personOf(each) === personId && base && !hasSeen(base, each));
    if (elsewhere && meal && entry.kind === 'meal') {
      stranded.push([entry.id, elsewhere.name, JSON.stringify(meal.record)]);
    }
  }
  await slots.save();
  await insertRows(tx.sql, STRAND, stranded);
  await tx.sql.run(`UPDATE records SET ${ERASED} WHERE person_id = ? AND day IS NOT NULL`, [personId]);
  await tx.sql.run(`UPDATE records SET ${ERASED} WHERE person_id = ? AND kind = 'draft'`, [personId]);
  await tx.sql.run(`UPDATE records SET ${ERASED} WHERE person_id = ? AND planned_day IS NOT NULL`, [
    personId,
  ]);
  tx.topics.add('meal').add('draft').add('plan').add('sync');
}
