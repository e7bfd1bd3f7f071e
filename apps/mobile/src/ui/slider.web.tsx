import type { ReactNode } from 'react';
import type { SliderProps } from './slider';
import { useTheme } from './use-theme';

/** The browser's own slider, which takes the arrow keys. */
export function Slider({ label, stops, value, onChange }: SliderProps): ReactNode {
  const { accent, scheme } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={stops[value]}
      max={stops.length - 1}
      value={value}
      style={{ flex: 1, minWidth: 0, height: 44, margin: 0, accentColor: accent, colorScheme: scheme }}
      onChange={(event) => onChange(event.target.valueAsNumber)}
    />
  );
}
