import type { Meal } from '../records/meal';

const HOUR_MS = 3_600_000;
/** Two people who count one plate differ by about this share of it, or by a few grams. */
const CLOSE_SHARE = 0.2;
const CLOSE_GRAMS = 5;

function foodIds(meal: Meal): string[] {
  return meal.items.flatMap((item) => (item.kind === 'food' ? item.foodId : []));
}

export function areAlike(a: Meal, b: Meal): boolean {
  if (a.personId !== b.personId || a.deviceId === b.deviceId || a.hypo !== b.hypo) return false;
  if (Math.abs(Date.parse(a.eatenAt) - Date.parse(b.eatenAt)) > HOUR_MS) return false;
  // Nobody has two lunches within an hour, whatever was counted.
  if (a.type === b.type && a.type !== 'snack' && !a.hypo) return true;
  const margin = Math.max(CLOSE_GRAMS, CLOSE_SHARE * Math.max(a.totalCarbs, b.totalCarbs));
  const foods = foodIds(b);
  return Math.abs(a.totalCarbs - b.totalCarbs) <= margin || foodIds(a).some((id) => foods.includes(id));
}

/** Among a day's meals, those that two devices may both have logged: each one's id to its twin. */
export function likeMeals(meals: readonly Meal[]): Map<string, Meal> {
  const twins = new Map<string, Meal>();
  for (const meal of meals) {
    const twin = meals.find((other) => areAlike(meal, other));
    if (twin) twins.set(meal.id, twin);
  }
  return twins;
}
