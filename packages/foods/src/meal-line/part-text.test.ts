import { bundledTables } from '@carb-diary/foods/bundled';
import { sampleFood } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { createCatalog } from '../catalog';
import { openTables } from '../tables/tables';
import { typedName, typedQuantity } from './part-text';

const catalog = createCatalog(openTables(bundledTables, [], 'en'));
const loaf = sampleFood({ portions: [{ id: 'slice', label: 'slice', kind: 'slice', size: 30 }] });

test.each([
  ['50 g of Gran’s zorblat', 'Gran’s zorblat', 50],
  ['deux tranches de Zorblât', 'Zorblât', 60],
  ['zorblat 80g', 'zorblat', 80],
  ['some zorblat', 'zorblat', null],
  ['2 cans of zorblat', 'zorblat', null],
  // Its carbohydrate is not its weight.
  ['zorblat 45 g carbs', 'zorblat', null],
])('“%s” is %s, and weighs %s', (text, name, grams) => {
  const quantity = typedQuantity(text, loaf, catalog);
  expect([typedName(text), quantity && quantity.count * quantity.measure.size]).toEqual([name, grams]);
});
