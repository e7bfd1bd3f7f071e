import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { DiaryProvider } from '@/state/diary/diary-provider';
import { connect } from '@/state/session/connect';
import { useStoredDevice } from '@/state/session/device';
import type { OpenSession } from '@/state/session/session';
import { SessionContext, type Connection } from '@/state/session/use-session';
import { OpenFailedScreen } from './open-failed-screen';
import { WaitingScreen } from './waiting-screen';

/** Keyed by the session, so that nothing of one diary is ever drawn for another. */
export function WithOpenDiary({
  session,
  children,
}: {
  session: OpenSession;
  children: ReactNode;
}): ReactNode {
  const [connection, setConnection] = useState<Connection | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const { device } = useStoredDevice();

  const start = useEffectEvent(() => connect(session));
  useEffect(() => {
    const connecting = start();
    connecting.then(setConnection, (error: unknown) => setFailure({ error }));
    return () => void connecting.then(({ disconnect }) => disconnect()).catch(() => undefined);
  }, []);

  const connected = useMemo(() => connection && { ...connection, session }, [connection, session]);
  if (failure) return <OpenFailedScreen session={session} error={failure.error} />;
  if (!connected || !device) return <WaitingScreen />;
  return (
    <SessionContext value={connected}>
      <DiaryProvider replica={connected.replica} device={device} diaryKey={session.diaryKey}>
        {children}
      </DiaryProvider>
    </SessionContext>
  );
}
