import { directItem } from '@carb-diary/core/counting/items';
import { everydayByRow, mealIn } from '@carb-diary/foods/logged-foods';
import { mealMatcher } from '@carb-diary/foods/search/meal-matcher';
import { testReplica } from '@carb-diary/replica/test/test-replica';
import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';

const BY_ROW = everydayByRow([
  { rows: ['row'], en: 'Pasta', fr: 'Pâtes', portions: [{ en: 'plate', fr: 'assiette' }] },
]);
const PASTA = {
  ...directItem('i', 0, 'Pasta'),
  kind: 'food',
  foodId: 'row',
  category: 'starch',
  basis: { ...sampleFood().nutrition, carbs: 0, fibre: 0 },
  measure: { kind: 'portion', size: 200, label: 'plate' },
  count: 1,
  served: 200,
  eaten: 200,
};
const meal = (id, name, fields = {}) => sampleMeal({ id, items: [directItem('i', 5, name)], ...fields });
const MEALS = [
  meal('pizza', 'Pizza', { type: 'dinner' }),
  meal('rice', 'Rice', { note: 'À l’école' }),
  meal('ice', 'Ice cream', { type: 'snack' }),
  meal('juice', 'Berry juice', { type: 'dinner', hypo: true }),
  sampleMeal({ id: 'pasta', type: 'breakfast', items: [PASTA] }),
];
const find = async (replica, text) =>
  (await replica.searchMeals('lea', mealMatcher(text, 'fr', BY_ROW), 9)).map(({ id }) => id);

test.each([
  ['pizzas', ['pizza']],
  ['a PIZ', ['pizza']],
  ['berries', ['juice']],
  ['ice', ['ice']],
  ['hypo', ['juice']],
  ['dinner', ['pizza']],
  ['déjeuner', ['rice']],
  ['petit déjeuner', ['pasta']],
  ['pâtes', ['pasta']],
  ['ecole rice', ['rice']],
  ['pizza rice', []],
  ['%', []],
])('the diary searched for %s', async (text, ids) => {
  const replica = await testReplica();
  await replica.write([samplePerson(), ...MEALS].map((put) => ({ put })));
  expect(await find(replica, text)).toEqual(ids);
});

test('a search reaches the oldest meal of many, and follows a change', async () => {
  const replica = await testReplica();
  const newer = Array.from({ length: 600 }, (_, i) => meal(`m${i}`, 'Rice'));
  await replica.write(
    [samplePerson(), ...newer, meal('old', 'Pizza', { day: '2020-01-01' })].map((put) => ({ put })),
  );
  expect(await find(replica, 'pizza')).toEqual(['old']);
  await replica.write([{ put: meal('new', 'Pizza') }]);
  expect(await find(replica, 'pizza')).toEqual(['new', 'old']);
});

test("an everyday food and its portion are shown in the app's language", () => {
  expect(mealIn('fr', MEALS[4], BY_ROW).items).toEqual([
    { ...PASTA, name: 'Pâtes', measure: { ...PASTA.measure, label: 'assiette' } },
  ]);
});
