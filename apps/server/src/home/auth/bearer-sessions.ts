import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Sessions } from '../../api/identity';
import { Refusal } from '../../api/refusal';
import { isBusy, isDiskFull } from '../../api/storage-failure';
import type { HomeDatabase } from '../database';
import { DAY, fromNow, SESSION_IDLE_LIFETIME } from './durations';
import { randomToken } from './random-token';
import { sessionSecret } from './session-secret';
import { Tickets } from './tickets';

/** A session's use is written down only this often, so that reading the diary writes nothing. */
const RENEWAL_AGE = DAY;

/** A device holds `USER~RANDOM.SIGNATURE`. What comes before the dot is the session's id, and opens nothing. */
const AUTHORIZATION = /^Bearer (([\w-]+)~[\w-]+)\.([\w+/]{43}=)$/i;

interface Bearer {
  id: string;
  authUserId: string;
  signature: string;
}

interface Session {
  id: string;
  authUserId: string;
  providerSessionId: string | null;
  renewedAt: string;
}

function bearerOf(request: Request | undefined): Bearer | null {
  const [, id, authUserId, signature] = AUTHORIZATION.exec(request?.headers.get('Authorization') ?? '') ?? [];
  return id && authUserId && signature ? { id, authUserId, signature } : null;
}

/** One row for each signed-in device. Every request reads its row, so a session that has ended is refused at once. */
export function bearerSessions(database: HomeDatabase): Sessions {
  const secret = sessionSecret(database);
  const tickets = new Tickets(database);
  const readSession = database.prepare<[string, string], Session>(
    `SELECT id, auth_user_id AS authUserId, provider_session_id AS providerSessionId, renewed_at AS renewedAt
     FROM sessions WHERE id = ? AND renewed_at > ?`,
  );
  const readAccount = database.prepare('SELECT 1 FROM accounts WHERE auth_user_id = ?');
  const run = (sql: string, ...values: unknown[]): void => void database.prepare(sql).run(...values);
  const sign = (id: string): string => createHmac('sha256', secret).update(id).digest('base64');

  function liveSession(bearer: Bearer | null): Session | undefined {
    if (!bearer || !timingSafeEqual(Buffer.from(bearer.signature), Buffer.from(sign(bearer.id))))
      return undefined;
    return readSession.get(bearer.id, fromNow(-SESSION_IDLE_LIFETIME));
  }

  function renew({ id }: Session): void {
    try {
      run('UPDATE sessions SET renewed_at = ? WHERE id = ?', fromNow(0), id);
    } catch (error) {
      // The diary can still be read, and the next request renews the session.
      if (!isBusy(error) && !isDiskFull(error)) throw error;
    }
  }

  /** Only a deletion says so. An account that a restore left out must keep its devices' copies. */
  function wasDeleted(authUserId: string): boolean {
    return tickets.peek('deleted', authUserId) !== null && readAccount.get(authUserId) === undefined;
  }

  async function closeAll(authUserId: string, except?: Request): Promise<void> {
    run(
      'DELETE FROM sessions WHERE auth_user_id = ? AND id IS NOT ?',
      authUserId,
      bearerOf(except)?.id ?? null,
    );
  }

  return {
    async open({ authUserId, providerSessionId }) {
      const id = `${authUserId}~${randomToken()}`;
      database.transaction(() => {
        run('DELETE FROM sessions WHERE renewed_at <= ?', fromNow(-SESSION_IDLE_LIFETIME));
        // A restore has brought this user back, if they were ever deleted.
        tickets.redeem('deleted', authUserId);
        run(
          `INSERT INTO sessions (id, auth_user_id, provider_session_id, created_at, renewed_at)
           VALUES (@id, @authUserId, @providerSessionId, @now, @now)`,
          { id, authUserId, providerSessionId, now: fromNow(0) },
        );
      })();
      return { kind: 'bearer', token: `${id}.${sign(id)}` };
    },

    async userOf(request) {
      const bearer = bearerOf(request);
      const session = liveSession(bearer);
      if (!session) {
        if (bearer && wasDeleted(bearer.authUserId)) throw new Refusal('account-deleted');
        return null;
      }
      if (session.renewedAt <= fromNow(-RENEWAL_AGE)) renew(session);
      return session.authUserId;
    },

    async close(request) {
      const session = liveSession(bearerOf(request));
      if (!session) return null;
      run('DELETE FROM sessions WHERE id = ?', session.id);
      return session.providerSessionId;
    },

    closeAll,

    async forget(authUserId) {
      tickets.issue('deleted', {}, authUserId);
      await closeAll(authUserId);
    },

    mayHaveForgotten: async () => tickets.hasAny('deleted'),
  };
}
