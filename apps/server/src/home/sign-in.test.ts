import { ACCOUNT_PATHS, APP_CALLBACK_URI, userActionPath } from '@carb-diary/core/api/account-api';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { PASSWORD, submit, VERIFIER, type Device } from '../test/home-client';
import { startServer, startWithAdmin } from '../test/test-server';
import { DAY, MINUTE } from './auth/durations';
import { withExistingDatabase } from './database';
import { resetLink } from './password/reset-link';

const statusOf = async (device: Device) =>
  (await device.api({ method: 'GET', path: ACCOUNT_PATHS.account })).status;

function wait(milliseconds: number) {
  vi.setSystemTime(Date.now() + milliseconds);
}
afterEach(() => vi.useRealTimers());

describe('the set-up link', () => {
  const fields = { displayName: 'Alex', email: 'alex@example.test', password: PASSWORD };

  it('survives being opened and a refused form, then creates one administrator', async () => {
    const { setUpLink, client } = await startServer();
    expect((await fetch(setUpLink!)).status).toBe(200);
    const refused = await submit(setUpLink!, { ...fields, displayName: '"><b>x</b>', password: 'tiny' });
    const page = await refused.text();
    expect(page).toContain('Use at least 10 characters.');
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;x&lt;/b&gt;"');
    expect(page).not.toContain('tiny');

    const both = await Promise.all([submit(setUpLink!, fields), submit(setUpLink!, fields)]);
    expect(both.map(({ status }) => status).sort()).toEqual([303, 410]);
    expect((await client.signIn(fields)).account).toMatchObject({ role: 'admin', status: 'active' });
  });

  it('is replaced at each start, and not offered once there is an administrator', async () => {
    const first = await startServer();
    await first.close();
    const { dataFolder } = first;
    const second = await startServer({ dataFolder });
    expect((await submit(first.setUpLink!.replace(first.url, second.url), fields)).status).toBe(410);
    await submit(second.setUpLink!, fields);
    await second.close();
    expect((await startServer({ dataFolder })).setUpLink).toBeNull();
  });
});

describe('signing in', () => {
  it('returns a code and the state to the app, and keeps the address out of every URL', async () => {
    const { client, admin } = await startWithAdmin();
    const page = await client.signInPage(admin.email, { redirectUri: APP_CALLBACK_URI, language: 'fr' });
    expect(page).not.toContain('example.test');
    expect(await (await fetch(page)).text()).toMatch(/lang="fr"[^]*Mot de passe/);
    const returned = (await submit(page, { email: admin.email, password: PASSWORD })).headers.get('Location');
    expect(returned).toMatch(/^carbdiary:\/\/auth\/callback\?code=[\w-]{43}&state=some-state$/);
  });

  it('takes a code once, with its own verifier, for five minutes', async () => {
    const { client, admin } = await startWithAdmin();
    const invalid = { status: 400, body: { error: 'invalid-code' } };
    const [used, stolen, late] = await Promise.all([1, 2, 3].map(() => client.codeFor(admin)));
    expect((await client.finishSignIn(used!)).status).toBe(200);
    expect(await client.finishSignIn(used!)).toEqual(invalid);
    expect(await client.finishSignIn(stolen!, `${VERIFIER}x`)).toEqual(invalid);
    wait(5 * MINUTE);
    expect(await client.finishSignIn(late!)).toEqual(invalid);
  });

  it('sends codes only to the app, and to Expo Go only in development', async () => {
    const expoGo = 'exp://192.0.2.1:8081/--/auth/callback';
    const { client, url } = await startServer();
    for (const redirectUri of [
      'https://elsewhere.example/auth/callback',
      `${url}@elsewhere.example/auth/callback`,
      `${url}/other/auth/callback`,
      `${url}/auth/callback?next=x`,
      'http://localhost:1/auth/callback',
      'carbdiary://elsewhere',
      expoGo,
    ]) {
      const { body } = await client.startSignIn('a@example.test', { redirectUri });
      expect(body, redirectUri).toEqual({ error: 'invalid-request', field: 'redirectUri' });
    }
    const development = await startServer({ development: true });
    expect((await development.client.startSignIn('a@example.test', { redirectUri: expoGo })).status).toBe(
      200,
    );
  });

  it('answers alike for a wrong password, an invited address, a deactivated one and an unknown one', async () => {
    const { client, admin } = await startWithAdmin();
    const { account: invited } = await client.invite(admin);
    const disabled = await client.createUser(admin);
    await admin.api({ method: 'POST', path: userActionPath(disabled.id, 'deactivate') });
    const page = await client.signInPage('nobody@example.test');
    const replies = new Set<string>();
    for (const email of [admin.email, invited.email, disabled.email, 'nobody@example.test']) {
      const reply = await submit(page, { email, password: 'not the password' });
      replies.add(reply.status + (await reply.text()).replace(email, ''));
    }
    expect([...replies]).toEqual([expect.stringMatching(/^400[^]*do not match/)]);
  });

  it('refuses even the right password after ten wrong ones, for that address alone', async () => {
    const { client, admin } = await startWithAdmin();
    const other = await client.createUser(admin);
    const page = await client.signInPage(admin.email);
    await Promise.all(
      Array.from({ length: 10 }, () => submit(page, { email: admin.email, password: 'a guess' })),
    );
    const refused = await submit(page, { email: admin.email, password: PASSWORD });
    expect([refused.status, await refused.text()]).toEqual([
      429,
      expect.stringContaining('Try again in 15 min'),
    ]);
    await client.signIn(other);
  });

  it('limits what one network address asks of the hosted pages', async () => {
    const { setUpLink } = await startServer({ requestsPerMinute: 20 });
    const open = async () => (await fetch(setUpLink!)).status;
    expect([await open(), await open(), await open()]).toEqual([200, 200, 429]);
  });

  it('lets a browser that just chose a password through once, as that account, to the web app', async () => {
    const { client, admin } = await startWithAdmin();
    async function accept() {
      const { account, link } = await client.invite(admin);
      const chosen = await submit(link, { password: PASSWORD });
      expect(chosen.headers.get('Location')).toBe(`/sign-in#continue=${encodeURIComponent(account.email)}`);
      const headers = { Cookie: chosen.headers.get('Set-Cookie')!.split(';')[0]! };
      return async (email = account.email, changes = {}) =>
        (await fetch(await client.signInPage(email, changes), { headers, redirect: 'manual' })).status;
    }
    const open = await accept();
    expect(await open(undefined, { redirectUri: APP_CALLBACK_URI })).toBe(200);
    expect([await open(), await open()]).toEqual([303, 200]);
    expect(await (await accept())(admin.email)).toBe(200);
  });
});

describe('a session', () => {
  it('ends at sign-out, on that device alone', async () => {
    const { client, admin } = await startWithAdmin();
    const other = await client.signIn(admin);
    await admin.api({ method: 'POST', path: ACCOUNT_PATHS.signOut });
    expect([await statusOf(admin), await statusOf(other)]).toEqual([401, 200]);
  });

  it('lasts while it is used, and ends after 90 idle days', async () => {
    const { admin } = await startWithAdmin();
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ] as const) {
      wait(days * DAY);
      expect(await statusOf(admin)).toBe(status);
    }
  });
});

describe('links', () => {
  it('expire, and serve only their own purpose', async () => {
    const { client, admin } = await startWithAdmin();
    const { link } = await client.invite(admin);
    expect((await fetch(link.replace('/invitation', '/reset'))).status).toBe(410);
    wait(7 * DAY - MINUTE);
    expect((await fetch(link)).status).toBe(200);
    wait(MINUTE);
    expect((await submit(link, { password: PASSWORD })).status).toBe(410);
  });

  it('reset a password from the command line, once, and sign every device out', async () => {
    const { client, admin, dataFolder } = await startWithAdmin();
    const linkFor = (email: string) =>
      withExistingDatabase(dataFolder, (database) => resetLink(database, email));
    await expect(linkFor('nobody@example.test')).rejects.toThrow('No account');
    const link = await linkFor(admin.email.toUpperCase());
    expect(await statusOf(admin)).toBe(200);

    const password = 'a new passphrase';
    expect([(await submit(link, { password })).status, (await submit(link, { password })).status]).toEqual([
      303, 410,
    ]);
    expect(await statusOf(admin)).toBe(401);
    await client.signIn({ email: admin.email, password });
  });
});
