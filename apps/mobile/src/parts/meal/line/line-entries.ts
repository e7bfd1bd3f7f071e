import { pastItems } from '@carb-diary/core/counting/habits';
import { foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { directSecondLook, secondLook } from '@carb-diary/core/counting/second-look';
import type { AgeGroup } from '@carb-diary/core/records/age-group';
import type { Food } from '@carb-diary/core/records/food';
import type { FoodItem, Meal, MealItem } from '@carb-diary/core/records/meal';
import type { NewId } from '@carb-diary/core/records/record';
import type { Language } from '@carb-diary/core/text/language';
import type { LineMatch, LinePart, UnsettledReason } from '@carb-diary/foods/meal-line/line-part';
import { itemOfPart } from '@carb-diary/foods/meal-line/part-item';
import { isLooseReading } from '@carb-diary/foods/menu/loose-reading';

export type LineProblem = UnsettledReason | 'secondLook';

/** A part of the line. With an item it is counted, or only proposed if it has a problem too. */
export interface LineEntry {
  part: LinePart;
  item?: MealItem;
  problem?: LineProblem;
}

export interface Counting {
  /** No amount is odd in a recipe, which may feed a party. */
  purpose: 'meal' | 'recipe';
  fibreInCarbs: boolean;
  hypo: boolean;
  /** Whose servings are read, when they are not an adult's. */
  ageGroup?: AgeGroup | null;
  /** Set for a plan, whose dishes may have a school's own names. */
  menuLanguage?: Language;
  history: readonly Meal[];
  newId: NewId;
}

export const isCounted = ({ problem }: LineEntry): boolean => problem === undefined;
export const isProposed = (entry: LineEntry): boolean => !isCounted(entry) && entry.item !== undefined;

/** The foods that a part may be: first the one that is counted or proposed, if any. */
export function matchesOf(part: LinePart): LineMatch[] {
  if (part.status === 'direct') return [];
  const best = part.status === 'food' ? { food: part.food, quantity: part.quantity } : part.proposal;
  return best ? [best, ...part.others.filter(({ food }) => food.id !== best.food.id)] : part.others;
}

function isOdd(item: MealItem, food: Food | undefined, { purpose, hypo, history }: Counting): boolean {
  if (purpose === 'recipe') return false;
  return item.kind === 'direct'
    ? directSecondLook(item.served, hypo) !== null
    : secondLook(item, food?.portions ?? [], pastItems(history, item.foodId)) !== null;
}

/** Null when the match has no amount, or one that must be confirmed in the quantity editor. */
export function itemOfMatch({ food, quantity }: LineMatch, counting: Counting): FoodItem | null {
  const item = quantity && foodItem(counting.newId(), snapshotOf(food), quantity, counting.fibreInCarbs);
  return item && !isOdd(item, food, counting) ? item : null;
}

/** An odd amount is neither counted nor proposed, so that Looks right cannot accept it. */
export function entryOf(part: LinePart, counting: Counting): LineEntry {
  if (counting.menuLanguage && isLooseReading(part, counting.menuLanguage))
    return { part, problem: 'unsureFood' };
  const problem = part.status === 'unsettled' ? part.reason : undefined;
  const item = itemOfPart(part, counting.newId(), counting.fibreInCarbs);
  if (!item) return { part, problem };
  if (!isOdd(item, matchesOf(part)[0]?.food, counting)) return { part, item, problem };
  return { part, problem: problem === 'unsureFood' ? problem : 'secondLook' };
}

/** The item that the user chose for a part, with the words to remember it by if the line did not know it. */
export function chosenFor(part: LinePart, item: MealItem): MealItem {
  const asRead =
    item.kind === 'direct'
      ? part.status === 'direct'
      : part.status === 'food' && part.food.id === item.foodId && !part.minor;
  return asRead || part.words === '' ? item : { ...item, typed: part.words };
}
