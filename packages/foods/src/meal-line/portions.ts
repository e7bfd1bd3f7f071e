import { carbsIn } from '@carb-diary/core/counting/carbs';
import { withServingPiece } from '@carb-diary/core/forms/serving-words';
import type { Food, Portion } from '@carb-diary/core/records/food';
import type { Region } from '@carb-diary/core/text/region';
import { stem } from '../search/words';
import { describedPortions, meaningsIn, type Described } from './described-portions';
import { NOUNS, STAND_INS, type Size } from './measure-words';
import type { Token } from './tokens';

/** `per` is how many of this portion make one of what was typed: 2 half cups for "a cup". */
export interface PortionChoice {
  portion: Portion;
  per: number;
}

/** A portion under this weight is one of many that are eaten together. */
export const CRUMB_GRAMS = 10;

const NEAREST_SIZE: Partial<Record<Size, Size>> = {
  thick: 'large',
  thin: 'small',
  large: 'thick',
  small: 'thin',
};

function ofSize(portions: readonly Described[], asked: readonly Size[]): Described | undefined {
  const sizes = asked.filter((size) => size !== 'whole');
  const has = (wanted: readonly (Size | undefined)[]): Described | undefined =>
    portions.find((one) => wanted.every((size) => size && one.sizes.includes(size)));
  if (sizes.every((size) => size === 'medium' || size === 'level')) {
    const usual = portions.filter((one) => !sizes.includes('level') || !one.sizes.includes('heaped'));
    const plain = usual.find(
      (one) =>
        one.sizes.every((size) => size === 'medium' || size === 'whole') ||
        (one.usual && one.noun === 'slice'),
    );
    // With no plain one, "a spoon" may be the heaped spoon, but "a jar" is not the miniature.
    const [first] = usual;
    const only = usual.length === 1 && !first?.sizes.some((size) => size === 'tiny' || size === 'large');
    const fallback = first?.usual || only || first?.noun === 'cup' ? first : undefined;
    return (sizes.includes('medium') ? has(['medium']) : undefined) ?? plain ?? fallback;
  }
  return has(sizes) ?? has(sizes.map((size) => NEAREST_SIZE[size]));
}

function named(portions: readonly Described[], noun: string): Described[] {
  const byLabel = portions.filter(
    ({ noun: own, stems }) => own === noun || [stems[0], stems[stems.length - 1]].includes(stem(noun)),
  );
  // A ladle is of the kind "serving" and a wedge of the kind "slice", but only as a last resort.
  const byKind = portions.filter(
    (one) => one.portion.kind === noun && noun !== 'piece' && noun !== 'serving',
  );
  return [...new Set([...byLabel, ...byKind])];
}

/** "A salad" gives no size, but a portion holds so little that its size cannot change a dose. */
const isSideSalad = ({ category, nutrition }: Food, { size }: Portion): boolean =>
  category === 'vegetable' && carbsIn(nutrition, size, nutrition.fibreInCarbs) < 2;
const isPlant = ({ category }: Food): boolean => category === 'fruit' || category === 'vegetable';

/** The portions that are one of the food: an apple, an egg, a whole baguette, a pot of yogurt. */
function wholeFoodPortions(
  food: Food,
  portions: readonly Described[],
  typed: readonly string[],
): Described[] {
  const [usual] = portions;
  const sliced = usual?.portion.kind === 'slice';

  const units = portions.filter((one) => {
    if (one.share < 1) return false;
    if (one.noun === 'piece' || one.noun === 'lump') return one === usual || (!isPlant(food) && !sliced);
    if (one.noun !== null) return one === usual && one.portion.kind === 'piece' && one.noun !== 'knob';
    // "Un pain" and "une ficelle" find the baguette, and are not a whole one.
    return !sliced || one.stems.some((word) => typed.includes(word));
  });
  const own = units.filter((one) => one !== usual && one.stems.some((word) => typed.includes(word)));
  if (usual && units.includes(usual)) {
    const sameName = usual.stems.some((word) => typed.includes(word)) || usual.sizes.length > 0;
    return sameName ? units : [...own.filter(({ sizes }) => sizes.length === 0), ...units];
  }
  if (!usual?.noun) return units;
  const drunk = food.density !== undefined || food.nutrition.unit === 'ml';
  const sold = ['pot', 'can', 'bar', 'bottle', 'pouch', 'carton'].includes(usual.noun);
  const poured = drunk && ['glass', 'mug', 'bowl', 'cup', 'serving'].includes(usual.noun);
  const cut = usual.noun === 'square' && !portions.some(({ noun }) => noun === 'bar' || noun === 'tablet');
  if (!sold && !poured && !cut) return units;
  return portions.filter((one) => one.noun === usual.noun || (one.noun === null && one.sizes.length > 0));
}

export interface PortionAsked {
  count: number;
  noun?: string;
  sizes: readonly Size[];
  /** The food's name as typed, which may hold the measure: "a chocolate bar". */
  name: readonly Token[];
  /** Words that name a food and its slice at once: "toast". */
  sliceWords: readonly string[];
  region: Region;
}

/** Null when the food has no such portion. No portion is worked out from another. */
export function choosePortion(food: Food, asked: PortionAsked): PortionChoice | null {
  const { count, noun, sizes, name, sliceWords } = asked;
  const isSlice = (wordStem: string): boolean => sliceWords.some((word) => stem(word) === wordStem);
  const portions = describedPortions(withServingPiece(food.portions), asked.region);
  const typed = name.map(({ word }) => stem(word));
  const pick = (among: readonly Described[]): PortionChoice | null => {
    const one =
      ofSize(
        among.filter(({ share }) => share === 1),
        sizes,
      ) ?? ofSize(among, sizes);
    return one ? { portion: one.portion, per: 1 / one.share } : null;
  };
  const byNoun = (word: string): Described[] => {
    const nouns = isSlice(stem(word)) ? ['slice'] : [word];
    if (Object.hasOwn(STAND_INS, word)) nouns.push(...(STAND_INS[word] ?? []));
    return nouns.map((one) => named(portions, one)).find((found) => found.length > 0) ?? [];
  };

  if (noun === 'piece' || (noun === 'lump' && food.category === 'sweet')) {
    const whole = (one: Described): boolean => one.sizes.includes('whole') || one.share < 1;
    const pieces = portions.filter((one) => one.portion.kind === 'piece' && !whole(one));
    // A piece of cake is a slice. A piece of melon or of baguette is any size.
    const slices = isPlant(food) || portions.some(({ share }) => share < 1) ? [] : byNoun('slice');
    const sliced = portions[0]?.portion.kind === 'slice';
    return pick(byNoun(noun)) ?? (sliced ? pick(slices) : pick(pieces));
  }
  if (noun) {
    const found = byNoun(noun);
    // "A small portion of fries", where the table only says "small".
    const sized = noun === 'serving' && found.length === 0 && portions[0]?.portion.kind === 'slice';
    return pick(sized ? byNoun('slice') : found);
  }

  const implied = [...meaningsIn(name, NOUNS), ...typed.filter((word) => isSlice(word))];
  const inName = implied.map((word) => named(portions, isSlice(word) ? 'slice' : word));
  const units = inName.find((found) => found.length > 0) ?? wholeFoodPortions(food, portions, typed);
  const [usual] = portions;
  const unit = pick(units);
  // For a food eaten by the dozen, a count of one or two means servings: "a small fries", "une frite".
  const pluralOne = count === 1 && name.some(({ word }) => word.endsWith('s')) && usual?.noun === 'handful';
  const inBulk = usual?.noun === 'serving' || usual?.noun === 'packet' || pluralOne;
  if (inBulk && count <= 2 && (!unit || unit.portion.size < CRUMB_GRAMS))
    return sizes.length > 0 || isSideSalad(food, usual.portion)
      ? pick(named(portions, usual.noun ?? ''))
      : null;
  if (units.length > 0 || usual?.portion.kind === 'slice') return unit;
  // "Half a peach", where the tin holds halves.
  return pick(portions.filter(({ noun: word, share }) => word === null && share < 1 && share === count));
}
