import type { Food } from '../records/food';
import type { FoodItem, MealItem } from '../records/meal';
import type { NewId } from '../records/record';
import { scale } from './decimal';
import { foodItem, sameBasis, snapshotOf, withEaten, withShareEaten, type Quantity } from './items';
import { portionMeasure, UNIT_MEASURE } from './measures';

/** A past amount in the food's measures of today. Null when its unit has changed, as from g to ml. */
export function currentQuantity(item: FoodItem, food: Food): Quantity | null {
  if (food.nutrition.unit !== item.basis.unit) return null;
  if (item.measure.kind !== 'portion') return { measure: item.measure, count: item.count };
  const named = food.portions.filter(({ label }) => label === item.measure.label);
  // Where two portions share the label and neither has the old size, only the weight is sure.
  const portion = named.length === 1 ? named[0] : named.find(({ size }) => size === item.measure.size);
  return portion
    ? { measure: portionMeasure(portion), count: item.count }
    : { measure: UNIT_MEASURE, count: item.served };
}

/** The same amounts as a new serving, eaten whole, by a convention. */
export function servedAgain<Item extends MealItem>(item: Item, id: string, fibreInCarbs: boolean): Item {
  return withShareEaten({ ...item, id }, 1, fibreInCarbs);
}

/** `after` is null when the food is gone or cannot take that amount: the old figures were kept. */
export interface FoodChange {
  name: string;
  before: number;
  after: number | null;
  /** The new item, when its portion now weighs more or less, as a growing child's serving does. */
  resized?: FoodItem;
}

export interface LoggedAgain {
  items: MealItem[];
  changes: FoodChange[];
}

/** Past items with their foods' current values, and what that changed. */
export function logAgain(
  past: readonly MealItem[],
  foodById: (id: string) => Food | null,
  fibreInCarbs: boolean,
  newId: NewId,
): LoggedAgain {
  const changes: FoodChange[] = [];
  const items = past.map((pastItem) => {
    const asBefore = servedAgain(pastItem, newId(), fibreInCarbs);
    if (asBefore.kind === 'direct') return asBefore;
    const food = foodById(asBefore.foodId);
    const quantity = food && currentQuantity(asBefore, food);
    const today = food && quantity && foodItem(asBefore.id, snapshotOf(food), quantity, fibreInCarbs);
    if (today?.carbs !== asBefore.carbs) {
      changes.push({
        name: (today ?? asBefore).name,
        before: asBefore.carbs,
        after: today?.carbs ?? null,
        ...(today && today.served !== asBefore.served ? { resized: today } : {}),
      });
    }
    return today ?? asBefore;
  });
  return { items, changes };
}

/**
 * The item at its food's current value and portion size, with the same share eaten. It is the same
 * object when nothing differs, and when the food is gone or has another unit.
 */
export function atCurrentValue<Item extends MealItem>(
  item: Item,
  food: Food | null,
  fibreInCarbs: boolean,
): Item {
  if (item.kind !== 'food' || !food) return item;
  const today = currentQuantity(item, food);
  if (!today) return item;
  // A table row never changes, though the meal line may have sized one of its portions.
  const fixed = food.scope === 'table' && food.id === item.foodId;
  const resized = !fixed && today.measure.kind === 'portion' && today.measure.size !== item.measure.size;
  if (!resized && sameBasis(item.basis, food.nutrition)) return item;
  const next = { ...item, ...foodItem(item.id, snapshotOf(food), resized ? today : item, fibreInCarbs) };
  const eaten = item.eaten === item.served ? next.served : scale(item.eaten, next.served, item.served, 6);
  return withEaten(next, eaten, fibreInCarbs);
}
