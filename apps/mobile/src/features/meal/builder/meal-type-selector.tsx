import { MEAL_TYPES, type MealType } from '@carb-diary/core/records/meal';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { MEAL_TYPE_GLYPHS } from '@/ui/food-glyphs';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { font, radius } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useTheme } from '@/ui/use-theme';
import { builderStrings } from './strings';

const styles = StyleSheet.create({
  track: { gap: 0, padding: 3, borderRadius: radius.group },
  segment: {
    flexGrow: 1,
    flexBasis: 'auto',
    alignItems: 'center',
    paddingVertical: 4,
    borderRadius: radius.group - 3,
  },
  label: { fontFamily: font.strong },
});

export const MealTypeSelector = memo(function MealTypeSelector({
  value,
  onChange,
}: {
  value: MealType;
  onChange: (type: MealType) => void;
}): ReactNode {
  const t = useStrings(builderStrings);
  const theme = useTheme();
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={t.mealType}
      style={[styles.track, { backgroundColor: theme.sunken }]}
    >
      {MEAL_TYPES.map((type) => {
        const tone = type === value ? 'onAccent' : 'muted';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            style={[styles.segment, type === value && { backgroundColor: theme.accent }]}
            onPress={() => onChange(type)}
          >
            <Icon glyph={MEAL_TYPE_GLYPHS[type]} size={18} tone={tone} />
            <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
              {t.shortTypes[type]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
});
