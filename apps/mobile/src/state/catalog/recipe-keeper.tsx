import { useEffect, type ReactNode } from 'react';
import { useReplica } from '@/state/diary/diary-provider';
import { LAST_SEEN_KEY, useFoodRecords } from '@/state/diary/food-queries';
import { useReportFailure } from '@/state/diary/use-write';
import { useCurrentFoods } from './use-catalog';

function KeepRecipes(): ReactNode {
  const replica = useReplica();
  const report = useReportFailure();
  const foods = useCurrentFoods();
  useEffect(() => {
    if (!foods) return;
    void report(replica.setLocalValue(LAST_SEEN_KEY, foods.lastSeen));
    // Yielding, so that an edit that someone made to the recipe meanwhile wins.
    const writes = foods.toStore.map((put) => ({ put, yielding: true }));
    if (writes.length > 0) void report(replica.write(writes));
  }, [foods, replica, report]);
  return null;
}

/** Notes what recipes are counted from, so that they keep their figures whoever deletes an ingredient. */
export function RecipeKeeper(): ReactNode {
  return useFoodRecords().data?.some(({ recipe }) => recipe) ? <KeepRecipes /> : null;
}
