import type { ApiTransport } from '@carb-diary/core/api/api-transport';
import type { DeviceReplica } from '@carb-diary/replica/open-replica';
import type { SyncLoop } from '@carb-diary/replica/sync-loop';
import { createContext, use } from 'react';
import { signOut } from './account-api';
import type { OpenSession } from './session';

/** An open diary and its way to the server. A device-only diary has no loop. */
export interface Connection {
  replica: DeviceReplica;
  loop: SyncLoop | null;
  api: ApiTransport;
}

type Connected = Connection & { session: OpenSession };

export const SessionContext = createContext<Connected | null>(null);

export function useConnection(): Connected {
  const connected = use(SessionContext);
  if (!connected) throw new Error('No session is open');
  return connected;
}

/** `account` and `server` are null for a device-only diary. */
export function useSession(): OpenSession {
  return useConnection().session;
}

/** Calls the API as the account. Expiry and deactivation are dealt with here. With no account it rejects. */
export function useApi(): ApiTransport {
  return useConnection().api;
}

/** Signs out and erases this device's copy of the account's diary, with no question asked. */
export function useForgetAccount(): () => Promise<void> {
  const session = useSession();
  return async () => {
    if (session.kind === 'account') await signOut(session);
  };
}
