import type { Food } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { Person } from '@carb-diary/core/records/person';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useWrite } from '@/state/diary/use-write';
import { IconButton } from '@/ui/button';
import { showToast } from '@/ui/toast';
import { habitStrings } from './strings';

/** Keeps a food among the person's usual ones, however seldom it is eaten. */
export function PinButton({
  person,
  food,
  pinnedId = food.id,
}: {
  person: Person;
  food: Food;
  pinnedId?: string;
}): ReactNode {
  const t = useStrings(habitStrings);
  const write = useWrite();
  const pinned = person.pinnedFoodIds.includes(pinnedId);
  const toggle = (): void => {
    const pinnedFoodIds = pinned
      ? person.pinnedFoodIds.filter((id) => id !== pinnedId)
      : [...person.pinnedFoodIds, pinnedId];
    if (pinnedFoodIds.length > LIMITS.pinnedFoods) showToast({ message: t.tooManyPins(LIMITS.pinnedFoods) });
    // A pin must not undo a target or a convention that the other parent has just changed.
    else void write([{ put: { ...person, pinnedFoodIds }, yielding: true }]);
  };
  return (
    <IconButton
      kind={pinned ? 'secondary' : undefined}
      glyph={Pin}
      label={pinned ? t.unpin(food.name) : t.pin(food.name)}
      onPress={toggle}
    />
  );
}
