import { fold } from '@carb-diary/core/fold';
import type { Food } from '@carb-diary/core/food';
import { stem, wordsOf } from '../search/words';
import { combined, type Amount } from './amount';
import { chooseFood, haveLikeCarbs, type FoodChoice, type FoodContext } from './choose-food';
import { NOUNS, SIZES } from './measure-words';
import type { TypedItem } from './split-line';
import type { Token } from './tokens';

const isStarch = ({ category }: Food): boolean => category === 'starch';
const isFresh = ({ name, tableName = '' }: Food): boolean =>
  /\b(raw|crue?s?)\b/i.test(tableName) && !/\b(cooked|cuit)/i.test(`${name} ${tableName}`);
const isCookedOrLight = ({ name, nutrition }: Food): boolean =>
  !/\b(raw|dry|crue?s?|secs?|sèches?)\b/i.test(name) && nutrition.carbs / nutrition.per < 0.08;
const always = (): boolean => true;

/** Other ways to say the same, tried in turn when the words name no food, each with the foods it holds for. */
const REWORDINGS: [said: RegExp, meant: string[], holds: (food: Food) => boolean][] = [
  [
    /\b(weight|weighed|poids|pesee?s?|the|my|organic|bio|ripe|homemade|home made|maison|leftover|warm|cold|chaude?s?|froide?s?)\b/g,
    [''],
    always,
  ],
  [
    /\b(fresh|frais|fraiches?|plain|natures?|sliced|chopped|diced|grated|rapee?s?|peeled|epluchee?s?|mure?s?)\b/g,
    [''],
    always,
  ],
  [
    /\b(uncooked|raw|dry|dried|crue?s?|secs?|seches?|non cuite?s?)\b/g,
    ['raw', 'dry', 'cru', 'sec', 'seche'],
    isStarch,
  ],
  [/\b(uncooked|raw|crue?s?)\b/g, [''], isFresh],
  [
    /\b(boiled|steamed|bouillie?s?|(cuite?s? )?(a la )?vapeur|(cuite?s? )?a l eau)\b/g,
    ['cooked', 'boiled', 'cuit'],
    always,
  ],
  [/\bcooked\b/g, ['boiled'], always],
  [
    /\b(cooked|grilled|roast|roasted|baked|steamed|cuite?s?|grillee?s?|rotie?s?|au four|vapeur)\b/g,
    ['cooked', 'cuit', ''],
    isCookedOrLight,
  ],
  [
    /\b(without sugar|no sugar|sans sucres?( ajoutes?)?)\b/g,
    ['unsweetened', 'non sucre', 'sans sucres ajoutes'],
    always,
  ],
  [/\btinned\b/g, ['canned'], always],
  [/\byoghurt/g, ['yogurt'], always],
];

function chooseReworded(text: string, context: FoodContext): FoodChoice | null {
  const direct = chooseFood(text, context);
  if (direct) return direct;
  let plain = fold(text);
  for (const [said, meant, holds] of REWORDINGS) {
    for (const words of meant) {
      const reworded = plain.replace(said, words).trim();
      const choice = reworded !== plain && reworded !== '' ? chooseFood(reworded, context) : null;
      if (choice?.foods[0] && holds(choice.foods[0])) return choice;
      if (words === '' && holds === always) plain = reworded;
    }
  }
  return null;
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
    .replace(/^(of|de|d|du|des) (la |l )?| (of|de|d)$/gi, '');

/** The item again with a size or a measure taken off either end of its name: "large apple", "pizza slices". */
function withMeasureTakenOff(item: TypedItem): TypedItem[] {
  const { amount } = item;
  const name = item.name.slice(/^(of|de|d)$/.test(item.name[0]?.word ?? '') ? 1 : 0);
  const words = name.map((token): Token => ({ ...token, type: 'word' }));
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
    const choice = chooseReworded(textOf(reading.name), context);
    if (choice) return { item: reading, choice };
  }
  for (const reading of readings.flatMap(withLabelTakenOff)) {
    const choice = chooseReworded(textOf(reading.name), context);
    if (choice?.foods[0] && fits(choice.foods[0], reading)) return { item: reading, choice };
  }
  return { item, choice: chooseFromTables(textOf(item.name), context) };
}
