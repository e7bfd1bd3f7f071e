import type { RecordKind } from '@carb-diary/core/records/record';
import type { Conflict } from '@carb-diary/replica/conflicts';
import type { RefusedChange, UnsentCount } from '@carb-diary/replica/outbox';
import type { DamagedRecord } from '@carb-diary/replica/slots';
import type { StrandedGroup } from '@carb-diary/replica/stranded-meals';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useConnection, useSession } from '@/state/session/use-session';

// A device-only diary has an outbox that nothing reads, so these do not run for it.

export interface SyncProblems {
  conflicts: Conflict[];
  refused: RefusedChange[];
  stranded: StrandedGroup[];
}

/** What waits for the user to settle it. */
export function useSyncProblems(): UseQueryResult<SyncProblems> {
  const { replica, loop } = useConnection();
  const mayShare = useSession().account?.role === 'admin';
  return useQuery({
    queryKey: ['sync', 'problems', mayShare],
    enabled: loop !== null,
    queryFn: async () => ({
      conflicts: await replica.conflicts.list({ mayShare }),
      refused: await replica.outbox.refused(),
      stranded: await replica.stranded.list(),
    }),
  });
}

/** Unlike the others, this also concerns a device-only diary. */
export function useDamaged(): UseQueryResult<DamagedRecord[]> {
  const { replica } = useConnection();
  return useQuery({ queryKey: ['sync', 'damaged'], queryFn: replica.damage.list });
}

export function useIsPending(kind: RecordKind, id: string): boolean {
  const { replica, loop } = useConnection();
  const { data } = useQuery({
    queryKey: ['sync', 'pending', kind, id],
    enabled: loop !== null,
    queryFn: async () => (await replica.outbox.pendingIds(kind, [id])).length > 0,
  });
  return data === true;
}

export function useUnsent(): UseQueryResult<UnsentCount> {
  const { replica, loop } = useConnection();
  return useQuery({ queryKey: ['sync', 'unsent'], enabled: loop !== null, queryFn: replica.outbox.count });
}
