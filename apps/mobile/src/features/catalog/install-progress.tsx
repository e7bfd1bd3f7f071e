import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { Card } from '@/ui/list';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { catalogStrings } from './strings';

export function ProgressCard({ label, share }: { label: string; share: number }): ReactNode {
  return (
    <Card>
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} share={share} />
    </Card>
  );
}

export function InstallProgress({ share }: { share: number }): ReactNode {
  return <ProgressCard label={useStrings(catalogStrings).installing} share={share} />;
}
