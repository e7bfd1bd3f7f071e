import { sampleNutrition as basis } from '@carb-diary/samples/records';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  carbLevel,
  carbsIn,
  convertedCarbs,
  inExchanges,
  isUnconverted,
  targetDifference,
  totalCarbs,
} from './carbs';
import { amountForCarbs } from './fit-to-target';
import { directItem } from './items';

describe('carbohydrate in an amount', () => {
  test.each([
    [15, 11, 1.7],
    [0.6, 100, 0.6],
    [150, 60, 90],
    [330, 10.6, 35],
    [5, 1, 0.1],
    [4.9, 1, 0],
  ])('%s at %s per 100 is %s', (amount, carbs, expected) => {
    expect(carbsIn(basis({ carbs }), amount, false)).toBe(expected);
  });

  test('one serving counts what its label says, whatever it weighs', () => {
    expect(carbsIn(basis({ per: 30, carbs: 24 }), 30, false)).toBe(24);
    expect(carbsIn(basis({ per: 30, carbs: 10.05 }), 30, false)).toBe(10.1);
    expect(carbsIn(basis({ per: 1, unit: 'serving', carbs: 24 }), 1.5, false)).toBe(36);
  });

  test('rounds half up, as whole-number arithmetic does', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 50_000 }),
        fc.integer({ min: 0, max: 10_000 }),
        (tenths, hundredths) => {
          const expected = Math.floor((tenths * hundredths + 5000) / 10_000) / 10;
          expect(carbsIn(basis({ carbs: hundredths / 100 }), tenths / 10, false)).toBe(expected);
        },
      ),
      { numRuns: 2000 },
    );
  });

  test('a total is the exact sum of its rounded items', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 0, max: 9999 }), { maxLength: 50 }), (tenths) => {
        const total = totalCarbs(tenths.map((value) => directItem('item', value / 10)));
        expect(total).toBe(tenths.reduce((a, b) => a + b, 0) / 10);
      }),
    );
  });
});

describe('the fibre convention', () => {
  test('a European label with more fibre than carbohydrate counts as written', () => {
    expect(carbsIn(basis({ carbs: 7, fibre: 17 }), 100, false)).toBe(7);
  });

  test.each([
    [false, 12],
    [true, 20],
  ])('US and European labels of one food agree (fibre included: %s)', (convention, expected) => {
    expect(convertedCarbs(basis({ carbs: 20, fibre: 8, fibreInCarbs: true }), convention)).toBe(expected);
    expect(convertedCarbs(basis({ carbs: 12, fibre: 8 }), convention)).toBe(expected);
  });

  test.each([
    [{ carbs: 10, fibre: 4, sugars: 7 }, 7],
    [{ carbs: 10, fibre: 4, sugars: 11 }, 10],
    [{ carbs: 3, fibre: 4, sugars: null }, 0],
  ])('taking fibre out stays between the sugars and the carbs: %o', (figures, expected) => {
    expect(convertedCarbs(basis({ ...figures, fibreInCarbs: true }), false)).toBe(expected);
  });

  test('an unknown fibre leaves the figure as it is, marked', () => {
    const food = basis({ carbs: 20, fibreInCarbs: true });
    expect([convertedCarbs(food, false), isUnconverted(food, false), isUnconverted(food, true)]).toEqual([
      20,
      true,
      false,
    ]);
  });
});

test.each([
  [4.9, 'low'],
  [5, 'medium'],
  [20, 'medium'],
  [20.1, 'high'],
])('%s per 100 g is %s', (carbs, level) => {
  expect(carbLevel(basis({ carbs }), false)).toBe(level);
});

test('the badge follows the convention and the basis, and a weightless serving has none', () => {
  const chia = basis({ carbs: 42.1, fibre: 34.4, fibreInCarbs: true });
  expect([carbLevel(chia, true), carbLevel(chia, false)]).toEqual(['high', 'medium']);
  expect(carbLevel(basis({ per: 10, carbs: 4 }), false)).toBe('high');
  expect(carbLevel(basis({ per: 1, unit: 'serving' }), false)).toBeNull();
});

test('differences and exchanges are exact', () => {
  expect(targetDifference(60.3, 60.1)).toBe(0.2);
  expect([10, 12, 15].map((size) => inExchanges(60, size))).toEqual([6, 5, 4]);
});

describe('fit to target', () => {
  test('prefers a weight that a kitchen scale can show', () => {
    expect(amountForCarbs(basis({ carbs: 60 }), 45, false)).toBe(75);
    expect(amountForCarbs(basis({ carbs: 70 }), 45, false)).toBe(64.3);
  });

  test('gives nothing when no allowed amount does it', () => {
    expect(amountForCarbs(basis({ carbs: 0 }), 45, false)).toBeNull();
    expect(amountForCarbs(basis({ carbs: 0.5 }), 45, false)).toBeNull();
    expect(amountForCarbs(basis(), -5, false)).toBeNull();
  });

  test('meets the target to the tenth', () => {
    fc.assert(
      fc.property(fc.integer({ min: 50, max: 1000 }), fc.integer({ min: 1, max: 2000 }), (carbs, wanted) => {
        const food = basis({ carbs: carbs / 10 });
        expect(carbsIn(food, amountForCarbs(food, wanted / 10, false), false)).toBe(wanted / 10);
      }),
    );
  });
});
