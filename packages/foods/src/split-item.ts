import { withShareEaten } from '@carb-diary/core/counting/items';
import type { Food } from '@carb-diary/core/records/food';
import type { FoodItem } from '@carb-diary/core/records/meal';
import type { NewId } from '@carb-diary/core/records/record';
import type { Catalog } from './catalog';
import { dishItems } from './dish-parts';

/** A dish that the user has corrected is theirs, and our recipe no longer describes it. */
export function isSplittable({ id, scope, nutrition }: Food, catalog: Catalog): boolean {
  if (scope !== 'table' || nutrition.unit !== 'g') return false;
  return (dishItems(catalog, id, nutrition.per, false, () => id)?.length ?? 0) > 1;
}

/** A dish as its parts, with the same share of each eaten. Any other item is its own only part. */
export function splitItem(item: FoodItem, catalog: Catalog, fibreInCarbs: boolean, newId: NewId): FoodItem[] {
  const parts = dishItems(catalog, item.foodId, item.served, fibreInCarbs, newId);
  return parts?.map((part) => withShareEaten(part, item.eaten / item.served, fibreInCarbs)) ?? [item];
}
