import { recounted } from '@carb-diary/core/counting/items';
import { isUnsettledIngredient } from '@carb-diary/core/counting/recipe';
import type { FoodItem } from '@carb-diary/core/records/meal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { swapped } from '@/parts/meal/item-changes';
import { ItemRow } from '@/parts/meal/item-row';
import { TypedRow } from '@/parts/meal/line/typed-row';
import type { Line } from '@/parts/meal/line/use-line';
import { QuantitySheet } from '@/parts/quantity/quantity-sheet';
import { useCatalog } from '@/state/catalog/use-catalog';
import { useFibreConvention } from '@/state/diary/region';
import { IconButton } from '@/ui/button';
import { Group } from '@/ui/list';
import { showToast } from '@/ui/toast';
import { recipeStrings } from './strings';
import type { ChangeIngredients } from './use-ingredient-line';

interface Props {
  items: FoodItem[];
  /** Its parts follow the items. */
  line: Line;
  change: ChangeIngredients;
}

export function IngredientList({ items, line, change }: Props): ReactNode {
  const t = useStrings(recipeStrings);
  const fibreInCarbs = useFibreConvention();
  const catalog = useCatalog();
  const [edited, setEdited] = useState<FoodItem | null>(null);

  const food = (edited && catalog?.get(edited.foodId)) ?? null;
  const isUnsettled = (item: FoodItem): boolean => isUnsettledIngredient(item, catalog?.get(item.foodId));

  const remove = (item: FoodItem, at: number): void => {
    change((current) => current.filter(({ id }) => id !== item.id));
    const undo = (): void => change((current) => swapped(current, [], [item], at));
    showToast({ message: t.removed(item.name), undo });
  };
  const replace = (next: FoodItem): void => {
    setEdited(null);
    change((current) => current.map((item) => (item.id === edited?.id ? { ...next, id: item.id } : item)));
  };
  return (
    <>
      <Group>
        {items.map((item, at) => (
          <ItemRow
            key={item.id}
            item={recounted(item, fibreInCarbs)}
            fibreInCarbs={fibreInCarbs}
            unsettled={isUnsettled(item)}
            onPress={() => setEdited(item)}
            accessory={<IconButton label={t.remove(item.name)} glyph={X} onPress={() => remove(item, at)} />}
          />
        ))}
        {line.entries.map((entry) => (
          <TypedRow key={entry.part.start} entry={entry} line={line} />
        ))}
      </Group>
      {edited && (
        <QuantitySheet
          {...(food && isUnsettled(edited) ? { food } : { item: edited, food })}
          fibreInCarbs={fibreInCarbs}
          past={[]}
          weighed={items}
          onConfirm={replace}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
