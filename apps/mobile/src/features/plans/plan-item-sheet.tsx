import { pastItems } from '@carb-diary/core/counting/habits';
import type { AgeGroup } from '@carb-diary/core/records/age-group';
import type { FoodItem, MealItem } from '@carb-diary/core/records/meal';
import type { Person } from '@carb-diary/core/records/person';
import { foodFor } from '@carb-diary/foods/child-portions';
import type { ReactNode } from 'react';
import type { AmountActions } from '@/parts/quantity/amount-sheet';
import { DirectSheet } from '@/parts/quantity/direct-sheet';
import { QuantitySheet, type QuantitySubject } from '@/parts/quantity/quantity-sheet';
import { useCatalog } from '@/state/catalog/use-catalog';
import { useRecentMeals } from '@/state/diary/meal-queries';

interface Eater {
  person: Person;
  /** On the plan's day. */
  ageGroup: AgeGroup | null;
  fibreInCarbs: boolean;
}

/** The quantity editor at the person's portions, which questions an amount far from their habit. */
export function PlanQuantitySheet({
  person,
  ageGroup,
  ...props
}: Eater & QuantitySubject & AmountActions<FoodItem>): ReactNode {
  const { data: recent = [] } = useRecentMeals(person.id);
  const { food, item } = props;
  const sized = food && { food: foodFor(ageGroup, food) };
  const past = pastItems(recent, item?.foodId ?? food?.id ?? '');
  return <QuantitySheet {...props} {...sized} personName={person.name} past={past} />;
}

interface Props extends Eater {
  item: MealItem;
  onReplace: (by: MealItem[]) => void;
  onClose: () => void;
}

/** Changes or removes one of a plan's items. */
export function PlanItemSheet({ item, onReplace, onClose, ...eater }: Props): ReactNode {
  const catalog = useCatalog();
  const actions = {
    onConfirm: (next: MealItem) => onReplace([next]),
    onRemove: () => onReplace([]),
    onClose,
  };
  if (item.kind === 'direct')
    return <DirectSheet personName={eater.person.name} hypo={false} item={item} {...actions} />;
  return <PlanQuantitySheet {...eater} {...actions} item={item} food={catalog?.get(item.foodId) ?? null} />;
}
