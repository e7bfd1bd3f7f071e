import { sampleFood, sampleMeal, sampleNutrition } from '@carb-diary/samples/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { directItem, foodItem, snapshotOf, withShareEaten } from '../counting/items';
import { UNIT_MEASURE } from '../counting/measures';
import { ingredientsOf } from '../counting/recipe';
import { recordProblem, storedRecordProblem } from './record-schemas';

const granola = foodItem('a', snapshotOf(sampleFood()), { measure: UNIT_MEASURE, count: 50 }, false);

test.each([
  ['carbs', { ...granola, carbs: 3 }],
  ['carbs', { ...granola, carbs: 30.1 }],
  ['carbs', { ...granola, carbs: 30.04 }],
  ['carbs', { ...granola, eaten: 25 }],
  ['carbs', { ...granola, basis: { ...granola.basis, per: 30 } }],
  ['carbs', { ...directItem('a', 15), carbs: 150 }],
  ['eaten', { ...granola, eaten: 100, carbs: 60 }],
  ['served', directItem('a', 999_999)],
])('refuses an item with a wrong %s, unless a server already holds it', (field, item) => {
  const meal = sampleMeal({ items: [directItem('first', 1), item] });
  expect(recordProblem(meal)?.path).toBe(`items[1].${field}`);
  expect(storedRecordProblem(meal)).toBeNull();
});

test('refuses an item counted by the other convention than its meal’s, unless the meal was imported', () => {
  const bran = snapshotOf(sampleFood({ nutrition: sampleNutrition({ fibre: 15 }) }));
  const items = [foodItem('a', bran, { measure: UNIT_MEASURE, count: 100 }, true)];
  expect(recordProblem(sampleMeal({ items, fibreInCarbs: true }))).toBeNull();
  expect(recordProblem(sampleMeal({ items, fibreInCarbs: false }))?.path).toBe('items[0].carbs');
  expect(recordProblem(sampleMeal({ items, fibreInCarbs: false, importId: 'csv' }))).toBeNull();
});

test('refuses an ingredient that disagrees with its label', () => {
  const recipe = { ingredients: [{ ...granola, carbs: 3 }] };
  expect(recordProblem(sampleFood({ recipe }))?.path).toBe('recipe.ingredients[0].carbs');
});

test('accepts whatever the app counts: leftovers, either convention, halves of a tenth, recipes', () => {
  const decimal = (max, min = 0) => fc.integer({ min, max: max * 100 }).map((value) => value / 100);
  const label = fc.record({
    per: fc.oneof(fc.constant(100), decimal(500, 100)),
    carbs: decimal(100),
    sugars: fc.option(decimal(100)),
    fibre: fc.option(decimal(50)),
    fibreInCarbs: fc.boolean(),
  });
  const share = fc.constantFrom(1, 0.75, 0.5, 1 / 3, 0);
  const counted = (fields, count, grams, eaten, fibreInCarbs) => {
    const snapshot = snapshotOf(sampleFood({ nutrition: sampleNutrition(fields) }));
    const items = [
      foodItem('a', snapshot, { measure: UNIT_MEASURE, count }, fibreInCarbs),
      directItem('b', grams),
    ].map((item) => withShareEaten(item, eaten, fibreInCarbs));
    const recipe = { ingredients: ingredientsOf(items, fibreInCarbs, 'Sugar') };
    expect(recordProblem(sampleMeal({ items, fibreInCarbs }))).toBeNull();
    expect(recordProblem(sampleFood({ recipe }))).toBeNull();
  };
  fc.assert(fc.property(label, decimal(4000, 10), decimal(1000), share, fc.boolean(), counted), {
    numRuns: 1000,
    examples: [[{ carbs: 3.3 }, 50, 1.65, 1, false]],
  });
});
