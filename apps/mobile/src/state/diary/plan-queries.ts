import type { Day } from '@carb-diary/core/records/days';
import type { Person } from '@carb-diary/core/records/person';
import type { Plan } from '@carb-diary/core/records/plan';
import { planInConvention } from '@carb-diary/core/records/planning';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useReplica } from './diary-provider';

export function usePlan(id: string): UseQueryResult<Plan | null> {
  const replica = useReplica();
  // An editor opens on what is stored, after the last one's writes.
  return useQuery({ queryKey: ['plan', 'one', id], queryFn: () => replica.get('plan', id), gcTime: 0 });
}

/**
 * The plans that have not become meals, in order, and undefined while `query` loads. A plan outlives its
 * meal's saving, so that deleting the meal offers the plan again.
 */
export function useOpenPlans(
  person: Pick<Person, 'id' | 'fibreInCarbs'>,
  from: Day,
  to: Day,
): { query: UseQueryResult<unknown>; plans: Plan[] | undefined } {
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
  if (mealIds.length === 0) return { query: all, plans: all.data };
  const open = meals.data && all.data?.filter(({ mealId }) => typeof meals.data.get(mealId) !== 'object');
  return { query: meals, plans: open?.map((plan) => planInConvention(plan, person.fibreInCarbs)) };
}
