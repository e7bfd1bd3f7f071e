import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { foodItem, snapshotOf, withShareEaten } from '@carb-diary/core/counting/items';
import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import { bundledTables } from '@carb-diary/foods/bundled';
import { sampleFood } from '@carb-diary/samples/records';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCatalog } from './catalog';
import { isSplittable, splitItem } from './split-item';
import { openTables } from './tables/tables';

const CROQUE = 'dish-croque-monsieur';
const tables = openTables(bundledTables, [], 'en');
const catalog = createCatalog(tables);

test('the parts of a half-eaten dish are half eaten, and count as it did', () => {
  const whole = foodItem('a', snapshotOf(catalog.get(CROQUE)), { measure: UNIT_MEASURE, count: 280 }, false);
  const half = withShareEaten(whole, 0.5, false);
  const parts = splitItem(half, catalog, false, randomUUID);
  expect(parts.map(({ eaten, served }) => eaten / served)).toEqual([0.5, 0.5, 0.5, 0.5, 0.5]);
  expect(totalCarbs(parts)).toBeCloseTo(half.carbs, 0);
});

test('a dish splits, but not a plain food, a loaf or a dish that the user has corrected', () => {
  const splits = (id, within = catalog) => isSplittable(within.get(id), within);
  expect([CROQUE, 'usda-09003', 'dish-country-bread'].map((id) => splits(id))).toEqual([true, false, false]);
  expect(splits(CROQUE, createCatalog(tables, [sampleFood({ overrides: CROQUE })]))).toBe(false);
});
