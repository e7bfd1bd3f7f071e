import { withShareEaten } from '@carb-diary/core/counting/items';
import type { Food } from '@carb-diary/core/records/food';
import type { FoodItem } from '@carb-diary/core/records/meal';
import type { NewId } from '@carb-diary/core/records/record';
import type { Catalog } from './catalog';
import { dishItems } from './dish-parts';

/** Whether a food has parts that someone might drop or swap. */
export function isSplittable({ id, scope, category, nutrition }: Food, catalog: Catalog): boolean {
  const { recipe } = catalog.traits(id);
  // A dish that the user has corrected is theirs, and our recipe no longer describes it.
  if (!recipe || scope !== 'table' || nutrition.unit !== 'g') return false;
  // Nobody leaves the flour of a loaf on their plate.
  const isBaked = recipe.parts.reduce((sum, { grams }) => sum + grams, 0) > recipe.yield + 1;
  if (category === 'bread' && isBaked) return false;
  return (dishItems(catalog, id, nutrition.per, false, () => id)?.length ?? 0) > 1;
}

/** A dish as its parts, with the same share of each eaten. Any other item is its own only part. */
export function splitItem(item: FoodItem, catalog: Catalog, fibreInCarbs: boolean, newId: NewId): FoodItem[] {
  const parts = dishItems(catalog, item.foodId, item.served, fibreInCarbs, newId);
  return parts?.map((part) => withShareEaten(part, item.eaten / item.served, fibreInCarbs)) ?? [item];
}
