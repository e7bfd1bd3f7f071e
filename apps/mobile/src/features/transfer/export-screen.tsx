import type { Language } from '@carb-diary/core/text/language';
import type { ExportedFile } from '@carb-diary/transfer/exported-file';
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

  const [names, setNames] = useState<string[]>([]);
  const save = async (made: ExportedFile[], index: number): Promise<void> => {
    const file = made[index];
    if (!file) return;
    const name = await saveExport(file, index, made.length);
    setNames((saved) => [...saved, name]);
  };
  const job = useJob(async (_: void, onProgress) => {
    const { backupOfAccount, csvOfDiaries } = await import('@/parts/export/transfer-code');
    const chosen = persons.filter(({ id }) => personId === null || id === personId);
    const ids = chosen.map(({ id }) => id);
    setNames([]);
    const made =
      kind === 'csv'
        ? [await csvOfDiaries(replica, chosen, dialect, onProgress)]
        : await backupOfAccount(replica, ids, new Date(), onProgress);
    await save(made, 0);
    return made;
  });
  // Each further file takes a tap, since a browser may drop a download that no tap asked for.
  const saving = useJob(() => save(job.data ?? [], names.length));
  const files = job.data ?? [];
  const isBusy = job.isPending || saving.isPending;
  const isPartSaved = names.length > 0 && names.length < files.length;
  const done = job.isSuccess && !isPartSaved && t.done(files.reduce((sum, { meals }) => sum + meals, 0));
  const footer = (
    <>
      {job.isPending && <JobProgress label={t.working} share={job.share} />}
      {(job.isError || (isPartSaved && saving.isError)) && <Notice kind="error" message={failed} />}
      {isPartSaved && <Notice kind="caution" message={t.inParts(files.length)} />}
      {done &&
        (files.every(({ importable }) => importable) ? (
          <Notice glyph={CircleCheck} title={done} message={names.join('\n')} />
        ) : (
          <Notice kind="caution" title={done} message={t.tooLarge} />
        ))}
      <Button
        glyph={Download}
        label={isPartSaved ? t.savePart(names.length + 1, files.length) : t.action[kind]}
        busy={isBusy}
        onPress={isPartSaved ? () => saving.mutate() : () => job.mutate()}
      />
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
