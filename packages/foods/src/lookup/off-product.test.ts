import { foodFormSchema } from '@carb-diary/core/forms/food-form-schema';
import { foodFormValues } from '@carb-diary/core/forms/food-form-values';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { flatFood } from '../flat-food';
import { referenceFile } from '../test/reference-data';
import { OFF_FIELDS, offProduct } from './off-product';
import { inputSet, offNutrition } from './test/off-nutrition';

const EUROPEAN = '3017620422003';
const AMERICAN = '042100005264';

function read(fields, figures = { carbohydrates: 20 }, barcode = EUROPEAN, language = 'en') {
  const { food, cautions } = offProduct(
    { product_name: 'Thing', nutrition: offNutrition(figures), ...fields },
    barcode,
    language,
  );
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
    ['an empty text is not 0', { carbohydrates: '' }, { carbs: null }],
    ['0 is 0', { carbohydrates: 0, 'energy-kj': 0 }, { carbs: 0, kcal: 0 }],
    ['digits as text', { carbohydrates: '12.5' }, { carbs: 12.5 }],
    ['kJ alone', { 'energy-kj': 176 }, { kcal: 42 }],
    ['sodium alone', { sodium: 0.4 }, { salt: 1 }],
    ['less than', { fat: { value: 0.5, modifier: '<' } }, { fat: 0.25 }],
    ['more than', { sugars: { value: 1, modifier: '>' } }, { sugars: null }],
    ['milligrams', { sodium: { value: 400, unit: 'mg' } }, { salt: 1 }],
    ['a share of the daily value', { carbohydrates: { value: 8, unit: '% DV' } }, { carbs: null }],
    ['over 100 g', { carbohydrates: 570 }, { carbs: null, cautions: ['implausible'] }],
    ['negative', { carbohydrates: -1 }, { carbs: null }],
    ['kJ typed as kcal', { carbohydrates: 57, 'energy-kcal': 2252 }, { carbs: 57, kcal: null }],
    ['sugars far over carbs', { carbohydrates: 5.7, sugars: 56 }, { carbs: null, sugars: null }],
    ['sugars just over carbs', { carbohydrates: 10.6, sugars: 11 }, { carbs: 10.6, sugars: null }],
    ['a sum far over 100', { carbohydrates: 80, fat: 40 }, { carbs: null, fat: null }],
    ['too little energy', { carbohydrates: 70, 'energy-kcal': 110 }, { carbs: null, kcal: null }],
    ['too much energy', { carbohydrates: 21, fat: 1, proteins: 3, 'energy-kcal': 370 }, { carbs: null }],
    [
      'energy from alcohol',
      { carbohydrates: 2, fat: 0, proteins: 0, alcohol: 13, 'energy-kcal': 82 },
      { carbs: 2 },
    ],
    ['polyols with no energy', { carbohydrates: 99, polyols: 99, 'energy-kcal': 0 }, { carbs: 99 }],
  ])('%s', (_, figures, expected) => {
    expect(read({}, figures)).toMatchObject(expected);
  });

  test.each([
    [{ serving_size: '2 biscuits (30 g)' }, {}, { per: 30, carbs: 80, sizes: [30] }],
    [{ serving_size: '30 g' }, { per_quantity: '30', per_unit: 'ml' }, { per: 30, unit: 'g' }],
    [{ serving_size: '30 ml', quantity: '454 g' }, {}, { unit: 'ml', sizes: [30] }],
    [{ serving_size: '45 g' }, { per_quantity: 30, per_unit: 'g' }, { per: 30, carbs: 80, sizes: [45] }],
    [{}, { per_quantity: '200', per_unit: 'g' }, { per: 200, carbs: 12 }],
    [{ serving_size: '4 fl oz' }, { per_quantity: '4', per_unit: 'fl oz' }, { per: 118.3, unit: 'ml' }],
    [{}, {}, { unit: 'serving', carbs: null, perServing: { carbs: 24 } }],
    [{ serving_size: '2 x 25 g' }, { per_quantity: 25, per_unit: 'g' }, { unit: 'serving' }],
    [
      { serving_size: '1 cup', quantity: '500 g' },
      { per_quantity: 240, per_unit: 'g' },
      { unit: 'serving', sizes: [] },
    ],
  ])('a label per serving, with %j and %j', (fields, set, expected) => {
    const nutrition = offNutrition({ carbohydrates: 24 }, { per: 'serving', ...set });
    expect(read({ ...fields, nutrition })).toMatchObject(expected);
  });

  test.each([
    ['100ml', {}, { unit: 'ml', carbs: 20, cautions: [] }],
    ['1l', {}, { unit: 'ml', carbs: 2 }],
    ['spoonful', {}, { carbs: null }],
    [
      '100ml',
      { quantity: '1 l', categories_tags: ['en:frozen-desserts'] },
      { unit: 'g', cautions: ['unitUncertain'] },
    ],
  ])('a label per %s, with %j', (per, fields, expected) => {
    expect(read({ ...fields, nutrition: offNutrition({ carbohydrates: 20 }, { per }) })).toMatchObject(
      expected,
    );
  });
});

describe('columns', () => {
  const prepared = inputSet({ carbohydrates: 10, fat: 2 }, { preparation: 'prepared', per: '100ml' });
  const estimate = inputSet({ carbohydrates: 60, fat: 9 }, { source: 'estimate' });
  const asSold = inputSet({ carbohydrates: 78 });
  test.each([
    [
      'as sold, never mixed with another',
      [prepared, estimate, asSold],
      { carbs: 78, unit: 'g', fat: null, cautions: [] },
    ],
    ['prepared only', [prepared], { carbs: null, cautions: ['preparedOnly'] }],
    ['an estimate is no label', [estimate], { carbs: null }],
    [
      'per 100 g before a serving',
      [inputSet({ carbohydrates: 9 }, { per: 'serving' }), asSold],
      { carbs: 78 },
    ],
    ['the one with carbohydrate', [inputSet({ fat: 1 }, { source: 'manufacturer' }), asSold], { carbs: 78 }],
  ])('%s', (_, input_sets, expected) => {
    expect(read({ nutrition: { input_sets } })).toMatchObject(expected);
  });
});

test.each([
  [['en:france'], EUROPEAN, {}, false, []],
  [['en:united-states'], AMERICAN, {}, true, ['fibreUncertain']],
  [['en:france', 'en:canada'], AMERICAN, {}, true, ['fibreUncertain']],
  [['en:france', 'en:canada'], EUROPEAN, {}, false, ['fibreUncertain']],
  [[], AMERICAN, {}, true, ['fibreUncertain']],
  [['en:united-states'], AMERICAN, { fiber: 30 }, false, ['fibreUncertain']],
  [['en:united-states'], AMERICAN, { fiber: 0 }, true, []],
  [['en:united-states'], AMERICAN, { 'carbohydrates-total': 28 }, true, []],
])('the convention of %j, %s, %j', (countries_tags, barcode, more, fibreInCarbs, cautions) => {
  const figures = { carbohydrates: 20, fiber: 8, ...more };
  expect(read({ countries_tags }, figures, barcode)).toMatchObject({ fibreInCarbs, cautions });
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
  const key = fc.constantFrom(
    'carbohydrates',
    'sugars',
    'fiber',
    'polyols',
    'fat',
    'proteins',
    'energy-kj',
    'sodium',
  );
  const figures = fc.dictionary(key, fc.oneof(fc.double({ min: 0, max: 120 }), fc.jsonValue()));
  const value = fc.oneof(fc.jsonValue(), fc.constantFrom('30 g', 'serving', '1 cup', 'g', 30, ['en:canada']));
  const fields = (...names) => fc.dictionary(fc.constantFrom(...names), value);
  fc.assert(
    fc.property(
      fields(...OFF_FIELDS),
      figures,
      fields('per', 'per_quantity', 'per_unit'),
      (product, nutrients, set) => {
        expectSaveable(offProduct({ nutrition: offNutrition(nutrients, set), ...product }, EUROPEAN, 'en'));
      },
    ),
  );
});

test.for([
  ['998-to-1003-new-nutrition-schema-bug', { per: 100, unit: 'g', carbs: 8.8, kcal: 60.9 }],
  ['as_sold_per_100g_and_prepared_per_100ml', { per: 100, unit: 'g', sugars: 25 }],
  ['as_sold_per_serving_plus_estimated_per_100g', { per: 200, unit: 'g', sugars: 6.3 }],
  ['extrapolation_for_4_fl_oz_serving_size', { per: 118.3, unit: 'ml', salt: 0.25 }],
  ['no_aggregated_set_without_serving_size', { per: 1, unit: 'serving', salt: 0.25 }],
  ['patch-nutrition-input-sets-add', { per: 100, unit: 'g', sugars: 20, fat: 10 }],
])("reads the service's own example %s", ([name, expected], context) => {
  const folder = referenceFile(context, 'open-food-facts');
  const reply = JSON.parse(readFileSync(join(folder, 'nutrition-schema', `${name}.json`), 'utf8'));
  expect(offProduct(reply.product ?? reply, EUROPEAN, 'en').food.nutrition).toMatchObject(expected);
});

test('real packs that speak of a cooked or drained weight give no portion', (context) => {
  const folder = referenceFile(context, 'open-food-facts');
  for (const code of ['22007377', '0849092103196']) {
    const product = offProduct(JSON.parse(readFileSync(join(folder, `${code}.json`), 'utf8')), code, 'en');
    expect(product).toMatchObject({ food: { portions: [] }, cautions: ['stateUncertain'] });
  }
});
