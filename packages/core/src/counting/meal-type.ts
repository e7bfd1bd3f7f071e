import { wallTime, type Moment } from '../records/days';
import type { Meal, MealType } from '../records/meal';

const STARTS: readonly (readonly [string, MealType])[] = [
  ['22:00', 'snack'],
  ['17:30', 'dinner'],
  ['14:30', 'snack'],
  ['11:15', 'lunch'],
  ['10:00', 'snack'],
  ['05:00', 'breakfast'],
];

/** The meal that a family most likely eats at that time of day. */
export function mealTypeAt(moment: Moment): MealType {
  const time = wallTime(moment);
  return STARTS.find(([start]) => time >= start)?.[1] ?? 'snack';
}

/** Foods that an import could give to no meal, often a whole day's. Choosing another type for them ends this. */
export function isUnsorted({ type, unsorted = false }: Pick<Meal, 'type' | 'unsorted'>): boolean {
  return unsorted && type === 'snack';
}

/** The type whose target, average and habits a meal counts in. Null when it counts only for its day. */
export function countedType(meal: Pick<Meal, 'type' | 'unsorted' | 'hypo'>): MealType | null {
  return meal.hypo || isUnsorted(meal) ? null : meal.type;
}
