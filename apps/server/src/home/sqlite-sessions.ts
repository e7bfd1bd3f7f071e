import type { Sessions } from '../api/identity';
import type { HomeDatabase } from './database';
import { DAY, newToken, sha256 } from './tokens';

/** A session ends once it has gone unused for this long. */
const IDLE_LIFETIME = 90 * DAY;

function tokenHashOf(request: Request | undefined): string {
  const token = /^Bearer (\S+)$/i.exec(request?.headers.get('Authorization') ?? '')?.[1];
  return token ? sha256(token) : '';
}

export function sqliteSessions(database: HomeDatabase): Sessions {
  const find = database.prepare<[string, number], { authUserId: string; expiresAt: number }>(
    `SELECT auth_user_id AS authUserId, expires_at AS expiresAt
     FROM sessions WHERE token_hash = ? AND expires_at > ?`,
  );
  const insert = database.prepare('INSERT INTO sessions VALUES (?, ?, ?, ?)');
  const renew = database.prepare('UPDATE sessions SET expires_at = ? WHERE token_hash = ?');
  const removeExpired = database.prepare('DELETE FROM sessions WHERE expires_at <= ?');
  const removeOthers = database.prepare('DELETE FROM sessions WHERE auth_user_id = ? AND token_hash != ?');
  const remove = database
    .prepare<[string], string | null>(
      'DELETE FROM sessions WHERE token_hash = ? RETURNING provider_session_id',
    )
    .pluck();

  async function closeAll(authUserId: string, except?: Request): Promise<void> {
    removeOthers.run(authUserId, tokenHashOf(except));
  }

  return {
    async open({ authUserId, providerSessionId }) {
      const token = newToken();
      removeExpired.run(Date.now());
      insert.run(sha256(token), authUserId, providerSessionId, Date.now() + IDLE_LIFETIME);
      return { kind: 'bearer', token };
    },

    async userOf(request) {
      const now = Date.now();
      const tokenHash = tokenHashOf(request);
      const session = find.get(tokenHash, now);
      if (!session) return null;
      // Renewed at most once a day, so that nearly every request only reads.
      if (session.expiresAt < now + IDLE_LIFETIME - DAY) renew.run(now + IDLE_LIFETIME, tokenHash);
      return session.authUserId;
    },

    close: async (request) => remove.get(tokenHashOf(request)) ?? null,
    closeAll,
    forget: closeAll,
  };
}
