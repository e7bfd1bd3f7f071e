import type { ReactNode } from 'react';
import { useDeviceMemory } from '@/state/session/device-memory';
import { useSession } from '@/state/session/use-session';
import { useDiaryComplete } from '@/state/sync/use-sync-state';
import { MoveDiaryScreen } from './move-diary-screen';

/** Offers the device's own diary to an account that signs in, once all its persons are known. */
export function WithMoveOffer({ children }: { children: ReactNode }): ReactNode {
  const { kind, diaryKey } = useSession();
  const complete = useDiaryComplete();
  const wanted = useDeviceMemory((memory) => memory.hasDeviceDiary && memory.moveDeclinedFor !== diaryKey);
  if (kind !== 'account' || !complete || !wanted) return children;
  return <MoveDiaryScreen onLater={() => useDeviceMemory.setState({ moveDeclinedFor: diaryKey })} />;
}
