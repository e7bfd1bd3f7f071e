import { isUnconverted } from '@carb-diary/core/counting/carbs';
import type { MealItem } from '@carb-diary/core/records/meal';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { CarbFigure } from '@/ui/carb-figure';
import { itemGlyph } from '@/ui/food-glyphs';
import { ListRow } from '@/ui/list';
import { Tag } from '@/ui/tag';
import { mealPartStrings } from './strings';
import { useMealWords } from './use-meal-words';

interface Props {
  item: MealItem;
  fibreInCarbs: boolean;
  onPress: () => void;
  accessory?: ReactNode;
  /** Its food is now measured differently, so its figure is not shown. */
  unsettled?: boolean;
}

/** An item of a meal: its name, the amount with its weight, and its carbohydrate. */
export function ItemRow({ item, fibreInCarbs, unsettled, ...row }: Props): ReactNode {
  const t = useStrings(mealPartStrings);
  const format = useFormat();
  const eaten = useMealWords().eaten(item);
  const food = item.kind === 'food' ? item : null;
  return (
    <ListRow
      testID="item"
      glyph={itemGlyph(item)}
      title={format.itemName(item)}
      subtitle={food ? format.quantity(food) : undefined}
      trailing={<CarbFigure grams={unsettled ? null : item.carbs} />}
      {...row}
    >
      {unsettled && <Tag tone="caution" label={t.remeasure} />}
      {eaten && <Tag label={eaten} />}
      {food && isUnconverted(food.basis, fibreInCarbs) && <Tag tone="caution" label={t.unconverted} />}
    </ListRow>
  );
}
