import { referenceAmount } from '@carb-diary/core/counting/carbs';
import { quotedFigure } from '@carb-diary/core/forms/food-label';
import { NUTRIENTS, type Food, type Nutrient } from '@carb-diary/core/records/food';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Row } from '@/ui/layout';
import { Group, Section } from '@/ui/list';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { foodDetailStrings } from './strings';
import { isRecord } from './with-food';

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingHorizontal: space.md, paddingVertical: 10 },
  part: { paddingLeft: space.md },
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});

/** The figures as their source gives them, in its own fibre convention. */
export function NutrientTable({ food }: { food: Food }): ReactNode {
  const t = useStrings(foodDetailStrings);
  const format = useFormat();
  const { nutrition } = food;
  const someFibreUnknown =
    isRecord(food) && food.recipe?.ingredients.some(({ basis }) => basis.fibre === null);

  const textOf = (nutrient: Nutrient): string | null => {
    const published = food.published?.[nutrient];
    const figure = quotedFigure(nutrition, nutrient);
    // "< 0,5" takes its unit; "traces" has none.
    if (published)
      return /\d$/.test(published) ? `${published}\u00a0${nutrient === 'kcal' ? 'kcal' : 'g'}` : published;
    if (figure === null) return null;
    if (nutrient === 'kcal') return `${format.number(figure, 0)}\u00a0kcal`;
    const grams = format.grams(figure, nutrient === 'salt' ? 3 : 2);
    return nutrient === 'fibre' && someFibreUnknown ? t.atLeast(grams) : grams;
  };
  const shown = NUTRIENTS.filter((nutrient) => nutrient !== 'polyols' || nutrition.polyols !== null);
  const amount = format.amount(referenceAmount(nutrition), nutrition.unit);
  return (
    <Section title={`${t.nutrientsPer(amount)} · ${format.words.convention(nutrition.fibreInCarbs)}`}>
      <Group>
        {shown.map((nutrient) => {
          const text = textOf(nutrient);
          const variant = nutrient === 'carbs' ? 'label' : 'small';
          const part = nutrient === 'sugars' || nutrient === 'polyols';
          return (
            <Row key={nutrient} accessible testID={`nutrient-${nutrient}`} style={styles.row}>
              <Text variant={variant} tone={part ? 'muted' : 'text'} style={part && styles.part}>
                {format.words.nutrient[nutrient]}
              </Text>
              <Text variant={variant} tone={text === null ? 'muted' : 'text'} style={styles.figure}>
                {text ?? format.words.unknown}
              </Text>
            </Row>
          );
        })}
      </Group>
    </Section>
  );
}
