import { unsettledIngredients } from '@carb-diary/core/counting/recipe';
import type { Food } from '@carb-diary/core/records/food';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { mealPartStrings } from './strings';

/** Says why a recipe cannot be logged, and leads to its editor. Draws nothing for any other food. */
export function UnsettledRecipe({ food, onLeave }: { food: Food; onLeave?: () => void }): ReactNode {
  const t = useStrings(mealPartStrings);
  const names = unsettledIngredients(food).map(({ name }) => name);
  if (names.length === 0) return null;
  const open = (): void => {
    onLeave?.();
    router.push(`/recipe/${food.id}`);
  };
  return (
    <Notice kind="caution" message={t.unsettledRecipe(food.name, names.join(', '))}>
      <Button compact label={t.openRecipe} onPress={open} />
    </Notice>
  );
}
