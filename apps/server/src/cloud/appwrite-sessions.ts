import { PROVIDER_SESSION_HEADER } from '@carb-diary/cloud-project/appwrite';
import { decode } from 'hono/jwt';
import { Users, type Client } from 'node-appwrite';
import type { AccountStore } from '../api/account-store';
import type { Sessions } from '../api/identity';
import { SHARED_OWNER } from '../api/sync/record-store';
import { orNull, unlessExists } from './appwrite-errors';
import { readerLabel } from './layout';

/** Appwrite's default is six characters for fifteen minutes. */
const TOKEN = { length: 64, expire: 60 };

// Appwrite sets these two headers itself, and leaves them blank for a guest.
function userIdOf(request: Request): string | null {
  return request.headers.get('x-appwrite-user-id') || null;
}

function sessionIdOf(request: Request | undefined): string | null {
  const jwt = request?.headers.get('x-appwrite-user-jwt');
  return jwt ? String(decode(jwt).payload.sessionId) : null;
}

/** An Appwrite user has the id of its WorkOS user, and no e-mail address or password to sign in with. */
export function appwriteSessions(client: Client, accounts: AccountStore): Sessions {
  const users = new Users(client);

  async function end(userId: string, sessionId: string): Promise<void> {
    await orNull(users.deleteSession({ userId, sessionId }), 'user_session_not_found');
  }

  return {
    async open({ authUserId: userId, providerSessionId }) {
      const [account] = await Promise.all([
        accounts.byAuthUserId(userId),
        unlessExists(users.create({ userId })),
      ]);
      const labels = account ? [account.id, SHARED_OWNER].map(readerLabel) : [];
      await users.updateLabels({ userId, labels });
      const { secret } = await users.createToken({ userId, ...TOKEN });
      return { kind: 'appwrite', userId, secret, providerSessionId };
    },

    userOf: async (request) => userIdOf(request),

    async close(request) {
      const userId = userIdOf(request);
      const sessionId = sessionIdOf(request);
      if (!userId || !sessionId) return null;
      await end(userId, sessionId);
      // Taking the caller's word gives nothing away: WorkOS lets whoever knows a session's id end it.
      return request.headers.get(PROVIDER_SESSION_HEADER) || null;
    },

    async closeAll(userId, except) {
      const kept = sessionIdOf(except);
      const list = await orNull(users.listSessions({ userId }), 'user_not_found');
      for (const { $id } of list?.sessions ?? []) if ($id !== kept) await end(userId, $id);
    },

    async forget(userId) {
      await orNull(users.delete({ userId }), 'user_not_found');
    },

    mayHaveForgotten: async () => true,
  };
}
