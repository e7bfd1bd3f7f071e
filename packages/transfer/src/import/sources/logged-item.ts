import { derivedId } from '@carb-diary/core/records/derived-id';
import { foodItem } from '@carb-diary/core/counting/items';
import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import type { CarbBasis } from '@carb-diary/core/records/food';
import type { FoodItem, Measure } from '@carb-diary/core/records/meal';

/** The id that an imported food goes by. No food has it: the item stands on its snapshot. */
export function importedFoodId(name: string): string {
  return derivedId('food', name.toLowerCase());
}

/** An item from another app, whose figures are for the whole amount eaten: `per` is that amount. */
export function loggedItem(
  name: string,
  basis: CarbBasis,
  fibreInCarbs: boolean,
  measure: Measure = UNIT_MEASURE,
): FoodItem {
  const snapshot = { foodId: importedFoodId(name), name, category: 'other', basis } as const;
  return foodItem('item', snapshot, { measure, count: basis.per }, fibreInCarbs);
}
