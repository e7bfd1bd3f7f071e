import { carbsIn } from '@carb-diary/core/counting/carbs';
import type { Quantity } from '@carb-diary/core/counting/items';
import type { Food } from '@carb-diary/core/records/food';
import type { Meal } from '@carb-diary/core/records/meal';
import type { Language } from '@carb-diary/core/text/language';
import type { FoodContext } from './choose-food';
import type { LikelyFood } from './likely/likely-foods';
import { queryOf } from './likely/query';
import type { Figure, LineMatch, UnsettledReason } from './line-part';
import { amountOf } from './quantity';
import { textOf } from './read-name';
import type { TypedItem } from './split-line';

/** What is known of a line while its items are read. */
export interface ReadContext extends FoodContext {
  lineLanguage: Language;
  history: readonly Meal[];
  fibreInCarbs: boolean;
  /** The foods that an item may be, taken together with the items that may be part of it. */
  likely(item: TypedItem, followers?: readonly TypedItem[]): LikelyFood[];
  /** The foods that search finds for a name. */
  search(name: string): Food[];
}

/** The reading of one item, before its neighbours and the rest of the meal are taken into account. */
export interface Guess {
  /** Why it is not sure. Left out when it is. */
  reason?: UnsettledReason;
  /** What it is counted or proposed as: a food with its amount, a figure, or neither. */
  match?: LineMatch & { quantity: Quantity };
  figure?: Figure;
  /** No amount was typed and the person has no usual one, so its neighbours may tell. */
  open?: boolean;
  /** How far the amount may be out, as a factor, and the other foods that it may well be. Left out when anything may be. */
  leeway?: { factor: number; foods: Food[] };
  others: LineMatch[];
}

/** An item with its reading. */
export interface Read {
  item: TypedItem;
  guess: Guess;
}

export const carbsOf = (food: Food, quantity: Quantity, fibreInCarbs: boolean): number =>
  carbsIn(food.nutrition, amountOf(quantity), fibreInCarbs);

/** The guess as one that the user must see. */
export const asProposal = (guess: Guess): Guess => ({
  ...guess,
  reason: guess.reason ?? 'unsureFood',
  leeway: undefined,
});

/** Reads items, keeping what it has found for as long as their words stay the same. */
export interface ItemReader extends ReadContext {
  line: string;
  recall<Value>(kind: string, items: readonly TypedItem[], make: () => Value): Value;
}

/** The words of an item that name a food or a sort of one, by their keys. */
export function nounsOf({ name }: TypedItem, { catalog, lineLanguage }: ReadContext): string[] {
  return queryOf([textOf(name)], '', catalog, lineLanguage).terms.flatMap(({ strong, key }) =>
    strong ? key : [],
  );
}
