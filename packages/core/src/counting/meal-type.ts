import { wallTime, type Moment } from '../records/days';
import type { MealType } from '../records/meal';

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
