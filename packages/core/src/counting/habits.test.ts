import { sampleFood, sampleMeal } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { distinctMeals, foodCounts, usualItems, usualMeals } from './habits';
import { foodItem, snapshotOf } from './items';
import { UNIT_MEASURE } from './measures';

const meal = (type, amounts, fields = {}) =>
  sampleMeal({
    type,
    items: Object.entries(amounts).map(([id, count]) =>
      foodItem(id, snapshotOf(sampleFood({ id })), { measure: UNIT_MEASURE, count }, false),
    ),
    ...fields,
  });

const NEWEST_FIRST = [
  meal('snack', { juice: 150 }, { hypo: true }),
  meal('dinner', { bread: 20, soup: 250 }),
  meal('breakfast', { bread: 60, jam: 20 }),
  meal('breakfast', { bread: 50 }),
  meal('breakfast', { jam: 20, bread: 60 }),
];

test('usual foods come with their last amount at this meal, before those of other meals', () => {
  const usual = usualItems(NEWEST_FIRST, 'breakfast').map(({ foodId, served }) => `${foodId} ${served}`);
  expect(usual).toEqual(['bread 60', 'jam 20', 'soup 250']);
});

test('the usual meal comes before the latest, with the amounts of its last time', () => {
  const meals = [meal('breakfast', { cake: 80 }), meal('breakfast', { jam: 10, bread: 70 }), ...NEWEST_FIRST];
  expect(usualMeals(meals, 'breakfast')).toEqual([
    { meal: meals[1], times: 3 },
    { meal: meals[0], times: 1 },
    { meal: NEWEST_FIRST[3], times: 1 },
  ]);
  expect(usualMeals(meals, 'snack')).toEqual([]);
});

test('a hypo treatment is no habit', () => {
  expect(Object.fromEntries(foodCounts(NEWEST_FIRST))).toEqual({ bread: 4, soup: 1, jam: 2 });
});

test('a meal eaten twice is offered once, whatever the order of its foods', () => {
  expect(distinctMeals(NEWEST_FIRST)).toEqual(NEWEST_FIRST.slice(0, 4));
});
