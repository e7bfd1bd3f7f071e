import type { ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

export function JobProgress({ label, share }: { label: string; share: number }): ReactNode {
  return (
    <Column gap="sm">
      <Row aria-hidden style={{ justifyContent: 'space-between' }}>
        <Text variant="label">{label}</Text>
        <Text variant="label" tone="muted" style={{ fontVariant: ['tabular-nums'], flexShrink: 0 }}>
          {Math.round(share * 100)}
          {'\u00a0%'}
        </Text>
      </Row>
      <ProgressBar label={label} share={share} />
    </Column>
  );
}
