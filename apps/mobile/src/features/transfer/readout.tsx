import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useTheme } from '@/ui/use-theme';

interface Props {
  label: string;
  /** The large figure. */
  children: ReactNode;
  details: readonly string[];
}

const styles = StyleSheet.create({
  readout: { paddingVertical: space.lg, paddingHorizontal: space.xl, borderRadius: radius.panel },
});

export function Readout({ label, children, details }: Props): ReactNode {
  return (
    <Column role="status" style={[styles.readout, { backgroundColor: useTheme().accentWash }]}>
      <Text variant="label" tone="accent">
        {label}
      </Text>
      {children}
      {details.map((detail) => (
        <Text key={detail} variant="small" tone="muted">
          {detail}
        </Text>
      ))}
    </Column>
  );
}
