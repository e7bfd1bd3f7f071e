import type { Draft } from '@carb-diary/core/records/meal';
import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, type ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { useExportRecords } from '@/parts/export/use-export-records';
import { syncStrings } from '@/parts/sync/strings';
import { SyncNowButton } from '@/parts/sync/sync-now-button';
import { SyncStatusLine } from '@/parts/sync/sync-status-line';
import { useConnection, useForgetAccount } from '@/state/session/use-session';
import { useUnsentDrafts } from '@/state/session/use-unsent-drafts';
import { useUnsent } from '@/state/sync/sync-queries';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { LoadFailed, Loading } from '@/ui/when-loaded';
import { accountSettingsStrings } from './strings';

function ExportUnsent({ drafts }: { drafts: readonly Draft[] }): ReactNode {
  const t = useStrings(accountSettingsStrings);
  const { replica } = useConnection();
  const exportRecords = useExportRecords();
  const exporting = useMutation({
    mutationFn: async () => {
      const records = [...(await replica.outbox.records()), ...drafts];
      // With their persons, so that the file says whose meals they are.
      const personIds = new Set(records.flatMap((record) => ('personId' in record ? record.personId : [])));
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
  const records = useUnsent();
  const drafts = useUnsentDrafts();
  useEffect(() => void loop?.syncNow(), [loop]);

  const loading = records.isPending || drafts.isPending;
  const failed = [records, drafts].find(({ isError }) => isError);
  const unsent = records.isSuccess && drafts.isSuccess ? { ...records.data, drafts: drafts.data } : null;
  const [title, ...more] = [
    unsent && unsent.meals + unsent.others > 0 ? sync.unsent(unsent.meals, unsent.others) : [],
    unsent && unsent.drafts.length > 0 ? t.draftUnsent : [],
  ].flat();
  const allSent = unsent !== null && title === undefined;
  const footer = (
    <>
      {allSent ? (
        <Button label={t.signOut} onPress={signOut} />
      ) : (
        <Button kind="danger" label={t.discard} disabled={loading} onPress={signOut} />
      )}
      <Button kind="neutral" label={cancel} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t.signOutTitle} footer={footer} onClose={onClose}>
      {loading && <Loading />}
      {failed && <LoadFailed retry={failed.refetch} />}
      {allSent && <Text>{t.allSent}</Text>}
      {unsent && !allSent && (
        <>
          <Notice
            kind="caution"
            glyph={CloudUpload}
            title={title}
            message={[...more, t.unsentHelp].join('. ')}
          />
          <Column gap="sm">
            <SyncStatusLine />
            <SyncNowButton />
            <ExportUnsent drafts={unsent.drafts} />
          </Column>
        </>
      )}
    </Sheet>
  );
}
