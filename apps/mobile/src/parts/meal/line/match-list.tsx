import { foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { isUnsettled } from '@carb-diary/core/counting/recipe';
import type { LineMatch } from '@carb-diary/foods/meal-line/line-part';
import type { ReactNode } from 'react';
import { FoodRow } from '@/parts/food-picker/food-row';
import { Group } from '@/ui/list';
import { ItemRow } from '../item-row';

interface Props {
  matches: readonly LineMatch[];
  fibreInCarbs: boolean;
  onChoose: (match: LineMatch) => void;
}

/** Foods to choose from, each with what it would count if its amount is known. */
export function MatchList({ matches, fibreInCarbs, onChoose }: Props): ReactNode {
  const matchRow = (match: LineMatch): ReactNode => {
    const { food, quantity } = match;
    const row = { fibreInCarbs, onPress: () => onChoose(match) };
    return quantity && !isUnsettled(food) ? (
      <ItemRow key={food.id} item={foodItem(food.id, snapshotOf(food), quantity, fibreInCarbs)} {...row} />
    ) : (
      <FoodRow key={food.id} food={food} {...row} />
    );
  };
  return matches.length > 0 && <Group testID="matches">{matches.map(matchRow)}</Group>;
}
