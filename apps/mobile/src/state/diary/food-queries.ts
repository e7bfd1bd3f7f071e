import type { FoodRecord } from '@carb-diary/core/records/food';
import type { LastSeen } from '@carb-diary/foods/current-recipes';
import type { Replica } from '@carb-diary/replica/replica';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useReplica } from './diary-provider';

export const LAST_SEEN_KEY = 'recipe-ingredients';

export interface StoredFoods {
  records: FoodRecord[];
  lastSeen: LastSeen;
}

async function readFoods(replica: Replica): Promise<StoredFoods> {
  const [records, lastSeen] = await Promise.all([replica.foods(), replica.localValue(LAST_SEEN_KEY)]);
  return { records, lastSeen: (lastSeen ?? {}) as LastSeen };
}

export function useStoredFoods(): UseQueryResult<StoredFoods> {
  const replica = useReplica();
  return useQuery({ queryKey: ['food'], queryFn: () => readFoods(replica) });
}

/** Personal and shared foods as they are stored. Count with the catalog's, whose recipes are current. */
export function useFoodRecords(): UseQueryResult<FoodRecord[]> {
  const replica = useReplica();
  return useQuery({
    queryKey: ['food'],
    queryFn: () => readFoods(replica),
    select: ({ records }) => records,
  });
}
