import { isDay } from '@carb-diary/core/records/days';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { MealType } from '@carb-diary/core/records/meal';
import { blankPlan } from '@carb-diary/core/records/planning';
import { dishLines } from '@carb-diary/foods/menu/dish-line';
import { likelyStart } from '@carb-diary/foods/menu/menu-calendar';
import { MENU_CHARACTERS, readMenu } from '@carb-diary/foods/menu/read-menu';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { RequirePerson } from '@/parts/persons/require-person';
import { useToday } from '@/platform/clock';
import { useCatalog } from '@/state/catalog/use-catalog';
import { usePerson } from '@/state/diary/persons';
import { Button } from '@/ui/button';
import { DateTimeInput } from '@/ui/date-time-input';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Header, Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { useDiscardGuard } from '@/ui/use-discard-guard';
import { MealChoice } from './meal-choice';
import { MenuReview } from './menu-review';
import type { Reviewed } from './reviewed-meal';
import { planStrings } from './strings';

const FIELD_LINES = 8;

function MenuForm(): ReactNode {
  const t = useStrings(planStrings);
  const format = useFormat();
  const person = usePerson();
  const catalog = useCatalog();
  const today = useToday();
  const [text, setText] = useState('');
  const [start, setStart] = useState(() => likelyStart(today));
  const [type, setType] = useState<MealType>('lunch');
  const [reviewed, setReviewed] = useState<Reviewed[] | null>(null);
  const guard = useDiscardGuard(text.trim() !== '');
  const isTooLong = text.length > MENU_CHARACTERS;
  const monthFirst = catalog?.region === 'US';
  const menu = useMemo(
    () => readMenu(isTooLong ? '' : text, { today, start: isDay(start) ? start : today, monthFirst }, type),
    [text, isTooLong, today, start, monthFirst, type],
  );

  const review = (): void => {
    if (!catalog) return;
    const read = menu.meals.map((meal) => {
      const dishes = dishLines(meal.dishes, catalog);
      const line = dishes.map(([first]) => first).join('\n');
      return { plan: { ...blankPlan(person, meal.day, meal.type), line }, dishes, guessed: meal.guessed };
    });
    setReviewed(read);
  };
  const daysLeftOut = [...new Set(menu.outOfReach.map(({ day }) => format.day(day, 'short')))].join(', ');
  const leftOut = daysLeftOut !== '' && (
    <Notice dense kind="caution" message={t.outOfReach(daysLeftOut, LIMITS.planDaysAhead)} />
  );
  if (reviewed) {
    const onSaved = (): void => guard.leave(() => router.dismissTo('/plans'));
    return (
      <MenuReview person={person} read={reviewed} onBack={() => setReviewed(null)} onSaved={onSaved}>
        {leftOut}
        {menu.ignored.length > 0 && <Notice dense message={t.ignored(menu.ignored.join(' · '))} />}
        {guard.question}
      </MenuReview>
    );
  }

  const tooLong = isTooLong ? t.tooLong(MENU_CHARACTERS) : undefined;
  const hasNoDish = menu.ignored.length > 0 && menu.meals.length + menu.outOfReach.length === 0;
  const error = menu.jumbled ? t.jumbled : hasNoDish ? t.noDish : tooLong;
  const footer = (
    <Button label={t.read} busy={!catalog} disabled={menu.meals.length === 0} onPress={review} />
  );
  return (
    <Screen header={<Header title={t.menuTitle(person.name)} />} footer={footer}>
      <TextField
        autoFocus
        multiline
        numberOfLines={FIELD_LINES}
        label={t.menu}
        hint={t.menuHelp}
        placeholder={t.menuExample}
        error={error}
        value={text}
        onChangeText={setText}
      />
      {leftOut}
      <Field label={t.start}>
        <DateTimeInput mode="date" label={t.start} value={start} onChange={setStart} />
      </Field>
      <MealChoice value={type} onChange={setType} />
      {guard.question}
    </Screen>
  );
}

/** Paste, then review. Nothing is stored before the review is accepted. */
export function MenuScreen(): ReactNode {
  return (
    <RequirePerson>
      <MenuForm />
    </RequirePerson>
  );
}
