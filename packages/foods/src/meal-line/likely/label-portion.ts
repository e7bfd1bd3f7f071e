import type { Food, Portion } from '@carb-diary/core/records/food';
import type { Region } from '@carb-diary/core/text/region';
import { stem } from '../../search/words';
import type { Amount } from '../amount';
import { describedPortions, labelWords, meaningsIn, type Described } from '../described-portions';
import { NOUNS, STAND_INS, type Size } from '../measure-words';
import { CRUMB_GRAMS } from '../portions';
import type { Token } from '../tokens';

/** `per` is how many of the portion make one of what was typed. `fit` is 1 when its label says all that was. */
export interface LabelPortion {
  portion: Portion;
  per: number;
  fit: number;
}

/** Measures that people mix up, beyond those that may stand in for each other unasked. */
const AKIN = [
  ['container', 'pot', 'carton', 'packet', 'pouch', 'box', 'tube'],
  ['can', 'bottle'],
  ['glass', 'mug'],
  ['slice', 'piece', 'share', 'wedge', 'square', 'lump'],
  ['plate', 'serving', 'bowl'],
  ['spoon', 'tbsp'],
];
/** These measure out a food, and are never one of it. */
const NOT_ONE = /^(cup|tbsp|tsp|spoon|inch|handful|pinch|ladle)$/;
const NEVER_MEANT = /guideline|surface|yield|\boz\b(?!.*\))/i;
const PLAIN_WORDS = new Set(
  'or nfs ns as to any size of fl oz ml g usual portion serving item each whole drink single us'
    .split(' ')
    .map(stem),
);
const SIZE_FACTOR: Partial<Record<Size, number>> = {
  tiny: 0.4,
  small: 0.7,
  thin: 0.7,
  large: 1.4,
  thick: 1.4,
  generous: 1.15,
  heaped: 1.5,
  huge: 1.8,
};
const MOST_SLICE_GRAMS = 350;

/** How much more than the plain portion these sizes are. */
export const sizeFactor = (sizes: readonly Size[]): number => SIZE_FACTOR[sizes[0] ?? 'medium'] ?? 1;

/** How well a label's measure answers the typed one, from 0 (not at all) to 1. */
function nounFit(
  { noun: own, portion, usual }: Described,
  nouns: readonly string[],
  noun: string | undefined,
  food: Food,
): number {
  if (!noun) return own === null ? 1 : NOT_ONE.test(own) ? 0.1 : usual ? 0.8 : 0.65;
  if (own === noun || portion.kind === noun || (nouns.includes(noun) && noun !== 'serving')) return 1;
  const standIns = Object.hasOwn(STAND_INS, noun) ? STAND_INS[noun] : undefined;
  if (own && (standIns?.includes(own) || AKIN.some((group) => group.includes(noun) && group.includes(own))))
    return 0.7;
  if (noun === 'serving') return own && NOT_ONE.test(own) && !usual ? 0.2 : 0.6;
  // A drink's "medium" is a cup or a glass, and a piece of something small is one of it.
  const poured =
    food.density !== undefined && /^(cup|glass|mug)$/.test(noun) && /small|medium|large/.test(portion.label);
  return own === null && (poured || noun === 'piece' || noun === 'bar' || noun === 'stick') ? 0.6 : 0;
}

/** The portion whose label is nearest to a count and its words, however a table has worded it. */
export function labelPortion(
  food: Food,
  amount: Amount,
  name: readonly Token[],
  region: Region,
): LabelPortion | null {
  const { noun, count = 1, packaging = [] } = amount;
  const sizes = amount.sizes.filter((size) => size !== 'whole' && size !== 'level' && size !== 'us');
  const typed = new Set([...packaging, ...name.map(({ word }) => word)].map(stem));
  const nameNouns = meaningsIn(name, NOUNS);
  const plural = /[^s]s$/.test(name[name.length - 1]?.word ?? '');
  let best: (LabelPortion & { score: number }) | null = null;

  for (const described of describedPortions(food.portions, region)) {
    const { portion, share, usual } = described;
    const label = labelWords(portion.label);
    const inName = !noun && label.nouns.some((one) => nameNouns.includes(one));
    const fit = inName ? 1 : nounFit(described, label.nouns, noun, food);
    if (fit === 0 || NEVER_MEANT.test(portion.label)) continue;
    const ownSizes: Size[] = described.sizes.filter((size) => size !== 'whole' && size !== 'us');
    const sameSize = sizes.some((size) => ownSizes.includes(size));
    const plain = (usual && sizes.length === 0) || ownSizes.length === 0 || ownSizes.includes('medium');
    let score = 4 * fit + (usual ? 0.3 : 0) - (share < 1 ? 0.5 : 0) + (inName ? 0.8 : 0);
    if (sizes.length > 0) score += sameSize ? 2.2 : plain ? 0 : -1.5;
    else score += plain ? 0.2 * ownSizes.length : ownSizes.includes('small') ? -0.5 : -1;
    for (const word of label.stems) {
      if (typed.has(word)) score += packaging.some((one) => stem(one) === word) ? 0.8 : 0.4;
      else if (!PLAIN_WORDS.has(word) && labelWords(word).nouns.length + labelWords(word).sizes.length === 0)
        score -= 0.35;
    }
    // "A small fries" and "a Skittles" are not one fry and one sweet.
    if (!noun && count <= 1 && plural && portion.size < CRUMB_GRAMS) score -= 3;
    if (noun && /slice|piece/.test(noun) && portion.size > MOST_SLICE_GRAMS) score -= 3;
    if (best && score <= best.score) continue;
    const resized =
      sizes.length > 0 && !sameSize ? sizeFactor(sizes) / (plain ? 1 : sizeFactor(ownSizes)) : 1;
    best = {
      portion,
      per: resized / share,
      score,
      fit: fit * (sizes.length > 0 && !sameSize && resized !== 1 ? 0.7 : 1),
    };
  }
  return best;
}
