import { localDay } from '@carb-diary/core/records/days';
import { SOURCE_NAMES } from '@carb-diary/transfer/import/diary-file';
import type { PastImport } from '@carb-diary/transfer/import/history';
import { useIsMutating } from '@tanstack/react-query';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { usePersons } from '@/state/diary/persons';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Card, Section } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { importStrings } from './import-strings';
import { JobProgress } from './job-progress';
import { UndoSheet } from './undo-sheet';
import { usePastImports, useUndoOrRedo, useUndoPreview } from './use-imports';

function PastImportCard({ entry }: { entry: PastImport }): ReactNode {
  const t = useStrings(importStrings);
  const format = useFormat();
  const names = usePersons().flatMap(({ id, name }) => (entry.personIds.includes(id) ? [name] : []));
  const job = useUndoOrRedo();
  const preview = useUndoPreview();
  const isBusy = useIsMutating() > 0;
  const { state } = entry;
  const isInterrupted = !isBusy && state !== 'done' && state !== 'undone';
  const counts = [t.meals(entry.meals), ...(entry.foods > 0 ? [t.foods(entry.foods)] : [])];
  const action = (name: 'undo' | 'redo'): ReactNode => (
    <Button
      compact
      kind="neutral"
      glyph={name === 'undo' ? Undo : Redo}
      label={t[name]}
      disabled={isBusy}
      busy={name === 'undo' && preview.isPending}
      onPress={() => (name === 'undo' ? preview.mutate(entry) : job.mutate({ entry, action: name }))}
    />
  );
  return (
    <Card testID="past-import">
      <Column gap="xs">
        <Row wrap>
          <Text variant="strong">{`${SOURCE_NAMES[entry.source]} · ${counts.join(', ')}`}</Text>
          {state === 'undone' && <Tag label={t.undone} />}
          {isInterrupted && <Tag tone="caution" label={t.unfinished} />}
        </Row>
        <Text variant="small" tone="muted">
          {[...names, format.day(localDay(new Date(entry.at)), 'medium'), entry.fileName]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {isInterrupted && state === 'importing' && <Text variant="small">{t.unfinishedHelp}</Text>}
      </Column>
      {(job.isError || preview.isError) && <Notice kind="error" message={t.pastFailed} />}
      {job.isPending ? (
        <JobProgress label={job.variables.action === 'undo' ? t.undoing : t.importing} share={job.share} />
      ) : (
        <Row wrap>
          {state !== 'undone' && action('undo')}
          {state !== 'done' && state !== 'importing' && action('redo')}
        </Row>
      )}
      {preview.data && (
        <UndoSheet
          preview={preview.data}
          onCancel={preview.reset}
          onConfirm={() => {
            preview.reset();
            job.mutate({ entry, action: 'undo' });
          }}
        />
      )}
    </Card>
  );
}

export function PastImports(): ReactNode {
  const t = useStrings(importStrings);
  const { data: entries = [] } = usePastImports();
  if (entries.length === 0) return null;
  return (
    <Section title={t.past} hint={t.pastHelp}>
      {entries.map((entry) => (
        <PastImportCard key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
