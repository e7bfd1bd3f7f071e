import { isEmptyDraft } from '@carb-diary/core/records/drafts';
import type { Draft } from '@carb-diary/core/records/meal';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConnection } from './use-session';

/** The meals in progress that only this device has. */
export function useUnsentDrafts(): UseQueryResult<Draft[]> {
  const { replica, loop } = useConnection();
  const query = useQuery({
    queryKey: ['draft', 'unsent'],
    gcTime: 0,
    queryFn: async () => {
      const drafts = await replica.lookup('draft', await replica.outbox.pendingIds('draft'));
      return [...drafts.values()].flatMap((draft) =>
        draft === 'removed' || isEmptyDraft(draft) ? [] : draft,
      );
    },
  });
  // The replica tells no one that a draft has been sent.
  const { refetch } = query;
  useEffect(() => loop?.subscribe(() => void refetch()), [loop, refetch]);
  return query;
}
