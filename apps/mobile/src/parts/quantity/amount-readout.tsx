import type { FoodUnit } from '@carb-diary/core/records/food';
import type { MealItem } from '@carb-diary/core/records/meal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { CarbFigure } from '@/ui/carb-figure';
import { Row } from '@/ui/layout';
import { useCramped, useRoom } from '@/ui/room';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useTheme } from '@/ui/use-theme';
import { quantityStrings } from './strings';

const styles = StyleSheet.create({
  readout: { borderRadius: radius.group, paddingHorizontal: space.lg, paddingVertical: space.sm },
  dense: { paddingHorizontal: space.md, paddingVertical: space.xs },
  caption: { flex: 1, textAlign: 'right' },
});

/** The carbohydrate in what is typed, and the amount that it was read as. Null while that has a problem. */
export function AmountReadout({ item, unit }: { item: MealItem | null; unit: FoodUnit }): ReactNode {
  const t = useStrings(quantityStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { accentWash } = useTheme();
  const { narrow } = useRoom();
  const dense = useCramped() || narrow;
  const caption = dense
    ? ({ variant: 'caption', maxFontSizeMultiplier: 1.2 } as const)
    : ({ variant: 'small' } as const);
  return (
    <Row
      testID="amount-readout"
      aria-live="polite"
      aria-atomic
      style={[styles.readout, dense && styles.dense, { backgroundColor: accentWash }]}
    >
      <CarbFigure grams={item?.carbs} size={dense ? 'medium' : 'large'} tone="accent" />
      <Text {...caption} style={styles.caption}>
        <Text {...caption} tone="muted">
          {item?.kind === 'food' ? t.ofCarbsIn : common.ofCarbs}
        </Text>
        {item?.kind === 'food' &&
          `\n${item.eaten < item.served ? t.eatenOf(format.amount(item.eaten, unit)) : format.quantity(item)}`}
      </Text>
    </Row>
  );
}
