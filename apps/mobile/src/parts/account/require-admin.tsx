import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useSession } from '@/state/session/use-session';
import { EmptyState } from '@/ui/empty-state';
import { Header, Screen } from '@/ui/screen';
import { adminStrings } from './strings';

export function useIsAdmin(): boolean {
  return useSession().account?.role === 'admin';
}

/** Keeps members out of a screen. The server refuses their requests whatever the app shows. */
export function RequireAdmin({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings(adminStrings);
  if (useIsAdmin()) return children;
  return (
    <Screen header={<Header title="" />}>
      <EmptyState glyph={Lock} title={t.notPermitted} message={t.adminsOnly} />
    </Screen>
  );
}
