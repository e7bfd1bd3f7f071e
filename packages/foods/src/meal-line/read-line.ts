import { scale } from '@carb-diary/core/counting/decimal';
import { portionMeasure } from '@carb-diary/core/counting/measures';
import type { Food } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { Meal, MealItem } from '@carb-diary/core/records/meal';
import type { Language } from '@carb-diary/core/text/language';
import type { Catalog } from '../catalog';
import { GRAM } from '../words/units';
import { UNCLEAR, type Amount } from './amount';
import type { FoodContext } from './choose-food';
import { withNamesMarked, type FindNamed } from './known-names';
import type { LineMatch, LinePart, Reading, UnsettledReason } from './line-part';
import { LANGUAGE_SIGNS } from './line-words';
import { quantityOf } from './quantity';
import { readName, textOf } from './read-name';
import { splitLine, type TypedItem } from './split-line';
import { tokenize, type Token } from './tokens';

export interface LineContext {
  catalog: Catalog;
  /** The catalog's language. The line may be in the other. */
  language: Language;
  /** How often this person has logged each food id. */
  habits?: ReadonlyMap<string, number>;
  /** This person's recent meals, newest first: their usual amounts, and what they chose for typed words. */
  history?: readonly Meal[];
  /** The items that the meal already holds, which a spread or a splash of milk may go with. */
  beside?: readonly MealItem[];
  /** A recipe's ingredients are raw or dry unless the line says otherwise. */
  purpose?: 'meal' | 'recipe';
  /** The person's convention, by which a dish with a changed part is counted. By default, the region's. */
  fibreInCarbs?: boolean;
  /** The family buys North American products, as when its labels count fibre. By default, in English. */
  american?: boolean;
}

const MOST_OTHERS = 6;
const MOST_REMEMBERED = 500;

function remembered<Value>(known: Map<string, Value>, key: string, make: () => Value): Value {
  let value = known.get(key);
  if (value === undefined) {
    if (known.size >= MOST_REMEMBERED) known.clear();
    known.set(key, (value = make()));
  }
  return value;
}

/** The line is read again at each keystroke, and only what changed is searched again. */
interface Memory {
  habits: LineContext['habits'];
  findNamed: FindNamed;
  readings: Map<string, Reading>;
  matches: Map<string, Food[]>;
}
const memories = new WeakMap<Catalog, Memory>();

function memoryOf({ catalog, habits }: LineContext): Memory {
  let memory = memories.get(catalog);
  if (!memory || memory.habits !== habits) {
    const named = new Map<string, ReturnType<FindNamed>>();
    const findNamed = memory?.findNamed ?? ((text) => remembered(named, text, () => catalog.named(text)));
    memories.set(catalog, (memory = { habits, findNamed, readings: new Map(), matches: new Map() }));
  }
  return memory;
}

const unsettled = (reason: UnsettledReason, others: LineMatch[] = []): Reading => ({
  status: 'unsettled',
  reason,
  others: others.slice(0, MOST_OTHERS),
});

function readDirect({ measured, count = 1, sharing }: Amount, name: readonly Token[], line: string): Reading {
  const figure = measured?.unit === GRAM ? measured.value : NaN;
  const times = sharing === 'each' ? count : 1;
  if (!(figure * times <= LIMITS.directCarbs)) return unsettled('badAmount');
  const typed = line.slice(name[0]?.start ?? 0, name[name.length - 1]?.end ?? 0);
  const label = typed.replace(/^(of|for|from|de|pour)(\s+|$)|^d['’]/i, '').slice(0, LIMITS.typedFoodName);
  return { status: 'direct', grams: scale(figure, times, 1, 2), name: label };
}

function readFood(typed: TypedItem, context: FoodContext, memory: Memory): Reading {
  const { catalog, habits } = context;
  if (textOf(typed.name) === '') return unsettled(typed.amount === UNCLEAR ? 'badAmount' : 'noFood');
  const { item, choice } = readName(
    typed,
    context,
    (food, one) => typeof quantityOf(food, one, catalog.words) !== 'string',
  );
  const name = textOf(item.name);
  const found = remembered(memory.matches, name, () =>
    catalog
      .match(name, habits)
      .slice(0, MOST_OTHERS + 1)
      .flatMap(({ id }) => catalog.get(id) ?? []),
  );
  const foods = [...new Map([...(choice?.foods ?? []), ...found].map((food) => [food.id, food])).values()];
  const matches = foods.slice(0, MOST_OTHERS + 1).map((food): LineMatch => {
    const quantity = quantityOf(food, item, catalog.words);
    return { food, quantity: typeof quantity === 'string' ? null : quantity };
  });

  const [food] = foods;
  if (!food) return unsettled('noFood');
  const quantity = quantityOf(food, item, catalog.words);
  if (!choice?.sure || typeof quantity === 'string') {
    const reason = choice?.sure && typeof quantity === 'string' ? quantity : 'unsureFood';
    const usual = food.portions[0] && { measure: portionMeasure(food.portions[0]), count: 1 };
    const proposed = typeof quantity !== 'string' ? quantity : quantity === 'noAmount' && usual;
    const proposal = choice && proposed ? { food, quantity: proposed } : undefined;
    return { status: 'unsettled', reason, proposal, others: matches.slice(0, MOST_OTHERS) };
  }
  return { status: 'food', food, quantity, others: matches.slice(1) };
}

function isForeign(tokens: readonly Token[], language: Language): boolean {
  const signs = tokens.flatMap((_, at) => LANGUAGE_SIGNS(tokens, at)?.meaning ?? []);
  return signs.length > 0 && !signs.includes(language);
}

/** The items of a typed or dictated meal, in order. What is not certain is left unsettled. */
export function readMealLine(line: string, context: LineContext): LinePart[] {
  const partOf = (start: number, end: number, reading: Reading): LinePart => ({
    text: line.slice(start, end),
    start,
    end,
    words: line.slice(start, end).toLowerCase(),
    ...reading,
  });
  if (line.length > LIMITS.mealLine) return [partOf(0, line.length, unsettled('tooLong'))];

  const memory = memoryOf(context);
  const tokens = withNamesMarked(tokenize(line), memory.findNamed, context.catalog.words.singleDishes);
  const foreign = isForeign(tokens, context.language);
  const { american = context.language === 'en' } = context;
  const region = american ? 'US' : context.language === 'fr' ? 'FR' : 'GB';
  const foodContext: FoodContext = { ...context, findNamed: memory.findNamed, foreign, region };
  const items = splitLine(tokens);

  const parts = items.slice(0, LIMITS.itemsPerMeal).map((item) => {
    const { start, end, name, amount } = item;
    if (amount?.carbs) return partOf(start, end, readDirect(amount, name, line));
    const key = JSON.stringify([
      foreign,
      region,
      name.map(({ text }) => text),
      amount,
      item.amountLast,
      item.peel,
    ]);
    return partOf(
      start,
      end,
      remembered(memory.readings, key, () => readFood(item, foodContext, memory)),
    );
  });
  const extra = items[LIMITS.itemsPerMeal];
  return extra ? [...parts, partOf(extra.start, line.trimEnd().length, unsettled('tooLong'))] : parts;
}
