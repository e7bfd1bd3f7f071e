import type { ReactNode } from 'react';
import { Card } from '@/ui/list';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

export function ProgressCard({ label, share }: { label: string; share: number }): ReactNode {
  return (
    <Card>
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} share={share} />
    </Card>
  );
}
