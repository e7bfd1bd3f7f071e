import { foodFormValues, foodFromForm } from '@carb-diary/core/forms/food-form-values';
import { withServingPiece } from '@carb-diary/core/forms/serving-words';
import { sampleFood } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { flatFood } from '../flat-food';
import { readSheets } from '../sheets/read-sheets';
import { planImport } from './plan-import';
import { readFoods } from './read-foods';

const read = async (file, options = {}) => readFoods(await readSheets(Buffer.from(`${file}\n`)), options);

test.each(['3 biscuits', '3 biscuits (33 g)'])(
  'a serving of %s is counted by the piece, also after an edit',
  async (serving) => {
    const listed = sampleFood(
      (await read(`Food,Portion,Carbs\nOreo,${serving},21`, { per: 'portion' })).foods[0],
    );
    for (const food of [listed, foodFromForm(foodFormValues(listed, 'en'), listed, 'en', () => 'new')]) {
      expect(food.portions).toMatchObject([{ label: 'serving (3 biscuits)' }]);
      const [piece] = withServingPiece(food.portions);
      expect([piece.label, (21 * piece.size) / food.nutrition.per]).toEqual(['biscuit', expect.closeTo(7)]);
    }
  },
);

test.each(['Size', 'How much'])(
  'portions under “%s” make it ask what the figures are for',
  async (header) => {
    const file = `Food,${header},Carbs (g)\nToast,1 slice,15`;
    await expect(read(file)).rejects.toMatchObject({ problem: 'unclearBasis' });
    expect((await read(file, { per: 'portion' })).foods).toMatchObject([
      { nutrition: { unit: 'serving' }, portions: [{ label: 'slice' }] },
    ]);
  },
);

test('a count and its unit, in two columns, are one portion', async () => {
  const { foods } = await read(
    'Food,Qty,Unit,Carbs per portion\nOreo,3,biscuits,21\nToast,1,slice,15\nRice,150,g,42',
  );
  expect(foods.map(flatFood)).toMatchObject([
    { serving: '3 biscuits', perServing: { carbs: 21 } },
    { serving: 'slice', perServing: { carbs: 15 } },
    { carbs: 28, portions: [{ label: 'serving', grams: 150 }] },
  ]);
});

test('a portion that cannot be used is reported', async () => {
  const { problems } = await read('Nom;Glucides pour 100 g;Portion\nJus de pomme;11,2;1 verre (200 ml)');
  expect(problems).toMatchObject([{ fault: { code: 'unusedPortion', value: '1 verre (200 ml)' } }]);
});

test('an edit by hand is set apart for a choice, and an added portion stays', async () => {
  const plan = async (carbs, existing) =>
    planImport((await read(`Name,Carbs\nRice,${carbs}`)).foods, existing, 'personal', () => 'rice');
  const portions = [{ id: 'mine', label: 'bowl', size: 150 }];
  const rice = sampleFood({ ...(await plan(28, [])).added[0], portions });
  expect(await plan(30, [rice])).toMatchObject({ changed: [{ portions }], edited: [] });
  const edited = { ...rice, nutrition: { ...rice.nutrition, carbs: 25 } };
  expect(await plan(28, [edited])).toMatchObject({ changed: [], edited: [{ portions }] });
});
