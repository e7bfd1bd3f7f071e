import type { MealItem } from '@carb-diary/core/records/meal';
import type { Person } from '@carb-diary/core/records/person';
import type { Plan } from '@carb-diary/core/records/plan';
import { mealOfPlan, momentEaten } from '@carb-diary/core/records/planning';
import { router } from 'expo-router';
import { newId } from '@/platform/ids';
import { showDiaryDay } from '@/state/diary/diary-day';
import { useDiary } from '@/state/diary/diary-provider';
import { useReportFailure } from '@/state/diary/use-write';
import { useDraftKeeper } from '@/state/drafts/use-draft';
import { startMealFrom } from '@/state/navigation/to-builder';

interface PlanActions {
  /** Saves the meal, with what was eaten of each item, and shows it in the diary. */
  confirm: (items: MealItem[]) => void;
  /** Opens it as the person's new meal, to change before saving. */
  openAsMeal: () => void;
}

export function usePlanActions(plan: Plan, person: Person): PlanActions {
  const { replica, device } = useDiary();
  const keeper = useDraftKeeper();
  const report = useReportFailure();

  const save = async (items: MealItem[]): Promise<void> => {
    // A draft that began as this plan may be another meal by now, and must not be saved over this one.
    const draft = await keeper.load(person);
    if (draft.mealId === plan.mealId) await keeper.put({ ...draft, mealId: newId() });
    // The other parent's confirmation may have arrived since the plan was drawn.
    const known = await replica.get('meal', plan.mealId);
    const meal = known ?? mealOfPlan(plan, items, device, new Date());
    if (!known) await replica.write([{ put: meal }]);
    showDiaryDay(meal.day, meal);
    router.navigate('/diary');
  };
  const openAsMeal = (): void => {
    const { personId, items, type, mealId, line, note } = plan;
    const moment = momentEaten(plan, new Date());
    startMealFrom({
      personId,
      items,
      type,
      moment,
      hypo: false,
      changes: [],
      planned: { mealId, line, note },
    });
  };
  return { confirm: (items) => void report(save(items)), openAsMeal };
}
