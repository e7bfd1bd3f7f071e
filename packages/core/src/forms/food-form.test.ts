import { flatFood } from '@carb-diary/foods/flat-food';
import { sampleFood, sampleNutrition } from '@carb-diary/samples/records';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { carbsIn } from '../counting/carbs';
import { recordProblem } from '../records/record-schemas';
import { foodFormSchema } from './food-form-schema';
import { correctionOf, newFood } from './food-form-targets';
import { foodFormValues, foodFromForm, numberText } from './food-form-values';
import { blankLabel } from './food-label';
import { parseTypedNumber } from './typed-number';

const blank = newFood('new', 'personal', { name: 'Granola', barcode: null, nutrition: blankLabel(false) });
const typedInto = (target, typed) => ({ ...foodFormValues(target, 'fr'), ...typed });

function problems(typed, target = blank) {
  try {
    foodFormSchema(target).validateSync(typedInto(target, typed), { abortEarly: false });
    return {};
  } catch (error) {
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

function save(typed, target = blank) {
  expect(problems(typed, target)).toEqual({});
  let count = 0;
  const food = foodFromForm(typedInto(target, typed), target, 'en', () => `id${count++}`);
  expect(recordProblem({ ...sampleFood(), ...food })).toBeNull();
  return food;
}

const portion = (label, size) => ({ portionId: null, label, size });

describe('refuses, on the field at fault', () => {
  test.each([
    [{ carbs: '' }, { carbs: 'required' }],
    [{ name: '  ' }, { name: 'required' }],
    [{ name: 'x'.repeat(81) }, { name: 'tooLong:80' }],
    [{ brand: 'x'.repeat(81) }, { brand: 'tooLong:80' }],
    [{ barcode: '1234567' }, { barcode: 'barcodeDigits' }],
    [{ sugars: '30' }, { sugars: 'overCarbs' }],
    [{ polyols: '21' }, { polyols: 'overCarbs' }],
    [{ fibre: '21', fibreInCarbs: true }, { fibre: 'fibreOverCarbs' }],
    [{ protein: '40', fat: '40,1' }, { carbs: 'sumOverWeight' }],
    [{ carbs: '100.1' }, { carbs: 'overWeight' }],
    [{ salt: '-1' }, { salt: 'notANumber' }],
    [{ fat: '1e3' }, { fat: 'notANumber' }],
    [{ kcal: '951' }, { kcal: 'overEnergy' }],
    [{ perServing: true, servingSize: '15' }, { carbs: 'overWeight' }],
    [{ perServing: true, servingSize: '1,250' }, { servingSize: 'ambiguous' }],
    [{ perServing: true, carbs: '1001' }, { carbs: 'overServing' }],
    [{ state: 'unanswered' }, { state: 'stateUnanswered' }],
    [{ portions: [portion('slice', '5001')] }, { 'portions[0].size': 'tooLarge:5000' }],
    [{ portions: [portion('', '30')] }, { 'portions[0].label': 'required' }],
    [{ portions: Array(31).fill(portion('slice', '30')) }, { portions: 'tooManyPortions' }],
  ])('%j', (typed, expected) => {
    expect(problems({ carbs: '20', ...typed })).toEqual(expected);
  });
});

test('only the carbohydrate is required, and a blank is unknown', () => {
  expect(save({ carbs: '14,5' }).nutrition).toEqual(sampleNutrition({ carbs: 14.5 }));
  expect(save({ carbs: '57.5', kcal: '539' }).nutrition.kcal).toBe(539);
});

test('figures that add up to exactly 100 pass', () => {
  expect(problems({ carbs: '70.7', protein: '0.1', fat: '29.2' })).toEqual({});
});

test('a European label may have more fibre than carbohydrate', () => {
  expect(carbsIn(save({ carbs: '7', fibre: '17' }).nutrition, 100, false)).toBe(7);
});

test('a label per serving keeps its own basis and gains that serving as a portion', () => {
  const food = save({ carbs: '24', perServing: true, servingSize: '30' });
  expect(food.nutrition).toMatchObject({ per: 30, unit: 'g', carbs: 24 });
  expect(carbsIn(food.nutrition, food.portions[0].size, false)).toBe(24);
  expect(flatFood(food)).toMatchObject({ carbs: 80, portions: [{ label: 'serving', grams: 30 }] });
  expect(save({ servingSize: '40' }, food).portions).toMatchObject([{ label: 'serving', size: 40 }]);
});

test('a serving with no weight is counted in servings and has no figure per 100 g', () => {
  const food = save({ carbs: '124', perServing: true, portions: [portion('slice', '30')] });
  expect(food).toMatchObject({ nutrition: { per: 1, unit: 'serving', carbs: 124 }, portions: [] });
  expect(flatFood(food)).toMatchObject({ carbs: null, perServing: { carbs: 124 } });
});

test('a drink is measured in ml', () => {
  expect(save({ carbs: '10,6', unit: 'ml' }).nutrition).toMatchObject({ per: 100, unit: 'ml' });
});

test('the state that the figures describe goes into the name', () => {
  expect(save({ name: 'Rice', carbs: '22', state: 'cooked' }).name).toBe('Rice (weighed cooked)');
});

test('renaming changes nothing else', () => {
  const food = sampleFood({
    nutrition: sampleNutrition({ salt: 0.046, fat: 1.125, kcal: 365.201 }),
    portions: [{ id: 'p', label: 'ounce', size: 28.349, kind: 'piece', estimate: true }],
    fieldOfANewerApp: 1,
  });
  expect(save({ name: 'Muesli' }, food)).toEqual({ ...food, name: 'Muesli' });
});

test('a stored number reads back as itself', () => {
  fc.assert(
    fc.property(fc.nat(5_000_000), fc.nat(7), fc.constantFrom('en', 'fr'), (digits, places, language) => {
      const value = Number(`${digits}e-${places}`);
      expect(parseTypedNumber(numberText(value, language)).value).toBe(value);
    }),
  );
});

describe('a correction of a table food', () => {
  const row = sampleFood({
    id: 'ciqual-1',
    scope: 'table',
    name: 'x'.repeat(191),
    nutrition: sampleNutrition({ carbs: 99.6, sugars: 99.8, protein: 0.25, fat: 0.25 }),
    published: { protein: '< 0,5', fat: '< 0,5' },
  });
  const correction = correctionOf(row, 'mine', 'personal');

  test('keeps the long name and the published rounding', () => {
    const food = save({ fat: '0,2' }, correction);
    expect(food).toMatchObject({ id: 'mine', overrides: 'ciqual-1', name: row.name });
    expect(food.published).toEqual({ protein: '< 0,5' });
    expect(food).not.toHaveProperty('updatedAt');
  });

  test('is held to the rules for what is typed', () => {
    expect(problems({ name: 'y'.repeat(81), carbs: '50' }, correction)).toEqual({
      name: 'tooLong:80',
      sugars: 'overCarbs',
    });
  });
});
