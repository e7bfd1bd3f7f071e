import { portionMeasure, UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import { SERVING_PORTION_ID } from '@carb-diary/core/forms/food-label';
import type { Food } from '@carb-diary/core/records/food';
import type { Measure } from '@carb-diary/core/records/meal';
import { wordsOf } from '../search/words';

/** Words for one of any food. */
const ANY_PIECE = wordsOf('biscuit cookie each item unit unité');
/** A food with one of these in its name is sold and eaten one at a time. */
const SOLD_SINGLY = wordsOf('bar barre pot can canette bottle bouteille pouch gourde carton brique sachet');

/**
 * The food's serving, when it is known to be one of the food: a recipe's, a protein bar's, or one
 * described as "1 burger". Otherwise null, since a serving of Oreos may be one biscuit or three.
 */
export function servingOfOne({ name, source, nutrition, portions }: Food): Measure | null {
  const nameWords = wordsOf(name);
  const serving = portions.find(({ id }) => id === SERVING_PORTION_ID);
  if (serving) {
    const [word = '', another] = wordsOf(serving.label);
    const isOne = ANY_PIECE.includes(word) || (nameWords.includes(word) && !/[sx]$/.test(word));
    return isOne && !another ? portionMeasure(serving) : null;
  }
  const isOne = source === 'recipe' || nameWords.some((word) => SOLD_SINGLY.includes(word));
  return isOne && nutrition.unit === 'serving' ? UNIT_MEASURE : null;
}
