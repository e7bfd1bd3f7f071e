import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { DiaryProvider } from '@/data/diary-provider';
import { useStoredDevice } from '../device';
import type { OpenSession } from '../session';
import { SessionContext, type Connection } from '../use-session';
import { WaitingScreen } from '../waiting-screen';
import { connect } from './connect';
import { OpenFailedScreen } from './open-failed-screen';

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
