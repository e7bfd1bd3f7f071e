import { foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { expect, test } from 'vitest';
import { bundledTables } from '@carb-diary/foods/bundled';
import { createCatalog } from '../catalog';
import { readMealLine } from '../meal-line/read-line';
import { readSheets } from '../sheets/read-sheets';
import { openTables } from '../tables/tables';
import { planImport } from './plan-import';
import { readFoods } from './read-foods';

const tables = { en: openTables(bundledTables, [], 'en'), fr: openTables(bundledTables, [], 'fr') };

/** The grams of carbohydrate that a line counts unasked once a list's row is imported, or null. */
async function counted(row, line, language = 'en') {
  const sheets = await readSheets(Buffer.from(`Food,Portion,Carbs\n${row}\n`));
  const { foods } = await readFoods(sheets, { per: 'portion' });
  const { added } = planImport(foods, [], 'personal', () => 'listed');
  const [part] = readMealLine(line, { catalog: createCatalog(tables[language], added), language });
  expect((part.food ?? part.others[0].food).id).toBe('listed');
  return part.status === 'food' ? foodItem('i', snapshotOf(part.food), part.quantity, true).carbs : null;
}

test.each([
  ['Oreo,3 biscuits,21', '3 oreos', 21],
  ['Oreo,3 biscuits,21', 'an oreo', 7],
  ['Oreo,3 biscuits,21', '2 servings of oreos', 42],
  ['Oreo,3 cookies (34 g),21', '6 oreos', 42],
  ['Oreo,3 oreos,21', '3 oreos', 21],
  ['Oreo,3.00 biscuits,21', '3 oreos', 21],
  ['Oreo,3 pieces,21', '3 oreos', 21],
  ['Oreo,1 biscuit,7', '3 oreos', 21],
  ['Oreo,1 cookie (11 g),7', '3 oreos', 21],
  ['Zorb nuggets,6 pieces,18', '4 zorb nuggets', 12],
  ['Zorb bread,2 slices,30', '3 slices of zorb bread', 45],
  ['Zorb bread,2 slices,30', '1 slice of zorb bread', 15],
  ['Zorb burger,1 burger,45', '2 zorb burgers', 90],
  ['Zorb bar,,20', '2 zorb bars', 40],
  ['Oreo,,21', '2 servings of oreos', 42],
])('after importing %s, “%s” is %d g', async (row, line, grams) => {
  expect(await counted(row, line)).toBe(grams);
});

test('a French list’s serving is counted by the piece', async () => {
  expect(await counted('Zorbette,4 petits gâteaux,24', '2 zorbettes', 'fr')).toBe(12);
});

test.each([
  ['Oreo,,21', '3 oreos'],
  ['Oreo,,21', 'an oreo'],
  ['Oreo,1 serving,21', '3 oreos'],
  ['Oreo,1 packet,42', '3 oreos'],
  ['Oreo,3,21', '3 oreos'],
  ['Oreo,2-3 biscuits,21', '3 oreos'],
  ['Oreo,three biscuits,21', '3 oreos'],
  ['Oreo,33 g,21', '3 oreos'],
  ['Zorb pizza,1 slice,30', '1 zorb pizza'],
  ['Zorb wafer,1 finger,7', '1 zorb wafer'],
  ['Zorb nuggets,nuggets,18', '4 zorb nuggets'],
])('after importing %s, “%s” is asked about', async (row, line) => {
  expect(await counted(row, line)).toBeNull();
});
