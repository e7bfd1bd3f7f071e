import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from './theme';
import { useTheme } from './use-theme';

const styles = StyleSheet.create({
  gauge: { height: 14, justifyContent: 'center' },
  bar: { position: 'absolute', height: 6, borderRadius: radius.round },
  mark: { position: 'absolute', width: 3, height: 14, marginLeft: -1.5, borderRadius: 2 },
});

/** A value against its target, whose mark keeps room beyond it. The words beside it say the same. */
export function Gauge({ value, target }: { value: number; target: number }): ReactNode {
  const theme = useTheme();
  const full = Math.max(value * 1.1, target * 1.25, 1);
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={[styles.bar, { width: '100%', backgroundColor: theme.accent, opacity: 0.2 }]} />
      <View style={[styles.bar, { width: `${(100 * value) / full}%`, backgroundColor: theme.accent }]} />
      <View style={[styles.mark, { left: `${(100 * target) / full}%`, backgroundColor: theme.text }]} />
    </View>
  );
}
