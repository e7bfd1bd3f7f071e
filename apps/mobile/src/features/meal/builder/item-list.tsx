import type { FoodItem, MealItem } from '@carb-diary/core/records/meal';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { ItemRow } from '@/parts/meal/item-row';
import type { AmountActions } from '@/parts/quantity/amount-sheet';
import { DirectSheet } from '@/parts/quantity/direct-sheet';
import { useCatalog } from '@/state/catalog/use-catalog';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { IconTile } from '@/ui/icon';
import { Group, ListRow } from '@/ui/list';
import { SwipeToDelete } from '@/ui/swipe-to-delete';
import { showToast } from '@/ui/toast';
import { MealQuantitySheet } from './meal-quantity-sheet';
import { builderStrings } from './strings';

interface Props {
  handle: DraftHandle;
  lineItems: readonly MealItem[];
}

/** Apart, so that the food tables load only once an item is opened. The snapshot needs none. */
function FoodItemEditor(props: Props & AmountActions<FoodItem> & { item: FoodItem }): ReactNode {
  const catalog = useCatalog();
  return <MealQuantitySheet {...props} food={catalog?.get(props.item.foodId) ?? null} />;
}

/** The meal's items: a tap edits one, a swipe removes it. */
export function ItemList({ handle, lineItems }: Props): ReactNode {
  const { draft, change } = handle;
  const t = useStrings(builderStrings);
  const format = useFormat();
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = draft.items.find(({ id }) => id === editedId);

  const remove = (item: MealItem): void => {
    const index = draft.items.indexOf(item);
    setEditedId(null);
    change(({ items }) => ({ items: items.filter(({ id }) => id !== item.id) }));
    showToast({
      message: t.removed(format.itemName(item)),
      undo: () =>
        change(({ items }) =>
          items.some(({ id }) => id === item.id)
            ? {}
            : { items: [...items.slice(0, index), item, ...items.slice(index)] },
        ),
    });
  };
  const replace = (item: MealItem): void => {
    setEditedId(null);
    change(({ items }) => ({ items: items.map((old) => (old.id === item.id ? item : old)) }));
  };

  if (draft.items.length === 0) {
    return (
      draft.line.trim() === '' && (
        <Group>
          <ListRow
            leading={<IconTile glyph={Utensils} tone="muted" />}
            title={t.empty}
            subtitle={t.emptyHelp}
          />
        </Group>
      )
    );
  }
  const actions = {
    leftovers: true,
    onConfirm: replace,
    onRemove: () => edited && remove(edited),
    onClose: () => setEditedId(null),
  };
  return (
    <>
      <Group>
        {draft.items.map((item) => (
          <SwipeToDelete key={item.id} onDelete={() => remove(item)}>
            <ItemRow item={item} fibreInCarbs={draft.fibreInCarbs} onPress={() => setEditedId(item.id)} />
          </SwipeToDelete>
        ))}
      </Group>
      {edited?.kind === 'direct' && <DirectSheet hypo={draft.hypo} item={edited} {...actions} />}
      {edited?.kind === 'food' && (
        <FoodItemEditor item={edited} handle={handle} lineItems={lineItems} {...actions} />
      )}
    </>
  );
}
