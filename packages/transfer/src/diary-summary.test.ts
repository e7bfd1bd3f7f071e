import { directItem } from '@carb-diary/core/counting/items';
import { NO_TARGETS } from '@carb-diary/core/records/person';
import { sampleMeal } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { summarizeDiary } from './diary-summary';

const WEEK = { from: '2026-10-22', to: '2026-10-28' };
const TODAY = WEEK.to;
const meal = (day: string, grams: number, fields = {}) =>
  sampleMeal({ day, items: [directItem('item', grams)], ...fields });

test('a day with nothing logged is a gap and stays out of the average, but a 0 g day counts', () => {
  const meals = [
    meal('2026-10-22', 0),
    meal('2026-10-25', 10),
    meal('2026-10-25', 20.1),
    meal('2026-10-29', 99),
  ];
  const summary = summarizeDiary(meals, WEEK, NO_TARGETS, TODAY);
  expect(summary.days.map((day) => day.carbs)).toEqual([0, null, null, 30.1, null, null, null]);
  expect(summary).toMatchObject({ loggedDays: 2, dailyAverage: 15.1 });
});

test('today, which is not over, stays out of the daily average unless it is the only day', () => {
  const averageOf = (...meals) => summarizeDiary(meals, WEEK, NO_TARGETS, TODAY).dailyAverage;
  expect(averageOf(meal('2026-10-26', 190), meal('2026-10-27', 210), meal(TODAY, 40))).toBe(200);
  expect(averageOf(meal(TODAY, 40))).toBe(40);
});

test('a hypo treatment counts in its day, and apart from the meal averages', () => {
  const meals = [meal('2026-10-22', 70), meal('2026-10-23', 80), meal('2026-10-23', 15, { hypo: true })];
  const summary = summarizeDiary(meals, WEEK, { ...NO_TARGETS, lunch: 60, dinner: 50 }, TODAY);
  expect(summary.days[1]).toMatchObject({ carbs: 95, hypoCarbs: 15 });
  expect(summary.hypos).toEqual({ count: 1, carbs: 15, average: 15 });
  expect(summary.byType[1]).toEqual({ type: 'lunch', count: 2, average: 75, target: 60, difference: 15 });
  expect(summary.byType[3]).toEqual({
    type: 'dinner',
    count: 0,
    average: null,
    target: 50,
    difference: null,
  });
});

test('says which fibre convention the meals were counted by', () => {
  const [excluded, included] = [meal('2026-10-22', 1), meal('2026-10-23', 1, { fibreInCarbs: true })];
  const conventions = [[], [excluded], [included], [excluded, included]].map(
    (meals) => summarizeDiary(meals, WEEK, NO_TARGETS, TODAY).fibre,
  );
  expect(conventions).toEqual([null, 'excluded', 'included', 'mixed']);
});
