import { bundledTables } from '@carb-diary/foods/bundled';
import { sampleFood, sampleNutrition } from '@carb-diary/samples/records';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createCatalog } from './catalog';
import { readFoods } from './import/read-foods';
import { readSheets } from './sheets/read-sheets';
import { tableById } from './tables/registry';
import { openTables } from './tables/tables';
import { referenceFile } from './test/reference-data';
import { SMALL_CIQUAL } from './test/small-ciqual';
import { workbook } from './test/workbook';

const APPLE = 'usda-09003';
// Without a Ciqual that the build may have embedded.
const builtInOnly = {
  ...bundledTables,
  packs: bundledTables.packs.filter(({ source }) => tableById(source).builtIn),
};
const packOf = async (bytes) => (await readFoods(await readSheets(bytes))).pack;
const ciqual = await packOf(workbook({ Table: SMALL_CIQUAL }));
const open = (language, records = [], packs = []) =>
  createCatalog(openTables(builtInOnly, packs, language), records);
const tables = { en: openTables(builtInOnly, [], 'en'), fr: openTables(builtInOnly, [], 'fr') };
const catalogs = { en: open('en'), fr: open('fr') };
const names = (catalog, text, query = {}) =>
  catalog.search({ text, limit: 60, ...query }).map((id) => catalog.get(id).name);

describe('search', () => {
  it('puts a right food first for every sample query', () => {
    const lines = readFileSync(new URL('test/search-cases.jsonl', import.meta.url), 'utf8')
      .trim()
      .split('\n');
    const missed = lines
      .map((line) => JSON.parse(line))
      .filter(({ lang, query, accept }) => {
        // The region may have its own version of a right food.
        const { twins } = tables[lang];
        return !accept
          .flatMap((id) => [id, twins.get(id)])
          .includes(catalogs[lang].search({ text: query })[0]);
      });
    expect(missed).toEqual([]);
  });

  it.each([
    ['fr', 'the', /^Thé/],
    ['fr', 'creme', /^Crème/],
    ['fr', 'oeuf', /^Œuf/],
    ['fr', 'pomme', /^Pomme$/],
    ['fr', 'pâté', /^Pâté/],
    ['fr', 'pâtes', /^Pâtes cuites$/],
    ['fr', 'ORANGE JUS', /^Jus d'orange$/],
    ['fr', 'choufleur', /^Chou-fleur/],
    ['fr', 'autruche crue', /^Ostrich.*raw/],
    ['fr', 'betteraves', /^Betterave/],
    ['fr', 'banana', /^Banane$/],
    ['fr', 'carré de chocolat', /^Chocolat/],
    ['fr', 'pomme cuite', /^Pomme cuite/],
    ['en', 'rice', /cooked/],
    ['en', 'lentils', /cooked/],
    ['en', 'dried pasta', /^Pasta, dry$/],
    ['en', 'strawb', /^Strawberries$/],
    ['en', 'geren tea', /^Green tea/],
    ['en', 'orane', /^Orange$/],
    ['en', 'mozarrela', /^Mozzarella/],
    ['en', 'organic banana', /^Banana$/],
  ])('in %s, %s', (language, text, name) => expect(names(catalogs[language], text)[0]).toMatch(name));

  it('finds an own food through apostrophes, brackets, signs, brands and barcodes', () => {
    const catalog = open('fr', [
      sampleFood({ id: 'a', name: "Crème à l'ail" }),
      sampleFood({ id: 'b', name: 'Pain (daily)', brand: 'Chez Zoé', barcode: '042563008123' }),
      sampleFood({ id: 'c', name: 'Skyr 0 %' }),
      sampleFood({ id: 'd', name: 'خبز' }),
    ]);
    const first = (text) => catalog.search({ text })[0];
    expect(
      ['crème à l’ail', '(daily', '0%', 'zoe', '04256', '0042563008123', 'خبز'].map(first).join(''),
    ).toBe('abcbbbd');
  });

  it('forgives any one slip in a word', () => {
    const catalog = open('en', [sampleFood({ name: 'Zorblatik' })]);
    const word = 'zorblatik';
    for (let at = 0; at < word.length; at++) {
      const [before, letter, after] = [word.slice(0, at), word[at], word.slice(at + 1)];
      for (const text of [
        before + after,
        `${before}q${after}`,
        `${before}q${letter}${after}`,
        before + after.slice(0, 1) + letter + after.slice(1),
      ]) {
        expect(catalog.search({ text })[0], text).toBe('granola');
      }
    }
  });

  it('gives each food once and never throws, whatever is typed', () => {
    fc.assert(
      fc.property(
        fc.oneof(
          fc.string({ unit: 'binary' }),
          fc.string(),
          fc.constantFrom('constructor', '__proto__', 'a '.repeat(5000)),
        ),
        (text) => {
          const ids = catalogs.fr.search({ text });
          expect(new Set(ids).size).toBe(ids.length);
        },
      ),
    );
  });

  it('puts the habit that is named before one that only has the word', () => {
    const habits = new Map([
      [APPLE, 7],
      ['usda-11934', 12],
    ]);
    expect(names(catalogs.fr, 'pomme', { habits }).slice(0, 2)).toEqual([
      'Pomme',
      'Purée de pommes de terre',
    ]);
  });

  it('puts the food that is named first, then habits, then own foods, then everyday foods, then the rest', () => {
    const catalog = open('en', [
      sampleFood({ id: 'shared', scope: 'shared', name: 'Apple bars' }),
      sampleFood({ id: 'mine', name: 'Apple bites' }),
    ]);
    const ids = catalog.search({
      text: 'apple',
      habits: new Map([
        ['usda-09016', 2],
        ['usda-09014', 9],
        ['usda-09040', 50],
      ]),
    });
    expect(ids.slice(0, 5)).toEqual(['usda-09014', APPLE, 'usda-09016', 'mine', 'shared']);
    expect(catalog.get(ids.at(-1)).tableName).toBeUndefined();
  });

  it.each([
    ['banana', 'exact'],
    ['bolognese spaghetti', 'exact'],
    ['split', 'words'],
    ['bannana', 'typo'],
    ['banan zorblat', 'partial'],
    ['bana', 'partial'],
  ])('says how sure it is of %s', (text, confidence) =>
    expect(catalogs.en.match(text)[0].confidence).toMatch(confidence),
  );

  it('finds nothing for a word that is no food', () => expect(catalogs.en.match('zorblat')).toEqual([]));

  it('browses a category, and sorts by name or by the person’s carbohydrate', () => {
    expect(catalogs.en.search({ text: '' }).length).toBeGreaterThan(8789);
    expect(names(catalogs.en, '', { category: 'fruit' })[0]).toBe('Apple');
    const catalog = open('fr', [
      sampleFood({ id: 'a', name: 'Élan zorblat', nutrition: sampleNutrition({ carbs: 10, fibre: 30 }) }),
      sampleFood({
        id: 'b',
        name: 'Figue zorblat',
        nutrition: sampleNutrition({ per: 50, carbs: 10, fibre: 0 }),
      }),
    ]);
    expect(catalog.search({ text: 'zorblat', sort: 'name' })).toEqual(['a', 'b']);
    expect(catalog.search({ text: 'zorblat', sort: 'carbs', fibreInCarbs: false })).toEqual(['a', 'b']);
    expect(catalog.search({ text: 'zorblat', sort: 'carbs', fibreInCarbs: true })).toEqual(['b', 'a']);
  });
});

describe('corrections', () => {
  const shared = sampleFood({
    id: 'shared',
    scope: 'shared',
    name: 'Fixed',
    overrides: APPLE,
    barcode: '042100005264',
  });
  const mine = sampleFood({ id: 'mine', name: 'Mine', overrides: 'shared' });

  it('stand in for the food, by its id, its words and its barcode', () => {
    const catalog = open('en', [shared, mine]);
    expect(catalog.get(APPLE).id).toBe('mine');
    expect(catalog.byBarcode('04252614').id).toBe('mine');
    expect(catalog.search({ text: 'apple' })[0]).toBe('mine');
    expect(catalog.search({ text: '' }).filter((id) => [APPLE, 'shared', 'mine'].includes(id))).toEqual([
      'mine',
    ]);
  });

  it('hide a food from search, and not from the meals that used it', () => {
    const catalog = open('en', [{ ...shared, hidden: true }]);
    for (const text of ['', 'apple', 'fixed'])
      expect(catalog.search({ text }).filter((id) => id === APPLE || id === 'shared')).toEqual([]);
    expect(catalog.get(APPLE).name).toBe('Apple');
  });

  it('give a barcode to the member’s own food before a shared one', () => {
    expect(open('en', [shared, sampleFood({ barcode: '0042100005264' })]).byBarcode('042100005264').id).toBe(
      'granola',
    );
  });
});

describe('with Ciqual', () => {
  it('shows French users the twin, under the short name and with the portions', () => {
    const catalog = open('fr', [], [ciqual]);
    const ids = catalog.search({ text: 'pomme', habits: new Map([[APPLE, 1]]) });
    expect(ids[0]).toBe('ciqual-13039');
    expect(ids).not.toContain(APPLE);
    expect(catalog.get(ids[0])).toMatchObject({
      name: 'Pomme',
      nutrition: { carbs: 11.1 },
      portions: catalog.get(APPLE).portions,
    });
  });

  it('keeps USDA’s food for English users, and a correction made before', () => {
    expect(open('en', [], [ciqual]).search({ text: 'apple' })[0]).toBe(APPLE);
    const ids = open('fr', [sampleFood({ overrides: APPLE })], [ciqual]).search({ text: 'pomme' });
    expect(ids[0]).toBe('granola');
    expect(ids).not.toContain('ciqual-13039');
  });

  it('takes the place of our dish for French users', () => {
    expect(catalogs.fr.search({ text: 'quiche' })[0]).toBe('dish-quiche-lorraine');
    const ids = open('fr', [], [ciqual]).search({ text: 'quiche' });
    expect(ids[0]).toBe('ciqual-25405');
    expect(ids).not.toContain('dish-quiche-lorraine');
  });

  it('finds French foods in the real table', async (context) => {
    const pack = await packOf(
      readFileSync(referenceFile(context, 'ciqual-2025/Table Ciqual 2025_FR_2025_11_03.xlsx')),
    );
    const catalog = open('fr', [], [pack]);
    for (const text of ['Crêpe', 'Quiche', 'Fromage blanc']) expect(names(catalog, text)[0]).toContain(text);
  });
});
