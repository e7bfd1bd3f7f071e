import { isDay } from '@carb-diary/core/records/days';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { Person } from '@carb-diary/core/records/person';
import { CLOCK_TIME, isPlannable, type Plan } from '@carb-diary/core/records/plan';
import { rescheduled, type OpenPlan } from '@carb-diary/core/records/planning';
import type { Catalog } from '@carb-diary/foods/catalog';
import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { RequirePerson } from '@/parts/persons/require-person';
import { Recounts } from '@/parts/plans/recounts';
import { planPartStrings } from '@/parts/plans/strings';
import { useToday } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { useCatalog } from '@/state/catalog/use-catalog';
import { usePerson } from '@/state/diary/persons';
import { planFor, usePlan } from '@/state/diary/plan-queries';
import { useWrite } from '@/state/diary/use-write';
import { usePlanPicking } from '@/state/navigation/to-plan-editor';
import { Button, IconButton } from '@/ui/button';
import { DateTimeInput } from '@/ui/date-time-input';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/field';
import { goBack, Header, Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { showToast } from '@/ui/toast';
import { useDiscardGuard } from '@/ui/use-discard-guard';
import { Loading, WhenLoaded } from '@/ui/when-loaded';
import { MealChoice } from './meal-choice';
import { PlanDishes, type ChangePlan } from './plan-dishes';
import { planStrings } from './strings';

interface Props {
  saved: Plan;
  person: Person;
  catalog: Catalog;
}

function PlanEditor({ saved, person, catalog }: Props): ReactNode {
  const t = useStrings(planStrings);
  const format = useFormat();
  const today = useToday();
  const write = useWrite();
  const [{ opened, recounts }] = useState(() => {
    const { recounts, ...opened } = planFor(person, saved, catalog);
    return { opened, recounts };
  });
  const [plan, setPlan] = useState<OpenPlan>(opened);
  const settled = useRef<OpenPlan | null>(null);
  const guard = useDiscardGuard(plan !== opened);
  useEffect(() => {
    usePlanPicking.setState({ planId: saved.id });
    return () => usePlanPicking.setState({ planId: null });
  }, [saved.id]);

  const change: ChangePlan = (changed) => setPlan((now) => ({ ...now, ...changed(now) }));
  const isDayAllowed = plan.day === opened.day || (isDay(plan.day) && isPlannable(plan.day, today));
  const isEmpty = plan.items.length === 0 && plan.line.trim() === '';
  const save = async (): Promise<void> => {
    if (!settled.current) return;
    const edited = { ...settled.current, note: plan.note?.trim() ? plan.note.trim() : null };
    const put = rescheduled(edited, opened, newId);
    if (await write(put.id === saved.id ? [{ put }] : [{ remove: saved }, { put }])) guard.leave(goBack);
  };
  const remove = async (): Promise<void> => {
    if (!(await write([{ remove: saved }]))) return;
    guard.leave(goBack);
    showToast({ message: t.deleted, undo: () => write([{ put: saved }]) });
  };

  const header = (
    <Header title={t.editTitle(person.name)}>
      <IconButton label={t.deletePlan} glyph={Trash} onPress={() => void remove()} />
    </Header>
  );
  const isReady = isDayAllowed && !isEmpty && CLOCK_TIME.test(plan.time);
  const footer = <Button label={t.savePlan} disabled={!isReady} onPress={() => void save()} />;
  const heading = {
    title: format.day(isDayAllowed ? plan.day : opened.day, 'long'),
    subtitle: format.words.mealType[plan.type],
  };
  return (
    <Screen header={header} footer={footer}>
      <Recounts recounts={recounts} />
      <PlanDishes ref={settled} {...{ plan, person, change, heading }} />
      <MealChoice value={plan.type} onChange={(type) => change(() => ({ type }))} />
      <Field label={t.day} error={isDayAllowed ? undefined : t.dayRule(LIMITS.planDaysAhead)}>
        <DateTimeInput
          mode="date"
          label={t.day}
          value={plan.day}
          onChange={(day) => change(() => ({ day }))}
        />
      </Field>
      <Field label={t.time}>
        <DateTimeInput
          mode="time"
          label={t.time}
          value={plan.time}
          onChange={(time) => change(() => ({ time }))}
        />
      </Field>
      <TextField
        multiline
        label={t.note}
        maxLength={LIMITS.note}
        value={plan.note ?? ''}
        onChangeText={(note) => change(() => ({ note }))}
      />
      {guard.question}
    </Screen>
  );
}

function StoredPlan(): ReactNode {
  const t = useStrings(planStrings);
  const { plans } = useStrings(planPartStrings);
  const person = usePerson();
  const catalog = useCatalog();
  const query = usePlan(useLocalSearchParams<{ id: string }>().id);
  // The editor stays open, with what was typed, if another device deletes the plan meanwhile.
  const [saved, setSaved] = useState<Plan | null>(null);
  if (!saved && query.data) setSaved(query.data);
  if (saved?.personId === person.id)
    return catalog ? (
      <PlanEditor {...{ saved, person, catalog }} />
    ) : (
      <Screen header={<Header title={plans} />}>
        <Loading />
      </Screen>
    );
  return (
    <Screen header={<Header title={plans} />}>
      <WhenLoaded query={query}>{() => <EmptyState alone glyph={CalendarX} title={t.gone} />}</WhenLoaded>
    </Screen>
  );
}

export function EditPlanScreen(): ReactNode {
  return (
    <RequirePerson>
      <StoredPlan />
    </RequirePerson>
  );
}
