import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useConnection } from '@/features/session/use-session';
import { useStrings } from '@/i18n/strings';
import { useOnline } from '@/platform/use-online';
import { Button } from '@/ui/button';
import { syncStrings } from './strings';

export function SyncNowButton(): ReactNode {
  const t = useStrings(syncStrings);
  const { loop } = useConnection();
  const online = useOnline();
  const syncing = useMutation({ mutationFn: async () => loop?.syncNow() });
  return (
    <Button label={t.syncNow} disabled={!online} busy={syncing.isPending} onPress={() => syncing.mutate()} />
  );
}
