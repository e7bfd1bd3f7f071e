import { daysBetween, type Day } from './days';
import { LIMITS } from './limits';
import type { MealItem, MealType } from './meal';
import type { RecordStamp } from './record';

export const CLOCK_TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

/** A meal that is expected. It is a kind of its own, so that no total, report or older app can count it. */
export interface Plan extends RecordStamp {
  kind: 'plan';
  id: string;
  personId: string;
  /** The id that the meal will have, so that two parents who both confirm it make one meal. */
  mealId: string;
  day: Day;
  /** `HH:MM`, wherever the person then is. */
  time: string;
  type: MealType;
  items: MealItem[];
  /** The dishes that have no figure yet, as the meal line holds them. */
  line: string;
  note: string | null;
  /** The convention that the items were counted by. */
  fibreInCarbs: boolean;
}

export function isPlannable(day: Day, today: Day): boolean {
  return day >= today && daysBetween(today, day) <= LIMITS.planDaysAhead;
}
