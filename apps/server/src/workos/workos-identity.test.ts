import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { openDatabase } from '../home/database';
import { sqliteAccountStore } from '../home/sqlite-account-store';
import { startServer } from '../test/test-server';
import { inviteFirstAdministrator } from './first-administrator';
import { newAttempt, passHostedPage, startWorkos } from './test/workos-emulator';
import { workosIdentity } from './workos-identity';
import { workosSettings } from './workos-settings';

const ORIGIN = 'https://diary.example.test';
const UNAVAILABLE = { body: { error: 'service-unavailable' } };

let workos, identity;
beforeAll(async () => {
  workos = await startWorkos();
  identity = workosIdentity(workos.settings, ORIGIN, 60_000);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => workos.close());

const createUser = (email, emailVerified = true) =>
  workos.userManagement.createUser({ email, emailVerified });

async function codeFor(email) {
  const { start, codeVerifier } = newAttempt(email);
  const { code, state } = await passHostedPage(await identity.signInUrl(start));
  expect(state).toBe(start.state);
  return { code, codeVerifier };
}

describe('signing in', () => {
  test('the hosted page gets the address as a hint, and no secret', async () => {
    const url = await identity.signInUrl(newAttempt('ann@example.test').start);
    expect(await (await fetch(url)).text()).toContain('value="ann@example.test"');
    expect(url).not.toContain(workos.settings.apiKey);
  });

  test('a code names its user once, and its session can be ended', async () => {
    const { id } = await createUser('ann@example.test');
    const finish = await codeFor('ann@example.test');
    const user = await identity.exchange(finish);
    expect(user).toMatchObject({ authUserId: id, email: 'ann@example.test', emailVerified: true });
    expect(await identity.exchange(finish)).toBeNull();

    expect(await workos.activeSessions(id)).toHaveLength(1);
    await identity.endSession(user.providerSessionId);
    expect(await workos.activeSessions(id)).toEqual([]);
  });

  test("a code is worthless with another device's verifier", async () => {
    await createUser('bob@example.test');
    const { code } = await codeFor('bob@example.test');
    expect(await identity.exchange({ code, codeVerifier: newAttempt('').codeVerifier })).toBeNull();
  });

  test.each([
    [429, undefined, 'service-unavailable'],
    [500, undefined, 'service-unavailable'],
    [503, undefined, 'service-unavailable'],
    [403, 'sign_up_not_allowed', 'sign-in-not-allowed'],
    [403, 'email_verification_required', 'sign-in-not-allowed'],
  ])('an answer of %i %s is %s, and is not tried again', async (status, code, error) => {
    vi.spyOn(console, 'error').mockImplementation(() => {});
    const body = code && { code, message: 'Refused' };
    workos.emulator.addErrorHook({
      method: 'POST',
      path: '/user_management/authenticate',
      status,
      body,
      count: 1,
    });
    // A second try would pass the hook, and resolve to null.
    const exchange = identity.exchange({ code: 'unknown', codeVerifier: newAttempt('').codeVerifier });
    await expect(exchange).rejects.toMatchObject({ body: { error } });
  });

  test('a WorkOS that never answers is given up on', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {});
    const silent = createServer();
    await once(silent.listen(0, '127.0.0.1'), 'listening');
    const apiUrl = `http://127.0.0.1:${silent.address().port}`;
    const impatient = workosIdentity({ ...workos.settings, apiUrl }, ORIGIN, 20);
    await expect(impatient.exchange({ code: 'c', codeVerifier: 'v' })).rejects.toMatchObject(UNAVAILABLE);
    silent.close().closeAllConnections();
  });
});

describe('invitations', () => {
  test('a new one replaces the last', async () => {
    const account = { email: 'cleo@example.test' };
    expect(await identity.invite(account, 'fr')).toMatchObject({ delivery: 'email' });
    const [first] = await workos.pendingInvitations(account.email);
    await identity.invite(account, 'fr');
    const pending = await workos.pendingInvitations(account.email);
    expect(pending).toHaveLength(1);
    expect(pending[0].id).not.toBe(first.id);
  });

  test('someone whom WorkOS already knows gets a link instead', async () => {
    await createUser('dan@example.test');
    const invitation = await identity.invite({ email: 'dan@example.test' }, 'en');
    expect(invitation).toMatchObject({ delivery: 'link', link: `${ORIGIN}/sign-in` });
  });

  test('forgetting an account erases its user, and can be repeated', async () => {
    const { id, email } = await createUser('eve@example.test');
    await identity.forget({ email, authUserId: id });
    await identity.forget({ email, authUserId: id });
    expect((await workos.userManagement.listUsers({ email })).data).toEqual([]);
  });

  test('only the address that is set now can become the first administrator', async () => {
    const accounts = sqliteAccountStore(openDatabase(':memory:'));
    await expect(inviteFirstAdministrator(accounts, identity, undefined)).rejects.toThrow(
      'CARB_DIARY_ADMIN_EMAIL',
    );
    await inviteFirstAdministrator(accounts, identity, 'typo@example.test');
    expect(await inviteFirstAdministrator(accounts, identity, 'fay@example.test')).toContain(
      'fay@example.test',
    );
    const listed = await accounts.list();
    expect(listed).toMatchObject([{ email: 'fay@example.test', role: 'admin', status: 'invited' }]);

    await accounts.update(listed[0].id, { status: 'active' });
    expect(await inviteFirstAdministrator(accounts, identity, 'other@example.test')).toBeNull();
    expect(await accounts.list()).toHaveLength(1);
  });
});

test('a home server with the keys invites its administrator, and has no password page', async () => {
  const administratorEmail = 'gus@example.test';
  const { url, setUpLink, client } = await startServer({
    workos: { ...workos.settings, administratorEmail },
  });
  expect(setUpLink).toBeNull();
  expect((await fetch(`${url}/auth/sign-in`)).status).toBe(404);

  await workos.acceptInvitation(administratorEmail);
  const { code } = await passHostedPage(await client.signInPage(administratorEmail));
  expect((await client.finishSignIn(code)).body.account).toMatchObject({ role: 'admin', status: 'active' });
});

test('one key without the other is an error, and not a return to passwords', () => {
  expect(workosSettings({})).toBeNull();
  expect(() => workosSettings({ WORKOS_API_KEY: 'sk_test' })).toThrow('WORKOS_CLIENT_ID');
  expect(() => workosSettings({ WORKOS_CLIENT_ID: 'client' })).toThrow('WORKOS_API_KEY');
});
