import { directItem, foodItem, snapshotOf, withShareEaten } from '@carb-diary/core/counting/items';
import { Format } from '@carb-diary/core/text/format';
import { sampleFood, sampleMeal } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { mealText } from './meal-text';

const slices = { measure: { kind: 'portion', label: 'slice', size: 30 }, count: 2 } as const;
const bread = foodItem('bread', snapshotOf(sampleFood({ name: 'Bread' })), slices, false);
const plain = (text: string) => text.replace(/\u00a0/g, ' ').split('\n');

test('a meal reads as a message, with its total first', () => {
  const meal = sampleMeal({ items: [bread, directItem('extra', 12.5)], note: 'At school' });
  expect(plain(mealText(meal, 'Léa', new Format('en')))).toEqual([
    'Léa · Lunch',
    expect.stringMatching(/^Friday,? 12 June 2026, 12:00$/),
    '',
    'Total: 48.5 g of carbohydrate (fibre excluded)',
    '',
    '• Bread (2 × slice · 60 g): 36.0 g',
    '• Carbohydrate: 12.5 g',
    '',
    'At school',
  ]);
});

test('leftovers are stated, in French too', () => {
  const meal = sampleMeal({ items: [withShareEaten(bread, 0.5, false)] });
  expect(plain(mealText(meal, 'Léa', new Format('fr'))).slice(3)).toEqual([
    'Total : 18,0 g de glucides (hors fibres)',
    'Servi : 36,0 g. Reste : 18,0 g.',
    '',
    '• Bread (servi : 2 × slice · 60 g, mangé : 30 g) : 18,0 g',
  ]);
});
