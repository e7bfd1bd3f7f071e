import type { Meal } from '@carb-diary/core/records/meal';
import { IN_LIST, insertRows, type Database, type Transaction } from './database';
import { applyWrites, type Author } from './local-writes';

export interface StrandedGroup {
  personId: string;
  /** Null when this device no longer knew the person. */
  personName: string | null;
  /** In the order eaten. To export them, write these to a file and then discard them. */
  meals: Meal[];
}

/** Unsent meals of persons deleted on another device. They change under the topic `sync`. */
export interface StrandedMeals {
  list(): Promise<StrandedGroup[]>;
  /** Takes over those of another diary. */
  add(groups: readonly StrandedGroup[]): Promise<void>;
  move(group: StrandedGroup, toPersonId: string): Promise<void>;
  discard(group: StrandedGroup): Promise<void>;
}

async function forget({ sql, topics }: Transaction, { meals }: StrandedGroup): Promise<void> {
  await sql.run(`DELETE FROM stranded_meals WHERE id ${IN_LIST}`, [
    JSON.stringify(meals.map(({ id }) => id)),
  ]);
  topics.add('sync');
}

export function openStrandedMeals(database: Database, author: Author): StrandedMeals {
  return {
    list: () =>
      database.read(async (sql) => {
        const rows = await sql.all<{ person_name: string | null; body: string }>(
          `SELECT person_name, body FROM stranded_meals ORDER BY json_extract(body, '$.eatenAt'), id`,
        );
        const groups = new Map<string, StrandedGroup>();
        for (const { person_name: personName, body } of rows) {
          const meal = JSON.parse(body) as Meal;
          const group = groups.get(meal.personId) ?? { personId: meal.personId, personName, meals: [] };
          group.meals.push(meal);
          groups.set(meal.personId, group);
        }
        return [...groups.values()];
      }),

    add: (groups) =>
      database.transact(async ({ sql, topics }) => {
        const rows = groups.flatMap(({ personName, meals }) =>
          meals.map((meal) => [meal.id, personName, JSON.stringify(meal)]),
        );
        await insertRows(sql, 'INSERT OR REPLACE INTO stranded_meals', rows);
        topics.add('sync');
      }),

    move: (group, personId) =>
      database.transact(async (tx) => {
        const writes = group.meals.map((meal) => ({ put: { ...meal, personId } }));
        await applyWrites(tx, writes, author);
        await forget(tx, group);
      }),

    discard: (group) => database.transact((tx) => forget(tx, group)),
  };
}
