import type { Food } from '@carb-diary/core/records/food';
import { stem, wordsOf } from '../search/words';
import { combined, type Amount } from './amount';
import { haveLikeCarbs, type FoodChoice, type FoodContext } from './choose-food';
import { dryOrMadeUp } from './made-up';
import { GRAM, NOUNS, SIZES } from './measure-words';
import { chooseReworded } from './rewordings';
import type { TypedItem } from './split-line';
import { asWords, type Token } from './tokens';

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

/** Measures that also end the names of sweets and bakes. */
const SHAPES = /^(bar|square|loaf|stick|cup|scoop|tablet|pot)$/;

/**
 * A weight needs no portion, so nothing else shows that 40 g of mini eggs are no eggs, a lemon bar no
 * lemon and a petit-beurre no butter. The food must come in the size or shape that was taken off its name.
 */
function oneOfWhatWasTakenOff(item: TypedItem, reading: TypedItem): TypedItem | null {
  if (!item.amount?.measured || !reading.amount) return null;
  const { noun = '', sizes } = reading.amount;
  if (noun === 'bar' || (noun !== item.amount.noun && SHAPES.test(noun)))
    return { ...reading, amount: { count: 1, noun, sizes: [] } };
  const sized = sizes.length > item.amount.sizes.length && noun === '';
  return sized ? { ...reading, amount: { count: 1, sizes } } : null;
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
  const choose = ({ name, amount }: TypedItem, text = textOf(name)): FoodChoice | null =>
    dryOrMadeUp(text, amount, (meant) => chooseReworded(meant, amount, context));
  const chooseMeasured = (reading: TypedItem, text?: string): FoodChoice | null => {
    const choice = choose(reading, text);
    const food = choice?.foods[0];
    const one = oneOfWhatWasTakenOff(item, reading);
    // "50 g of cola bottles" are sweets.
    const weighedDrink = food?.density && item.amount?.measured?.unit === GRAM;
    if (weighedDrink && reading.amount?.noun !== item.amount?.noun) return null;
    return food && one && !fits(food, one) ? null : choice;
  };
  for (const reading of readings) {
    const choice = chooseMeasured(reading);
    if (choice) return { item: reading, choice };
  }
  for (const reading of readings.flatMap(withLabelTakenOff)) {
    const choice = choose(reading);
    if (choice?.foods[0] && fits(choice.foods[0], reading)) return { item: reading, choice };
  }
  // The measure may belong to the misspelt name: "100 g bâtonnets de craabe".
  for (const reading of readings.filter(({ amount }) => !(amount?.measured && amount.noun))) {
    const respelt = context.catalog.respelt(textOf(reading.name));
    const choice = respelt ? chooseMeasured(reading, respelt) : null;
    if (choice) return { item: reading, choice };
  }
  // A table's portions are its own ("1 bagel" may be a miniature), so its foods are only weighed.
  return { item, choice: item.amount?.measured ? chooseFromTables(textOf(item.name), context) : null };
}
