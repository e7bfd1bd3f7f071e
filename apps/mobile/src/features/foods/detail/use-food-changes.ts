import { correctionOf } from '@carb-diary/core/forms/food-form-targets';
import type { Food, FoodRecord } from '@carb-diary/core/records/food';
import { useStrings } from '@/i18n/strings';
import { newId } from '@/platform/ids';
import { useReplica } from '@/state/diary/diary-provider';
import { useWrite } from '@/state/diary/use-write';
import { showToast } from '@/ui/toast';
import { foodDetailStrings } from './strings';

/** Each offers undo, and is true once it is on disk. */
interface FoodChanges {
  /** Removing a correction, or what hides a food, restores that food. */
  remove: (record: FoodRecord) => Promise<boolean>;
  hideForEveryone: (food: Food) => Promise<boolean>;
}

export function useFoodChanges(): FoodChanges {
  const t = useStrings(foodDetailStrings);
  const replica = useReplica();
  const write = useWrite();
  const erase = (id: string): Promise<boolean> => write([{ remove: { kind: 'food', id } }]);
  return {
    async remove(shown) {
      // The screen may not yet show a correction that was just saved.
      const record = (await replica.get('food', shown.id).catch(() => null)) ?? shown;
      // A shared food stays on record for the members' recipes: see `isDeletedFood`.
      const stays = record.scope === 'shared' && !record.overrides;
      if (!(await (stays ? write([{ put: { ...record, hidden: true } }]) : erase(record.id)))) return false;
      const message = record.overrides ? t.restored(record.name) : t.deleted(record.name);
      showToast({ message, undo: () => write([{ put: record }]) });
      return true;
    },
    async hideForEveryone(food) {
      const mask = { ...correctionOf(food, newId(), 'shared'), hidden: true };
      if (!(await write([{ put: mask }]))) return false;
      showToast({ message: t.hidden(food.name), undo: () => erase(mask.id) });
      return true;
    },
  };
}
