import { directItem } from '@carb-diary/core/counting/items';
import { restOfSitting } from '@carb-diary/core/counting/sittings';
import { momentAt } from '@carb-diary/core/records/days';
import { NO_TARGETS } from '@carb-diary/core/records/person';
import { sampleMeal } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { summarizeDiary } from './diary-summary';

const [PAST, TODAY] = ['2026-06-11', '2026-06-12'];
const at = (time, type, grams, day = PAST) =>
  sampleMeal({ id: day + time, type, ...momentAt(day, time, 120), items: [directItem('i', grams)] });
const summary = (...meals) =>
  summarizeDiary(meals, { from: PAST, to: TODAY }, { ...NO_TARGETS, dinner: 60 }, TODAY);

test('a dinner saved in two goes is one dinner, and snacks hours apart are two', () => {
  const { byType } = summary(
    at('19:20', 'dinner', 10),
    at('19:00', 'dinner', 60),
    at('10:00', 'snack', 10),
    at('16:00', 'snack', 20),
  );
  expect(byType[3]).toMatchObject({ count: 1, average: 70, difference: 10 });
  expect(byType[2]).toMatchObject({ count: 2, average: 15 });
});

test('a second helping shares its target with the first, but not with itself or a hypo treatment', () => {
  const [first, second] = [at('19:00', 'dinner', 60), at('19:20', 'dinner', 10)];
  const hypo = { ...at('19:10', 'dinner', 15), hypo: true };
  expect(restOfSitting(second, [at('00:30', 'dinner', 5), first, hypo, second])).toEqual([first]);
  expect(restOfSitting(hypo, [first])).toEqual([]);
});

test('says which days were averaged', () => {
  const [past, today] = [at('12:00', 'lunch', 60), at('12:00', 'lunch', 10, TODAY)];
  expect(summary(past, today).averaged).toEqual({ days: 1, today: 'leftOut' });
  expect(summary(today).averaged).toEqual({ days: 1, today: 'alone' });
  expect(summary(past).averaged).toEqual({ days: 1, today: null });
});
