import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Take the room that is left. */
  grow?: boolean;
}

// Not inline: react-native-web compiles a sheet once, and an inline style at every render.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

export function Column({ gap, grow, style, ...props }: LayoutProps): ReactNode {
  return <View style={[gap && gaps[gap], grow && styles.grow, style]} {...props} />;
}

export function Row({ wrap, gap = 'sm', style, ...props }: LayoutProps & { wrap?: boolean }): ReactNode {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}
