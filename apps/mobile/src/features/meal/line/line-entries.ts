import { pastItems } from '@carb-diary/core/counting/habits';
import { directItem, foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { directSecondLook, secondLook } from '@carb-diary/core/counting/second-look';
import type { FoodItem, Meal, MealItem } from '@carb-diary/core/records/meal';
import type { NewId } from '@carb-diary/core/records/record';
import type { LineMatch, LinePart, UnsettledReason } from '@carb-diary/foods/meal-line/line-part';

/** A part of the line with the item that it counts as, or with why it does not count yet. */
export type LineEntry = { part: LinePart } & (
  { item: MealItem; problem?: undefined } | { item?: undefined; problem: UnsettledReason | 'secondLook' }
);

export interface Counting {
  fibreInCarbs: boolean;
  hypo: boolean;
  recentMeals: readonly Meal[];
  newId: NewId;
}

/** Null when the match has no amount, or one that must be confirmed in the quantity editor. */
export function itemOfMatch(
  { food, quantity }: LineMatch,
  { fibreInCarbs, recentMeals, newId }: Counting,
): FoodItem | null {
  const item = quantity && foodItem(newId(), snapshotOf(food), quantity, fibreInCarbs);
  return item && !secondLook(item, food.portions, pastItems(recentMeals, food.id)) ? item : null;
}

export function entryOf(part: LinePart, counting: Counting): LineEntry {
  if (part.status === 'unsettled') return { part, problem: part.reason };
  const item =
    part.status === 'food'
      ? itemOfMatch(part, counting)
      : directSecondLook(part.grams, counting.hypo)
        ? null
        : directItem(counting.newId(), part.grams, part.name);
  return item ? { part, item } : { part, problem: 'secondLook' };
}
