import { directItem, foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { portionMeasure } from '@carb-diary/core/counting/measures';
import { bundledTables } from '@carb-diary/foods/bundled';
import { createCatalog } from '@carb-diary/foods/catalog';
import { everydayByRow, mealIn } from '@carb-diary/foods/logged-foods';
import { findMeals } from '@carb-diary/foods/search/meal-matcher';
import { openTables } from '@carb-diary/foods/tables/tables';
import { testReplica } from '@carb-diary/replica/test/test-replica';
import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';

const BY_ROW = everydayByRow(bundledTables.everyday);
const catalogs = Object.fromEntries(
  ['en', 'fr'].map((language) => [language, createCatalog(openTables(bundledTables, [], language))]),
);
/** The first result for a name, logged in English. */
function logged(name) {
  const food = catalogs.en.get(catalogs.en.search({ text: name })[0]);
  return foodItem('i', snapshotOf(food), { measure: portionMeasure(food.portions[0]), count: 1 }, false);
}
const meal = (id, name, fields = {}) => sampleMeal({ id, items: [directItem('i', 5, name)], ...fields });
const MEALS = [
  meal('pizza', 'Pizza', { type: 'dinner' }),
  meal('rice', 'Rice', { note: 'À l’école' }),
  meal('ice', 'Ice cream', { type: 'snack' }),
  meal('juice', 'Berry juice', { type: 'dinner', hypo: true }),
  sampleMeal({ id: 'pasta', type: 'breakfast', items: [logged('cooked pasta')] }),
  sampleMeal({ id: 'potato', type: 'snack', items: [logged('boiled potato')] }),
  meal('yogurt', 'Yogurt with cornflakes', { type: 'snack' }),
  meal('row', 'Cheese, caraway', { type: 'snack' }),
];
async function find(replica, text, language = 'fr') {
  const diaryWords = { language, byRow: BY_ROW, shelves: catalogs[language].shelves() };
  const meals = await findMeals(text, diaryWords, (matches) => replica.searchMeals('lea', matches, 9));
  return meals.map(({ id }) => id);
}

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
  ['patates', ['potato']],
  ['fromage', ['row']],
  ['une part de pizza', ['pizza']],
  ['spuds', ['potato'], 'en'],
  ['yoghurt', ['yogurt'], 'en'],
  ['a bowl of homemade rice', ['rice'], 'en'],
  ['corn flakes', ['yogurt'], 'en'],
  ['yogrut', ['yogurt'], 'en'],
])('the diary searched for %s', async (text, ids, language = 'fr') => {
  const replica = await testReplica();
  await replica.write([samplePerson(), ...MEALS].map((put) => ({ put })));
  expect(await find(replica, text, language)).toEqual(ids);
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
  const [potato] = MEALS[5].items;
  expect(mealIn('fr', MEALS[5], BY_ROW).items).toEqual([
    {
      ...potato,
      name: catalogs.fr.get(potato.foodId).name,
      measure: { ...potato.measure, label: 'moyenne' },
    },
  ]);
});
