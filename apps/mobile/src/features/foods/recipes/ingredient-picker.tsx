import type { Food } from '@carb-diary/core/records/food';
import type { FoodItem } from '@carb-diary/core/records/meal';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { FoodPicker } from '@/parts/food-picker/food-picker';
import { SearchFooter } from '@/parts/food-picker/search-footer';
import { QuantitySheet } from '@/parts/quantity/quantity-sheet';
import { useFibreConvention } from '@/state/diary/region';
import { usePickedIngredient } from '@/state/navigation/to-recipe-editor';
import { Header, Screen } from '@/ui/screen';
import { recipeStrings } from './strings';

const setFood = (food: Food | null): void => usePickedIngredient.setState({ food });

export function IngredientPicker({
  weighed,
  onAdd,
  onBack,
}: {
  /** The ingredients so far, which may still be on the scale. */
  weighed: readonly FoodItem[];
  onAdd: (item: FoodItem) => void;
  onBack: () => void;
}): ReactNode {
  const t = useStrings(recipeStrings);
  const fibreInCarbs = useFibreConvention();
  const { food } = usePickedIngredient();
  const inFront = useIsFocused();
  useEffect(() => () => setFood(null), []);
  return (
    <Screen
      scroll={false}
      header={<Header title={t.addIngredient} onBack={onBack} />}
      footer={<SearchFooter pick="recipe" />}
    >
      <FoodPicker fibreInCarbs={fibreInCarbs} onPick={setFood} pick="recipe" />
      {food && inFront && (
        <QuantitySheet
          food={food}
          fibreInCarbs={fibreInCarbs}
          past={[]}
          weighed={weighed}
          onConfirm={onAdd}
          onClose={() => setFood(null)}
        />
      )}
    </Screen>
  );
}
