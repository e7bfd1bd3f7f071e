import type { Session } from 'better-auth';
import { constantTimeEqual, generateRandomString, makeSignature } from 'better-auth/crypto';
import type { Sessions } from '../../api/identity';
import { Refusal } from '../../api/refusal';
import type { HomeDatabase } from '../database';
import { ensureUser, removeExpired, SESSION_RENEWAL_AGE, type HomeAuth } from './home-auth';
import { Tickets } from './tickets';

/** A device holds `USER~RANDOM.SIGNATURE`. The database has what comes before the dot. */
const AUTHORIZATION = /^Bearer ((([\w-]+)~[\w-]+)\.\S+)$/i;

function bearerOf(request: Request | undefined): { signed: string; token: string; userId: string } {
  const [, signed = '', token = '', userId = ''] =
    AUTHORIZATION.exec(request?.headers.get('Authorization') ?? '') ?? [];
  return { signed, token, userId };
}

export function bearerSessions(auth: HomeAuth, database: HomeDatabase): Sessions {
  const tickets = new Tickets(auth);
  // better-auth's check costs more than the rest of a sync, so it is asked at a token's first use and when
  // renewal is due. In between, every request still reads the row, so a session that has ended is refused.
  const verified = new Map<string, string>();
  const renewalOf = database
    .prepare<[string], string>('SELECT updatedAt FROM auth_sessions WHERE token = ?')
    .pluck();

  async function check(signed: string): Promise<(Session & { providerSessionId?: string | null }) | null> {
    const found = await auth.api.getSession({ headers: new Headers({ Authorization: `Bearer ${signed}` }) });
    return found?.session ?? null;
  }

  return {
    async open({ authUserId, providerSessionId }) {
      const context = await auth.$context;
      await removeExpired(context, 'session');
      await ensureUser(context, authUserId);
      const token = `${authUserId}~${generateRandomString(32)}`;
      await context.internalAdapter.createSession(authUserId, false, { token, providerSessionId }, true);
      const signed = `${token}.${await makeSignature(token, context.secret)}`;
      verified.set(token, signed);
      return { kind: 'bearer', token: signed };
    },

    async userOf(request) {
      const { signed, token, userId } = bearerOf(request);
      if (!signed) return null;
      const renewedAt = renewalOf.get(token);
      if (renewedAt) {
        const isRecent = Date.now() - Date.parse(renewedAt) < SESSION_RENEWAL_AGE;
        if (isRecent && constantTimeEqual(verified.get(token) ?? '', signed)) return userId;
        if (!(await check(signed))) return null;
        verified.set(token, signed);
        return userId;
      }
      verified.delete(token);
      // Only a deletion says so. An account that a restore left out must keep its devices' copies.
      const { internalAdapter } = await auth.$context;
      const deleted =
        (await tickets.peek('deleted', userId)) && !(await internalAdapter.findUserById(userId));
      if (deleted) throw new Refusal('account-deleted');
      return null;
    },

    async close(request) {
      const session = await check(bearerOf(request).signed);
      if (!session) return null;
      await (await auth.$context).internalAdapter.deleteSession(session.token);
      verified.delete(session.token);
      return session.providerSessionId ?? null;
    },

    async closeAll(authUserId, except) {
      const { adapter } = await auth.$context;
      await adapter.deleteMany({
        model: 'session',
        where: [
          { field: 'userId', value: authUserId },
          { field: 'token', operator: 'ne', value: bearerOf(except).token },
        ],
      });
    },

    async forget(authUserId) {
      await tickets.issue('deleted', {}, authUserId);
      await (await auth.$context).internalAdapter.deleteUser(authUserId);
    },
  };
}
