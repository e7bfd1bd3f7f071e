import { fold } from '@carb-diary/core/fold';
import type { Food } from '@carb-diary/core/food';
import { stem, wordsOf } from '../search/words';
import { combined, type Amount } from './amount';
import { chooseFood, haveLikeCarbs, isUnready, type FoodChoice, type FoodContext } from './choose-food';
import { NOUNS, SIZES } from './measure-words';
import type { TypedItem } from './split-line';
import { asWords, type Token } from './tokens';

const isStarch = ({ category }: Food): boolean => category === 'starch';
const isNotSweet = ({ category }: Food): boolean => category !== 'sweet';
const isFruit = ({ category }: Food): boolean => category === 'fruit';
const isRawInTable = ({ name, tableName = '' }: Food): boolean =>
  /\b(raw|crue?s?)\b/i.test(tableName) && !/\b(cooked|cuit)/i.test(`${name} ${tableName}`);
/** Dates are dried unless one says otherwise, and fresh pasta is weighed raw. */
const isSameFresh = (food: Food): boolean => !isStarch(food) && (!isFruit(food) || isRawInTable(food));
/** Meat, fish and greens hold about as little however they are cooked. */
const isLight = (food: Food): boolean => !isUnready(food) && food.nutrition.carbs / food.nutrition.per < 0.08;
const hasNoCarbs = ({ nutrition }: Food): boolean => nutrition.carbs / nutrition.per < 0.02;
const always = (): boolean => true;

const anyWord = (list: string): RegExp => new RegExp(`\\b(${list})\\b`, 'g');
const DRY = anyWord('uncooked|raw|dry|dried|crue?s?|secs?|seches?|non cuite?s?');
const DRY_WORDS = ['raw', 'dry', 'cru', 'sec', 'seche'];
const COOKED = anyWord('cooked|boiled|cuite?s?');
/** These change nothing of any food. */
const IDLE = anyWord(
  'weight|weighed|poids|pesee?s?|organic|bio|homemade|home made|maison|leftover|plain|natures?|' +
    'sliced|chopped|diced|grated|rapee?s?|peeled|epluchee?s?|en morceaux|en rondelles|en des',
);

type Rewording = [said: RegExp, meant: string[], holds: (food: Food) => boolean];

/** Toasting changes what a slice weighs, and not what it holds. */
const TOASTED: Rewording = [
  anyWord('toast|toasted|grillee?s?'),
  [''],
  ({ category }) => category === 'bread',
];

/** Other ways to say the same, tried in turn when the words name no food, each with the foods it holds for. */
const REWORDINGS: Rewording[] = [
  [anyWord('fresh|frais|fraiches?'), [''], isSameFresh],
  [anyWord('ripe|(bien )?mure?s?$'), [''], isFruit],
  [anyWord('warm|cold|chaude?s?|froide?s?|tiedes?'), [''], isNotSweet],
  [DRY, DRY_WORDS, isStarch],
  [anyWord('uncooked|raw|crue?s?'), [''], isRawInTable],
  [
    anyWord('boiled|steamed|bouillie?s?|(cuite?s? )?((a la )?vapeur|a l eau)'),
    ['cooked', 'boiled', 'cuit'],
    always,
  ],
  [anyWord('cooked'), ['boiled'], always],
  [
    anyWord('cooked|grilled|roast|roasted|baked|steamed|cuite?s?|grillee?s?|rotie?s?|au four'),
    ['cooked', 'cuit', ''],
    isLight,
  ],
  [
    anyWord('without sugar|no sugar|sans sucres?( ajoutes?)?'),
    ['unsweetened', 'non sucre', 'sans sucres ajoutes'],
    always,
  ],
  [anyWord('without sugar|no sugar|unsweetened|sans sucres?|non sucree?s?'), [''], hasNoCarbs],
];

/** "Dry penne": penne is cooked pasta, so it is dry pasta. */
function chooseUncooked(text: string, context: FoodContext): FoodChoice | null {
  const bare = text.replace(DRY, '').trim();
  const choice = bare === text ? null : chooseFood(bare, { ...context, habits: undefined });
  const cooked = choice?.sure ? choice.foods[0] : undefined;
  if (!cooked || !isStarch(cooked)) return null;
  for (const word of DRY_WORDS) {
    const dry = chooseFood(fold(cooked.name).replace(COOKED, word), { ...context, foreign: false });
    if (dry?.foods[0] && isUnready(dry.foods[0])) return dry;
  }
  return null;
}

function chooseReworded({ name, amount }: TypedItem, context: FoodContext): FoodChoice | null {
  const text = textOf(name);
  const plain = fold(text)
    .replace(IDLE, '')
    .replace(/\btinned\b/, 'canned')
    .replace(/\byoghurt/, 'yogurt')
    .replace(/\bwhole(wheat|meal)\b/, 'whole wheat')
    .trim();
  const direct = chooseFood(text, context) ?? (plain === fold(text) ? null : chooseFood(plain, context));
  if (direct) return direct;
  for (const [said, meant, holds] of amount?.measured ? REWORDINGS : [...REWORDINGS, TOASTED]) {
    for (const words of meant) {
      const reworded = plain.replace(said, words).trim();
      const choice = reworded === plain ? null : chooseFood(reworded, context);
      if (choice?.foods[0] && holds(choice.foods[0])) return choice;
    }
  }
  return chooseUncooked(plain, context);
}

const UNREADY =
  /^(dry|dried|dehydrated|mix|powder|concentrate|uncooked|unprepared|raw|crue?s?|secs?|seches?|poudre|deshydratee?s?)$/;

/** A food that only a table has is sure when every row of that name counts the same. */
function chooseFromTables(text: string, { catalog, findNamed }: FoodContext): FoodChoice | null {
  if (findNamed(text).length > 0) return null;
  const exact = catalog.match(text).filter(({ confidence }) => confidence === 'exact');
  const foods = exact.slice(0, 20).flatMap(({ id }) => catalog.get(id) ?? []);
  const [first] = foods;
  if (!first) return null;
  const typed = wordsOf(text).map(stem);
  const words = wordsOf(`${first.name} ${first.tableName ?? ''}`);
  // Translated word by word, fromage blanc is "Cheese, white".
  const translated = !typed.every((word) => words.map(stem).includes(word));
  // The only row may be for a powder or the raw grain.
  const unsaid = words.some((word) => UNREADY.test(word) && !typed.includes(stem(word)));
  return { foods, sure: !translated && !unsaid && foods.every((food) => haveLikeCarbs(food, first)) };
}

export const textOf = (name: readonly Token[]): string =>
  name
    .map(({ text }) => text)
    .join(' ')
    .replace(/^(of|de|d|du|des) (the |la |l )?| (of|de|d)$/gi, '');

/** The item again with a size or a measure taken off either end of its name: "large apple", "pizza slices". */
function withMeasureTakenOff(item: TypedItem): TypedItem[] {
  const { amount } = item;
  const name = item.name.slice(/^(of|de|d)$/.test(item.name[0]?.word ?? '') ? 1 : 0);
  const words = asWords(name);
  const items: TypedItem[] = [];
  const take = (from: number, to: number, measure: Amount): void => {
    if ((from > 0 && to < name.length) || to - from === name.length) return;
    const rest = [...name.slice(0, from), ...name.slice(to)];
    // "Large banana" is one, and so is "small fries".
    const one = measure.sizes.length > 0 && !rest.some(({ word }) => /s$/.test(word) && word !== 'fries');
    const implied = one ? { ...measure, count: 1 } : undefined;
    items.push({ ...item, name: rest, amount: amount ? combined(amount, measure) : implied });
  };

  words.forEach((_, at) => {
    const [size, noun] = [SIZES(words, at), NOUNS(words, at)];
    // "150 g of whole X" may be another food, or X weighed in its peel.
    if (size && !(amount?.measured && size.meaning === 'whole'))
      take(at, size.next, { sizes: [size.meaning] });
    if (noun && !amount?.noun) take(at, noun.next, { noun: noun.meaning, sizes: [] });
  });
  return items;
}

/** The same with any first or last word as the measure, which holds if the food has a portion so called. */
function withLabelTakenOff(item: TypedItem): TypedItem[] {
  const { amount, name } = item;
  if (name.length < 2 || amount?.count === undefined || amount.noun || amount.measured) return [];
  const measured = (token: Token | undefined, rest: Token[]): TypedItem => ({
    ...item,
    name: rest,
    amount: { ...amount, noun: token?.word },
  });
  return [measured(name[0], name.slice(1)), measured(name[name.length - 1], name.slice(0, -1))];
}

export interface NamedItem {
  item: TypedItem;
  choice: FoodChoice | null;
}

/** Finds the food of an item, with every word of its name accounted for. */
export function readName(
  item: TypedItem,
  context: FoodContext,
  fits: (food: Food, item: TypedItem) => boolean,
): NamedItem {
  if (item.name.some(({ type }) => type === 'symbol')) return { item, choice: null };
  const once = withMeasureTakenOff(item);
  const readings = [item, ...once, ...once.flatMap(withMeasureTakenOff)];
  for (const reading of readings) {
    const choice = chooseReworded(reading, context);
    if (choice) return { item: reading, choice };
  }
  for (const reading of readings.flatMap(withLabelTakenOff)) {
    const choice = chooseReworded(reading, context);
    if (choice?.foods[0] && fits(choice.foods[0], reading)) return { item: reading, choice };
  }
  // A table's portions are its own ("1 bagel" may be a miniature), so its foods are only weighed.
  return { item, choice: item.amount?.measured ? chooseFromTables(textOf(item.name), context) : null };
}
