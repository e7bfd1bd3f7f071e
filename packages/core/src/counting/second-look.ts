import type { FoodUnit, Portion } from '../records/food';
import type { FoodItem } from '../records/meal';

/** A slipped digit or decimal mark makes ten times; a big appetite stays well under this. */
const FAR = 4;
/** In the food's unit: below the first nothing is odd without a habit, and above the second all is. */
const PLAUSIBLE: Record<FoodUnit, [number, number]> = { g: [300, 750], ml: [500, 1000], serving: [4, 4] };
/** Grams of carbohydrate in one direct figure. */
const PLAUSIBLE_DIRECT = { meal: 150, hypo: 40 };

/** `usual` is the amount to compare with, or null when the amount is simply very large. */
export interface SecondLook {
  reason: 'habit' | 'portion' | 'large';
  usual: number | null;
}

/** Whether an amount is far outside the person's habit with the food or, with none, its portions. */
export function secondLook(
  item: FoodItem,
  portions: readonly Portion[],
  past: readonly FoodItem[],
): SecondLook | null {
  const { served, basis } = item;
  const habit = past.filter((earlier) => earlier.basis.unit === basis.unit).map((earlier) => earlier.served);
  const [last] = habit;
  if (last !== undefined) {
    const far = served > FAR * Math.max(...habit) || served < Math.min(...habit) / FAR;
    return far ? { reason: 'habit', usual: last } : null;
  }
  const [always, atMost] = PLAUSIBLE[basis.unit];
  const largest = Math.max(0, ...portions.map(({ size }) => size));
  if (largest > 0 && served > Math.max(always, FAR * largest)) return { reason: 'portion', usual: largest };
  return served > atMost ? { reason: 'large', usual: null } : null;
}

export function directSecondLook(grams: number, hypo: boolean): SecondLook | null {
  return grams >= PLAUSIBLE_DIRECT[hypo ? 'hypo' : 'meal'] ? { reason: 'large', usual: null } : null;
}
