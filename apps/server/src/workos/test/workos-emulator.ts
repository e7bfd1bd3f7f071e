import { WorkOS } from '@workos-inc/node';
import { createEmulator } from '@workos/emulate';
import { createHash, randomUUID } from 'node:crypto';

/** One device's PKCE pair and state. */
export function newAttempt(email: string, redirectUri = 'carbdiary://auth/callback') {
  const codeVerifier = randomUUID() + randomUUID();
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  return { codeVerifier, start: { email, redirectUri, codeChallenge, state: randomUUID(), language: 'en' } };
}

/** Submits the hosted page, and returns the parameters that it sends back. */
export async function passHostedPage(address: string, email?: string) {
  const { origin, pathname, searchParams } = new URL(address);
  const body = new URLSearchParams([...searchParams, ['email', email ?? searchParams.get('login_hint')]]);
  const response = await fetch(origin + pathname, { method: 'POST', body, redirect: 'manual' });
  return Object.fromEntries(new URL(response.headers.get('Location')).searchParams);
}

/** WorkOS's own emulator, on a free port. */
export async function startWorkos() {
  const emulator = await createEmulator({
    port: 0,
    hostname: '127.0.0.1',
    interactiveAuth: true,
    allowedRedirectHosts: ['auth'],
    requestsPerMinute: 1_000_000,
  });
  const { apiKey, port } = emulator;
  const settings = { apiKey, clientId: 'client_test', apiUrl: `http://127.0.0.1:${port}` };
  const { userManagement } = new WorkOS({ ...settings, apiHostname: '127.0.0.1', port, https: false });

  const pendingInvitations = async (email: string) =>
    (await userManagement.listInvitations({ email })).data.filter(({ state }) => state === 'pending');

  return {
    emulator,
    settings,
    environment: {
      WORKOS_API_KEY: apiKey,
      WORKOS_CLIENT_ID: settings.clientId,
      WORKOS_API_URL: settings.apiUrl,
    },
    userManagement,
    pendingInvitations,

    /** What following the e-mail's link does. The emulator does not serve that page. */
    async acceptInvitation(email: string, emailVerified = true) {
      const [invitation] = await pendingInvitations(email);
      if (!invitation) throw new Error(`${email} has no invitation`);
      const user = await userManagement.createUser({ email, emailVerified });
      await userManagement.acceptInvitation(invitation.id);
      return user;
    },

    async activeSessions(userId: string) {
      return (await userManagement.listSessions(userId)).data.filter(({ status }) => status === 'active');
    },

    close: () => emulator.close(),
  };
}
