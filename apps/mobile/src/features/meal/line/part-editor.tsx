import { directItem, foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import type { MealItem } from '@carb-diary/core/records/meal';
import type { LineMatch } from '@carb-diary/foods/meal-line/line-part';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { FoodRow } from '@/parts/food-picker/food-row';
import { ItemRow } from '@/parts/meal/item-row';
import { DirectSheet } from '@/parts/quantity/direct-sheet';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Group } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { MealQuantitySheet } from '../builder/meal-quantity-sheet';
import { itemOfMatch, type LineEntry } from './line-entries';
import { lineStrings } from './strings';
import type { MealLineState } from './use-meal-line';

interface Props {
  entry: LineEntry;
  line: MealLineState;
  handle: DraftHandle;
  onClose: () => void;
}

const AMOUNT_PROBLEMS: LineEntry['problem'][] = ['noAmount', 'badAmount', 'unknownMeasure', 'secondLook'];

/** Settles one part of the line: another food in one tap, or its amount. */
export function PartEditor({ entry, line, handle, onClose }: Props): ReactNode {
  const { part, problem } = entry;
  const { fibreInCarbs } = handle.draft;
  const t = useStrings(lineStrings);
  const read = part.status === 'food' ? part : null;
  const matches: LineMatch[] = part.status === 'direct' ? [] : [...(read ? [read] : []), ...part.others];
  // When the food is sure and only its amount is in doubt, there is nothing to choose first.
  const onlyAmount = problem !== undefined && AMOUNT_PROBLEMS.includes(problem);
  const [weighing, setWeighing] = useState(onlyAmount ? matches[0] : undefined);

  const settle = (item: MealItem | null): void => {
    onClose();
    line.settle(part, item);
  };
  const actions = { onConfirm: settle, onRemove: () => settle(null), onClose };
  if (part.status === 'direct')
    return (
      <DirectSheet
        hypo={handle.draft.hypo}
        proposal={directItem('typed', part.grams, part.name)}
        {...actions}
      />
    );
  if (weighing) {
    return (
      <MealQuantitySheet
        handle={handle}
        lineItems={line.items.filter((item) => item !== entry.item)}
        food={weighing.food}
        quantity={weighing.quantity}
        {...actions}
      />
    );
  }

  const choose = (match: LineMatch): void => {
    const item = itemOfMatch(match, line.counting);
    if (item) settle(item);
    else setWeighing(match);
  };
  const matchRow = (match: LineMatch): ReactNode => {
    const { food, quantity } = match;
    const row = { fibreInCarbs, onPress: () => choose(match) };
    return quantity ? (
      <ItemRow key={food.id} item={foodItem(food.id, snapshotOf(food), quantity, fibreInCarbs)} {...row} />
    ) : (
      <FoodRow key={food.id} food={food} {...row} />
    );
  };
  const footer = (
    <Row>
      <Button kind="danger" label={t.removePart} style={{ flexGrow: 1 }} onPress={() => settle(null)} />
      {read && (
        <Button
          label={t.changeAmount}
          style={{ flexGrow: 2, flexShrink: 1 }}
          onPress={() => setWeighing(read)}
        />
      )}
    </Row>
  );
  return (
    <Sheet
      title={t.quoted(part.text)}
      subtitle={matches.length > 0 ? t.which : t.noneHelp}
      footer={footer}
      onClose={onClose}
    >
      {matches.length > 0 && <Group>{matches.map(matchRow)}</Group>}
    </Sheet>
  );
}
