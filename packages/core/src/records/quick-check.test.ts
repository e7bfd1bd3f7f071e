import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { number, object } from 'yup';
import { directItem, foodItem, snapshotOf } from '../counting/items';
import { UNIT_MEASURE } from '../counting/measures';
import { newDraft } from './drafts';
import { quickCheck } from './quick-check';
import { RECORD_SCHEMAS } from './record-schemas';

const item = foodItem('a', snapshotOf(sampleFood()), { measure: UNIT_MEASURE, count: 50 }, false);
const items = [item, directItem('b', 15)];
const { format, updatedAt } = samplePerson();
const draft = newDraft(samplePerson(), { id: 'phone', name: '' }, () => 'id', new Date());
const RECORDS = [
  samplePerson({ pinnedFoodIds: ['granola'] }),
  sampleFood({ portions: [{ id: 'p', label: 'bowl', size: 40 }], recipe: { ingredients: [item] } }),
  sampleMeal({ items }),
  { ...draft, format, updatedAt, items },
];
const ODD_VALUES = [
  undefined,
  null,
  '',
  'x',
  'x'.repeat(3000),
  '1',
  0,
  -1,
  1.5,
  1e9,
  NaN,
  Infinity,
  true,
  [],
  [null],
  {},
];

/** A copy for each field at any depth, with that field replaced. */
function* withEachField(value: unknown, odd: unknown): Generator<unknown> {
  if (typeof value !== 'object' || value === null) return;
  for (const [key, inner] of Object.entries(value))
    for (const replaced of [odd, ...withEachField(inner, odd)])
      yield Object.assign(structuredClone(value), { [key]: replaced });
}

test.each(RECORDS)('it agrees with yup on a $kind, whichever field is spoilt', (record) => {
  const schema = RECORD_SCHEMAS[record.kind];
  const agrees = (odd: unknown) => {
    for (const spoilt of withEachField(record, odd))
      expect(quickCheck(schema)(spoilt)).toBe(schema.isValidSync(spoilt, { strict: true }));
  };
  expect(quickCheck(schema)(record)).toBe(true);
  ODD_VALUES.forEach(agrees);
  fc.assert(fc.property(fc.jsonValue({ maxDepth: 1 }), agrees), { numRuns: 5 });
});

test('it refuses a schema whose rules it could not follow', () => {
  expect(() => quickCheck(object({ a: number().when('b', ([b], a) => a.max(b)) }))).toThrow('`when`');
});
