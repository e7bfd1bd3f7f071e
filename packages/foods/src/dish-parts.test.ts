import { carbsIn, totalCarbs } from '@carb-diary/core/counting/carbs';
import { bundledTables } from '@carb-diary/foods/bundled';
import { sampleFood, sampleNutrition } from '@carb-diary/samples/records';
import { expect, it } from 'vitest';
import { createCatalog } from './catalog';
import { dishItems } from './dish-parts';
import { openTables } from './tables/tables';

const tables = openTables(bundledTables, [], 'en', 'GB');
const catalog = createCatalog(tables);
const newId = () => 'part';

it.each([true, false])('gives every dish parts that add up to it, with fibre in: %s', (fibreInCarbs) => {
  const { ids } = tables.packs.find(({ source }) => source === 'dish');
  const apart = ids
    .filter((id) => catalog.traits(id).recipe)
    .filter((id) => {
      const { nutrition, portions } = catalog.get(id);
      const whole = carbsIn(nutrition, portions[0].size, fibreInCarbs);
      const parts = totalCarbs(dishItems(catalog, id, portions[0].size, fibreInCarbs, newId));
      // Each part's weight and figure are rounded.
      return Math.abs(whole - parts) > 1 + whole / 50;
    });
  expect(apart).toEqual([]);
});

it('uses the family’s own bread, and has no parts for a plain food', () => {
  const [bread] = catalog.traits('dish-ham-sandwich').recipe.parts;
  const corrected = createCatalog(tables, [
    sampleFood({ id: 'ours', overrides: bread.id, nutrition: sampleNutrition({ carbs: 30 }) }),
  ]);
  expect(dishItems(corrected, 'dish-ham-sandwich', 120, false, newId)[0].foodId).toBe('ours');
  expect(dishItems(catalog, bread.id, 120, false, newId)).toBeNull();
});
