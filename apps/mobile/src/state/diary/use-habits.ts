import { foodCounts } from '@carb-diary/core/counting/habits';
import { useMemo } from 'react';
import { useRecentMeals } from './meal-queries';

/** How often the person has lately logged each food, which search ranks by. */
export function useHabits(personId: string): ReadonlyMap<string, number> {
  const { data: meals } = useRecentMeals(personId);
  return useMemo(() => foodCounts(meals ?? []), [meals]);
}
