import { sampleFood, sampleNutrition } from '@carb-diary/samples/records';
import { describe, expect, it } from 'vitest';
import { sizesOf } from '../src/by-eye/geometry';
import { openPictures } from '../src/food-pictures';
import { readEverydayEntries, rowIds } from './everyday-entries';
import { appearanceOf, buildPictures, pictureNameOf } from './pictures';
import { readWordRules, ruleFor } from './word-rules';

const entries = readEverydayEntries();
const named = (name) => entries.find(({ en }) => en === name);

describe('rules by words', () => {
  const rules = readWordRules('[dish starch]\nwhite: rice\nbrown: brown rice\n-: and rice\nred: tomato');
  it.each([
    ['Rice, brown, cooked', 'brown', 'brown'],
    ['Tomato rice with peas', 'white', 'white'],
    ['Tomatoes', 'red', 'red'],
    ['Chicken and rice', undefined, undefined],
    ['Rice pudding', undefined, 'white'],
  ])('read %s', (en, atTheEnd, anywhere) => {
    expect(ruleFor(rules, { en, category: 'dish' })).toBe(atTheEnd);
    expect(ruleFor(rules, { en, category: 'dish' }, true)).toBe(anywhere);
  });

  it('refuse an unknown category', () => {
    expect(() => readWordRules('[pudding]\nwhite: rice')).toThrow('no category');
  });
});

describe('the everyday list', () => {
  it('has pictures for most foods, and tells breads apart', () => {
    expect(entries.filter(pictureNameOf).length / entries.length).toBeGreaterThan(0.85);
    const breads = ['Cheese naan', 'Poppadom, unfried', 'Packaged croissant', 'Baguette'];
    expect(breads.map(named).map(pictureNameOf)).toEqual(['naan', 'poppadom', 'croissant', 'baguette-bread']);
  });

  it("draws a food from its own cup weight, or else from its look's", () => {
    expect(appearanceOf(named('Rice, brown, cooked'))).toMatchObject({ look: 'rice', density: 0.854 });
    expect(appearanceOf(named('Potatoes, steamed'))).toMatchObject({ look: 'potatoes', density: 0.659 });
  });

  it.each([
    'Rice, white, dry',
    'Pasta, fresh, uncooked',
    'Potato flakes, dry',
    'Condensed mushroom soup, undiluted',
    'Beans on toast',
    'Sausage and mash',
    'Chicken curry with rice',
    'Chicken and vegetable stir-fry',
  ])('does not draw %s, whose weight no drawing would give', (name) => {
    expect(appearanceOf(named(name))).toBeUndefined();
  });

  it('offers a range of sizes for each food that it draws', () => {
    const drawn = entries.filter(appearanceOf);
    expect(drawn.length).toBeGreaterThan(700);
    expect(drawn.filter((entry) => sizesOf(appearanceOf(entry)).length < 12)).toEqual([]);
  });
});

it('gives a correction the looks of its food, and any drink in millilitres a glass', () => {
  const pictures = openPictures(buildPictures(entries));
  const [id] = rowIds(named('Rice, white, cooked'));
  const correction = sampleFood({ overrides: id });
  expect(pictures.picture(correction)).toMatch(/^<svg /);
  expect(pictures.appearance(correction).look).toBe('rice');
  const own = (unit) => sampleFood({ category: 'drink', nutrition: sampleNutrition({ unit }) });
  expect(pictures.appearance(own('ml'))).toMatchObject({ look: 'drink', density: 1 });
  expect(pictures.appearance(own('g'))).toBeUndefined();
});
