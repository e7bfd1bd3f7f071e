import type { Food } from '@carb-diary/core/records/food';
import type { Language } from '@carb-diary/core/text/language';
import type { LinePart } from '../meal-line/line-part';
import { stem, wordsOf } from '../search/words';

const stemsOf = (text: string): string[] => wordsOf(text).map(stem);

/** They say how a food is cut, and the next word says which food. */
const CUTS = stemsOf('filet cuisse escalope émincé cube blanc fricassée fillet slice piece');
/** A cook's own dish is called after its pot, or given a compliment. Neither says what it holds. */
const FANCY_NAMES = stemsOf('marmite cocotte cassolette délice douceur surprise');

function unsureFood(part: LinePart): Food | undefined {
  return part.status === 'unsettled' && part.reason === 'unsureFood' ? part.proposal?.food : undefined;
}

/**
 * Whether the food is a guess whose name lacks the dish's main word, as raw pastry is for "tarte du soleil".
 * Schools invent such names, and a week's proposals are accepted at one tap, so a menu gives these no figure.
 */
export function isLooseReading(part: LinePart, language: Language): boolean {
  const words = stemsOf(part.text).filter((word) => !CUTS.includes(word) && !/^\d/.test(word));
  const main = language === 'fr' ? words[0] : words.at(-1);
  if (main === undefined) return false;
  const isMinorGuess = part.status === 'food' && part.minor === true;
  if (isMinorGuess) return language === 'fr' && FANCY_NAMES.includes(main);
  const food = unsureFood(part);
  return food !== undefined && !stemsOf(food.name).includes(main);
}
