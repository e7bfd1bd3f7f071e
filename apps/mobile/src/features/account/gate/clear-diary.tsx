import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { openDeviceDiary } from '@/state/session/device-diary';
import { eraseDiary, keepOnlyUnsent } from '@/state/session/diaries';
import { saveSession, type ClearingSession } from '@/state/session/session';
import { showToast } from '@/ui/toast';
import { sessionStrings } from './strings';
import { WaitingScreen } from './waiting-screen';

/** Mounted in the diary's place, so no screen is reading it or writing its caches any more. */
export function ClearDiary({ session }: { session: ClearingSession }): ReactNode {
  const t = useStrings(sessionStrings);
  const clear = useEffectEvent(async () => {
    const { diaryKey, keep, next } = session;
    await (keep === 'unsent' ? keepOnlyUnsent(diaryKey) : eraseDiary(diaryKey)).catch(() =>
      showToast({ message: t.erase.failed, failure: true }),
    );
    // A device-only diary that was erased starts again, and must be remembered as one.
    await (next.kind === 'device' ? openDeviceDiary() : saveSession(next));
  });
  useEffect(() => void clear(), []);
  return <WaitingScreen />;
}
