import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { claimDatabases, takeOverDatabases } from '@/platform/database-lock';
import { restartIfUpdated } from '@/platform/installation';
import { closeDiaries } from '@/state/session/diaries';
import { loadSession } from '@/state/session/session';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { sessionStrings } from './strings';
import { WaitingScreen } from './waiting-screen';

type Hold = 'claiming' | 'held' | 'elsewhere' | 'asking' | 'unanswered';

/** True once this tab may open the diary. No screen is open yet, so it is the moment to update. */
async function prepare(acquire: typeof claimDatabases): Promise<boolean> {
  if (!(await acquire(closeDiaries))) return false;
  await restartIfUpdated(closeDiaries);
  return true;
}

/** Shows its children in the one browser tab that holds the databases, and "Use here" in the others. */
export function WithDatabases({ children }: { children: ReactNode }): ReactNode {
  const { otherTab: t } = useStrings(sessionStrings);
  const [hold, setHold] = useState<Hold>('claiming');
  useEffect(() => {
    // A browser that refuses locks refuses storage too, which opening the diary then explains.
    prepare(claimDatabases).then(
      (held) => setHold(held ? 'held' : 'elsewhere'),
      () => setHold('held'),
    );
  }, []);

  const takeOver = async (): Promise<void> => {
    setHold('asking');
    const held = await prepare(takeOverDatabases);
    // The other tab may have signed in or out meanwhile.
    await loadSession();
    setHold(held ? 'held' : 'unanswered');
  };

  if (hold === 'held') return children;
  if (hold === 'claiming') return <WaitingScreen />;
  return (
    <Screen footer={<Button label={t.useHere} busy={hold === 'asking'} onPress={takeOver} />}>
      <EmptyState alone glyph={AppWindow} title={t.title} message={t.message} />
      {hold === 'unanswered' && <Notice kind="caution" message={t.unanswered} />}
    </Screen>
  );
}
