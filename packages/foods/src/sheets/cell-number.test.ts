import { expect, test } from 'vitest';
import { cellNumber, DecimalMarkFinder } from './cell-number';

test.each([
  ['12,5', 12.5],
  ['12.5 g', 12.5],
  ['+12', 12],
  ["'12", 12],
  ['1.75E+01', 17.5],
  ['1\u202f464', 1464],
  ['1,464.5', 1464.5],
  ['0.125', 0.125],
  ...['', '-', 'n.d.', '#N/A', 'NaN', 'inconnu'].map((cell) => [cell, null]),
])('%j is %j', (cell, value) => expect(cellNumber(cell)).toEqual({ value }));

test.each(['-3', '10-15', '12abc', '500 mg', '1e999', '1,2,3'])('%j is no number', (cell) =>
  expect(cellNumber(cell)).toEqual({ problem: 'notANumber' }),
);

test('1,250 is settled by the file’s other figures, then by its column, or not at all', () => {
  const markOf = (...cells) => {
    const finder = new DecimalMarkFinder();
    for (const cell of cells) finder.add(cell);
    return finder.settle();
  };
  expect(cellNumber('1,250', { mark: markOf('2,5') }).value).toBe(1.25);
  expect(cellNumber('1,250', { mark: markOf('2.5'), belowThousand: true }).value).toBe(1250);
  expect(cellNumber('1,250', { mark: markOf('7'), belowThousand: true }).value).toBe(1.25);
  expect(cellNumber('1,250', { mark: markOf('2,5', '2.5', '1,250') }).problem).toBe('ambiguous');
});
