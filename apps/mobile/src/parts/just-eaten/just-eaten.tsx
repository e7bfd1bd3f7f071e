import { carbsOfMeals } from '@carb-diary/core/counting/carbs';
import { justEaten } from '@carb-diary/core/counting/just-eaten';
import type { Meal } from '@carb-diary/core/records/meal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useNow } from '@/platform/clock';
import { useLatestMeals } from '@/state/diary/meal-queries';
import { mealGlyph } from '@/ui/food-glyphs';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { useRoom } from '@/ui/room';
import { Text } from '@/ui/text';
import { useWhenAndWhere } from './use-when-and-where';

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  icon: { paddingTop: 2 },
  words: { rowGap: 0, alignItems: 'baseline' },
});

function Fact({ meals, bare }: { meals: readonly Meal[]; bare?: boolean }): ReactNode {
  const format = useFormat();
  const whenAndWhere = useWhenAndWhere();
  const { narrow } = useRoom();
  const [first] = meals;
  if (!first) return null;
  const tone = first.hypo ? 'caution' : 'text';
  return (
    <Row testID={first.hypo ? 'last-hypo' : 'last-meal'} style={styles.fact}>
      {!bare && !narrow && (
        <View style={styles.icon}>
          <Icon glyph={mealGlyph(first)} size={16} tone={first.hypo ? tone : 'muted'} />
        </View>
      )}
      <Row grow wrap style={styles.words}>
        <Text variant={bare ? 'caption' : 'label'} tone={tone}>
          {`${format.mealTitle(first)}\u00a0· ${format.carbs(carbsOfMeals(meals))} `}
        </Text>
        <Text variant="caption" tone="muted">
          {whenAndWhere(meals)}
        </Text>
      </Row>
    </Row>
  );
}

interface Props {
  personId: string;
  /** Smaller and without icons, inside a row. */
  bare?: boolean;
  /** The id of a meal that the screen already tells of. */
  except?: string;
}

/** The person's last meal and recent hypo treatments, whoever logged them. Facts, and never advice. */
export const JustEaten = memo(function JustEaten({ personId, bare, except }: Props): ReactNode {
  const { data: latest = [] } = useLatestMeals(personId);
  const { meal, hypos } = justEaten(latest, useNow());
  const shown = meal.some(({ id }) => id === except) ? [] : meal;
  if (shown.length + hypos.length === 0) return null;
  return (
    <Column gap="xs">
      <Fact meals={shown} bare={bare} />
      <Fact meals={hypos} bare={bare} />
    </Column>
  );
});
