import { MEAL_TYPES, type MealType } from '@carb-diary/core/records/meal';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Choice } from '@/ui/choice';
import { planStrings } from './strings';

export function MealChoice(props: { value: MealType; onChange: (type: MealType) => void }): ReactNode {
  const t = useStrings(planStrings);
  const { words } = useFormat();
  const options = MEAL_TYPES.map((value) => ({ value, label: words.mealType[value] }));
  return <Choice label={t.meal} options={options} {...props} />;
}
