import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { isUnsettled } from '@carb-diary/core/counting/recipe';
import type { Food } from '@carb-diary/core/records/food';
import type { MealItem } from '@carb-diary/core/records/meal';
import type { Line } from '@/parts/meal/line/use-line';
import { useCatalog } from '@/state/catalog/use-catalog';
import type { DraftHandle } from '@/state/drafts/use-draft';

export interface MealCount {
  /** The draft's items, then the line's, with its proposals. */
  items: MealItem[];
  /** Undefined while the line is still being read. */
  total: number | undefined;
  /** The total leaves something out, or holds proposals. */
  doubt: 'incomplete' | 'approximate' | null;
  /** The recipes in the meal that cannot be counted, by their items' ids. */
  waiting: ReadonlyMap<string, Food>;
  savable: boolean;
}

/** What the meal adds up to, and whether that may be saved. */
export function useMealCount({ draft, saved }: DraftHandle, line: Line): MealCount {
  const catalog = useCatalog();
  const items = [...draft.items, ...line.items, ...line.proposals];
  // However a recipe came into the meal, it is not counted while it is unsettled. A saved item stands.
  const waiting = new Map(
    items.flatMap((item) => {
      const isSaved = saved?.items.some(({ id }) => id === item.id);
      const food = item.kind === 'food' && !isSaved ? catalog?.get(item.foodId) : null;
      return food && isUnsettled(food) ? [[item.id, food] as const] : [];
    }),
  );
  const incomplete = line.incomplete || waiting.size > 0;
  return {
    items,
    total: line.reading ? undefined : totalCarbs(items.filter(({ id }) => !waiting.has(id))),
    doubt: incomplete ? 'incomplete' : line.proposals.length > 0 ? 'approximate' : null,
    waiting,
    savable: items.length > 0 && line.settled && !incomplete,
  };
}
