import type { Write } from '@carb-diary/replica/replica';
import { useCallback } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { showToast } from '@/ui/toast';
import { useReplica } from './diary-provider';

/** Commits the writes together. True once they are on disk; a failure has already been shown. */
export function useWrite(): (writes: readonly Write[]) => Promise<boolean> {
  const replica = useReplica();
  const { writeFailed } = useStrings(commonStrings);
  return useCallback(
    async (writes) => {
      try {
        await replica.write(writes);
        return true;
      } catch {
        showToast({ message: writeFailed, failure: true });
        return false;
      }
    },
    [replica, writeFailed],
  );
}
