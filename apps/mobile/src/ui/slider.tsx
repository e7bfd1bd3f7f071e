import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTheme } from './use-theme';

export interface SliderProps {
  label: string;
  /** What a screen reader says at each stop. */
  stops: readonly string[];
  /** A place in `stops`. */
  value: number;
  onChange: (value: number) => void;
}

/** The platform's slider, over a few named stops. */
export function Slider({ label, stops, value, onChange }: SliderProps): ReactNode {
  const theme = useTheme();
  return (
    <NativeSlider
      tapToSeek
      accessibilityLabel={label}
      accessibilityValue={{ text: stops[value] }}
      style={{ flex: 1, height: 44 }}
      minimumValue={0}
      maximumValue={stops.length - 1}
      step={1}
      value={value}
      minimumTrackTintColor={theme.accent}
      maximumTrackTintColor={theme.border}
      thumbTintColor={theme.accent}
      onValueChange={(next) => onChange(Math.round(next))}
    />
  );
}
