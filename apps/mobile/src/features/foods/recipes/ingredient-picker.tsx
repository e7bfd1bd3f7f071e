import type { Food } from '@carb-diary/core/records/food';
import type { FoodItem } from '@carb-diary/core/records/meal';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { FoodPicker } from '@/parts/food-picker/food-picker';
import { QuantitySheet } from '@/parts/quantity/quantity-sheet';
import { useFibreConvention } from '@/state/diary/persons';
import { Header, Screen } from '@/ui/screen';
import { recipeStrings } from './strings';

export function IngredientPicker({
  onAdd,
  onBack,
}: {
  onAdd: (item: FoodItem) => void;
  onBack: () => void;
}): ReactNode {
  const t = useStrings(recipeStrings);
  const fibreInCarbs = useFibreConvention();
  const [food, setFood] = useState<Food | null>(null);
  return (
    <Screen scroll={false} header={<Header title={t.addIngredient} onBack={onBack} />}>
      <FoodPicker fibreInCarbs={fibreInCarbs} onPick={setFood} />
      {food && (
        <QuantitySheet
          food={food}
          fibreInCarbs={fibreInCarbs}
          past={[]}
          onConfirm={onAdd}
          onClose={() => setFood(null)}
        />
      )}
    </Screen>
  );
}
