import { atCurrentValue } from '@carb-diary/core/counting/log-again';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useCatalog } from '@/state/catalog/use-catalog';
import { reportFoodChanges } from '@/state/drafts/builder-state';
import type { DraftHandle } from '@/state/drafts/use-draft';

/** A meal that is not saved yet follows its foods: correcting one recounts it, and says so. */
export function CurrentValues({ handle: { draft, change } }: { handle: DraftHandle }): ReactNode {
  const catalog = useCatalog();
  const pairs = draft.items.map((item) => {
    const food = item.kind === 'food' ? (catalog?.get(item.foodId) ?? null) : null;
    return { item, today: atCurrentValue(item, food, draft.fibreInCarbs) };
  });
  const stale = pairs.some(({ item, today }) => item !== today);

  const recount = useEffectEvent(() => {
    const differing = pairs.filter(({ item, today }) => item.carbs !== today.carbs);
    reportFoodChanges(
      draft.mealId,
      differing.map(({ item, today }) => ({ name: today.name, before: item.carbs, after: today.carbs })),
    );
    change({ items: pairs.map(({ today }) => today) });
  });
  useEffect(() => {
    if (stale) recount();
  }, [stale]);
  return null;
}
