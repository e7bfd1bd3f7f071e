import { carbsIn } from '@carb-diary/core/counting/carbs';
import { foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { portionMeasure, UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import { recipeNutrition, unsettledIngredients } from '@carb-diary/core/counting/recipe';
import { sampleFood, sampleNutrition } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { currentRecipes } from './current-recipes';

const flour = (carbs, fields = {}) =>
  sampleFood({ id: 'flour', nutrition: sampleNutrition({ carbs }), ...fields });

/** 100 g of the food makes 200 g of the dish. */
function dish(id, of, quantity = { measure: UNIT_MEASURE, count: 100 }) {
  const ingredients = [foodItem('i', snapshotOf(of), quantity, false)];
  return sampleFood({
    id,
    recipe: { ingredients },
    nutrition: recipeNutrition(ingredients, { per: 200, unit: 'g' }, () => null),
  });
}

const per100 = (records) =>
  currentRecipes(records, () => null).records.map(({ nutrition }) => carbsIn(nutrition, 100, false));

test('correcting a food corrects the recipes made of it, and those made of them', () => {
  const sauce = dish('sauce', flour(6));
  expect(per100([dish('gratin', sauce), sauce, flour(60)])).toEqual([15, 30, 60]);
});

test("a table food's correction counts too", () => {
  const correction = flour(60, { overrides: 'usda-20081' });
  expect(per100([dish('sauce', flour(6, { id: 'usda-20081' })), correction])[0]).toBe(30);
});

test('a recipe keeps its figures when an ingredient is gone, or is the recipe itself', () => {
  expect(per100([dish('sauce', flour(60))])).toEqual([30]);
  expect(per100([dish('flour', flour(60))])).toEqual([30]);
});

test('a deleted food keeps its last figure, on this device and, once stored, on the others', () => {
  const cake = dish('cake', flour(6));
  const { lastSeen } = currentRecipes([cake, flour(60)], () => null);
  const { records, toStore } = currentRecipes([cake], () => null, lastSeen);
  expect(records[0].nutrition.carbs).toBe(60);
  expect(per100(toStore)).toEqual([30]);

  const editedElsewhere = { ...dish('cake', flour(70)), updatedAt: '2030-01-01T00:00:00.000Z' };
  expect(currentRecipes([editedElsewhere], () => null, lastSeen)).toMatchObject({
    records: [{ nutrition: { carbs: 70 } }],
    toStore: [],
  });
});

test('a shared food that was corrected and deleted while the device was away counts as corrected', () => {
  const cake = dish('cake', flour(6));
  const { lastSeen } = currentRecipes([cake, flour(6, { scope: 'shared' })], () => null);
  const deleted = flour(60, { scope: 'shared', hidden: true });
  const { records, toStore } = currentRecipes([cake, deleted], () => null, lastSeen);
  expect(records[0].nutrition.carbs).toBe(60);
  expect(per100(toStore)).toEqual([30]);
  expect(currentRecipes([...toStore, deleted], () => null).toStore).toEqual([]);
});

test('a recipe follows a restored food, and the correction again after an undo', () => {
  const table = (id) => (id === 'usda-1' ? flour(20, { id, scope: 'table' }) : null);
  const correction = flour(82, { overrides: 'usda-1' });
  const cake = dish('cake', correction);
  const { toStore } = currentRecipes([cake], table, currentRecipes([cake, correction], table).lastSeen);
  expect(per100(toStore)).toEqual([10]);
  expect(per100([...toStore, correction])[0]).toBe(41);
});

test('a resized portion is recounted', () => {
  const capful = { id: 'capful', label: 'capful', size: 10 };
  const squash = dish('squash', flour(60), { measure: portionMeasure(capful), count: 10 });
  expect(per100([squash, flour(60, { portions: [{ ...capful, size: 30 }] })])[0]).toBe(90);
});

test('a food in another unit unsettles its recipes, and those made of them', () => {
  const sauce = dish('sauce', flour(60));
  const liquid = flour(60, { nutrition: sampleNutrition({ unit: 'ml' }) });
  const { records } = currentRecipes([dish('gratin', sauce), sauce, liquid], () => null);
  expect(records.map((food) => unsettledIngredients(food).length)).toEqual([1, 1, 0]);
});

test('recipes that hold each other keep their figures', () => {
  expect(per100([dish('a', flour(60, { id: 'b' })), dish('b', flour(20, { id: 'a' }))])).toEqual([30, 10]);
});
