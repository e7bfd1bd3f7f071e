import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Take the room that is left. */
  grow?: boolean;
}

const GROW = { flex: 1, minWidth: 0 } as const;

export function Column({ gap, grow, style, ...props }: LayoutProps): ReactNode {
  return <View style={[gap && { gap: space[gap] }, grow && GROW, style]} {...props} />;
}

export function Row({ wrap, gap = 'sm', style, ...props }: LayoutProps & { wrap?: boolean }): ReactNode {
  const row = { flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Column gap={gap} style={[row, style]} {...props} />;
}
