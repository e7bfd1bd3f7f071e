import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Column } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Leave the label to screen readers. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column style={[{ gap: 6 }, style]}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="label" tone="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
