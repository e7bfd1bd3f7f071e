import { isUnconverted } from '@carb-diary/core/counting/carbs';
import type { MealItem } from '@carb-diary/core/records/meal';
import { dish } from '@carb-diary/foods/tables/definitions/dish';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useFoodPictures } from '@/state/catalog/use-food-pictures';
import { CarbFigure } from '@/ui/carb-figure';
import { itemGlyph } from '@/ui/food-glyphs';
import { Icon, type Glyph } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list';
import { Picture } from '@/ui/picture';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';
import { useTheme } from '@/ui/use-theme';
import { mealPartStrings } from './strings';
import { useMealWords } from './use-meal-words';
import { useRowTiles } from './use-row-tiles';

interface Props {
  item: MealItem;
  fibreInCarbs: boolean;
  onPress: () => void;
  accessory?: ReactNode;
  /** Its food is now measured differently, so its figure is not shown. */
  unsettled?: boolean;
  /** It is only proposed, and this says what for. */
  proposal?: string;
}

const styles = StyleSheet.create({
  details: { rowGap: 2 },
  outline: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});

/** Pencilled in, where a counted item's tile is filled. */
function OutlineTile({ glyph, picture }: { glyph: Glyph; picture?: string }): ReactNode {
  return (
    <View style={[styles.outline, { borderColor: useTheme().caution }]}>
      {picture ? <Picture svg={picture} size={26} /> : <Icon glyph={glyph} size={20} tone="caution" />}
    </View>
  );
}

/** An item of a meal: its name, the amount with its weight, and its carbohydrate. */
export function ItemRow({ item, fibreInCarbs, unsettled, proposal, ...row }: Props): ReactNode {
  const t = useStrings(mealPartStrings);
  const format = useFormat();
  const eaten = useMealWords().eaten(item);
  const food = item.kind === 'food' ? item : null;
  const isOurDish = food?.foodId.startsWith(`${dish.id}-`);
  const pictures = useFoodPictures();
  const icon = { glyph: itemGlyph(item), picture: food ? pictures?.picture({ id: food.foodId }) : undefined };
  const tile = proposal ? { leading: <OutlineTile {...icon} /> } : icon;
  const hasTile = useRowTiles();
  const figure = (
    <CarbFigure
      grams={unsettled ? null : item.carbs}
      approximate={food?.leeway !== undefined || Boolean(proposal)}
      tone={proposal ? 'caution' : 'text'}
    />
  );
  return (
    <ListRow
      testID={proposal ? 'proposal' : 'item'}
      {...(hasTile && tile)}
      title={format.itemName(item)}
      trailing={figure}
      {...row}
    >
      <Row wrap style={styles.details}>
        {food && (
          <Text variant="small" tone="muted">
            {format.quantity(food)}
          </Text>
        )}
        {proposal ? <Tag tone="caution" label={proposal} /> : isOurDish && <Tag label={t.estimate} />}
        {unsettled && <Tag tone="caution" label={t.remeasure} />}
        {eaten && <Tag label={eaten} />}
        {food && isUnconverted(food.basis, fibreInCarbs) && <Tag tone="caution" label={t.unconverted} />}
      </Row>
    </ListRow>
  );
}
