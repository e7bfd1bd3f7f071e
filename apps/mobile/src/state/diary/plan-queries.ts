import { currentPlan, type CurrentPlan } from '@carb-diary/core/counting/current-plan';
import { ageGroupOn } from '@carb-diary/core/records/age-group';
import type { Day } from '@carb-diary/core/records/days';
import type { Person } from '@carb-diary/core/records/person';
import type { Plan } from '@carb-diary/core/records/plan';
import type { Catalog } from '@carb-diary/foods/catalog';
import { catalogFor } from '@carb-diary/foods/child-portions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTables } from '../catalog/table-queries';
import { useCatalog } from '../catalog/use-catalog';
import { useReplica } from './diary-provider';
import { useStoredFoods } from './food-queries';

export function usePlan(id: string): UseQueryResult<Plan | null> {
  const replica = useReplica();
  // An editor opens on what is stored, after the last one's writes.
  return useQuery({ queryKey: ['plan', 'one', id], queryFn: () => replica.get('plan', id), gcTime: 0 });
}

/** The plan as it would be eaten now, at the person's portions on its day. */
export function planFor(person: Person, plan: Plan, catalog: Catalog): CurrentPlan {
  return currentPlan(plan, catalogFor(ageGroupOn(plan.day, person), catalog).get, person.fibreInCarbs);
}

/**
 * The plans that have not become meals, in order, and undefined while `query` loads. A plan outlives its
 * meal's saving, so that deleting the meal offers the plan again.
 */
export function useOpenPlans(
  person: Person,
  from: Day,
  to: Day,
): { query: UseQueryResult<unknown>; plans: CurrentPlan[] | undefined } {
  const replica = useReplica();
  const all = useQuery({
    queryKey: ['plan', 'between', person.id, from, to],
    queryFn: () => replica.plans(person.id, from, to),
  });
  const mealIds = all.data?.map(({ mealId }) => mealId) ?? [];
  const meals = useQuery({
    queryKey: ['meal', 'of-plans', mealIds],
    queryFn: () => replica.lookup('meal', mealIds),
    enabled: mealIds.length > 0,
  });
  const catalog = useCatalog();
  const foodQueries = [useTables(), useStoredFoods()];
  if (mealIds.length === 0) return { query: all, plans: all.data && [] };
  if (!catalog) return { query: foodQueries.find(({ data }) => !data) ?? meals, plans: undefined };
  const open = meals.data && all.data?.filter(({ mealId }) => typeof meals.data.get(mealId) !== 'object');
  return { query: meals, plans: open?.map((plan) => planFor(person, plan, catalog)) };
}
