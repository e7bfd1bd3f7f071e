import type { Write } from '@carb-diary/replica/replica';
import { ReplicaError } from '@carb-diary/replica/replica-error';
import { useCallback } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { showToast } from '@/ui/toast';
import { useReplica } from './diary-provider';

/** Shows why a write failed, and gives null for it. */
export function useReportFailure(): <Result>(write: Promise<Result>) => Promise<Result | null> {
  const { writeFailed, writeRefused } = useStrings(commonStrings);
  return useCallback(
    (write) =>
      write.catch((error: unknown) => {
        const code = error instanceof ReplicaError ? error.problem.code : 'storage';
        showToast({
          message: code === 'storage' || code === 'newerDatabase' ? writeFailed : writeRefused[code],
          failure: true,
        });
        return null;
      }),
    [writeFailed, writeRefused],
  );
}

/** Commits the writes together. True once they are on disk; a failure has already been shown. */
export function useWrite(): (writes: readonly Write[]) => Promise<boolean> {
  const replica = useReplica();
  const report = useReportFailure();
  return useCallback(async (writes) => (await report(replica.write(writes))) !== null, [replica, report]);
}
