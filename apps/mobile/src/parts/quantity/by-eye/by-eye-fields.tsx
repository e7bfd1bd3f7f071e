import type { Food } from '@carb-diary/core/records/food';
import type { FoodItem } from '@carb-diary/core/records/meal';
import type { Appearance } from '@carb-diary/foods/by-eye/looks';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { WhenLoaded } from '@/ui/when-loaded';
import type { AmountForm } from '../use-amount-form';
import { byEyeStrings } from './strings';

export interface ByEyeProps {
  food: Food;
  appearance: Appearance;
  form: AmountForm<FoodItem>;
}

/** Stands in the place of the amount's field. The code that draws loads only now. */
export function ByEyeFields({ onLeave, ...props }: ByEyeProps & { onLeave: () => void }): ReactNode {
  const t = useStrings(byEyeStrings);
  const code = useQuery({
    queryKey: ['size-picker'],
    queryFn: async () => ({ SizePicker: (await import('./size-picker')).SizePicker }),
    gcTime: Infinity,
  });
  return (
    <>
      <WhenLoaded query={code}>{({ SizePicker }) => <SizePicker {...props} />}</WhenLoaded>
      <Button compact kind="plain" label={t.stop} onPress={onLeave} />
    </>
  );
}
