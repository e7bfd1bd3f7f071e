import type { FoodRecord } from '@carb-diary/core/food';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useReplica } from './diary-provider';

/** Personal and shared foods. */
export function useFoodRecords(): UseQueryResult<FoodRecord[]> {
  const replica = useReplica();
  return useQuery({ queryKey: ['food'], queryFn: () => replica.foods() });
}
