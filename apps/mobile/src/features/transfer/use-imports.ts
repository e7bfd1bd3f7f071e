import { pastImports, type PastImport } from '@carb-diary/transfer/import/history';
import type { ImportPlan } from '@carb-diary/transfer/import/plan';
import type { UndoPreview } from '@carb-diary/transfer/import/undo-preview';
import { useIsMutating, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { WRITE_BATCH } from '@/platform/write-batch';
import { useReplica } from '@/state/diary/diary-provider';
import { useJob, type Job } from './use-job';

/** Read afresh whenever a job starts or ends, since the list is outside the replica's topics. */
export function usePastImports(): UseQueryResult<PastImport[]> {
  const replica = useReplica();
  return useQuery({
    queryKey: ['person', 'imports', useIsMutating()],
    queryFn: () => pastImports(replica),
    gcTime: 0,
    staleTime: 0,
    placeholderData: (previous) => previous,
  });
}

export function useRunImport(): Job<{ plan: ImportPlan; fileName: string; replace: boolean }, PastImport> {
  const replica = useReplica();
  return useJob(async ({ plan, ...run }, onProgress) => {
    const { runImport } = await import('@/parts/export/transfer-code');
    return runImport(plan, { ...run, pieceSize: WRITE_BATCH, now: new Date() }, replica, onProgress);
  });
}

export function useUndoPreview(): Job<PastImport, UndoPreview> {
  const replica = useReplica();
  return useJob(async (entry, onProgress) => {
    const { previewUndo } = await import('@/parts/export/transfer-code');
    return previewUndo(entry, replica, onProgress);
  });
}

export function useUndoOrRedo(): Job<{ entry: PastImport; action: 'undo' | 'redo' }, PastImport> {
  const replica = useReplica();
  return useJob(async ({ entry, action }, onProgress) => {
    const { redoImport, undoImport } = await import('@/parts/export/transfer-code');
    return (action === 'undo' ? undoImport : redoImport)(entry, replica, onProgress);
  });
}
