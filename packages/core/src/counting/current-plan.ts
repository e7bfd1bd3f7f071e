import type { Food } from '../records/food';
import type { Plan } from '../records/plan';
import { recounted } from './items';
import { atCurrentValue } from './log-again';

/** A dish whose carbohydrate is no longer what was planned, and perhaps printed. */
export interface Recount {
  name: string;
  before: number;
  after: number;
}

export interface CurrentPlan extends Plan {
  /** Never stored. */
  recounts: Recount[];
}

/** Like a draft, a plan follows its foods and its person's convention until it is eaten. */
export function currentPlan(
  plan: Plan,
  foodById: (id: string) => Food | null,
  fibreInCarbs: boolean,
): CurrentPlan {
  const recounts: Recount[] = [];
  const items = plan.items.map((planned) => {
    const food = planned.kind === 'food' ? foodById(planned.foodId) : null;
    const item = atCurrentValue(recounted(planned, fibreInCarbs), food, fibreInCarbs);
    if (item.carbs !== planned.carbs)
      recounts.push({ name: item.name, before: planned.carbs, after: item.carbs });
    return item;
  });
  return { ...plan, fibreInCarbs, items, recounts };
}
