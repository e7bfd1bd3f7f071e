import { useQuery } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReplica } from '@/data/diary-provider';
import { WaitingScreen } from '@/features/session/waiting-screen';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { syncStrings } from './strings';
import { SyncStatusLine } from './sync-status-line';
import { useDiaryComplete, useSyncState } from './use-sync-state';
import { useSyncSummary } from './use-sync-summary';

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
