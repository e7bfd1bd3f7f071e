import CloudSync from 'lucide-react-native/icons/cloud-sync';
import { memo, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useSyncSummary } from '@/parts/sync/use-sync-summary';
import { useNow } from '@/platform/clock';
import { useSession } from '@/state/session/use-session';
import { useDiaryComplete, useSyncState } from '@/state/sync/use-sync-state';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { justEatenStrings } from './strings';

/** A device polls every few seconds, so one that has not synced in the last whole minute has been asleep. */
const FRESH_MS = 60_000;

/** Says when another device may have logged a meal that this one does not show. Mostly it is nothing. */
export const BehindLine = memo(function BehindLine(): ReactNode {
  const t = useStrings(justEatenStrings);
  const { account } = useSession();
  const { glyph, text, behind } = useSyncSummary();
  const complete = useDiaryComplete();
  const lastSyncedAt = useSyncState('lastSyncedAt');
  const now = useNow();
  const fresh = complete && lastSyncedAt !== null && now.getTime() - Date.parse(lastSyncedAt) < FRESH_MS;
  if (!account || (fresh && !behind)) return null;
  const tone = behind ? 'caution' : 'muted';
  return (
    <Row testID="may-be-behind" role="status" style={{ alignItems: 'flex-start' }}>
      <Icon glyph={behind ? glyph : CloudSync} size={16} tone={tone} />
      <Text variant="caption" tone={tone}>
        {behind ? `${t.mayBeBehind} ${text}` : t.checking}
      </Text>
    </Row>
  );
});
