import type { Invitation } from '@carb-diary/core/api/account-api';
import type { Language } from '@carb-diary/core/text/language';
import { AuthenticationException, NotFoundException, OauthException, WorkOS } from '@workos-inc/node';
import { decode } from 'hono/jwt';
import type { IdentifiedUser, Identity } from '../api/identity';
import { logFailure } from '../api/log-failure';
import { Refusal } from '../api/refusal';
import type { WorkosSettings } from './workos-settings';

/** The app gives up after 10 s, whereas the SDK would wait a minute and then try three more times. */
const TIMEOUT_MS = 8000;
const INVITATION_DAYS = 7;

function connect({ apiKey, clientId, apiUrl }: WorkosSettings, timeout: number): WorkOS {
  const url = apiUrl ? new URL(apiUrl) : null;
  const address = url && {
    apiHostname: url.hostname,
    https: url.protocol === 'https:',
    port: Number(url.port) || undefined,
  };
  return new WorkOS({ apiKey, clientId, timeout, maxRetries: 0, ...address });
}

function unavailable(error: unknown): never {
  logFailure('Calling WorkOS', error);
  throw new Refusal('service-unavailable');
}

function unlessGone(error: unknown): void {
  if (!(error instanceof NotFoundException)) throw error;
}

function refusedCode(error: unknown): null {
  if (error instanceof OauthException && error.error === 'invalid_grant') return null;
  const isClosed = (error as { rawData?: { code?: string } }).rawData?.code === 'sign_up_not_allowed';
  if (isClosed || error instanceof AuthenticationException) throw new Refusal('sign-in-not-allowed');
  return unavailable(error);
}

/** AuthKit's hosted page, with PKCE. `origin` is where people reach the diary. */
export function workosIdentity(settings: WorkosSettings, origin: string, timeoutMs = TIMEOUT_MS): Identity {
  const workos = connect(settings, timeoutMs).userManagement;

  async function revokeInvitations(email: string): Promise<void> {
    const { data } = await workos.listInvitations({ email });
    for (const { id, state, organizationId } of data) {
      if (state === 'pending' && !organizationId) await workos.revokeInvitation(id);
    }
  }

  async function invite(email: string, locale: Language): Promise<Invitation> {
    // WorkOS refuses to invite one of its users, who needs only our address.
    if ((await workos.listUsers({ email })).data.length > 0) {
      const expiresAt = new Date(Date.now() + INVITATION_DAYS * 86_400_000).toISOString();
      return { delivery: 'link', link: `${origin}/sign-in`, expiresAt };
    }
    await revokeInvitations(email);
    const { expiresAt } = await workos.sendInvitation({ email, locale, expiresInDays: INVITATION_DAYS });
    return { delivery: 'email', expiresAt: expiresAt.toISOString() };
  }

  async function forget(email: string, authUserId: string | null): Promise<void> {
    await revokeInvitations(email);
    if (authUserId) await workos.deleteUser(authUserId).catch(unlessGone);
  }

  return {
    kind: 'workos',
    sendsMail: true,

    signInUrl: async ({ email, state, codeChallenge, redirectUri }) =>
      workos.getAuthorizationUrl({
        provider: 'authkit',
        redirectUri,
        state,
        codeChallenge,
        codeChallengeMethod: 'S256',
        loginHint: email,
        // Otherwise a browser that someone else last used would go straight through as them.
        maxAge: 0,
      }),

    async exchange({ code, codeVerifier }): Promise<IdentifiedUser | null> {
      const reply = await workos.authenticateWithCode({ code, codeVerifier }).catch(refusedCode);
      if (!reply) return null;
      const { id, email, emailVerified } = reply.user;
      // The token has just come from WorkOS itself, so its signature needs no check.
      const { sid } = decode(reply.accessToken).payload;
      return {
        authUserId: id,
        email,
        emailVerified,
        providerSessionId: typeof sid === 'string' ? sid : null,
      };
    },

    invite: ({ email }, language) => invite(email, language).catch(unavailable),
    endSession: (sessionId) => workos.revokeSession({ sessionId }).catch(unlessGone).catch(unavailable),
    forget: ({ email, authUserId }) => forget(email, authUserId).catch(unavailable),
  };
}
