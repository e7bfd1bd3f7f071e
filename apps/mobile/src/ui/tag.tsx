import type { CarbLevel } from '@carb-diary/core/counting/carbs';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radius, space } from './theme';
import { useTheme } from './use-theme';

const FILLS = { muted: 'veil', accent: 'accentWash', caution: 'cautionWash', danger: 'dangerWash' } as const;
const LEVELS: CarbLevel[] = ['low', 'medium', 'high'];

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
  bars: { alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1 },
});

/** A short status beside something. */
export const Tag = memo(function Tag({
  label,
  glyph,
  tone = 'muted',
}: {
  label: string;
  glyph?: Glyph;
  tone?: keyof typeof FILLS;
}): ReactNode {
  const theme = useTheme();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: theme[FILLS[tone]] }]}>
      {glyph && <Icon glyph={glyph} size={13} tone={tone} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
});

/** Low, medium or high, as rising bars and a word. No food is good or bad, so none is green or red. */
export const CarbLevelBadge = memo(function CarbLevelBadge({ level }: { level: CarbLevel }): ReactNode {
  const theme = useTheme();
  const t = useStrings(commonStrings);
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: theme.veil }]}>
      <Row aria-hidden style={styles.bars}>
        {LEVELS.map((bar, index) => (
          <View
            key={bar}
            style={[
              styles.bar,
              {
                height: 5 + 3 * index,
                backgroundColor: theme.text,
                opacity: index <= LEVELS.indexOf(level) ? 1 : 0.2,
              },
            ]}
          />
        ))}
      </Row>
      <Text variant="caption">{t.level[level]}</Text>
    </Row>
  );
});
