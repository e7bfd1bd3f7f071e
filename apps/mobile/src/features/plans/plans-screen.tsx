import { addDays, type Day } from '@carb-diary/core/records/days';
import { LIMITS } from '@carb-diary/core/records/limits';
import { mondayOf } from '@carb-diary/foods/menu/menu-calendar';
import { planSheetText } from '@carb-diary/transfer/plans/sheet-text';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { RequirePerson } from '@/parts/persons/require-person';
import { PlanCard } from '@/parts/plans/plan-card';
import { useToday } from '@/platform/clock';
import { PRINTING, printPage } from '@/platform/print';
import { shareText } from '@/platform/share-text';
import { usePerson } from '@/state/diary/persons';
import { useOpenPlans } from '@/state/diary/plan-queries';
import { Button, IconButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Header, Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { WhenLoaded } from '@/ui/when-loaded';
import { planStrings } from './strings';

const addMenu = (): void => router.navigate('/plans/new');

function PlanList(): ReactNode {
  const t = useStrings(planStrings);
  const format = useFormat();
  const person = usePerson();
  const today = useToday();
  const { query, plans: all = [] } = useOpenPlans(person, today, addDays(today, LIMITS.planDaysAhead));
  const [chosenWeek, setChosenWeek] = useState<Day | null>(null);
  const weeks = [...new Set(all.map(({ day }) => mondayOf(day)))];
  const week = weeks.find((each) => each === chosenWeek) ?? null;
  const plans = all.filter(({ day }) => week === null || mondayOf(day) === week);

  const failed = (): void => showToast({ message: t.sheetFailed, failure: true });
  const print = async (): Promise<void> => {
    const { planSheetHtml } = await import('@/parts/export/transfer-code');
    await printPage(planSheetHtml(person, plans, format), `${t.fileName}-${plans[0]?.day ?? today}`);
  };
  const share = async (): Promise<void> => {
    if ((await shareText(planSheetText(person, plans, format))) === 'copied')
      showToast({ message: t.copied });
  };

  const header = (
    <Header title={t.title(person.name)}>
      {all.length > 0 && <IconButton label={t.addMenu} glyph={Plus} onPress={addMenu} />}
    </Header>
  );
  const footer =
    all.length === 0 ? (
      <Button glyph={Plus} label={t.addMenu} onPress={addMenu} />
    ) : (
      <Row>
        <Button
          glyph={PRINTING === 'sharesPdf' ? Share : Printer}
          label={t.sheet[PRINTING]}
          style={{ flex: 1 }}
          onPress={() => void print().catch(failed)}
        />
        <IconButton
          label={t.asMessage}
          glyph={MessageSquareText}
          onPress={() => void share().catch(failed)}
        />
      </Row>
    );
  const weekOptions = weeks.map((value) => ({ value, label: t.weekOf(format.day(value, 'dayMonth')) }));
  return (
    <Screen header={header} footer={footer}>
      {weeks.length > 1 && (
        <Choice<Day | null>
          scroll
          hideLabel
          label={t.weeks}
          options={[{ value: null, label: t.everyWeek }, ...weekOptions]}
          value={week}
          onChange={setChosenWeek}
        />
      )}
      <WhenLoaded query={query}>
        {() =>
          plans.length === 0 ? (
            <EmptyState alone glyph={CalendarClock} title={t.none} message={t.noneHelp} />
          ) : (
            <Column gap="sm">
              {plans.map((plan) => (
                <PlanCard key={plan.id} plan={plan} title={format.day(plan.day, 'long')} />
              ))}
            </Column>
          )
        }
      </WhenLoaded>
    </Screen>
  );
}

/** The plans from today on, and their sheet for the school or a grandparent. */
export function PlansScreen(): ReactNode {
  return (
    <RequirePerson>
      <PlanList />
    </RequirePerson>
  );
}
