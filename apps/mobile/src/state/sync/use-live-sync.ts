import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { isInForeground, onForegroundChange } from '@/platform/foreground';
import { useConnection } from '@/state/session/use-session';

/** Polls while the calling screen can be seen, so that one parent sees what the other has just logged. */
export function useLiveSync(): void {
  const { loop } = useConnection();
  const focused = useIsFocused();
  const inForeground = useSyncExternalStore(onForegroundChange, isInForeground);
  useEffect(() => (focused && inForeground ? loop?.watch() : undefined), [loop, focused, inForeground]);
}
