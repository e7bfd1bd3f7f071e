import { targetDifference, totalCarbs } from '@carb-diary/core/counting/carbs';
import { add } from '@carb-diary/core/counting/decimal';
import { pastItems } from '@carb-diary/core/counting/habits';
import { draftTarget } from '@carb-diary/core/records/drafts';
import type { FoodItem, MealItem } from '@carb-diary/core/records/meal';
import { foodFor } from '@carb-diary/foods/child-portions';
import type { ReactNode } from 'react';
import type { AmountActions } from '@/parts/quantity/amount-sheet';
import { QuantitySheet, type QuantitySubject } from '@/parts/quantity/quantity-sheet';
import { useNow } from '@/platform/clock';
import { useAgeGroup } from '@/state/catalog/use-eater-catalog';
import { useRecentMeals } from '@/state/diary/meal-queries';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { PinButton } from '../habits/pin-button';
import { useRestOfSitting } from './use-rest-of-sitting';

type Props = QuantitySubject &
  AmountActions<FoodItem> & {
    handle: DraftHandle;
    /** What the meal line adds to the draft's items. */
    lineItems?: readonly MealItem[];
  };

/** The quantity editor with what the meal and its person add: portions, target, habit and pin. */
export function MealQuantitySheet({ handle: { draft, person }, lineItems = [], ...props }: Props): ReactNode {
  const recent = useRecentMeals(person.id);
  const target = draftTarget(draft, person, useNow());
  const saved = useRestOfSitting(draft);
  const ageGroup = useAgeGroup(person);
  if (recent.isPending) return null;
  const { food, item } = props;
  const others = [...draft.items, ...lineItems].filter(({ id }) => id !== item?.id);
  return (
    <QuantitySheet
      {...(food ? { ...props, food: foodFor(ageGroup, food) } : props)}
      personName={person.name}
      fibreInCarbs={draft.fibreInCarbs}
      weighed={[...draft.items, ...lineItems]}
      past={pastItems(recent.data ?? [], item?.foodId ?? food?.id ?? '')}
      carbsToTarget={target === null ? null : -targetDifference(add(totalCarbs(others), saved), target)}
      actions={food && <PinButton person={person} food={food} />}
    />
  );
}
