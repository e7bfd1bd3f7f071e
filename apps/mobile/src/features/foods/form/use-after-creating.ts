import type { Food } from '@carb-diary/core/records/food';
import { router } from 'expo-router';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { ADD_TO, usePicking, type Picking } from '@/state/navigation/to-food-form';
import { foodFormStrings } from './strings';

/** Where a new food or recipe leads: to its amount while adding to a meal or recipe, and otherwise to its detail. */
export function useAfterCreating(): { pick: Picking; saveLabel: string; onSaved: (food: Food) => void } {
  const t = useStrings(foodFormStrings);
  const common = useStrings(commonStrings);
  const pick = usePicking();
  return pick
    ? { pick, saveLabel: pick === 'recipe' ? t.saveAsIngredient : t.saveAndAdd, onSaved: ADD_TO[pick] }
    : { pick, saveLabel: common.save, onSaved: ({ id }) => router.replace(`/food/${id}`) };
}
