import { sampleFood, samplePlan } from '@carb-diary/samples/records';
import { expect, it } from 'vitest';
import { mealOfPlan } from '../records/planning';
import { currentPlan } from './current-plan';
import { directItem, foodItem, snapshotOf } from './items';
import { UNIT_MEASURE } from './measures';

const withCarbs = (carbs) => {
  const food = sampleFood({ name: 'Rice' });
  const label = { per: 100, unit: 'g', carbs, sugars: 0, fibre: 2, fibreInCarbs: false };
  return { ...food, nutrition: { ...food.nutrition, ...label } };
};
const rice = foodItem('rice', snapshotOf(withCarbs(30)), { measure: UNIT_MEASURE, count: 150 }, false);
const plan = samplePlan({ items: [rice, directItem('apple', 15, 'Apple')], fibreInCarbs: false });

it('counts a plan by a food’s corrected figure, says so, and saves that figure', () => {
  const current = currentPlan(plan, () => withCarbs(20), false);
  expect(current.recounts).toEqual([{ name: 'Rice', before: 45, after: 30 }]);
  const meal = mealOfPlan(current, current.items, { id: 'a', name: 'A' }, new Date());
  expect(meal.totalCarbs).toBe(45);
  expect(meal).not.toHaveProperty('recounts');
});

it('follows the person’s fibre convention, and says so', () => {
  expect(currentPlan(plan, () => withCarbs(30), true)).toMatchObject({
    fibreInCarbs: true,
    recounts: [{ before: 45, after: 48 }],
  });
});

it('keeps a plan whose food is unchanged or gone', () => {
  for (const food of [withCarbs(30), null])
    expect(currentPlan(plan, () => food, false)).toEqual({ ...plan, recounts: [] });
});
