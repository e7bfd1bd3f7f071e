import { expect, it } from 'vitest';
import { bundledTables } from '@carb-diary/foods/bundled';
import { createCatalog } from '../catalog';
import { readMealLine } from '../meal-line/read-line';
import { openTables } from '../tables/tables';
import { isLooseReading } from './loose-reading';

const catalog = createCatalog(openTables(bundledTables, [], 'fr'));
const pastry = catalog.get(catalog.search({ text: 'Pâte brisée crue' })[0]);
const read = (dish) => readMealLine(dish, { catalog, language: 'fr' })[0];
const guess = (text, name) => ({
  text,
  status: 'unsettled',
  reason: 'unsureFood',
  proposal: { food: { ...pastry, name } },
});

it('doubts a guess that lacks the dish’s main word, which is the first in French and the last in English', () => {
  expect(isLooseReading(guess('Tarte du soleil', 'Pâte brisée crue'), 'fr')).toBe(true);
  expect(isLooseReading(guess('Petit Louis', 'Jos Louis'), 'fr')).toBe(true);
  expect(isLooseReading(guess('Brioche vendéenne', 'Brioche'), 'fr')).toBe(false);
  expect(isLooseReading(guess('Filet de poisson dieppois', 'Poisson à la crème'), 'fr')).toBe(false);
  expect(isLooseReading(guess('Apple surprise', 'Apple'), 'en')).toBe(true);
  expect(isLooseReading(guess('Rainbow pizza', 'Pizza, cheese'), 'en')).toBe(false);
});

it('doubts a cook’s own name that is taken for a spread, and no known dish', () => {
  const asSpread = { text: 'Marmite du Perray', status: 'food', food: pastry, minor: true };
  expect(isLooseReading(asSpread, 'fr')).toBe(true);
  for (const dish of ['Salade verte', 'Coquillettes', 'Semoule', 'Hachis parmentier', 'Camembert'])
    expect(isLooseReading(read(dish), 'fr'), dish).toBe(false);
});
