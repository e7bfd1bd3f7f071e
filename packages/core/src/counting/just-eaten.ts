import type { Meal } from '../records/meal';
import { countedType } from './meal-type';
import { sittings } from './sittings';

const MINUTE_MS = 60_000;
/** The other phone's clock may run ahead of this one's, and a meal is often dated for when it will start. */
const AHEAD_MINUTES = 30;
/** Long enough for a treatment at night to be seen at breakfast. */
const HYPO_HOURS = 8;

/** Each holds meals in the order in which they were eaten, and may be empty. */
export interface JustEaten {
  /** The last meal, with all that was saved for the same sitting. */
  meal: Meal[];
  hypos: Meal[];
}

/** Whole minutes, below zero for a meal that is dated ahead. */
export function minutesSince({ eatenAt }: Pick<Meal, 'eatenAt'>, now: Date): number {
  return Math.floor(now.getTime() / MINUTE_MS) - Math.floor(Date.parse(eatenAt) / MINUTE_MS);
}

const inOrder = (meals: readonly Meal[]): Meal[] =>
  [...meals].sort((a, b) => Date.parse(a.eatenAt) - Date.parse(b.eatenAt));

/** What someone who takes over needs to know, from one person's latest meals. */
export function justEaten(meals: readonly Meal[], now: Date): JustEaten {
  const past = inOrder(meals).filter((meal) => minutesSince(meal, now) >= -AHEAD_MINUTES);
  const last = past.filter((meal) => countedType(meal) !== null).at(-1);
  return {
    meal: last ? (sittings(past, last.type).at(-1) ?? []) : [],
    hypos: past.filter((meal) => meal.hypo && minutesSince(meal, now) < HYPO_HOURS * 60),
  };
}

/**
 * What is already saved for the same breakfast, lunch or dinner. A day has any number of snacks.
 * A new meal shares its id with a saved one when the other parent has confirmed the same plan.
 */
export function alreadyLogged(
  meal: Pick<Meal, 'id' | 'day' | 'type' | 'hypo'>,
  saved: readonly Meal[],
): Meal[] {
  const isMain = !meal.hypo && meal.type !== 'snack';
  return inOrder(saved).filter(
    (other) => other.day === meal.day && countedType(other) === meal.type && (isMain || other.id === meal.id),
  );
}
