import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useOnline } from '@/platform/use-online';
import { useConnection } from '@/state/session/use-session';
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
