import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, type ReactNode } from 'react';
import { syncStrings } from '@/features/sync/strings';
import { SyncNowButton } from '@/features/sync/sync-now-button';
import { useUnsent } from '@/features/sync/sync-queries';
import { SyncStatusLine } from '@/features/sync/sync-status-line';
import { useExportRecords } from '@/features/transfer/use-export-records';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { LoadFailed, Loading } from '@/ui/when-loaded';
import { useConnection, useForgetAccount } from '../use-session';
import { accountSettingsStrings } from './strings';

function ExportUnsent(): ReactNode {
  const t = useStrings(accountSettingsStrings);
  const { replica } = useConnection();
  const exportRecords = useExportRecords();
  const exporting = useMutation({
    mutationFn: async () => {
      const records = await replica.outbox.records();
      // With their persons, so that the file says whose meals they are.
      const personIds = new Set(records.flatMap((record) => (record.kind === 'meal' ? record.personId : [])));
      for (const { id } of records) personIds.delete(id);
      const persons = (await replica.persons()).filter(({ id }) => personIds.has(id));
      return exportRecords([...persons, ...records]);
    },
  });
  return (
    <>
      <Button
        kind="secondary"
        label={t.export}
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      {exporting.data && <Notice message={t.exported} />}
      {(exporting.isError || exporting.data === false) && <Notice kind="error" message={t.exportFailed} />}
    </>
  );
}

/** Signing out erases the diary, so whatever only this device has is first offered a way out. */
export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useStrings(accountSettingsStrings);
  const { cancel } = useStrings(commonStrings);
  const sync = useStrings(syncStrings);
  const { loop } = useConnection();
  const signOut = useForgetAccount();
  const query = useUnsent();
  useEffect(() => void loop?.syncNow(), [loop]);

  const unsent = query.isSuccess ? query.data : null;
  const hasRecords = unsent !== null && unsent.meals + unsent.others > 0;
  const allSent = unsent !== null && !hasRecords && !unsent.draft;
  const footer = (
    <>
      {allSent ? (
        <Button label={t.signOut} onPress={signOut} />
      ) : (
        <Button kind="danger" label={t.discard} disabled={query.isPending} onPress={signOut} />
      )}
      <Button kind="neutral" label={cancel} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t.signOutTitle} footer={footer} onClose={onClose}>
      {query.isPending && <Loading />}
      {query.isError && <LoadFailed retry={query.refetch} />}
      {allSent && <Text>{t.allSent}</Text>}
      {unsent && !allSent && (
        <>
          <Notice
            kind="caution"
            glyph={CloudUpload}
            title={hasRecords ? sync.unsent(unsent.meals, unsent.others) : t.draftUnsent}
            message={t.unsentHelp}
          />
          <Column gap="sm">
            <SyncStatusLine />
            <SyncNowButton />
            {hasRecords && <ExportUnsent />}
          </Column>
        </>
      )}
    </Sheet>
  );
}
