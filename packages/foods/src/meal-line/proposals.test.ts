import { directItem, foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import { sampleMeal } from '@carb-diary/samples/records';
import { describe, expect, test } from 'vitest';
import { catalogs } from './test/labelled-lines';
import { isInRange, mealCounter, readMeals, shownCount } from './test/whole-meals';

const counter = mealCounter();
const count = (line, context = {}, region = 'GB') =>
  counter({ region, lang: region === 'FR' ? 'fr' : 'en', line }, context);
const shown = (...asked) => shownCount(count(...asked));

test.each(readMeals(new URL('test/meals.jsonl', import.meta.url)))('$region: $line', (meal) => {
  const read = counter(meal);
  expect(isInRange(read, meal.carbs), shownCount(read)).toBe(true);
});

// In a pattern, "?" marks a proposal, "~" a minor part and "[" a part with no proposal.
test.each([
  // Never sure and wrong.
  ['GB', 'weetabix 2 1/2 banana', /^\?Weetabix 35 .*; \?Banana 59 /],
  ['GB', 'a yogurt 15g', /^\?[^;]*yogurt 1\d\d /],
  ['GB', 'an apple 500 g', /^\?Apple 500 /],
  ['US', 'a burrito', /^\?/],
  ['FR', '3 poissons panés', /^\?/],
  ['GB', 'a plate of pasta', /^\?Pasta/],
  ['GB', '2-3 digestives', /^\?Digestive/],
  ['GB', '150 rice', /^\?Rice.* 150 /],
  ['GB', 'a 400 g tin of chickpeas', /^\?Chickpeas.* 240 /],
  ['GB', '100 g pasta before cooking', /^Pasta, dry 100 /],
  // What was not eaten is never counted.
  ['GB', "4 nuggets, didn't eat the chips", /^Chicken nuggets[^;]*; \[didn't eat the chips/],
  ['GB', 'an apple instead of a banana', /^Apple[^;]*; \[instead of a banana/],
  ['FR', 'une pomme mais pas de pain', /^Pomme [^;]*$/],
  ['GB', 'a cheeseburger without the bun', /^\?a cheeseburger without the bun \d+ = 1?\d(\.\d)?$/],
  // A loose match is no proposal, and an unknown word is never passed over.
  ['GB', 'a sausage zorblat', /^\[/],
  ['GB', 'I had toast and zorblat', /; \[zorblat/],
  ['GB', 'an apple for Zorblat', /^\?Apple/],
  ['GB', 'pasta and a dessert', /; [?[]/],
  ['GB', '1,250 g rice', /^\[/],
  // A dish's part is counted once, and what is eaten beside it is counted too.
  ['GB', 'a smoothie with a banana and 200 ml milk', /^\?Banana[^;]*; \?Semi[^;]* 206 [^;]*$/],
  ['GB', 'porridge made with 40 g oats and 200 ml milk', /^\?porridge made with[^;]* = 3\d(\.\d)?$/],
  ['GB', 'pancakes with 200 ml milk', /; Semi.* 206 /],
  ['GB', '2 sausages and mash', /sausage.*; \?Mashed/],
  ['FR', 'blanquette de veau riz', /; \?Riz/],
  ['FR', 'saumon riz brocolis', /Saumon.*; \?Riz.*; \?Brocoli/],
  // An amount that was not typed goes by what the food is eaten with.
  ['GB', 'a slice of toast with jam', /\?Jam 15 /],
  ['GB', '3 slices of toast with butter and jam', /\?Jam 45 /],
  ['GB', '2 weetabix with milk', /\?Semi.* 155 /],
  // Sentences.
  ['GB', 'Hi, he had a lovely ripe banana for his snack at 10:30, thanks!', /^Banana 118 = [\d.]+$/],
  ['FR', "Coucou, ce midi j'ai mangé 150 g de riz et une pomme en dessert", /^Riz[^;]* 150 [^;]*; Pomme /],
  // A label's rate.
  ['GB', '30 g cereal, 75 g carbs per 100 g', /^cereal 23 = 22.5$/],
  ['FR', '250 ml de jus à 10 g de glucides pour 100 ml', /^jus 25 = 25$/],
  ['GB', '3 biscuits 8 g carbs per biscuit', /^biscuits 24 = 24$/],
  ['GB', '2 biscuits at 62 g carbs per 100 g', /^\[/],
  // Regions.
  ['GB', 'a pint of milk', / 585 /],
  ['US', 'a pint of milk', / 487 /],
  ['GB', '2 sugars', /^Sugar 8 /],
  ['FR', '2 sucres', /^Sucre 12 /],
])('%s: %s', (region, line, pattern) => {
  expect(shown(line, {}, region)).toMatch(pattern);
});

describe('a part that hardly matters', () => {
  test.each(['butter', 'chicken', 'lettuce', 'mixed greens', 'black coffee'])(
    '%s is counted unasked',
    (line) => {
      expect(count(line).parts).toMatchObject([{ status: 'food', minor: true }]);
    },
  );

  test.each(['jam', 'chicken zorblat', 'breaded chicken', 'a chocolate'])('%s is asked about', (line) => {
    expect(count(line).asked).toBe(true);
  });

  test('is asked about once such parts could hide 3 g together', () => {
    const { parts, total } = count('lettuce; '.repeat(10));
    expect(parts[0].minor).toBe(true);
    expect(parts[9].status).toBe('unsettled');
    expect(total).toBeLessThanOrEqual(3);
  });
});

describe('what the person chose before', () => {
  const foodNamed = (name) => catalogs.en.get(catalogs.en.match(name)[0].id);
  const weighed = (name, grams) =>
    foodItem('i', snapshotOf(foodNamed(name)), { measure: UNIT_MEASURE, count: grams }, true);
  const after = (line, item) => ({
    history: [sampleMeal({ items: [{ ...item, typed: count(line, {}, 'US').parts[0].words }] })],
  });

  test('gives their usual amount', () => {
    const history = [90, 300, 100].map((grams) => sampleMeal({ items: [weighed('quinoa', grams)] }));
    expect(shown('quinoa', { history }, 'US')).toMatch(/^\?Quinoa.* 100 /);
  });

  test('gives unknown words their food, and their amount when none is typed', () => {
    const context = after('zorblat', weighed('banana', 70));
    expect(shown('Zorblats', context, 'US')).toMatch(/^\?Banana 70 /);
    expect(shown('50 g of zorblat', context, 'US')).toMatch(/^Banana 50 /);
  });

  test('proposes a figure again, for the same amount only', () => {
    const context = after('a zorblat', directItem('i', 45, 'zorblat'));
    expect(shown('a zorblat', context, 'US')).toBe('?zorblat 45 = 45');
    expect(shown('2 zorblats', context, 'US')).toMatch(/^\[/);
  });

  test("never changes a plain word's food unasked", () => {
    expect(shown('100 g apple', after('100 g apple', weighed('raisins', 100)), 'US')).toMatch(
      /^\?Raisins 100 /,
    );
  });
});

test('a pasted recipe is read without its headings, raw and dry', () => {
  const list =
    'Ingredients\nServes 4\nFor the sauce:\n- 1 onion, finely chopped\n2) 300 g spaghetti\n• 100 g cooked rice';
  expect(shown(list, { purpose: 'recipe' })).toMatch(
    /^Onion[^;]*; Pasta, dry 300 [^;]*; Rice, white, cooked 100 [^;]*$/,
  );
});
