import { atCurrentValue } from '@carb-diary/core/counting/log-again';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useEaterCatalog } from '@/state/catalog/use-eater-catalog';
import { reportFoodChanges, useBuilderState } from '@/state/drafts/builder-state';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { Notice } from '@/ui/notice';
import { builderStrings } from './strings';

/** A meal that is not saved yet follows its foods: correcting one recounts it, and one that is gone is pointed out. */
export function CurrentValues({ handle: { draft, person, change } }: { handle: DraftHandle }): ReactNode {
  const t = useStrings(builderStrings);
  const reported = useBuilderState(({ foodChanges }) =>
    foodChanges?.mealId === draft.mealId ? foodChanges.changes : null,
  );
  const catalog = useEaterCatalog(person);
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

  const lost = draft.items.filter(
    (item) =>
      item.kind === 'food' &&
      catalog &&
      catalog.get(item.foodId)?.nutrition.unit !== item.basis.unit &&
      !reported?.some(({ name, after }) => name === item.name && after === null),
  );
  return (
    lost.length > 0 && <Notice kind="caution" message={lost.map(({ name }) => t.foodGone(name)).join('\n')} />
  );
}
