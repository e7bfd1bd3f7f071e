import type { Meal } from '@carb-diary/core/records/meal';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { CarbFigure } from '@/ui/carb-figure';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useTheme } from '@/ui/use-theme';
import { diaryStrings } from './strings';

/** The dose is for the meal just saved, so its total comes before the day's, which could be taken for it. */
export function SavedBanner({ meal, name }: { meal: Meal; name: string }): ReactNode {
  const t = useStrings(diaryStrings);
  const format = useFormat();
  const { accent } = useTheme();
  return (
    <Row
      testID="saved"
      role="status"
      style={{
        backgroundColor: accent,
        borderRadius: radius.group,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
      }}
    >
      <Icon glyph={Check} tone="onAccent" />
      <Text variant="label" tone="onAccent" style={{ flex: 1 }}>
        {t.saved(format.mealTitle(meal), name)}
      </Text>
      <CarbFigure grams={meal.totalCarbs} size="large" tone="onAccent" />
    </Row>
  );
}
