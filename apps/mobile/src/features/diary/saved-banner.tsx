import type { Meal } from '@carb-diary/core/records/meal';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { CarbFigure } from '@/ui/carb-figure';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { useRoom } from '@/ui/room';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useTheme } from '@/ui/use-theme';
import { diaryStrings } from './strings';

/** The total goes above the words when it would leave them less width than this. */
const WORDS_WIDTH = 130;

const styles = StyleSheet.create({
  banner: {
    flexWrap: 'wrap-reverse',
    rowGap: 0,
    borderRadius: radius.group,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});

/** The dose is for the meal just saved, so its total comes before the day's, which could be taken for it. */
export function SavedBanner({ meal, name }: { meal: Meal; name: string }): ReactNode {
  const t = useStrings(diaryStrings);
  const format = useFormat();
  const { accent } = useTheme();
  const { scale } = useRoom();
  return (
    <Row testID="saved" role="status" style={[styles.banner, { backgroundColor: accent }]}>
      <Row style={[styles.words, { flexBasis: WORDS_WIDTH * scale }]}>
        <Icon glyph={Check} tone="onAccent" />
        <Text variant="label" tone="onAccent" maxFontSizeMultiplier={1.5}>
          {t.saved(format.mealTitle(meal), name)}
        </Text>
      </Row>
      <CarbFigure testID="saved-total" grams={meal.totalCarbs} size="large" tone="onAccent" />
    </Row>
  );
}
