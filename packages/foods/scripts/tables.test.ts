import { correctionOf } from '@carb-diary/core/forms/food-form-targets';
import { ID_PATTERN, recordProblem } from '@carb-diary/core/records/record-schemas';
import { bundledTables } from '@carb-diary/foods/bundled';
import { sampleFood } from '@carb-diary/samples/records';
import { describe, expect, it } from 'vitest';
import { openTables } from '../src/tables/tables';
import { referenceFile } from '../src/test/reference-data';
import { readEverydayEntries } from './everyday-entries';
import { buildEverydayList } from './everyday-list';
import { readUsdaFile } from './usda';
import { readMeasures } from '../src/tables/usda-measures';

const entries = readEverydayEntries();
const tables = openTables(bundledTables, [], 'en');

it('gives every built-in food an id that a meal may hold', () => {
  expect(bundledTables.packs.flatMap(({ ids }) => ids).filter((id) => !ID_PATTERN.test(id))).toEqual([]);
});

describe('USDA', () => {
  it('has every food, each one fit to be stored as a correction', () => {
    const [{ ids }] = bundledTables.packs;
    expect(new Set(ids).size).toBe(8789);
    expect(
      ids.filter((id) => recordProblem(sampleFood(correctionOf(tables.get(id), 'copy', 'personal')))),
    ).toEqual([]);
  });

  it('keeps published figures, and unknown ones unknown', () => {
    expect(tables.get('usda-09040')).toMatchObject({
      name: 'Banana',
      tableName: 'Bananas, raw',
      refusePercent: 36,
      nutrition: { kcal: 89, carbs: 22.84, sugars: 12.23, fibre: 2.6, salt: 0.0025, fibreInCarbs: true },
    });
    expect(tables.get('usda-09523').nutrition.fibre).toBeNull();
  });

  it.each([
    ['0.5 cup, sliced', 60, { en: 'cup, sliced', fr: 'tasse US, en tranches', grams: 120, kind: 'cup' }],
    ['3 cookies, (1 serving)', 33, { en: 'cookie', fr: 'biscuit', grams: 11 }],
    ['0.5 cup, (4 fl oz)', 66, { en: 'cup', grams: 132 }],
    ['1 tablespoon', 15, { en: 'tbsp', fr: 'c. à soupe', grams: 15 }],
    ['6 inch, sub', 184, { en: '6-inch sub', grams: 184 }],
  ])('makes one portion of %s', (text, grams, portion) => {
    expect(readMeasures([{ text, grams }]).portions).toMatchObject([portion]);
  });

  it('drops measures that restate a weight, and takes a density from fluid ounces', () => {
    const measures = [
      { text: '3 oz', grams: 85 },
      { text: '1 serving, 2 oz', grams: 56 },
      { text: '8 fl oz', grams: 248 },
    ];
    expect(readMeasures(measures)).toEqual({ portions: [], density: 1.05 });
  });
});

describe('the everyday list', () => {
  it('names at least 800 USDA rows', () => {
    expect(entries.filter(({ usda }) => usda).length).toBeGreaterThanOrEqual(800);
  });

  it('is refused with a repeated row or name, or a row that does not exist', () => {
    const entry = entries.find(({ usda }) => usda);
    expect(() => buildEverydayList([entry, entry], [])).toThrow(/repeats: row usda-.*en name/);
    expect(() => buildEverydayList([entry], [])).toThrow(/does not exist/);
  });

  it('cuts a baguette as a family does', () => {
    expect(tables.get('usda-18029').portions[0]).toMatchObject({ label: 'slice', size: 25, estimate: true });
  });

  it('never calls a cooked row raw, nor a raw one cooked', () => {
    const mixedUp = entries.filter(({ usda, en }) => {
      const row = (usda && tables.get(`usda-${usda}`).tableName) ?? '';
      const isCooked = (name) => /\b(cooked|boiled)\b/.test(name);
      const isRaw = (name) => /\b(raw|dry|uncooked|unprepared)\b/.test(name) && !isCooked(name);
      return (isCooked(en) && isRaw(row)) || (isRaw(en) && isCooked(row));
    });
    expect(mixedUp.map(({ en }) => en)).toEqual([]);
  });

  it('marks as an estimate every weight of a USDA row that USDA does not publish', (context) => {
    const measures = readUsdaFile(referenceFile(context, 'usda-sr28/WEIGHT.txt'));
    const weights = new Map();
    for (const [code, , count, , grams] of measures)
      weights.set(code, [...(weights.get(code) ?? []), +grams, grams / count]);
    const unfounded = entries
      .filter(({ usda }) => usda)
      .flatMap(({ usda, en, portions }) =>
        portions
          .filter(
            ({ grams, estimate }) =>
              !estimate &&
              !weights.get(usda)?.some((weight) => Math.abs(weight - grams) <= Math.max(0.06, grams / 100)),
          )
          .map((portion) => `${en}: ${portion.en}`),
      );
    expect(unfounded).toEqual([]);
  });
});
