import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen';
import { Loading } from '@/ui/when-loaded';

export function WaitingScreen(): ReactNode {
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}
