import { scale } from '@carb-diary/core/counting/decimal';
import { foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { FoodItem } from '@carb-diary/core/records/meal';
import type { NewId } from '@carb-diary/core/records/record';
import type { Catalog } from './catalog';

/** From here up, a part is given in whole grams. */
const WHOLE_GRAMS_FROM = 20;

/**
 * What `grams` of one of our dishes is made of, each part as the user has corrected it. Null for any
 * other food. The parts may weigh more or less than the dish, since cooking takes or adds water.
 */
export function dishItems(
  catalog: Catalog,
  foodId: string,
  grams: number,
  fibreInCarbs: boolean,
  newId: NewId,
): FoodItem[] | null {
  const { recipe } = catalog.traits(foodId);
  if (!recipe) return null;
  const items: FoodItem[] = [];
  for (const part of recipe.parts) {
    const food = catalog.get(part.id);
    // A correction that is counted in servings cannot be weighed, and the dish must not lose the part.
    if (!food || food.nutrition.unit === 'serving') return null;
    const weight = scale(part.grams, grams, recipe.yield, 6);
    const count = scale(weight, 1, 1, weight < WHOLE_GRAMS_FROM ? 1 : 0);
    const quantity = { measure: UNIT_MEASURE, count: Math.max(count, LIMITS.minAmount) };
    items.push(foodItem(newId(), snapshotOf(food), quantity, fibreInCarbs));
  }
  return items;
}
