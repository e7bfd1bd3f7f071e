import { directItem, foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import { momentAt } from '@carb-diary/core/records/days';
import { recordProblem } from '@carb-diary/core/records/record-schemas';
import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { memoryStore, openServer } from './server';
import { openPhone, syncInTurn } from './test/phone';

const chosen = (typed, grams = 10) => ({ ...directItem(`item-${grams}`, grams), typed });
const guessed = {
  ...foodItem('guess', snapshotOf(sampleFood()), { measure: UNIT_MEASURE, count: 5 }, false),
  leeway: 0.5,
};
const meal = (id, day, items) => sampleMeal({ id, items, ...momentAt(day, '12:00', 0) });

test('the other phone finds the last choice for each set of words, however old it is', async () => {
  const server = await openServer(await memoryStore());
  const [mum, dad] = [await openPhone(server, 'family'), await openPhone(server, 'family')];
  const items = [chosen(':school lunch', 60), guessed];
  const records = [
    samplePerson(),
    meal('snack', '2021-01-04', [chosen(':nana cak', 25)]),
    meal('outdated', '2022-01-04', [chosen(':school lunch', 40)]),
    meal('lunch', '2023-01-04', items),
    meal('no-choice', '2024-01-04', [directItem('plain', 5)]),
    meal('recent', '2025-06-04', [chosen(':school lunch', 70)]),
  ];
  for (const record of records) await mum.put(record);
  await syncInTurn(mum, dad);

  expect(await dad.mealsWithChoices('lea', '2025-06-04', 9)).toMatchObject([
    { id: 'lunch', items },
    { id: 'snack' },
  ]);
  expect(await dad.mealsWithChoices('tom', '2025-06-04', 9)).toEqual([]);
});

test.each([
  [chosen(7), 'typed'],
  [chosen('a'.repeat(5000)), 'typed'],
  [{ ...guessed, leeway: -1 }, 'leeway'],
])('a bad value is refused: %#', (item, field) => {
  expect(recordProblem(meal('bad', '2025-06-04', [item]))).toMatchObject({ path: `items[0].${field}` });
});
