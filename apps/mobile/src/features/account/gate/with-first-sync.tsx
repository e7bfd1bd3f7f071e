import { useQuery } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { syncStrings } from '@/parts/sync/strings';
import { SyncStatusLine } from '@/parts/sync/sync-status-line';
import { useSyncSummary } from '@/parts/sync/use-sync-summary';
import { useReplica } from '@/state/diary/diary-provider';
import { useDiaryComplete, useSyncState } from '@/state/sync/use-sync-state';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { WaitingScreen } from './waiting-screen';

function FirstSyncScreen({ onSkip }: { onSkip: () => void }): ReactNode {
  const t = useStrings(syncStrings);
  const progress = useSyncState('progress');
  const { behind } = useSyncSummary();
  return (
    <Screen footer={behind && <Button kind="secondary" label={t.skipWaiting} onPress={onSkip} />}>
      <EmptyState alone glyph={CloudDownload} title={t.fetching}>
        <View style={{ width: 220 }}>
          <ProgressBar label={t.fetching} share={progress} />
        </View>
        {behind && <SyncStatusLine />}
      </EmptyState>
    </Screen>
  );
}

/** Until the account's persons have arrived, "Add a first person" would make someone a second time. */
export function WithFirstSync({ children }: { children: ReactNode }): ReactNode {
  const replica = useReplica();
  const complete = useDiaryComplete();
  const [passed, setPassed] = useState(complete);
  const hasPersons = useQuery({
    queryKey: ['person', 'any'],
    enabled: !passed,
    queryFn: async () => (await replica.persons()).length > 0,
  });
  if (!passed && (complete || hasPersons.data)) setPassed(true);
  if (passed) return children;
  return hasPersons.isPending ? <WaitingScreen /> : <FirstSyncScreen onSkip={() => setPassed(true)} />;
}
