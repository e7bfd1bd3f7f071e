import type { SyncState } from '@carb-diary/replica/sync-loop';
import { useSyncExternalStore } from 'react';
import { useConnection } from '@/state/session/use-session';

const NEVER_SYNCS: SyncState = { status: 'idle', lastSyncedAt: null, complete: true, progress: 1 };
const neverChanges = (): (() => void) => () => {};

/** One value of the sync's state, so that a screen is not redrawn by every poll. */
export function useSyncState<Key extends keyof SyncState>(key: Key): SyncState[Key] {
  const { loop } = useConnection();
  return useSyncExternalStore(loop?.subscribe ?? neverChanges, () => (loop?.state() ?? NEVER_SYNCS)[key]);
}

/** False while part of the diary is still on the server: totals then show as loading. */
export function useDiaryComplete(): boolean {
  return useSyncState('complete');
}
