import { totalCarbs } from '@carb-diary/core/counting/carbs';
import type { Food } from '@carb-diary/core/records/food';
import type { FoodItem } from '@carb-diary/core/records/meal';
import { isSplittable, splitItem } from '@carb-diary/foods/split-item';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import type { AmountActions } from '@/parts/quantity/amount-sheet';
import { newId } from '@/platform/ids';
import { useCatalog } from '@/state/catalog/use-catalog';
import { mealPartStrings } from './strings';

type SplitAction = (
  food: Food | null,
  onSplit: (parts: FoodItem[], message: string) => void,
) => AmountActions<FoodItem>['alternative'];

/** The quantity editor's "Split into its parts", for a food that has parts. It splits the amount shown. */
export function useSplitAction(fibreInCarbs: boolean): SplitAction {
  const t = useStrings(mealPartStrings);
  const format = useFormat();
  const catalog = useCatalog();
  return (food, onSplit) => {
    if (!catalog || !food || !isSplittable(food, catalog)) return undefined;
    const onConfirm = (item: FoodItem): void => {
      const parts = splitItem(item, catalog, fibreInCarbs, newId);
      const total = totalCarbs(parts);
      const moved = t.splitMoved(parts.length, format.carbs(total), format.carbs(item.carbs));
      onSplit(parts, total === item.carbs ? t.wasSplit(parts.length) : moved);
    };
    return { label: t.split, onConfirm };
  };
}
