import { sampleFood, sampleNutrition } from '@carb-diary/samples/records';
import { describe, expect, test } from 'vitest';
import { amountEaten, countInMeasure, countRule, quantityProblems, stepCount } from '../forms/quantity-form';
import { Format } from '../text/format';
import { directItem, foodItem, servedAndEaten, snapshotOf, withEaten, withShareEaten } from './items';
import { logAgain } from './log-again';
import { portionMeasure, UNIT_MEASURE, unitMeasures } from './measures';
import { secondLook } from './second-look';

const SLICE = { id: 'slice', label: 'slice', size: 30 };
const slice = portionMeasure(SLICE);
const food = (carbs, fields = {}) =>
  sampleFood({ nutrition: sampleNutrition({ carbs }), portions: [SLICE], ...fields });
const item = (of, count, measure = UNIT_MEASURE) =>
  foodItem('item', snapshotOf(of), { measure, count }, false);
const shown = (value, language = 'en') => new Format(language).quantity(value).replaceAll('\u00a0', ' ');

describe('measures', () => {
  test('two slices of 30 g count as 60 g does', () => {
    expect(item(food(50), 2, slice)).toMatchObject({ served: 60, carbs: 30 });
    expect(shown(item(food(50), 2, slice))).toBe('2 × slice · 60 g');
    expect(shown(item(food(50), 1.5, slice), 'fr')).toBe('1,5 × slice · 45 g');
  });

  test('a third of a portion is exact', () => {
    expect(item(food(16.5), 1 / 3, slice)).toMatchObject({ served: 10, carbs: 1.7 });
  });

  test('a banana weighed in its peel counts its flesh', () => {
    const banana = food(20, { refusePercent: 36 });
    const whole = unitMeasures(banana).find(({ kind }) => kind === 'whole');
    expect(shown(item(banana, 180, whole))).toBe('180 g weighed whole · 115.2 g');
  });

  test('ounces are weighed, and a food per 100 ml is poured', () => {
    const ounce = unitMeasures(food(50)).find(({ kind }) => kind === 'oz');
    expect(item(food(50), 3, ounce).carbs).toBe(42.5);
    const cola = sampleFood({ nutrition: sampleNutrition({ unit: 'ml', carbs: 10.6 }) });
    expect(unitMeasures(cola).map(({ kind }) => kind)).toEqual(['unit', 'floz']);
    expect([shown(item(cola, 330)), item(cola, 330).carbs]).toEqual(['330 ml', 35]);
  });

  test.each([
    ['a stored 60 g becomes 2 slices', UNIT_MEASURE, 60, slice, false, 2],
    ['a typed 2 stays 2 slices', UNIT_MEASURE, 2, slice, true, 2],
    ['a typed 60 g is not 60 slices', UNIT_MEASURE, 60, slice, true, 2],
    ['a typed 150 stays 150 g', slice, 150, UNIT_MEASURE, true, 150],
    ['2 typed slices are not 2 g', slice, 2, UNIT_MEASURE, true, 60],
  ])('%s', (_, measure, count, to, justTyped, expected) => {
    expect(countInMeasure({ measure, count }, to, 'g', justTyped)).toBe(expected);
  });

  test('steppers go by halves up to 2, and never reach 0', () => {
    expect([0.5, 1.5, 2, 2.3].map((count) => stepCount(count, 1))).toEqual([1, 2, 3, 3]);
    expect([3, 2, 1, 0.5].map((count) => stepCount(count, -1))).toEqual([2, 1.5, 0.5, 0.5]);
  });

  test.each([
    ['0.05', UNIT_MEASURE, 'tooSmall:0.1'],
    ['5001', UNIT_MEASURE, 'tooLarge:5000'],
    ['5000', UNIT_MEASURE, undefined],
    ['167', slice, 'tooLarge:166.66'],
    ['', slice, 'required'],
  ])('the amount %j is held between 0.1 and 5000 g', (count, measure, problem) => {
    expect(quantityProblems({ count, left: '' }, countRule(measure, 'g'), null).count).toBe(problem);
  });
});

describe('leftovers', () => {
  test('leaving the beans leaves the pasta counted in full', () => {
    const items = [item(food(30), 150), withEaten(item(food(5), 100), 0, false)];
    expect(servedAndEaten(items, false)).toEqual({ served: 50, eaten: 45, left: 5 });
  });

  test('a share applies to a direct figure too', () => {
    expect(withShareEaten(directItem('item', 45), 0.5, false)).toMatchObject({ served: 45, carbs: 22.5 });
  });

  test('what is left is counted in the measure of the item, with fractions', () => {
    const eaten = (left) => amountEaten(90, { share: null, left }, 30);
    expect(['1', '1/3', '1 ½', '3', '4'].map(eaten)).toEqual([60, 80, 45, 0, null]);
    expect(amountEaten(90, { share: 2 / 3, left: '' }, 30)).toBe(60);
  });

  test('the weight left is taken off, and cannot be more than was served', () => {
    expect(amountEaten(150, { share: null, left: '40,1' })).toBe(109.9);
    expect(amountEaten(150, { share: null, left: '151' })).toBeNull();
  });
});

describe('logging again', () => {
  const again = (past, today) =>
    logAgain(
      [past],
      () => today,
      false,
      () => 'new',
    );

  test('uses the corrected value, and says so', () => {
    const { items, changes } = again(item(food(6), 100), food(60));
    expect(items[0].carbs).toBe(60);
    expect(changes).toEqual([{ name: 'Granola', before: 6, after: 60 }]);
  });

  test('serves the whole amount again, with nothing to report', () => {
    const { items, changes } = again(withShareEaten(item(food(60), 100), 0.5, false), food(60));
    expect([items[0].eaten, changes]).toEqual([100, []]);
  });

  test('follows a resized portion, and keeps the weight of one that is gone', () => {
    const past = item(food(50), 2, slice);
    expect(again(past, food(50, { portions: [{ ...SLICE, size: 40 }] })).items[0].served).toBe(80);
    expect(again(past, food(50, { portions: [] })).items[0]).toMatchObject({
      served: 60,
      measure: UNIT_MEASURE,
    });
  });

  test('tells two portions of one label apart by their size', () => {
    const portions = [{ ...SLICE, size: 10 }, SLICE];
    expect(again(item(food(50), 2, slice), food(50, { portions })).items[0].served).toBe(60);
  });

  test.each([
    ['is deleted', null],
    ['is now counted in servings', sampleFood({ nutrition: sampleNutrition({ per: 1, unit: 'serving' }) })],
  ])('keeps the old figures of a food that %s, and says so', (_, today) => {
    const { items, changes } = again(item(food(60), 100), today);
    expect([items[0].carbs, changes[0].after]).toEqual([60, null]);
  });
});

test.each([
  [1500, [150], [], 'habit'],
  [15, [150], [], 'habit'],
  [250, [150, 120], [], undefined],
  [1500, [1400], [], undefined],
  [600, [], [SLICE], 'portion'],
  [200, [], [SLICE], undefined],
  [1500, [], [], 'large'],
  [400, [], [], undefined],
])('a second look at %s g after %j with portions %j: %s', (grams, habit, portions, reason) => {
  const past = habit.map((amount) => item(food(30), amount));
  expect(secondLook(item(food(30), grams), portions, past)?.reason).toBe(reason);
});
