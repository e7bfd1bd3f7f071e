import { SOURCE_NAMES } from '@carb-diary/transfer/import/diary-file';
import { changesOf, summarizeChanges } from '@carb-diary/transfer/import/plan-summary';
import { refusalText } from '@carb-diary/transfer/import/problem-words';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings } from '@/i18n/common-strings';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { RowReport } from '@/parts/lists/row-report';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Group, ListRow } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Header, Screen } from '@/ui/screen';
import { AccentProvider } from '@/ui/use-theme';
import { FileNotices } from './file-notices';
import { ImportQuestions } from './import-questions';
import { importStrings } from './import-strings';
import { ImportReadout, LatestMeals } from './import-summary';
import { JobProgress } from './job-progress';
import { suggestedAnswers, useImportPlan, type OpenedFile } from './use-import-plan';
import { useRunImport } from './use-imports';

/** The questions and the preview, then the progress and the result. */
export function ImportReview({ opened, onClose }: { opened: OpenedFile; onClose: () => void }): ReactNode {
  const t = useStrings(importStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const [answers, setAnswers] = useState(() => suggestedAnswers(opened));
  const [replace, setReplace] = useState(false);
  const [{ data: plan, error, isFetching }, checked] = useImportPlan(opened, answers);
  const changes = useMemo(() => (plan ? changesOf(plan, replace) : []), [plan, replace]);
  const summary = useMemo(() => summarizeChanges(changes), [changes]);
  const job = useRunImport();

  const isOver = job.isSuccess || (plan !== undefined && changes.length === 0);
  const footer = (
    <>
      {job.isError && <Notice kind="error" title={t.interrupted} message={t.interruptedHelp} />}
      {job.isPending && <JobProgress label={t.importing} share={job.share} />}
      {isOver ? (
        <Button kind={job.isSuccess ? 'primary' : 'secondary'} label={common.done} onPress={onClose} />
      ) : (
        <Button
          label={job.isError ? common.retry : t.start(summary.meals)}
          disabled={!plan}
          busy={job.isPending}
          onPress={() => plan && job.mutate({ plan, fileName: opened.name, replace })}
        />
      )}
    </>
  );
  return (
    <AccentProvider color={[...answers.persons.values()][0]?.color}>
      <Screen header={<Header title={t.title} onBack={onClose} />} footer={footer}>
        <Group>
          <ListRow glyph={FileText} title={SOURCE_NAMES[opened.file.source]} subtitle={opened.name} />
        </Group>
        {typeof opened.file.part === 'number' && <Notice kind="caution" message={t.part(opened.file.part)} />}
        {job.isIdle && <ImportQuestions opened={opened} answers={answers} onChange={setAnswers} />}
        {isFetching && <JobProgress label={t.checking} share={checked} />}
        {error && (
          <Notice kind="error" title={t.refused} message={refusalText(error, language) ?? t.unreadable} />
        )}
        {plan && (
          // It takes the focus so that a keyboard can scroll the result, which has no control.
          <View role="status" tabIndex={0}>
            <ImportReadout label={job.isSuccess ? t.imported : t.toAdd} plan={plan} summary={summary} />
          </View>
        )}
        {plan && job.isIdle && (
          <>
            {plan.differing.length > 0 && (
              <Choice
                label={t.differing(plan.differing.length)}
                options={[
                  { value: false, label: t.keep },
                  { value: true, label: t.replace },
                ]}
                value={replace}
                onChange={setReplace}
              />
            )}
            <FileNotices opened={opened} answers={answers} />
            {plan.returning > 0 && <Notice kind="caution" message={t.returning(plan.returning)} />}
            {plan.untimed > 0 && summary.meals > 0 && <Notice message={t.untimed(plan.untimed)} />}
          </>
        )}
        {plan && <RowReport problems={plan.problems} />}
        {plan && <LatestMeals plan={plan} summary={summary} />}
      </Screen>
    </AccentProvider>
  );
}
