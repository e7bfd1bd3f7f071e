import { sampleFood } from '@carb-diary/samples/records';
import { describe, expect, it } from 'vitest';
import { directItem, foodItem, snapshotOf } from '../counting/items';
import { logAgain } from '../counting/log-again';
import { UNIT_MEASURE } from '../counting/measures';
import { onTheScale } from '../counting/running-weight';
import { dishFormSchema, dishOf, weightInDish } from './dish-form';
import { amountEaten, countRule, DIRECT_RULE, validNumber } from './quantity-form';
import { foodFromRecipe, recipeFormSchema } from './recipe-form';
import { parseTypedNumber } from './typed-number';

const weighed = (id, count, fields = {}) => ({
  ...foodItem(id, snapshotOf(sampleFood({ name: id })), { measure: UNIT_MEASURE, count }, false),
  ...fields,
});

describe('sums in an amount', () => {
  const grams = (text) => validNumber(text, countRule(UNIT_MEASURE, 'g'));

  it.each([
    ['412-280', 132],
    ['412 − 280', 132],
    ['100+50,5-0.2', 150.3],
    ['0.1+0.2', 0.3],
    ['6200-5900', 300],
    ['1 250-1000', 250],
    ['450/4', 112.5],
    ['90/4', 22.5],
    ['1/2', 0.5],
  ])('reads %s as %d', (text, value) => expect(grams(text)).toBe(value));

  it.each([
    '412-',
    '-280',
    '+5',
    '412--280',
    '280-412',
    '2-3',
    '5-5',
    '1-1/2',
    '412-280/2',
    '11/2',
    '13/4',
    '450/0',
    '450/4/2',
    '4000+4000',
  ])('refuses %s', (text) => expect(grams(text)).toBeNull());

  it('asks about a term that may be thousands, and takes no sum where none is expected', () => {
    expect(parseTypedNumber('1,250-280', { sums: true }).problem).toBe('ambiguous');
    expect(parseTypedNumber('412-280').problem).toBe('notANumber');
    expect(parseTypedNumber('450/4', { fractions: true }).problem).toBe('notANumber');
  });

  it('takes them for a bare figure, what is left, and a recipe’s weight', () => {
    expect(validNumber('20+15', DIRECT_RULE)).toBe(35);
    expect(amountEaten(150, { share: null, left: '452-412' })).toBe(110);
    const values = { name: 'Stew', ingredients: [weighed('rice', 100)], weight: '6100-4900', servings: '' };
    expect(recipeFormSchema.isValidSync(values)).toBe(true);
    expect(foodFromRecipe(values, { id: 'r', scope: 'personal' }, () => null, 'en').nutrition.per).toBe(1200);
  });
});

describe('the running weight', () => {
  it('adds up what was weighed, and not pieces, drinks or bare figures', () => {
    const items = [
      weighed('rice', 150),
      weighed('juice', 200, { category: 'drink' }),
      weighed('roll', 1, { measure: { kind: 'portion', label: 'roll', size: 50 }, served: 50 }),
      directItem('figure', 20),
      weighed('peas', 60, { weighedOnto: 150, eaten: 0 }),
    ];
    expect(onTheScale(items)).toEqual({ grams: 210, names: ['rice', 'peas'] });
    expect(onTheScale(items, 'peas')).toEqual({ grams: 150, names: ['rice'] });
    expect(onTheScale([])).toEqual({ grams: 0, names: [] });
  });

  it('follows a plate that was not zeroed, and a new plate', () => {
    const first = weighed('rice', 150, { weighedOnto: 412 });
    expect(onTheScale([first], 'rice').grams).toBe(412);
    expect(onTheScale([first, weighed('peas', 60)]).grams).toBe(622);
    expect(onTheScale([first, weighed('cake', 80, { weighedOnto: 0 })])).toEqual({
      grams: 80,
      names: ['cake'],
    });
  });

  it('does not carry a reading to a meal that is logged again', () => {
    const { items } = logAgain(
      [weighed('rice', 150, { weighedOnto: 412 })],
      () => sampleFood(),
      false,
      () => 'new',
    );
    expect(onTheScale(items).grams).toBe(150);
  });
});

it('takes a dish’s weight off, and remembers a dish that has a name', () => {
  const form = { name: 'Blue pot', empty: '1240', full: '2590' };
  expect(weightInDish(form)).toBe(1350);
  expect(dishOf(form)).toEqual({ name: 'Blue pot', grams: 1240 });
  expect(dishOf({ ...form, name: '' })).toBeNull();
  expect(dishFormSchema.isValidSync(form)).toBe(true);
  for (const wrong of [{ full: '1240' }, { full: '' }, { empty: '0' }, { empty: '1,240' }])
    expect(dishFormSchema.isValidSync({ ...form, ...wrong })).toBe(false);
});
