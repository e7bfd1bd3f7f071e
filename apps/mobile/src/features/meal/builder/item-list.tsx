import { LIMITS } from '@carb-diary/core/records/limits';
import type { FoodItem, MealItem } from '@carb-diary/core/records/meal';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { swapped } from '@/parts/meal/item-changes';
import { TypedRow } from '@/parts/meal/line/typed-row';
import type { Line } from '@/parts/meal/line/use-line';
import { RemovableItem } from '@/parts/meal/removable-item';
import { mealPartStrings } from '@/parts/meal/strings';
import { useSplitAction } from '@/parts/meal/use-split-action';
import type { AmountActions } from '@/parts/quantity/amount-sheet';
import { DirectSheet } from '@/parts/quantity/direct-sheet';
import { useKeyboardShown } from '@/platform/keyboard';
import { useCatalog } from '@/state/catalog/use-catalog';
import { draftStrings } from '@/state/drafts/strings';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { Group } from '@/ui/list';
import { TextLimit, useBarLimit } from '@/ui/room';
import { showToast } from '@/ui/toast';
import { MealQuantitySheet } from './meal-quantity-sheet';
import type { MealCount } from './use-meal-count';

interface Props {
  handle: DraftHandle;
  line: Line;
  waiting: MealCount['waiting'];
  /** The line has the keyboard, so the row that it is writing stays in sight. */
  typing: boolean;
}

interface EditorProps extends AmountActions<FoodItem> {
  handle: DraftHandle;
  item: FoodItem;
  lineItems: readonly MealItem[];
  onSplit: (parts: FoodItem[], message: string) => void;
}

/** Apart, so that the food tables load only once an item is opened. The snapshot needs none. */
function FoodItemEditor({ onSplit, ...props }: EditorProps): ReactNode {
  const food = useCatalog()?.get(props.item.foodId) ?? null;
  const splitAction = useSplitAction(props.handle.draft.fibreInCarbs);
  return <MealQuantitySheet {...props} food={food} alternative={splitAction(food, onSplit)} />;
}

/** The meal's items, then the parts of its line: a tap edits one, a swipe removes it. */
export function ItemList({ handle, line, waiting, typing }: Props): ReactNode {
  const { draft, change } = handle;
  const t = useStrings(mealPartStrings);
  const { tooManyItems } = useStrings(draftStrings);
  const format = useFormat();
  const keyboardShown = useKeyboardShown();
  const barLimit = useBarLimit();
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = draft.items.find(({ id }) => id === editedId);

  /** A message brings an undo. */
  const replace = (item: MealItem, added: MealItem[], message?: string): void => {
    const index = draft.items.indexOf(item);
    setEditedId(null);
    if (draft.items.length - 1 + added.length > LIMITS.itemsPerMeal)
      return showToast({ message: tooManyItems(LIMITS.itemsPerMeal) });
    change(({ items }) => ({ items: swapped(items, [item], added) }));
    const undo = (): void => change(({ items }) => ({ items: swapped(items, added, [item], index) }));
    if (message) showToast({ message, undo });
  };
  const remove = (item: MealItem): void => replace(item, [], t.removed(format.itemName(item)));

  const editor = (item: MealItem): ReactNode => {
    const actions = {
      leftovers: true,
      onConfirm: (next: MealItem) => replace(item, [next]),
      onRemove: () => remove(item),
      onClose: () => setEditedId(null),
    };
    if (item.kind === 'direct')
      return <DirectSheet personName={handle.person.name} hypo={draft.hypo} item={item} {...actions} />;
    return (
      <FoodItemEditor
        {...actions}
        item={item}
        handle={handle}
        lineItems={[...line.items, ...line.proposals]}
        onSplit={(parts, message) => replace(item, parts, message)}
      />
    );
  };
  if (draft.items.length + line.entries.length === 0) return null;
  return (
    <>
      {/* Over a small phone’s keyboard, a whole row must fit. */}
      <TextLimit max={keyboardShown ? barLimit : undefined}>
        <Group testID="meal-items">
          {draft.items.map((item) => (
            <RemovableItem
              key={item.id}
              item={item}
              fibreInCarbs={draft.fibreInCarbs}
              unsettled={waiting.has(item.id)}
              onPress={() => setEditedId(item.id)}
              onRemove={() => remove(item)}
            />
          ))}
          {line.entries.map((entry) => (
            <TypedRow
              key={entry.part.start}
              entry={entry}
              line={line}
              inSight={typing && entry === line.entries.at(-1)}
            />
          ))}
        </Group>
      </TextLimit>
      {edited && editor(edited)}
    </>
  );
}
