import type { Meal } from '@carb-diary/core/records/meal';
import { mealText } from '@carb-diary/transfer/meal-text';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { shareText } from '@/platform/share-text';
import { usePersons } from '@/state/diary/persons';
import { showToast } from '@/ui/toast';
import { shareStrings } from './strings';

/** Shares a meal as text. Call it straight from the tap, since browsers share only then. */
export function useShareMeal(): (meal: Meal) => void {
  const t = useStrings(shareStrings);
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
