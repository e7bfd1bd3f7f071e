import type { ReactNode } from 'react';
import { deviceDiaryKey, useDeviceMemory } from '@/state/session/device-memory';
import { useSession } from '@/state/session/use-session';
import { useDiaryComplete } from '@/state/sync/use-sync-state';
import { MoveDiaryScreen } from './move-diary-screen';

/** Offers the device's own diary to an account that signs in, once all its persons are known. */
export function WithMoveOffer({ children }: { children: ReactNode }): ReactNode {
  const { kind, diaryKey } = useSession();
  const complete = useDiaryComplete();
  const offered = useDeviceMemory((memory) =>
    memory.moveDeclinedFor === diaryKey ? null : deviceDiaryKey(memory),
  );
  if (kind !== 'account' || !complete || offered === null || offered === diaryKey) return children;
  return (
    <MoveDiaryScreen
      key={offered}
      diaryKey={offered}
      onLater={() => useDeviceMemory.setState({ moveDeclinedFor: diaryKey })}
    />
  );
}
