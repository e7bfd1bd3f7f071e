import { useQuery } from '@tanstack/react-query';
import { useReplica } from '@/state/diary/diary-provider';
import { useDiaryComplete } from '@/state/sync/use-sync-state';

/** Undefined while loading, and during a first sync, when the server may hold meals that are not here yet. */
export function useMealCount(personId: string): number | undefined {
  const replica = useReplica();
  const { data } = useQuery({
    queryKey: ['meal', 'count', personId],
    queryFn: () => replica.countMeals(personId),
  });
  return useDiaryComplete() ? data : undefined;
}
