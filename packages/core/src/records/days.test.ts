import { afterEach, expect, test, vi } from 'vitest';
import { mealTypeAt } from '../counting/meal-type';
import { Format } from '../text/format';
import { daysEnding, isDay, isTooFarAhead, momentAt, momentOf } from './days';

const travelTo = (zone) => vi.stubEnv('TZ', zone);
afterEach(() => vi.unstubAllEnvs());

test('a meal keeps the day and clock of where it was logged', () => {
  travelTo('Europe/Paris');
  const moment = momentOf(new Date('2026-06-11T22:30:00Z'));
  expect(moment).toMatchObject({ day: '2026-06-12', offsetMinutes: 120 });
  travelTo('America/Montreal');
  const format = new Format('en');
  expect([format.day(moment.day, 'dayMonth'), format.time(moment)]).toEqual(['12 Jun', '00:30']);
  expect(momentAt('2026-06-12', '00:30', moment.offsetMinutes)).toEqual(moment);
});

test('days of 25 and 23 hours are single days', () => {
  travelTo('Europe/Paris');
  expect([momentAt('2026-10-25', '00:30'), momentAt('2026-10-25', '23:30')]).toMatchObject([
    { day: '2026-10-25', offsetMinutes: 120 },
    { day: '2026-10-25', offsetMinutes: 60 },
  ]);
  expect(daysEnding('2026-10-27', 4)).toEqual(['2026-10-24', '2026-10-25', '2026-10-26', '2026-10-27']);
  expect(momentAt('2026-03-30', '00:30')).toMatchObject({
    day: '2026-03-30',
    eatenAt: '2026-03-29T22:30:00.000Z',
  });
});

test('a meal may be dated tomorrow, and not the day after', () => {
  travelTo('Europe/Paris');
  const now = new Date('2026-06-11T22:30:00Z');
  expect([isTooFarAhead('2026-06-13', now), isTooFarAhead('2026-06-14', now)]).toEqual([false, true]);
});

test('only real dates are days', () => {
  expect(['2028-02-29', '2026-02-29', '2026-6-1', ''].map(isDay)).toEqual([true, false, false, false]);
});

test.each([
  ['02:00', 'snack'],
  ['07:30', 'breakfast'],
  ['10:30', 'snack'],
  ['12:45', 'lunch'],
  ['16:30', 'snack'],
  ['19:30', 'dinner'],
])('%s is %s', (time, type) => {
  expect(mealTypeAt(momentAt('2026-06-12', time, 120))).toBe(type);
});

test('numbers and times are written the local way', () => {
  const evening = momentAt('2026-06-12', '19:05', 120);
  const write = (format) =>
    `${format.carbs(12.5)} ${format.amount(1.5, 'serving')} ${format.time(evening)}`.replace(/\s/g, ' ');
  expect(write(new Format('fr'))).toBe('12,5 g 1,5 portion 19:05');
  expect(write(new Format('en', 'en-US'))).toBe('12.5 g 1.5 servings 7:05 PM');
  expect(write(new Format('en', 'en-US', true))).toBe('12.5 g 1.5 servings 19:05');
});
