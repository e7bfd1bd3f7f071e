import { addDays } from '@carb-diary/core/days';
import type { Meal } from '@carb-diary/core/meal';
import { summarizeDiary, type Period } from '@carb-diary/transfer/diary-summary';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useToday } from '@/data/clock';
import { useMeals } from '@/data/meal-queries';
import { usePerson, usePersons } from '@/data/persons';
import { RequirePerson } from '@/features/persons/require-person';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { PRINTING, printPage } from '@/platform/print';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { Header, Screen } from '@/ui/screen';
import { AccentProvider } from '@/ui/use-theme';
import { WhenLoaded } from '@/ui/when-loaded';
import { periodText } from './period-text';
import { ReportPreview } from './report-preview';
import { reportStrings } from './strings';
import { useJob } from './use-job';

const LENGTHS = [7, 14, 30, 90];

function ReportForm(): ReactNode {
  const t = useStrings(reportStrings);
  const format = useFormat();
  const today = useToday();
  const persons = usePersons();
  const selected = usePerson();
  const [personId, setPersonId] = useState(selected.id);
  const [length, setLength] = useState(90);
  const person = persons.find(({ id }) => id === personId) ?? selected;
  const period: Period = { from: addDays(today, 1 - length), to: today };
  const query = useMeals(person.id, period.from, period.to);

  const print = useJob(async (meals: Meal[]) => {
    const { reportHtml } = await import('./transfer-code');
    await printPage(await reportHtml({ person, period, meals, today }, format), `${t.fileName}-${period.to}`);
  });
  const footer = (
    <>
      {print.isError && <Notice kind="error" message={t.failed} />}
      <Button
        glyph={PRINTING === 'sharesPdf' ? Share : Printer}
        label={t.action[PRINTING]}
        busy={print.isPending}
        disabled={!query.isSuccess || query.data.length === 0}
        onPress={() => print.mutate(query.data ?? [])}
      />
    </>
  );
  return (
    <AccentProvider color={person.color}>
      <Screen header={<Header title={t.title} />} footer={footer}>
        {persons.length > 1 && (
          <Choice
            label={t.person}
            options={persons.map(({ id, name }) => ({ value: id, label: name }))}
            value={person.id}
            onChange={setPersonId}
          />
        )}
        <Choice
          label={t.period}
          hint={periodText(period, format)}
          options={LENGTHS.map((value) => ({ value, label: t.days(value) }))}
          value={length}
          onChange={setLength}
        />
        <WhenLoaded query={query}>
          {(meals) => (
            <ReportPreview name={person.name} summary={summarizeDiary(meals, period, person.targets)} />
          )}
        </WhenLoaded>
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
