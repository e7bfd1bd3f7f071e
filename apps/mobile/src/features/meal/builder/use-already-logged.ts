import { carbsOfMeals } from '@carb-diary/core/counting/carbs';
import { alreadyLogged } from '@carb-diary/core/counting/just-eaten';
import { draftMoment, draftType, type OpenDraft } from '@carb-diary/core/records/drafts';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { justEatenStrings } from '@/parts/just-eaten/strings';
import { useWhenAndWhere } from '@/parts/just-eaten/use-when-and-where';
import { useNow } from '@/platform/clock';
import { useMeals } from '@/state/diary/meal-queries';

export interface AlreadyLogged {
  /** The id of the latest of the saved meals. */
  mealId: string;
  /** "A lunch is already logged" */
  title: string;
  /** How much, when and from which device. */
  details: string;
}

/** Null unless this new meal is a breakfast, lunch or dinner that its day already has. */
export function useAlreadyLogged(draft: OpenDraft): AlreadyLogged | null {
  const t = useStrings(justEatenStrings);
  const format = useFormat();
  const whenAndWhere = useWhenAndWhere();
  const now = useNow();
  const { day } = draftMoment(draft, now);
  const { data: saved = [] } = useMeals(draft.personId, day, day);
  const meals = alreadyLogged(
    { id: draft.mealId, day, type: draftType(draft, now), hypo: draft.hypo },
    saved,
  );
  const last = meals.at(-1);
  if (!last || draft.editsVersion !== null) return null;
  return {
    mealId: last.id,
    title: t.alreadyLogged(format.mealTitle(last)),
    details: `${format.carbs(carbsOfMeals(meals))}\u00a0· ${whenAndWhere(meals)}`,
  };
}
