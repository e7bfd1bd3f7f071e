import type { Food, FoodRecord } from '../records/food';
import type { Unstamped } from '../records/record';
import type { FoodFormTarget } from './food-form-values';
import type { FoodDetails } from './food-label';

type Scope = FoodRecord['scope'];

export function newFood(
  id: string,
  scope: Scope,
  known: Pick<FoodDetails, 'name' | 'barcode' | 'nutrition'>,
): FoodFormTarget {
  return {
    kind: 'food',
    id,
    scope,
    source: 'user',
    brand: null,
    category: 'other',
    portions: [],
    overrides: null,
    hidden: false,
    recipe: null,
    ...known,
  };
}

/** A copy that stands in for a table or shared food, for one member or for everyone. */
export function correctionOf(food: Food, id: string, scope: Scope): Unstamped<FoodRecord> {
  // A shared food is a record, whose stamp is not the copy's.
  const { format, updatedAt, ...fields }: Food & Partial<Pick<FoodRecord, 'format' | 'updatedAt'>> = food;
  return { ...fields, kind: 'food', id, scope, overrides: food.id, hidden: false, recipe: null };
}
