import { carbsIn, referenceAmount } from '@carb-diary/core/counting/carbs';
import type { FoodRecord } from '@carb-diary/core/records/food';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { quantityStrings } from '@/parts/quantity/strings';
import { IconButton } from '@/ui/button';
import { CATEGORY_GLYPHS } from '@/ui/food-glyphs';
import { ListRow } from '@/ui/list';
import { Tag } from '@/ui/tag';
import { useFoodChanges } from '../detail/use-food-changes';
import { sharedFoodStrings } from './strings';

/** Its figure is the label's own, since the list is no one person's. */
export function SharedFoodRow({ food, disabled }: { food: FoodRecord; disabled: boolean }): ReactNode {
  const t = useStrings(sharedFoodStrings);
  const { per } = useStrings(quantityStrings);
  const format = useFormat();
  const { remove } = useFoodChanges();
  const { nutrition, hidden, overrides } = food;
  const amount = referenceAmount(nutrition);
  const carbs = per(
    format.carbs(carbsIn(nutrition, amount, nutrition.fibreInCarbs)),
    format.amount(amount, nutrition.unit),
  );
  return (
    <ListRow
      testID="shared-food"
      glyph={CATEGORY_GLYPHS[food.category]}
      title={food.name}
      subtitle={hidden ? undefined : [food.brand, carbs].filter(Boolean).join(' · ')}
      disabled={disabled}
      onPress={hidden ? undefined : () => router.navigate(`/food/${food.id}/edit?scope=shared`)}
      accessory={
        <IconButton
          label={overrides ? t.restore(food.name) : t.delete(food.name)}
          glyph={overrides ? Undo : Trash}
          disabled={disabled}
          onPress={() => void remove(food)}
        />
      }
    >
      {overrides ? <Tag glyph={hidden ? EyeOff : Pencil} label={hidden ? t.hidden : t.correction} /> : null}
    </ListRow>
  );
}
