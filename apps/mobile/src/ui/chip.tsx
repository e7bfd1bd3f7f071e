import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { radius, space } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useTheme } from './use-theme';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  glyph?: Glyph;
  selected?: boolean;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  // Reaches the screen's edges from inside its padding, so that the cut-off chip shows it scrolls.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg },
});

export function Chip({ label, glyph, selected, style, ...props }: Props): ReactNode {
  const theme = useTheme();
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      style={[styles.chip, { backgroundColor: selected ? theme.accent : theme.sunken }, style]}
      {...props}
    >
      {glyph && <Icon glyph={glyph} size={18} tone={tone} />}
      <Text variant="label" tone={tone} center>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}
