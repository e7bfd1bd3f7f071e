import { sampleFood, sampleMeal, sampleNutrition, samplePerson } from '@carb-diary/samples/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { directItem } from '../counting/items';
import { recordProblem } from './record-schemas';

test.each([
  ['a person', samplePerson()],
  ['a meal from a newer app', sampleMeal({ glucose: 5.4 })],
  [
    'a table row with a long name and more sugars than carbs',
    sampleFood({ name: 'x'.repeat(200), nutrition: sampleNutrition({ carbs: 4, sugars: 4.1, kcal: 902 }) }),
  ],
])('accepts %s', (_, record) => {
  expect(recordProblem(record)).toBeNull();
});

test.each([
  ['totalCarbs', sampleMeal({ totalCarbs: 44 })],
  ['items', sampleMeal({ items: Array.from({ length: 51 }, () => directItem('item', 1)) })],
  ['note', sampleMeal({ note: 'x'.repeat(2001) })],
  ['day', { ...sampleMeal(), day: '2026-02-30' }],
  ['name', samplePerson({ name: '' })],
  ['nutrition.carbs', sampleFood({ nutrition: sampleNutrition({ carbs: null }) })],
  ['nutrition.carbs', sampleFood({ nutrition: sampleNutrition({ carbs: '60' }) })],
  ['nutrition.per', sampleFood({ nutrition: sampleNutrition({ per: 0 }) })],
])('refuses a record with a bad %s', (path, record) => {
  expect(recordProblem(record)?.path).toBe(path);
});

test('any value in any field is judged without throwing', () => {
  const records = fc.constantFrom(samplePerson(), sampleFood(), sampleMeal());
  fc.assert(
    fc.property(records, fc.nat(), fc.jsonValue(), (record, index, value) => {
      const keys = Object.keys(record);
      expect(() => recordProblem({ ...record, [keys[index % keys.length]]: value })).not.toThrow();
    }),
    { numRuns: 500 },
  );
});

test.each([null, undefined, 7, [], {}, { kind: 'toString' }])('refuses %j for its kind', (value) => {
  expect(recordProblem(value)?.path).toBe('kind');
});

test('limits the depth and size of fields that it does not know', () => {
  const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
  expect(recordProblem(samplePerson({ extra: nested(28) }))).toBeNull();
  for (const depth of [29, 1001, 100_000]) {
    expect(recordProblem(samplePerson({ extra: nested(depth) }))?.rule).toBe('recordDepth');
  }
  expect(recordProblem(samplePerson({ extra: 'é'.repeat(64_000) }))?.rule).toBe('recordBytes');
});
