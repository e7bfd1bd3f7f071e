import type { ReactNode } from 'react';
import type { DateTimeInputProps } from './date-time-input';
import { useRoom } from './room';
import { font, radius, space } from './theme';
import { useTheme } from './use-theme';

/** The browser's own picker. It reports an empty value while half filled in. */
export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactNode {
  const theme = useTheme();
  const { scale } = useRoom();
  const style = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 50,
    padding: `0 ${space.md}px`,
    border: `1px solid ${theme.border}`,
    borderRadius: radius.control,
    background: theme.surface,
    color: theme.text,
    font: `${17 * scale}px ${font.regular}`,
  } as const;
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      style={style}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}
