import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { WRITE_BATCH } from '@/platform/write-batch';
import { useReplica } from '@/state/diary/diary-provider';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { importStrings } from './import-strings';
import { useJob } from './use-job';

/** On request only, since it reads every meal. */
export function FindImports(): ReactNode {
  const t = useStrings(importStrings);
  const replica = useReplica();
  const job = useJob(async () =>
    (await import('@/parts/export/transfer-code')).findOtherImports(replica, WRITE_BATCH),
  );
  if (job.isSuccess) return <Notice message={t.found(job.data)} />;
  return (
    <>
      {job.isError && <Notice kind="error" message={t.pastFailed} />}
      <Button compact kind="plain" label={t.findOthers} busy={job.isPending} onPress={() => job.mutate()} />
    </>
  );
}
