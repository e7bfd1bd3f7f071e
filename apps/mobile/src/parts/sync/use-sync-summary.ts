import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import { useStrings } from '@/i18n/strings';
import { useOnline } from '@/platform/use-online';
import { useSyncState } from '@/state/sync/use-sync-state';
import type { Glyph } from '@/ui/icon';
import { syncStrings } from './strings';
import { useInstantText } from './use-instant-text';

export interface SyncSummary {
  glyph: Glyph;
  text: string;
  /** Another device may have logged a meal that this one does not show. */
  behind: boolean;
}

export function useSyncSummary(): SyncSummary {
  const t = useStrings(syncStrings);
  const instantText = useInstantText();
  const online = useOnline();
  const status = useSyncState('status');
  const lastSyncedAt = useSyncState('lastSyncedAt');
  const when = lastSyncedAt === null ? null : instantText(lastSyncedAt);
  const behind = (glyph: Glyph, reason: string): SyncSummary => ({
    glyph,
    text: when === null ? reason : `${reason} · ${t.lastSynced(when)}`,
    behind: true,
  });

  if (!online) return behind(CloudOff, t.offline);
  switch (status) {
    case 'idle':
    case 'syncing':
      return status === 'idle' && when !== null
        ? { glyph: CloudCheck, text: t.synced(when), behind: false }
        : { glyph: CloudSync, text: t.syncing, behind: false };
    case 'stalled':
      return behind(CloudAlert, t.stalled);
    case 'storage-error':
      return behind(CloudAlert, t.storageError);
    case 'server-full':
      return behind(CloudAlert, t.serverFull);
    case 'update-required':
      return behind(CloudAlert, t.updateRequired);
    default:
      return behind(CloudOff, t.unreachable);
  }
}
