import { expect, test } from 'vitest';
import { chartEnd, monthStart, monthWeeks } from './month-grid';

test('months step over the ends of years, from any day', () => {
  expect([monthStart('2026-01-31', 1), monthStart('2026-01-31', -1)]).toEqual(['2026-02-01', '2025-12-01']);
});

test('weeks start on the local first day', () => {
  expect([monthWeeks('2026-03-01', 1)[0][0], monthWeeks('2026-03-01', 0)[0][0]]).toEqual([
    '2026-02-23',
    '2026-03-01',
  ]);
});

test('the chart keeps its seven days until the chosen day leaves them', () => {
  const ends = ['2026-06-13', '2026-06-12', '2026-06-06', '2026-06-05'].map((day) =>
    chartEnd(day, '2026-06-12'),
  );
  expect(ends).toEqual(['2026-06-13', '2026-06-12', '2026-06-12', '2026-06-05']);
});
