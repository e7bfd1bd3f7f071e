import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Format } from '../text/format';
import { parseTypedNumber } from './typed-number';

test.each([
  ['.5', 0.5],
  [',5', 0.5],
  ['12,5', 12.5],
  ['12.5', 12.5],
  [' 12 ', 12],
  ['12.', 12],
  ['0,046', 0.046],
  ['1 250', 1250],
])('reads %j as %s', (text, value) => {
  expect(parseTypedNumber(text)).toEqual({ value });
});

test.each([
  ['1,250', 'ambiguous'],
  ['1.250', 'ambiguous'],
  ['1.2.3', 'notANumber'],
  ['12abc', 'notANumber'],
  ['1e3', 'notANumber'],
  ['0x10', 'notANumber'],
  ['-5', 'notANumber'],
  ['1 5', 'notANumber'],
  ['1/2', 'notANumber'],
  [' ', 'empty'],
])('refuses %j as %s', (text, problem) => {
  expect(parseTypedNumber(text)).toEqual({ problem });
});

test.each([
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['3/2', 1.5],
  ['1½', 1.5],
  ['¾', 0.75],
  ['1,125', 1.125],
  ['11/2', undefined],
  ['1/0', undefined],
])('reads %j portions as %s', (text, value) => {
  expect(parseTypedNumber(text, { fractions: true, belowThousand: true }).value).toBe(value);
});

test('whatever a field shows reads back as the same number, in both languages', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 500_000 }), fc.constantFrom('en', 'fr'), (hundredths, language) => {
      expect(parseTypedNumber(new Format(language).number(hundredths / 100, 2))).toEqual({
        value: hundredths / 100,
      });
    }),
  );
});

test('no text gives a number that is negative or not finite', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,/ -e½') }), (text) => {
      const { value = 0 } = parseTypedNumber(text, { fractions: true });
      expect(Number.isFinite(value) && value >= 0).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
