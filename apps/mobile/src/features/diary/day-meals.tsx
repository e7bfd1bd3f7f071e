import type { Meal } from '@carb-diary/core/records/meal';
import type { Person } from '@carb-diary/core/records/person';
import { likeMeals } from '@carb-diary/core/sync/like-meals';
import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Section } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { MealCard } from './meal-card';
import { diaryStrings } from './strings';

interface Props {
  person: Person;
  meals: readonly Meal[];
  /** Those of the days on either side too, since a double may straddle midnight. */
  nearby: readonly Meal[];
  isToday: boolean;
}

/** A day's meals in order, with hypo treatments apart. */
export function DayMeals({ person, meals, nearby, isToday }: Props): ReactNode {
  const t = useStrings(diaryStrings);
  if (meals.length === 0) {
    return (
      <EmptyState glyph={NotebookText} title={t.nothing} message={t.nothingHelp}>
        {isToday && <Button kind="secondary" label={t.logMeal} onPress={() => router.navigate('/')} />}
      </EmptyState>
    );
  }
  const flagged = likeMeals(nearby);
  const cards = (hypo: boolean): ReactNode[] =>
    meals
      .filter((meal) => meal.hypo === hypo)
      // By place, so that another day refills the cards rather than building new ones.
      .map((meal, place) => (
        <MealCard key={place} meal={meal} person={person} flagged={flagged.has(meal.id)} />
      ));
  const [ordinary, hypos] = [cards(false), cards(true)];
  return (
    <>
      {meals.some(({ id }) => flagged.has(id)) && <Notice kind="caution" message={t.likeMealsHelp} />}
      {ordinary.length > 0 && <Column gap="sm">{ordinary}</Column>}
      {hypos.length > 0 && <Section title={t.hypos}>{hypos}</Section>}
    </>
  );
}
