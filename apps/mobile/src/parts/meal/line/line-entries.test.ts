import { directItem, foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import { sampleFood } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { chosenFor, entryOf, isCounted, isProposed } from './line-entries';

const food = sampleFood();
const grams = (count) => ({ measure: UNIT_MEASURE, count });
const span = { text: 'the usual', start: 0, end: 9, words: 'usual', others: [] };
const counted = (count) => ({ ...span, status: 'food', food, quantity: grams(count) });
const proposed = (count) => ({
  ...span,
  status: 'unsettled',
  reason: 'noAmount',
  proposal: { food, quantity: grams(count) },
});
const meal = { purpose: 'meal', fibreInCarbs: false, hypo: false, history: [], newId: () => 'id' };

test('a proposal has an item that remembers its words, and is not counted', () => {
  const entry = entryOf(proposed(100), meal);
  expect([isProposed(entry), isCounted(entry), entry.item.typed]).toEqual([true, false, 'usual']);
});

test('an odd amount is neither counted nor proposed in a meal, and is ordinary in a recipe', () => {
  for (const part of [counted(1500), proposed(1500)])
    expect(entryOf(part, meal)).toEqual({ part, problem: 'secondLook' });
  expect(isCounted(entryOf(counted(1500), { ...meal, purpose: 'recipe' }))).toBe(true);
});

test('a choice is remembered, unless the line had already read the words that way', () => {
  const itemOf = (chosen) => foodItem('id', snapshotOf(chosen), grams(50), false);
  expect(chosenFor(counted(100), itemOf(food)).typed).toBeUndefined();
  expect(chosenFor(counted(100), itemOf(sampleFood({ id: 'other' }))).typed).toBe('usual');
  expect(chosenFor(counted(100), directItem('id', 20)).typed).toBe('usual');
  expect(chosenFor(proposed(100), itemOf(food)).typed).toBe('usual');
});
