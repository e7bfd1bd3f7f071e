import type { Meal } from '@carb-diary/core/records/meal';
import { mealIn } from '@carb-diary/foods/logged-foods';
import { averageCaption } from '@carb-diary/transfer/average-caption';
import { summarizeDiary } from '@carb-diary/transfer/diary-summary';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { RequirePerson } from '@/parts/persons/require-person';
import { SyncNotices } from '@/parts/sync/sync-notices';
import { useToday } from '@/platform/clock';
import { PRINTING, printPage } from '@/platform/print';
import { loadEverydayRows } from '@/state/catalog/everyday-rows';
import { useMeals } from '@/state/diary/meal-queries';
import { usePerson, usePersons } from '@/state/diary/persons';
import { useDiaryComplete } from '@/state/sync/use-sync-state';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Readout } from '@/ui/readout';
import { Header, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { AccentProvider } from '@/ui/use-theme';
import { WhenLoaded } from '@/ui/when-loaded';
import { lastDays, PeriodChoice } from './period-choice';
import { RadioRows } from './radio-rows';
import { reportStrings } from './strings';
import { useJob } from './use-job';

function ReportForm(): ReactNode {
  const t = useStrings(reportStrings);
  const format = useFormat();
  const today = useToday();
  const persons = usePersons();
  const selected = usePerson();
  const [personId, setPersonId] = useState(selected.id);
  const [period, setPeriod] = useState(() => lastDays(90, today));
  const [content, setContent] = useState<'full' | 'summary'>('full');
  const complete = useDiaryComplete();
  const person = persons.find(({ id }) => id === personId) ?? selected;
  const query = useMeals(person.id, period.from, period.to);

  const print = useJob(async (saved: Meal[]) => {
    const byRow = await loadEverydayRows();
    const meals = saved.map((meal) => mealIn(format.language, meal, byRow));
    const { reportHtml } = await import('@/parts/export/transfer-code');
    await printPage(
      await reportHtml({ person, period, meals, today, summaryOnly: content === 'summary' }, format),
      `${t.fileName}-${period.to}`,
    );
  });
  const preview = (meals: Meal[]): ReactNode => {
    const { dailyAverage, averaged } = summarizeDiary(meals, period, person.targets, today);
    if (dailyAverage === null)
      return <EmptyState glyph={CalendarX} title={t.emptyTitle} message={t.emptyHelp} />;
    return (
      <>
        <Readout
          testID="report-average"
          grams={dailyAverage}
          captions={[averaged.today !== 'alone' && t.aDay]}
        >
          <Text variant="small" tone="muted">
            {averageCaption(averaged, format.language)}
          </Text>
        </Readout>
        <RadioRows
          label={t.content}
          options={[
            { value: 'full', label: t.full, help: t.fullHelp, glyph: List },
            { value: 'summary', label: t.summary, help: t.summaryHelp, glyph: ChartColumn },
          ]}
          value={content}
          onChange={setContent}
        />
      </>
    );
  };
  const footer = (
    <>
      {print.isError && <Notice kind="error" message={t.failed} />}
      <Button
        glyph={PRINTING === 'sharesPdf' ? Share : Printer}
        label={t.action[PRINTING]}
        busy={print.isPending}
        disabled={!complete || !query.isSuccess || query.data.length === 0}
        onPress={() => print.mutate(query.data ?? [])}
      />
    </>
  );
  return (
    <AccentProvider color={person.color}>
      <Screen header={<Header title={t.title(person.name)} />} footer={footer}>
        {persons.length > 1 && (
          <Choice
            label={t.person}
            options={persons.map(({ id, name }) => ({ value: id, label: name }))}
            value={person.id}
            onChange={setPersonId}
          />
        )}
        <PeriodChoice personId={person.id} period={period} onChange={setPeriod} />
        {complete ? <WhenLoaded query={query}>{preview}</WhenLoaded> : <SyncNotices />}
      </Screen>
    </AccentProvider>
  );
}

export function ReportScreen(): ReactNode {
  return (
    <RequirePerson>
      <ReportForm />
    </RequirePerson>
  );
}
