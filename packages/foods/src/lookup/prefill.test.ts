import { foodFormValues } from '@carb-diary/core/forms/food-form-values';
import { blankLabel } from '@carb-diary/core/forms/food-label';
import { sampleFood } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { offProduct } from './off-product';
import { prefilled } from './prefill';
import { offNutrition } from './test/off-nutrition';

const blank = foodFormValues(
  sampleFood({ name: '', barcode: '042100005264', nutrition: blankLabel(true) }),
  'en',
);
const juice = (fields = {}) =>
  offProduct(
    {
      product_name: 'Juice',
      brands: 'Acme',
      quantity: '1 l',
      nutrition: offNutrition({ carbohydrates: 9.5, sugars: 9 }),
      ...fields,
    },
    '3017620422003',
    'en',
  );

test('fills a blank form, and keeps the digits that were scanned', () => {
  expect(prefilled(blank, juice(), 'fr')).toMatchObject({
    name: 'Juice',
    brand: 'Acme',
    barcode: '042100005264',
    unit: 'ml',
    carbs: '9,5',
    fat: '',
    fibreInCarbs: false,
    state: null,
    portions: [{ size: '1000' }],
  });
});

test('never mixes its figures with typed ones', () => {
  const typed = { ...blank, name: 'Mine', carbs: '24', perServing: true };
  expect(prefilled(typed, juice(), 'en')).toEqual({ ...typed, brand: 'Acme' });
});

test('leaves out its label rather than turn typed grams into ml', () => {
  const typed = { ...blank, portions: [{ portionId: null, label: 'spoon', size: '20' }] };
  expect(prefilled(typed, juice(), 'en')).toMatchObject({ name: 'Juice', unit: 'g', carbs: '' });
});

test('asks the state when the pack names one', () => {
  expect(prefilled(blank, juice({ quantity: '400 g drained' }), 'en').state).toBe('unanswered');
});
