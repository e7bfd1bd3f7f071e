import { expect, test } from 'vitest';
import { mealCounter } from './test/whole-meals';

const count = mealCounter();

test.each([
  ['GB', 'en', 'milk', ['Whole milk', 'Skimmed milk']],
  ['GB', 'en', 'some rice', ['Rice, brown, cooked']],
  ['FR', 'fr', 'du lait', ['Lait entier', 'Lait écrémé']],
])('%s, %s: the first choices for "%s" are its other sorts', (region, lang, line, sorts) => {
  const [{ others }] = count({ region, lang, line }).parts;
  expect(others.slice(1, 4).map(({ food }) => food.name)).toEqual(expect.arrayContaining(sorts));
});

test('a name that the other language has borrowed is sure only in that language', () => {
  expect(count({ region: 'FR', lang: 'fr', line: 'un fromage frais' }).asked).toBe(true);
  expect(count({ region: 'GB', lang: 'en', line: 'a fromage frais' }).asked).toBe(false);
});
