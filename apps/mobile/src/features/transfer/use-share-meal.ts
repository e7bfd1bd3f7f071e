import type { Meal } from '@carb-diary/core/meal';
import { mealText } from '@carb-diary/transfer/meal-text';
import { usePersons } from '@/data/persons';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { shareText } from '@/platform/share-text';
import { showToast } from '@/ui/toast';
import { reportStrings } from './strings';

/** Shares a meal as text. Call it straight from the tap, since browsers share only then. */
export function useShareMeal(): (meal: Meal) => void {
  const t = useStrings(reportStrings);
  const format = useFormat();
  const persons = usePersons();
  return (meal) => {
    const name = persons.find(({ id }) => id === meal.personId)?.name ?? '';
    shareText(mealText(meal, name, format)).then(
      (outcome) => outcome === 'copied' && showToast({ message: t.copied }),
      () => showToast({ message: t.shareFailed, failure: true }),
    );
  };
}
