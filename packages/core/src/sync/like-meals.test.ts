import { sampleFood, sampleMeal } from '@carb-diary/samples/records';
import { expect, it } from 'vitest';
import { directItem, foodItem, snapshotOf } from '../counting/items';
import { UNIT_MEASURE } from '../counting/measures';
import { momentAt } from '../records/days';
import { likeMeals } from './like-meals';

const at = (time) => momentAt('2026-06-12', time, 120);
const carbs = (grams) => ({ items: [directItem('i', grams)] });
const granola = (count) => ({
  items: [foodItem('i', snapshotOf(sampleFood()), { measure: UNIT_MEASURE, count }, false)],
});
const snack = { type: 'snack' };

it.each([
  ['two lunches an hour apart, whatever their totals', {}, { ...at('13:00'), ...carbs(90) }, true],
  ['two lunches further apart', {}, at('13:01'), false],
  ['one device', {}, { deviceId: 'kitchen' }, false],
  ['two persons', {}, { personId: 'tom' }, false],
  ['a hypo treatment and a meal', {}, { hypo: true }, false],
  ['snacks with close totals', snack, { ...snack, ...carbs(50) }, true],
  ['unlike snacks', snack, { ...snack, ...carbs(10) }, false],
  ['snacks that share a food', { ...snack, ...granola(20) }, { ...snack, ...granola(80) }, true],
])('%s', (_, first, second, alike) => {
  const twins = likeMeals([sampleMeal(first), sampleMeal({ id: 'other', deviceId: 'phone', ...second })]);
  expect([...twins.keys()]).toEqual(alike ? ['lunch', 'other'] : []);
});
