import { foodFormSchema } from '@carb-diary/core/forms/food-form-schema';
import { foodFormValues } from '@carb-diary/core/forms/food-form-values';
import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { flatFood } from '../flat-food';
import { referenceFile } from '../test/reference-data';
import { OFF_FIELDS, offProduct } from './off-product';

const EUROPEAN = '3017620422003';
const AMERICAN = '042100005264';

function read(fields, nutriments = { carbohydrates_100g: 20 }, barcode = EUROPEAN, language = 'en') {
  const { food, cautions } = offProduct({ product_name: 'Thing', nutriments, ...fields }, barcode, language);
  return {
    ...flatFood(food),
    per: food.nutrition.per,
    sizes: food.portions.map(({ size }) => size),
    cautions,
  };
}

/** Whatever is filled in must pass the form, so that one tap saves it. */
function expectSaveable({ food }) {
  const values = foodFormValues({ ...food, name: food.name || 'Typed' }, 'fr');
  const blank = { name: '', nutrition: { per: 100, unit: 'g', carbs: null } };
  const schema = foodFormSchema(blank);
  const rules = food.nutrition.carbs === null ? schema.omit(['carbs']) : schema;
  expect(() => rules.validateSync(values)).not.toThrow();
}

test("the name is in the user's language where there is one, and the brand is the first", () => {
  const names = { product_name: 'Reis', product_name_fr: 'Riz', product_name_en: '', brands: 'Ja!, Rewe' };
  expect(read(names, {}, EUROPEAN, 'fr')).toMatchObject({ name: 'Riz', brand: 'Ja!' });
  expect(read(names).name).toBe('Reis');
});

describe('figures', () => {
  test.each([
    ['missing is not 0', {}, { carbs: null, kcal: null, fibre: null }],
    ['an empty text is not 0', { carbohydrates_100g: '' }, { carbs: null }],
    ['0 is 0', { carbohydrates_100g: 0, energy_100g: 0 }, { carbs: 0, kcal: 0 }],
    ['digits as text', { carbohydrates_100g: '12.5' }, { carbs: 12.5 }],
    ['kJ alone', { energy_100g: 176 }, { kcal: 42 }],
    ['sodium alone', { sodium_100g: 0.4 }, { salt: 1 }],
    ['less than', { fat_100g: 0.5, fat_modifier: '<' }, { fat: 0.25 }],
    ['more than', { sugars_100g: 1, sugars_modifier: '>' }, { sugars: null }],
    ['prepared only', { carbohydrates_prepared_100g: 9 }, { carbs: null, cautions: ['preparedOnly'] }],
    ['over 100 g', { carbohydrates_100g: 570 }, { carbs: null, cautions: ['implausible'] }],
    ['negative', { carbohydrates_100g: -1 }, { carbs: null }],
    ['kJ typed as kcal', { carbohydrates_100g: 57, 'energy-kcal_100g': 2252 }, { carbs: 57, kcal: null }],
    ['sugars far over carbs', { carbohydrates_100g: 5.7, sugars_100g: 56 }, { carbs: null, sugars: null }],
    ['sugars just over carbs', { carbohydrates_100g: 10.6, sugars_100g: 11 }, { carbs: 10.6, sugars: null }],
    ['a sum far over 100', { carbohydrates_100g: 80, fat_100g: 40 }, { carbs: null, fat: null }],
    ['too little energy', { carbohydrates_100g: 70, 'energy-kcal_100g': 110 }, { carbs: null, kcal: null }],
    [
      'too much energy',
      { carbohydrates_100g: 21, fat_100g: 1, proteins_100g: 3, 'energy-kcal_100g': 370 },
      { carbs: null },
    ],
    [
      'energy from alcohol',
      { carbohydrates_100g: 2, fat_100g: 0, proteins_100g: 0, alcohol_100g: 13, 'energy-kcal_100g': 82 },
      { carbs: 2 },
    ],
    [
      'polyols with no energy',
      { carbohydrates_100g: 99, polyols_100g: 99, 'energy-kcal_100g': 0 },
      { carbs: 99 },
    ],
  ])('%s', (_, nutriments, expected) => {
    expect(read({}, nutriments)).toMatchObject(expected);
  });

  test('a label per serving keeps its serving', () => {
    const fields = { nutrition_data_per: 'serving', serving_size: '2 biscuits (30 g)' };
    expect(read(fields, { carbohydrates_serving: 24 })).toMatchObject({ per: 30, carbs: 80, sizes: [30] });
  });

  test('a label per serving has figures per 100 g only where the serving was weighed', () => {
    const figures = { carbohydrates_serving: 24, carbohydrates_100g: 24 };
    const fields = { nutrition_data_per: 'serving' };
    expect(read(fields, figures)).toMatchObject({ carbs: null, perServing: { carbs: 24 } });
    expect(read({ ...fields, serving_quantity: 100 }, figures).carbs).toBe(24);
  });

  test('a serving with no weight never passes for 100 g', () => {
    const fields = {
      nutrition_data_per: 'serving',
      serving_size: '1 cup',
      serving_quantity: 240,
      quantity: '500 g',
    };
    expect(read(fields, { carbohydrates_serving: 24, carbohydrates_100g: 10 })).toMatchObject({
      unit: 'serving',
      carbs: null,
      perServing: { carbs: 24 },
      sizes: [],
    });
  });
});

test.each([
  [['en:france'], EUROPEAN, {}, false, []],
  [['en:united-states'], AMERICAN, {}, true, ['fibreUncertain']],
  [['en:france', 'en:canada'], AMERICAN, {}, true, ['fibreUncertain']],
  [['en:france', 'en:canada'], EUROPEAN, {}, false, ['fibreUncertain']],
  [[], AMERICAN, {}, true, ['fibreUncertain']],
  [['en:united-states'], AMERICAN, { fiber_100g: 30 }, false, ['fibreUncertain']],
  [['en:united-states'], AMERICAN, { fiber_100g: 0 }, true, []],
  [['en:united-states'], AMERICAN, { 'carbohydrates-total_100g': 28 }, true, []],
])('the convention of %j, %s, %j', (countries_tags, barcode, more, fibreInCarbs, cautions) => {
  const nutriments = { carbohydrates_100g: 20, fiber_100g: 8, ...more };
  expect(read({ countries_tags }, nutriments, barcode)).toMatchObject({ fibreInCarbs, cautions });
});

test.each([
  [{ serving_size: '21,67 g', quantity: '0.5kg' }, 'g', [21.67, 500]],
  [{ serving_size: '1 can (33 cl)', quantity: '330 ml' }, 'ml', [330]],
  [{ quantity: '1,5 L' }, 'ml', [1500]],
  [{ quantity: '1 250 g' }, 'g', [1250]],
  [{ quantity: '12 fl oz' }, 'ml', []],
  [{ quantity: '4 x 125 g', product_quantity: 500 }, 'g', [125]],
  [{ quantity: '4 pots de 125 g', product_quantity: 500 }, 'g', []],
  [{ quantity: '1/2 l' }, 'ml', []],
  [{ quantity: '1.000 g' }, 'g', []],
  [{ quantity: '25 kg' }, 'g', []],
  [{ serving_size: '1 slice', serving_quantity: 1 }, 'g', []],
  [{ serving_size: '2 large' }, 'g', []],
  [{ serving_size: '2 x 25 g' }, 'g', []],
  [{ serving_size: '30 g + 125 ml of milk' }, 'g', []],
  [{ serving_size: '200 ml', quantity: '800 g' }, 'g', [800]],
  [{ serving_size: '100 ml', categories_tags: ['en:frozen-desserts'] }, 'g', []],
  [{ serving_size: '30 ml', quantity: '454 g', nutrition_data_per: 'serving' }, 'ml', [30]],
  [{ nutrition_data_per: '100ml' }, 'ml', []],
  [{ serving_size: '30-45 g', serving_quantity: 45 }, 'g', []],
  [{ serving_size: '50 g', quantity: '1 l' }, 'g', [50]],
  [{ quantity: '1 l', categories_tags: ['en:frozen-desserts'] }, 'g', []],
])('the unit and portions of %j', (fields, unit, sizes) => {
  expect(read(fields)).toMatchObject({ unit, sizes, cautions: [] });
});

test.each([
  { serving_size: '60g uncooked - 180g cooked', quantity: '1kg' },
  { serving_size: '125 g de riz cuit' },
  { serving_size: '130 g', quantity: '400 g (265 g Égoutté)' },
  { quantity: '400 g, Abtropfgewicht 240 g' },
])('%j gives no portion, and a question', (fields) => {
  expect(read(fields)).toMatchObject({ sizes: [], cautions: ['stateUncertain'] });
});

test('no reply makes it throw, or fills the form with what the form refuses', () => {
  const keys = ['carbohydrates', 'sugars', 'fiber', 'polyols', 'fat', 'proteins', 'energy', 'sodium'];
  const key = fc.constantFrom(...keys.flatMap((name) => [`${name}_100g`, `${name}_serving`]));
  const nutriments = fc.dictionary(key, fc.oneof(fc.double({ min: 0, max: 120 }), fc.jsonValue()));
  const value = fc.oneof(fc.jsonValue(), fc.constantFrom('30 g', 'serving', '1 cup', ['en:canada']));
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...OFF_FIELDS), value), nutriments, (fields, figures) => {
      expectSaveable(offProduct({ ...fields, nutriments: figures }, EUROPEAN, 'en'));
    }),
  );
});

test('real products give their own carbohydrate per 100 g, or a blank', (context) => {
  const folder = referenceFile(context, 'open-food-facts');
  for (const file of readdirSync(folder).filter((name) => /^\d/.test(name))) {
    const fields = JSON.parse(readFileSync(join(folder, file), 'utf8'));
    const product = offProduct(fields, fields.code, 'en');
    expect([null, fields.nutriments?.carbohydrates_100g]).toContain(flatFood(product.food).carbs);
    expectSaveable(product);
    if (['22007377', '0849092103196'].includes(fields.code)) {
      expect(product.food.portions).toEqual([]);
      expect(product.cautions).toContain('stateUncertain');
    }
  }
});
