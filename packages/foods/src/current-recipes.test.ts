import { carbsIn } from '@carb-diary/core/counting/carbs';
import { foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import { recipeNutrition } from '@carb-diary/core/counting/recipe';
import { sampleFood, sampleNutrition } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { withCurrentRecipes } from './current-recipes';

const flour = (carbs, fields = {}) =>
  sampleFood({ id: 'flour', nutrition: sampleNutrition({ carbs }), ...fields });

/** 100 g of the food makes 200 g of the dish. */
function dish(id, of) {
  const ingredients = [foodItem('i', snapshotOf(of), { measure: UNIT_MEASURE, count: 100 }, false)];
  return sampleFood({
    id,
    recipe: { ingredients },
    nutrition: recipeNutrition(ingredients, { per: 200, unit: 'g' }, () => null),
  });
}

const per100 = (records) =>
  withCurrentRecipes(records).map(({ nutrition }) => carbsIn(nutrition, 100, false));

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
