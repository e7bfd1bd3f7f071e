import type { FoodRecord } from '@carb-diary/core/records/food';
import { withCurrentRecipes } from '@carb-diary/foods/current-recipes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useReplica } from './diary-provider';

/** Personal and shared foods. */
export function useFoodRecords(): UseQueryResult<FoodRecord[]> {
  const replica = useReplica();
  return useQuery({ queryKey: ['food'], queryFn: async () => withCurrentRecipes(await replica.foods()) });
}
