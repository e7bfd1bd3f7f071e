import type { Food } from '@carb-diary/core/records/food';
import { router, useLocalSearchParams } from 'expo-router';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { addToMeal } from '@/state/navigation/to-builder';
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
