import { sampleFood, sampleNutrition } from '@carb-diary/samples/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foodFromRecipe, recipeFormSchema, recipeFormValues } from '../forms/recipe-form';
import { recordProblem } from '../records/record-schemas';
import { carbsIn, isUnconverted, totalCarbs } from './carbs';
import { directItem, foodItem, recounted, snapshotOf, withShareEaten } from './items';
import { UNIT_MEASURE } from './measures';
import { ingredientsOf, recipeNutrition } from './recipe';

const food = (figures) => sampleFood({ nutrition: sampleNutrition(figures) });
const item = (of, count) => foodItem('item', snapshotOf(of), { measure: UNIT_MEASURE, count }, false);
const pasta = food({ carbs: 70, kcal: 350, fibre: 3 });
const form = (typed) => ({
  name: 'Pasta',
  ingredients: [item(pasta, 200)],
  weight: '',
  servings: '',
  ...typed,
});

function save(typed, foodOf = () => pasta) {
  const values = recipeFormSchema.validateSync(form(typed));
  const record = sampleFood(foodFromRecipe(values, { id: 'dish', scope: 'personal' }, foodOf, 'en'));
  expect(recordProblem(record)).toBeNull();
  expect(recipeFormValues(record, 'en')).toEqual(values);
  return record;
}

test('200 g of dry pasta at 70, cooked to 500 g: 150 g count 42', () => {
  const { nutrition } = save({ weight: '500' });
  expect(carbsIn(nutrition, 150, false)).toBe(42);
  expect(nutrition).toMatchObject({ kcal: 700, fibre: 6, protein: null });
});

test('half and double of a recipe of 80 g', () => {
  const { nutrition } = save({ ingredients: [item(food({ carbs: 80 }), 100)], servings: '1' });
  expect([0.5, 2].map((count) => carbsIn(nutrition, count, false))).toEqual([40, 160]);
});

test('a weight and servings give a portion', () => {
  const { nutrition, portions } = save({ weight: '500', servings: '3' });
  expect(carbsIn(nutrition, portions[0].size, false)).toBe(46.7);
});

test('a food that has changed since lends the recipe no nutrient', () => {
  expect(save({ weight: '500' }, () => food({ carbs: 30, kcal: 150 })).nutrition).toMatchObject({
    carbs: 140,
    kcal: null,
  });
});

test.each([
  [{}, 'noYield'],
  [{ weight: '100' }, 'lighterThanCarbs'],
  [{ weight: '1,250' }, 'ambiguous'],
  [{ servings: '0' }, 'tooSmall:1'],
  [{ servings: '2', ingredients: [] }, 'noIngredients'],
])('refuses %j', (typed, problem) => {
  expect(() => recipeFormSchema.validateSync(form(typed))).toThrow(problem);
});

test('the whole dish counts as its ingredients do, by either convention', () => {
  const figure = fc.nat(1000).map((tenths) => tenths / 10);
  const basis = fc.record({
    carbs: figure,
    sugars: fc.option(figure),
    fibre: fc.option(figure),
    fibreInCarbs: fc.boolean(),
  });
  const ingredient = fc
    .tuple(basis, fc.integer({ min: 1, max: 900 }))
    .map(([b, grams]) => item(food(b), grams));
  fc.assert(
    fc.property(fc.array(ingredient, { minLength: 1, maxLength: 6 }), fc.boolean(), (items, included) => {
      const dish = recipeNutrition(items, { per: 4, unit: 'serving' }, () => null);
      expect(carbsIn(dish, 4, included)).toBe(totalCarbs(items.map((one) => recounted(one, included))));
    }),
  );
});

test('with no fibre known, the dish is marked as its ingredients are', () => {
  const dish = recipeNutrition(
    [item(food({ fibreInCarbs: true }), 100)],
    { per: 100, unit: 'g' },
    () => null,
  );
  expect([isUnconverted(dish, true), isUnconverted(dish, false)]).toEqual([false, true]);
});

test('a meal becomes a recipe as it was served, direct figures included', () => {
  const items = [withShareEaten(item(pasta, 200), 0.5, false), directItem('sauce', 12)];
  const ingredients = ingredientsOf(items, false, 'Carbs');
  expect(save({ ingredients, servings: '2' }).nutrition.carbs).toBe(152);
});
