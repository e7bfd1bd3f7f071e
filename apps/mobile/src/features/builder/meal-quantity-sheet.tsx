import { targetDifference, totalCarbs } from '@carb-diary/core/carbs';
import { draftTarget } from '@carb-diary/core/drafts';
import { pastItems } from '@carb-diary/core/habits';
import type { FoodItem, MealItem } from '@carb-diary/core/meal';
import type { ReactNode } from 'react';
import { useNow } from '@/data/clock';
import { useRecentMeals } from '@/data/meal-queries';
import { PinButton } from '@/features/habits/pin-button';
import type { AmountActions } from '@/features/quantity/amount-sheet';
import { QuantitySheet, type QuantitySubject } from '@/features/quantity/quantity-sheet';
import type { DraftHandle } from './use-draft';

type Props = QuantitySubject &
  AmountActions<FoodItem> & {
    handle: DraftHandle;
    /** What the meal line adds to the draft's items. */
    lineItems?: readonly MealItem[];
  };

/** The quantity editor with what the meal and its person add: target, habit and pin. */
export function MealQuantitySheet({ handle: { draft, person }, lineItems = [], ...props }: Props): ReactNode {
  const recent = useRecentMeals(person.id);
  const target = draftTarget(draft, person, useNow());
  if (recent.isPending) return null;
  const { food, item } = props;
  const others = [...draft.items, ...lineItems].filter(({ id }) => id !== item?.id);
  return (
    <QuantitySheet
      {...props}
      fibreInCarbs={draft.fibreInCarbs}
      past={pastItems(recent.data ?? [], item?.foodId ?? food?.id ?? '')}
      carbsToTarget={target === null ? null : -targetDifference(totalCarbs(others), target)}
      actions={food && <PinButton person={person} food={food} />}
    />
  );
}
