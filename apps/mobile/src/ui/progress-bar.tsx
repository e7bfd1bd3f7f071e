import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from './theme';
import { useTheme } from './use-theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const theme = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, share)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 8, borderRadius: radius.round, backgroundColor: theme.sunken }}
    >
      <View
        style={{ height: 8, width: `${percent}%`, borderRadius: radius.round, backgroundColor: theme.accent }}
      />
    </View>
  );
}
