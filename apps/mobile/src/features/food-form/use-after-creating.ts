import type { Food } from '@carb-diary/core/food';
import { router, useLocalSearchParams } from 'expo-router';
import { addToMeal } from '@/features/builder/to-builder';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { foodFormStrings } from './strings';

/** Where a new food or recipe leads: to its amount while adding to a meal, and otherwise to its detail. */
export function useAfterCreating(): { pick: boolean; saveLabel: string; onSaved: (food: Food) => void } {
  const t = useStrings(foodFormStrings);
  const common = useStrings(commonStrings);
  const pick = useLocalSearchParams<{ pick?: string }>().pick === '1';
  return pick
    ? { pick, saveLabel: t.saveAndAdd, onSaved: addToMeal }
    : { pick, saveLabel: common.save, onSaved: ({ id }) => router.replace(`/food/${id}`) };
}
