import { sampleMeal } from '@carb-diary/samples/records';
import { expect, it } from 'vitest';
import { momentAt } from '../records/days';
import { alreadyLogged, justEaten, minutesSince } from './just-eaten';

const DAY = '2026-06-12';
const at = (time, type, fields = {}) => sampleMeal({ id: time, type, ...momentAt(DAY, time, 0), ...fields });
const hypo = (time) => at(time, 'snack', { hypo: true });
const clock = (time) => new Date(`${DAY}T${time}Z`);
const ids = (meals) => meals.map(({ id }) => id);

it('gives the last meal with its dessert, and the hypo treatments of the last hours', () => {
  const meals = [
    hypo('13:10'),
    at('12:40', 'lunch'),
    at('12:00', 'lunch'),
    hypo('09:00'),
    at('07:30', 'breakfast'),
    hypo('03:00'),
  ];
  const { meal, hypos } = justEaten(meals, clock('13:15'));
  expect(ids(meal)).toEqual(['12:00', '12:40']);
  expect(ids(hypos)).toEqual(['09:00', '13:10']);
  expect(justEaten([], clock('13:15'))).toEqual({ meal: [], hypos: [] });
});

it('sees a meal from a clock that runs ahead, but not one for hours later, nor an unsorted import', () => {
  const meals = [at('07:34', 'breakfast'), at('12:00', 'lunch'), at('07:40', 'snack', { unsorted: true })];
  expect(ids(justEaten(meals, clock('07:30')).meal)).toEqual(['07:34']);
});

it('counts minutes as a clock shows them', () => {
  const meal = { eatenAt: clock('07:30:50').toISOString() };
  expect(['07:30', '07:31', '07:25'].map((time) => minutesSince(meal, clock(time)))).toEqual([0, 1, -5]);
});

it('finds a main meal that is already logged that day, at any hour', () => {
  const saved = [at('12:00', 'lunch'), at('16:00', 'snack'), at('19:00', 'dinner', { hypo: true })];
  const found = (fields) =>
    ids(alreadyLogged({ id: 'new', day: DAY, type: 'lunch', hypo: false, ...fields }, saved));
  expect(found({})).toEqual(['12:00']);
  for (const other of [{ type: 'snack' }, { type: 'dinner' }, { hypo: true }, { day: '2026-06-13' }])
    expect(found(other)).toEqual([]);
  // The other parent has confirmed the plan that this meal began as.
  expect(found({ id: '12:00' })).toEqual(['12:00']);
  expect(found({ id: '16:00', type: 'snack' })).toEqual(['16:00']);
});
