import type { Meal, MealType } from '../records/meal';
import { countedType } from './meal-type';

type Placed = Pick<Meal, 'day' | 'eatenAt' | 'type' | 'hypo' | 'unsorted'>;

/** A day has one dinner, whose dessert may come late, but it has several snacks. */
const LONGEST_PAUSE_MINUTES: Record<MealType, number> = {
  breakfast: 180,
  lunch: 180,
  dinner: 180,
  snack: 60,
};

function continues(last: Placed, next: Placed): boolean {
  const pause = Date.parse(next.eatenAt) - Date.parse(last.eatenAt);
  return last.day === next.day && pause <= LONGEST_PAUSE_MINUTES[next.type] * 60_000;
}

/** One person's meals of a type, grouped as they were eaten: a dinner saved in two goes is one sitting. */
export function sittings<M extends Placed>(meals: readonly M[], type: MealType): M[][] {
  const inOrder = meals
    .filter((meal) => countedType(meal) === type)
    .sort((a, b) => Date.parse(a.eatenAt) - Date.parse(b.eatenAt));
  const groups: M[][] = [];
  for (const meal of inOrder) {
    const group = groups.at(-1);
    const last = group?.at(-1);
    if (group && last && continues(last, meal)) group.push(meal);
    else groups.push([meal]);
  }
  return groups;
}

/** The other meals that share a sitting, and so a target, with this one. */
export function restOfSitting(meal: Placed & { id: string }, saved: readonly Meal[]): Meal[] {
  const others = saved.filter(({ id }) => id !== meal.id);
  const sitting = sittings([...others, meal], meal.type).find((group) => group.includes(meal));
  return others.filter((other) => sitting?.includes(other));
}
