import { unsettledIngredients } from '@carb-diary/core/counting/recipe';
import type { OpenPlan } from '@carb-diary/core/records/planning';
import { lineWithout } from '@carb-diary/foods/meal-line/line-part';
import { matchesOf, type LineEntry } from '@/parts/meal/line/line-entries';

/** A recipe with an ingredient that must be measured again has none. */
function hasFigure({ part, item }: LineEntry): boolean {
  const food = matchesOf(part)[0]?.food;
  return item !== undefined && !(food && unsettledIngredients(food).length > 0);
}

/** The plan with its line's figures and proposals as items. What has neither stays in the line. */
export function settledPlan(plan: OpenPlan, entries: readonly LineEntry[]): OpenPlan {
  const counted = entries.filter(hasFigure);
  const parts = counted.map(({ part }) => part);
  return {
    ...plan,
    items: [...plan.items, ...counted.flatMap(({ item }) => item ?? [])],
    line: lineWithout(plan.line, parts),
  };
}
