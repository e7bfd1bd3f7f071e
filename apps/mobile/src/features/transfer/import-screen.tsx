import { SOURCE_NAMES } from '@carb-diary/transfer/import/diary-file';
import { refusalText } from '@carb-diary/transfer/import/problem-words';
import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { SyncNotices } from '@/parts/sync/sync-notices';
import { pickFile, type PickedFile } from '@/platform/pick-file';
import { useReplica } from '@/state/diary/diary-provider';
import { useRegionFibre } from '@/state/diary/region';
import { useDiaryComplete } from '@/state/sync/use-sync-state';
import { Button } from '@/ui/button';
import { Group, ListRow, Section } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Header, Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { FindImports } from './find-imports';
import { ImportReview } from './import-review';
import { importStrings } from './import-strings';
import { JobProgress } from './job-progress';
import { PastImports } from './past-imports';
import type { OpenedFile } from './use-import-plan';
import { useJob } from './use-job';

const SOURCES = ['backup', 'cronometer', 'myfitnesspal', 'mysugr'] as const;

export function ImportScreen(): ReactNode {
  const t = useStrings(importStrings);
  const language = useLanguage();
  const regionFibre = useRegionFibre();
  const replica = useReplica();
  // Until the whole diary is here, nobody can tell what a file would add to it.
  const complete = useDiaryComplete();
  const open = useJob(async (picked: PickedFile, onProgress): Promise<OpenedFile> => {
    const { openDiaryFile, destinationsOf } = await import('@/parts/export/transfer-code');
    const file = await openDiaryFile(picked.bytes, onProgress);
    const defaults = { fibreInCarbs: regionFibre, now: new Date() };
    return { name: picked.name, file, destinations: await destinationsOf(file.owners, replica, defaults) };
  });
  if (open.data) return <ImportReview opened={open.data} onClose={open.reset} />;

  const choose = (): void =>
    void pickFile().then(
      (picked) => picked && open.mutate(picked),
      (error: unknown) => showToast({ message: refusalText(error, language) ?? t.unreadable, failure: true }),
    );
  const footer = (
    <>
      {open.isPending && <JobProgress label={t.reading} share={open.share} />}
      {open.error && (
        <Notice kind="error" title={t.refused} message={refusalText(open.error, language) ?? t.unreadable} />
      )}
      <Button
        glyph={FolderOpen}
        label={open.error ? t.chooseAnother : t.choose}
        busy={open.isPending}
        disabled={!complete}
        onPress={choose}
      />
    </>
  );
  return (
    <Screen header={<Header title={t.title} />} footer={footer}>
      {!complete && <SyncNotices />}
      <PastImports />
      <Section title={t.sources} hint={t.sourcesHelp}>
        <Group>
          {SOURCES.map((source) => (
            <ListRow
              key={source}
              glyph={source === 'backup' ? Archive : FileSpreadsheet}
              title={SOURCE_NAMES[source]}
              subtitle={t.sourceHelp[source]}
            />
          ))}
        </Group>
      </Section>
      <FindImports />
    </Screen>
  );
}
