import { usePathname } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { isInForeground, onForegroundChange } from '@/platform/foreground';
import { useConnection } from '@/state/session/use-session';

/**
 * Polls while the app can be seen, so that every screen shows what the other parent has just done.
 * Watching anew on each screen makes it sync at once on arriving there.
 */
export function LiveSync(): null {
  const { loop } = useConnection();
  const screen = usePathname();
  const inForeground = useSyncExternalStore(onForegroundChange, isInForeground);
  useEffect(() => (inForeground ? loop?.watch() : undefined), [loop, screen, inForeground]);
  return null;
}
