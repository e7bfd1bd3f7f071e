import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { atCurrentValue, logAgain } from '@carb-diary/core/counting/log-again';
import { portionMeasure } from '@carb-diary/core/counting/measures';
import { correctionOf } from '@carb-diary/core/forms/food-form-targets';
import { AGE_GROUPS } from '@carb-diary/core/records/age-group';
import { sampleFood, sampleMeal } from '@carb-diary/samples/records';
import { describe, expect, it } from 'vitest';
import { bundledTables } from '@carb-diary/foods/bundled';
import { createCatalog } from './catalog';
import { catalogFor, CHILD_HELPINGS, foodFor, withHelpingsEstimated } from './child-portions';
import { readMealLine } from './meal-line/read-line';
import { openTables } from './tables/tables';
import { referenceFile } from './test/reference-data';

const adult = createCatalog(openTables(bundledTables, [], 'en', 'GB'));
const french = createCatalog(openTables(bundledTables, [], 'fr', 'FR'));
const nursery = catalogFor('nursery', adult);
const foodIn = (catalog, text) => catalog.get(catalog.search({ text })[0]);
const sizes = (food) => Object.fromEntries(food.portions.map(({ label, size }) => [label, size]));

describe('a child’s portions', () => {
  it('sizes servings, plates and bowls, and leaves spoons and cups', () => {
    expect(sizes(foodIn(nursery, 'Rice, white, cooked'))).toEqual({
      serving: 120,
      'small serving': 80,
      'large serving': 200,
      bowl: 160,
      plate: 200,
      'heaped tbsp': 25,
      cup: 158,
    });
  });

  it('leaves pieces, packets, ladles and what a user weighed', () => {
    for (const name of ['banana', 'croissant', 'cola', 'Twix'])
      expect(foodIn(nursery, name).portions).toEqual(foodIn(adult, name).portions);
    expect(sizes(foodIn(nursery, 'Vegetable soup'))).toMatchObject({ bowl: 130, ladle: 120, mug: 255 });
    const own = sampleFood({ portions: [{ id: 'p', label: 'bowl', kind: 'bowl', size: 300 }] });
    expect(foodFor('nursery', own)).toBe(own);
  });

  it('is the same in both languages, grows with age, and is marked as an estimate', () => {
    for (const id of adult.search({ text: '' })) {
      const food = adult.get(id);
      const [small, middle] = AGE_GROUPS.map((group) => foodFor(group, food).portions);
      const inFrench = foodFor('nursery', french.get(id) ?? food).portions;
      const wrong = food.portions.filter(({ id: portionId, size }, at) => {
        const isInOrder = small[at].size <= middle[at].size && middle[at].size <= size;
        const isMarked = small[at].size === size || small[at].estimate;
        const twin = french.get(id)?.portions[at];
        const isAlike = twin?.id !== portionId || twin.size !== size || inFrench[at].size === small[at].size;
        return !(isInOrder && isMarked && isAlike);
      });
      if (wrong.length > 0) expect.soft(wrong, food.name).toEqual([]);
    }
  });

  it('never sizes a food twice, and keeps one catalog for each age', () => {
    const rice = foodIn(nursery, 'Rice, white, cooked');
    expect(foodFor('nursery', { ...rice }).portions).toEqual(rice.portions);
    expect(foodFor(null, rice).portions).toEqual(adult.get(rice.id).portions);
    expect(catalogFor('nursery', adult)).toBe(nursery);
    expect(catalogFor(null, adult)).toBe(adult);
  });

  it('is the same once a food has been corrected', () => {
    for (const id of adult.search({ text: '' })) {
      const correction = correctionOf(withHelpingsEstimated(adult.get(id)), 'own', 'personal');
      expect(sizes(foodFor('nursery', correction)), correction.name).toEqual(sizes(nursery.get(id)));
    }
  });

  it('is what the meal line reads', () => {
    const [part] = readMealLine('a bowl of vegetable soup', { catalog: nursery, language: 'en' });
    expect(part.quantity).toMatchObject({ measure: { size: 130, estimate: true }, count: 1 });
  });

  it('is what the meal line proposes, from a habit or for a food with no portions', () => {
    const rice = foodIn(adult, 'Rice, white, cooked');
    const item = foodItem(
      'i',
      snapshotOf(rice),
      { measure: portionMeasure(rice.portions[0]), count: 2 },
      false,
    );
    const proposed = (line, catalog, history = []) => {
      const { measure, count } = readMealLine(line, { catalog, language: 'en', history })[0].proposal
        .quantity;
      return measure.size * count;
    };
    expect(proposed('rice', nursery)).toBe(120);
    expect(proposed('rice', nursery, [sampleMeal({ items: [item] })])).toBe(240);
    const tables = openTables(bundledTables, [], 'en', 'GB');
    const own = createCatalog(tables, [sampleFood({ name: 'Zorblat', category: 'dish', portions: [] })]);
    expect(proposed('zorblat', catalogFor('nursery', own))).toBe(180);
    expect(proposed('a bowl of zorblat', catalogFor('nursery', own))).toBeLessThan(
      proposed('a bowl of zorblat', own),
    );
  });

  it('moves no item, and tells of the change when one is logged again', () => {
    const rice = foodIn(adult, 'Rice, white, cooked');
    const item = foodItem(
      'i',
      snapshotOf(rice),
      { measure: portionMeasure(rice.portions[0]), count: 1 },
      false,
    );
    expect(atCurrentValue(item, nursery.get(rice.id), false)).toBe(item);
    const { items, changes } = logAgain([item], nursery.get, false, () => 'j');
    expect(items[0].served).toBe(120);
    expect(changes).toMatchObject([{ before: item.carbs, after: items[0].carbs, resized: { served: 120 } }]);
  });
});

describe('against the published school weights', () => {
  /** The middle of each range, in the order of the file's columns. */
  function published(context, file, name) {
    const text = readFileSync(join(referenceFile(context, 'school-portions'), `${file}.csv`), 'utf8');
    const line = text.split('\n').find((each) => each.replace('"', '').startsWith(name));
    const cells = line.match(/"[^"]*"|[^,]+/g).slice(2, -1);
    return cells.map((cell) => {
      const ends = cell.match(/\d+(,\d+)?/g).map((end) => Number(end.replace(',', '.')));
      return (ends[0] + ends.at(-1)) / 2;
    });
  }
  const GEMRCN = 'fr_gemrcn_secondhand';
  const ORDER = 'fr_arrete_2011_annexe2';

  it.for([
    ['starch', GEMRCN, 'Riz'],
    ['dish', ORDER, 'Poids minimum'],
    ['dish', GEMRCN, 'Féculents (salade'],
    ['vegetable', GEMRCN, 'Carottes'],
    ['dairy', GEMRCN, 'Fromages,'],
    ['soup', GEMRCN, 'Potage'],
    ['bread', GEMRCN, 'Pain'],
    ['fruit', GEMRCN, 'Fruits cuits'],
    ['sweet', ORDER, 'Pâtisseries fraîches'],
    ['other', GEMRCN, 'Bœuf braisé'],
  ])('gives the share of %s that %s gives for %s', ([kind, file, name], context) => {
    const [young, older, grown] = published(context, file, name);
    expect(CHILD_HELPINGS[kind].share.nursery).toBeCloseTo(young / grown, 1);
    expect(CHILD_HELPINGS[kind].share.primary).toBeCloseTo(older / grown, 1);
  });

  it('gives the shares of milk', (context) => {
    const [young, , grown] = published(context, GEMRCN, 'Lait');
    const [older, teenage] = published(context, 'fr_gemrcn_breakfast_gouter_secondhand', 'Lait du petit');
    expect(CHILD_HELPINGS.drink.share).toEqual({ nursery: young / grown, primary: older / teenage });
  });

  it.for([
    ['Pasta, cooked', GEMRCN, 'Pâtes'],
    ['Rice, white, cooked', GEMRCN, 'Riz'],
    ['Lentils, cooked', GEMRCN, 'Légumes secs'],
    ['Mashed potatoes', GEMRCN, 'Purée'],
    ['Lasagne with meat', ORDER, 'Portion de plat composé'],
    ['Paella', ORDER, 'Portion de plat composé'],
    ['Green beans, cooked', GEMRCN, 'Légumes cuits'],
  ])('serves %s within a fifth of the school’s weight', ([text, file, name], context) => {
    const weights = published(context, file, name);
    AGE_GROUPS.forEach((group, at) => {
      const [{ size }] = foodIn(catalogFor(group, adult), text).portions;
      expect(Math.abs(size - weights[at]), `${group}: ${size} g`).toBeLessThanOrEqual(weights[at] / 5);
    });
  });
});
