import { carbsOfMeals } from '@carb-diary/core/counting/carbs';
import { restOfSitting } from '@carb-diary/core/counting/sittings';
import { draftMoment, draftType } from '@carb-diary/core/records/drafts';
import { useNow } from '@/platform/clock';
import { useMeals } from '@/state/diary/meal-queries';
import type { DraftHandle } from '@/state/drafts/use-draft';

/** The carbohydrate saved apart from this draft for the same meal, which counts towards the same target. */
export function useRestOfSitting(draft: DraftHandle['draft']): number {
  const now = useNow();
  const moment = draftMoment(draft, now);
  const { data: saved = [] } = useMeals(draft.personId, moment.day, moment.day);
  const meal = { ...moment, id: draft.mealId, type: draftType(draft, now), hypo: draft.hypo };
  return carbsOfMeals(restOfSitting(meal, saved));
}
