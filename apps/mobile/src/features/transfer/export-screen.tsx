import type { Language } from '@carb-diary/core/text/language';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { saveExport } from '@/parts/export/save-export';
import { savedFileStrings } from '@/parts/export/strings';
import { useReplica } from '@/state/diary/diary-provider';
import { usePersons } from '@/state/diary/persons';
import { useDiaryComplete } from '@/state/sync/use-sync-state';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { Header, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { JobProgress } from './job-progress';
import { RadioRows } from './radio-rows';
import { exportStrings } from './strings';
import { useJob } from './use-job';

const DIALECTS = [
  { value: 'en', label: 'English (12.5)' },
  { value: 'fr', label: 'Français (12,5)' },
] as const;

export function ExportScreen(): ReactNode {
  const t = useStrings(exportStrings);
  const { failed } = useStrings(savedFileStrings);
  const replica = useReplica();
  const persons = usePersons();
  const complete = useDiaryComplete();
  const [kind, setKind] = useState<'backup' | 'csv'>('backup');
  const [personId, setPersonId] = useState<string | null>(null);
  const [dialect, setDialect] = useState<Language>(useLanguage());

  const job = useJob(async (_: void, onProgress) => {
    const { backupOfAccount, csvOfDiaries } = await import('@/parts/export/transfer-code');
    const chosen = persons.filter(({ id }) => personId === null || id === personId);
    const ids = chosen.map(({ id }) => id);
    const file = await (kind === 'csv'
      ? csvOfDiaries(replica, chosen, dialect, onProgress)
      : backupOfAccount(replica, ids, new Date(), onProgress));
    return { name: await saveExport(file), meals: file.meals, importable: file.importable };
  });
  const footer = (
    <>
      {job.isPending && <JobProgress label={t.working} share={job.share} />}
      {job.isError && <Notice kind="error" message={failed} />}
      {job.data?.importable && (
        <Notice glyph={CircleCheck} title={t.done(job.data.meals)} message={job.data.name} />
      )}
      {job.data?.importable === false && (
        <Notice kind="caution" title={t.done(job.data.meals)} message={t.tooLarge} />
      )}
      <Button glyph={Download} label={t.action[kind]} busy={job.isPending} onPress={() => job.mutate()} />
    </>
  );
  return (
    <Screen header={<Header title={t.title} />} footer={footer}>
      {!complete && <Notice kind="caution" message={t.incomplete} />}
      <RadioRows
        label={t.format}
        options={[
          { value: 'backup', label: t.backup, help: t.backupHelp, glyph: Archive },
          { value: 'csv', label: t.csv, help: t.csvHelp, glyph: Sheet },
        ]}
        value={kind}
        onChange={setKind}
      />
      {persons.length > 1 && (
        <Choice
          label={t.who}
          options={[
            { value: null, label: t.everyone },
            ...persons.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={personId}
          onChange={setPersonId}
        />
      )}
      {kind === 'csv' && (
        <Choice
          label={t.dialect}
          hint={t.dialectHelp}
          options={DIALECTS}
          value={dialect}
          onChange={setDialect}
        />
      )}
      <Text variant="caption" tone="muted">
        {t.privacy}
      </Text>
    </Screen>
  );
}
