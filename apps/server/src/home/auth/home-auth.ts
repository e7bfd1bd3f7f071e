import { betterAuth, type Auth, type BetterAuthOptions } from 'better-auth';
import { bearer } from 'better-auth/plugins/bearer';
import { SqliteDialect } from 'kysely';
import { hash } from 'node:crypto';
import type { HomeDatabase } from '../database';
import { DAY } from './durations';
import { sessionSecret } from './session-secret';

export const SESSION_IDLE_LIFETIME = 90 * DAY;
export const SESSION_RENEWAL_AGE = DAY;

/** Without `handler`: none of better-auth's HTTP endpoints, sign-up above all, can be mounted. */
export type HomeAuth = Pick<Auth, 'api' | 'options' | '$context'>;
type AuthContext = Awaited<HomeAuth['$context']>;

/** better-auth, which keeps the passwords, sessions and one-time tokens in the home database. */
export function homeAuth(database: HomeDatabase): HomeAuth {
  // This variable would otherwise overrule the option below.
  delete process.env.BETTER_AUTH_TELEMETRY;
  return betterAuth<BetterAuthOptions>({
    telemetry: { enabled: false },
    // Its messages may quote a token. What it throws is logged by us.
    logger: { disabled: true },
    baseURL: 'http://localhost',
    secret: sessionSecret(database),
    // Its transactions span awaits, and would take in other requests' writes on this one connection.
    database: { dialect: new SqliteDialect({ database }), type: 'sqlite', transaction: false },
    plugins: [bearer({ requireSignature: true })],
    user: { modelName: 'auth_users' },
    account: { modelName: 'auth_credentials' },
    session: {
      modelName: 'auth_sessions',
      // It still takes a session at the very instant that it expires.
      expiresIn: SESSION_IDLE_LIFETIME / 1000 - 1,
      updateAge: SESSION_RENEWAL_AGE / 1000,
      additionalFields: { providerSessionId: { type: 'string', required: false } },
    },
    verification: {
      modelName: 'auth_tickets',
      // Its own "hashed" waits on a thread behind scrypt, and so lets a code for an old password be
      // issued after the new password has revoked the others.
      storeIdentifier: { hash: async (identifier) => hash('sha256', identifier, 'base64url') },
      // It would do this while reading. We do it while issuing, which is writing anyway.
      disableCleanup: true,
      additionalFields: { purpose: { type: 'string' }, accountId: { type: 'string', required: false } },
    },
  });
}

/** Names and addresses are in our account list, so its user is an id and a made-up address. */
export async function ensureUser({ internalAdapter }: AuthContext, id: string): Promise<void> {
  if (await internalAdapter.findUserById(id)) return;
  await internalAdapter.createUser({ id, name: '', email: `${id}@carb-diary.invalid` }, { method: 'admin' });
}

export async function removeExpired(
  { adapter }: AuthContext,
  model: 'session' | 'verification',
): Promise<void> {
  await adapter.deleteMany({ model, where: [{ field: 'expiresAt', operator: 'lt', value: new Date() }] });
}
