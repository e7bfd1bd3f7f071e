import type { Portion } from '../records/food';
import { LIMITS } from '../records/limits';
import type { Language } from '../text/language';
import { SERVING_PORTION_ID, servingPortion, type FoodDetails } from './food-label';

const SERVING_LABEL = /^(?:serving|portion)(?: \((.*)\))?$/i;
const SEVERAL =
  /^(?:about |environ )?([2-9]|[1-9]\d) ?(?:[x×] ?)?(?![\d.,/ ]|(?:k?g|[mc]l|oz|fl|ounces?|gram\w*|servings?|portions?)\b|x )(\p{L}[\p{L}’' -]*)/iu;

/** A serving under the words that say what it is: "slice", or "serving (3 biscuits)", since a count goes before a label. */
export function describedServing(size: number, typed: string, language: Language): Portion {
  const portion = servingPortion(size, language);
  const words = typed
    .trim()
    .replace(/^(\d+)[.,]00?(?= |$)/, '$1')
    .replace(/^1( (?!\d)|$)/, '');
  if (words === '') return portion;
  const label = /^(about |environ )?[\d½¼¾⅓⅔]/i.test(words) ? `${portion.label} (${words})` : words;
  return { ...portion, label: label.slice(0, LIMITS.portionLabel) };
}

/** What a serving was said to be: "3 biscuits". Empty when nothing was said. */
export function servingWords({ label }: Pick<Portion, 'label'>): string {
  const match = SERVING_LABEL.exec(label);
  return match ? (match[1] ?? '') : label;
}

/** What a figure per serving is for. Empty when nothing was said, or when the figure is for a weight. */
export function weightlessServingWords({
  nutrition,
  portions,
}: Pick<FoodDetails, 'nutrition' | 'portions'>): string {
  const serving = nutrition.unit === 'serving' && portions.find(({ id }) => id === SERVING_PORTION_ID);
  return serving ? servingWords(serving) : '';
}

/** "3 biscuits", from a pack's "3 biscuits (33 g)" or "33 g (3 biscuits)". Empty when it counts no pieces. */
export function severalPiecesIn(text: string): string {
  const [found] = text.split(/[()=]/).flatMap((part) => SEVERAL.exec(part.trim())?.[0] ?? []);
  return found?.trim() ?? '';
}

/** A food's portions, led by one piece of its serving where that is several and no portion is that piece yet. */
export function withServingPiece(portions: readonly Portion[]): readonly Portion[] {
  const serving = portions.find((portion) => SEVERAL.test(servingWords(portion)));
  const [, count, pieces] = (serving && SEVERAL.exec(servingWords(serving))) ?? [];
  if (!serving || !pieces) return portions;
  // Both languages mark most plurals with an s, which French puts on each word.
  const label = pieces.trim().replace(/(?<=\p{L}[^s\s])s\b|(?<=eau)x\b/giu, '');
  const own = portions.find((portion) => portion.label.toLowerCase() === label.toLowerCase());
  const piece: Portion = own ?? {
    id: `${SERVING_PORTION_ID}-piece`,
    label,
    size: serving.size / Number(count),
    kind: 'piece',
  };
  return [piece, ...portions.filter((portion) => portion !== piece)];
}
