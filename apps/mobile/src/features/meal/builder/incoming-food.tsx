import { draftType, isEmptyDraft } from '@carb-diary/core/records/drafts';
import type { FoodRecord } from '@carb-diary/core/records/food';
import type { MealItem } from '@carb-diary/core/records/meal';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/platform/clock';
import { useBuilderState } from '@/state/drafts/builder-state';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { MealQuantitySheet } from './meal-quantity-sheet';
import { builderStrings } from './strings';
import { useAlreadyLogged } from './use-already-logged';

interface Props {
  handle: DraftHandle;
  lineItems: readonly MealItem[];
  onSave: (items: readonly MealItem[]) => void;
}

/** Asks for the amount of a food that was scanned, or chosen on another screen. */
export function IncomingFood({ handle, lineItems, onSave }: Props): ReactNode {
  const { draft, person, change, addItems } = handle;
  const t = useStrings(builderStrings);
  const format = useFormat();
  const now = useNow();
  const food = useBuilderState(({ incomingFood }) => incomingFood);
  const logged = useAlreadyLogged(draft);
  if (!useIsFocused() || !food) return null;

  const close = (): void => useBuilderState.setState({ incomingFood: null });
  // Only when the sheet shows all that would be saved: the food is the whole meal, and it is for now.
  const wholeMeal = isEmptyDraft(draft) && draft.moment === null;
  const saveAtOnce = {
    label: t.addAndSave(format.mealTitle({ type: draftType(draft, now), hypo: draft.hypo }), person.name),
    caution: logged ? `${logged.title}\u00a0· ${logged.details}` : undefined,
    onConfirm: (item: MealItem) => {
      close();
      // Added first, so that a failed save leaves it in the builder.
      if (addItems([item])) onSave([item]);
    },
  };
  // A recipe made from this very meal: the serving takes the place of the whole pot.
  const ingredientIds = new Set((food as Partial<FoodRecord>).recipe?.ingredients.map(({ id }) => id));
  const rest = draft.items.filter(({ id }) => !ingredientIds.has(id));
  const replaces = rest.length < draft.items.length;
  return (
    <MealQuantitySheet
      key={food.id}
      handle={{ ...handle, draft: { ...draft, items: rest } }}
      confirmLabel={replaces ? t.replaceIngredients : undefined}
      lineItems={lineItems}
      food={food}
      alternative={wholeMeal ? saveAtOnce : undefined}
      onConfirm={(item) => {
        close();
        if (replaces) change({ items: [...rest, item] });
        else addItems([item]);
      }}
      onClose={close}
    />
  );
}
