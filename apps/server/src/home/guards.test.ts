import { ACCOUNT_PATHS } from '@carb-diary/core/api/account-api';
import { LIMITS } from '@carb-diary/core/records/limits';
import { samplePerson } from '@carb-diary/samples/records';
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { recordsOf, save, syncBody } from '../test/diary-client';
import { PASSWORD, submit } from '../test/home-client';
import { rawRequest, startServer, startWithAdmin, temporaryFolder } from '../test/test-server';
import { createHomeApp } from './create-home-app';
import { databasePath, openDatabase, openHomeDatabase } from './database';
import { Site } from './site';

const PUBLIC = 'https://diary.example';
const PROXIED = { 'X-Forwarded-Proto': 'https' };

describe('who is answered', () => {
  /** The peer's address is made up: no request leaves this process. */
  async function ask(mode: string, peer: string, url: string, headers: Record<string, string>) {
    const publicOrigin = mode === 'proxy' ? PUBLIC : null;
    const site = new Site({
      localOrigin: 'http://127.0.0.1:8080',
      publicOrigin,
      development: mode === 'dev',
    });
    const app = createHomeApp(openDatabase(':memory:'), site, { lookup: () => Promise.reject() });
    const connection = { incoming: { socket: { remoteAddress: peer } } };
    return (
      (await (await app.request(url + ACCOUNT_PATHS.server, { headers }, connection)).json()).error ?? 'ok'
    );
  }

  it.each([
    ['plain', '127.0.0.1', 'http://localhost:8080', {}, 'ok'],
    ['plain', '::1', 'http://[::1]:8080', { Origin: 'http://[::1]:8080' }, 'ok'],
    ['plain', '192.0.2.7', 'http://192.0.2.1:8080', {}, 'https-required'],
    ['plain', '192.0.2.7', 'http://localhost:8080', PROXIED, 'https-required'],
    ['plain', '127.0.0.1', 'http://rebound.example:8080', {}, 'wrong-host'],
    ['plain', '127.0.0.1', 'http://127.0.0.1.example', {}, 'wrong-host'],
    ['plain', '127.0.0.1', 'http://localhost:8080', { Origin: 'https://elsewhere.example' }, 'wrong-origin'],
    ['plain', '127.0.0.1', 'http://localhost:8080', { Origin: 'http://localhost:8081' }, 'wrong-origin'],
    ['plain', '127.0.0.1', 'http://localhost:8080', { Origin: 'null' }, 'wrong-origin'],
    ['proxy', '127.0.0.1', 'http://diary.example', { ...PROXIED, Origin: PUBLIC }, 'ok'],
    ['proxy', '127.0.0.1', 'http://127.0.0.1:8080', { Origin: PUBLIC }, 'ok'],
    ['proxy', '192.0.2.7', 'http://diary.example', PROXIED, 'ok'],
    ['proxy', '192.0.2.7', 'http://diary.example', {}, 'https-required'],
    ['proxy', '127.0.0.1', 'http://diary.example', { 'X-Forwarded-Proto': 'http' }, 'https-required'],
    [
      'proxy',
      '127.0.0.1',
      'http://diary.example',
      { ...PROXIED, Origin: 'http://diary.example' },
      'wrong-origin',
    ],
    ['proxy', '127.0.0.1', 'http://other.example', PROXIED, 'wrong-host'],
    ['dev', '192.0.2.7', 'http://192.0.2.1:8080', {}, 'ok'],
    ['dev', '127.0.0.1', 'http://localhost:8080', { Origin: 'http://localhost:8081' }, 'ok'],
    ['dev', '127.0.0.1', 'http://localhost:8080', { Origin: 'https://elsewhere.example' }, 'wrong-origin'],
  ])('%s: from %s for %s with %o is %s', async (mode, peer, url, headers, answer) => {
    expect(await ask(mode, peer, url, headers)).toBe(answer);
  });

  it('refuses a form posted by another site, but tells anyone that it is healthy', async () => {
    const { url, setUpLink } = await startServer();
    const fields = { displayName: 'A', email: 'a@example.test', password: PASSWORD };
    expect((await submit(setUpLink!, fields, { Origin: 'https://elsewhere.example' })).status).toBe(403);
    expect((await rawRequest(url, '/', { Host: 'rebound.example' })).status).toBe(421);
    expect((await rawRequest(url, '/api/health', { Host: 'container' })).status).toBe(200);
  });

  it('builds links on the public address, and limits each client behind the proxy', async () => {
    const { url, setUpLink, client } = await startServer({ publicOrigin: PUBLIC, requestsPerMinute: 20 });
    expect(setUpLink).toMatch(`${PUBLIC}/auth/set-up?`);
    const redirectUri = `${PUBLIC}/auth/callback`;
    expect(await client.signInPage('a@example.test', { redirectUri })).toMatch(`${PUBLIC}/auth/sign-in?`);

    const from = (chain: string) =>
      rawRequest(url, ACCOUNT_PATHS.server, { ...PROXIED, 'X-Forwarded-For': chain });
    const replies = [];
    for (const chain of ['a, 192.0.2.7', 'b, 192.0.2.7', 'c, 192.0.2.7', '192.0.2.8'])
      replies.push(await from(chain));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 429, 200]);
    expect(replies[2]!.headers).toMatchObject({
      'retry-after': expect.stringMatching(/^\d+$/),
      'strict-transport-security': 'max-age=31536000',
    });
  });

  it('limits each account by itself', async () => {
    const { admin, addMember } = await startWithAdmin({ requestsPerMinute: 40 });
    const member = await addMember();
    const ask = { method: 'GET', path: ACCOUNT_PATHS.account } as const;
    for (let count = 0; count < 40; count += 1) await member.api(ask);
    expect((await member.api(ask)).body).toMatchObject({ error: 'rate-limited', limit: 40 });
    expect((await admin.api(ask)).status).toBe(200);
  });
});

describe('bad requests', () => {
  it('get a 4xx on every route that reads a body, and change nothing', async () => {
    const { url, admin } = await startWithAdmin();
    await save(admin, samplePerson());
    const headers = { Authorization: `Bearer ${admin.token}` };
    const { signInStart, signInFinish, password, deleteAccount, users } = ACCOUNT_PATHS;
    const deep = '['.repeat(100_000) + ']'.repeat(100_000);
    const bodies = [
      '',
      '{',
      'null',
      '[]',
      '7',
      '"text"',
      deep,
      `{"email":${deep}}`,
      '{"email":{"toString":1}}',
    ];
    const oversized = JSON.stringify({ ...syncBody(admin.id), padding: 'x'.repeat(LIMITS.requestBytes) });

    for (const path of [
      signInStart,
      signInFinish,
      password,
      deleteAccount,
      users,
      '/api/sync',
      '/api/lookup',
    ]) {
      const send = async (body: RequestInit['body']) => {
        const reply = await fetch(url + path, { method: 'POST', headers, body, duplex: 'half' });
        return [reply.status, await reply.json()];
      };
      for (const body of [
        ...bodies,
        '{"__proto__":{"a":1},"constructor":1}',
        new Uint8Array([255, 0, 254]),
      ]) {
        expect(await send(body), path).toMatchObject([400, { error: 'invalid-request' }]);
      }
      const tooLarge = [413, { error: 'too-large', limit: LIMITS.requestBytes }];
      expect(await send(oversized), path).toEqual(tooLarge);
      expect(await send(new Blob([oversized]).stream()), `${path}, chunked`).toEqual(tooLarge);
    }
    expect(Object.values(await recordsOf(admin))).toEqual([samplePerson()]);
    expect((await admin.api({ method: 'GET', path: users })).body.users).toHaveLength(1);
    expect(await admin.api({ method: 'GET', path: '/api/nothing' })).toEqual({
      status: 404,
      body: { error: 'not-found' },
    });
  });

  it('include an oversized form', async () => {
    const { setUpLink } = await startServer();
    expect((await submit(setUpLink!, { password: 'x'.repeat(20_000) })).status).toBe(413);
  });

  it('are logged by route when they fail, with nothing of their content', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => log.mockRestore());
    const { admin } = await startWithAdmin({
      lookup: (code) => Promise.reject(new TypeError(`Cannot\n    at ${code}`)),
    });
    const body = { barcode: '3017620422003', language: 'en' };
    const reply = await admin.api({ method: 'POST', path: '/api/lookup?private', body });
    expect(reply).toEqual({ status: 500, body: { error: 'server-error' } });
    expect(log.mock.calls.join()).toContain('POST /api/lookup failed: TypeError');
    expect(log.mock.calls.join()).not.toMatch(/3017620422003|\?private/);
  });
});

describe('the web app', () => {
  const SCRIPT = `/[id]-${'a1'.repeat(16)}.js`;

  async function serveApp() {
    const folder = temporaryFolder();
    const webRoot = join(folder, 'web');
    mkdirSync(webRoot);
    const files = {
      'index.html': 'the app',
      'sw.js': 'worker',
      [SCRIPT]: 'plain',
      [`${SCRIPT}.br`]: 'packed',
    };
    for (const [name, content] of Object.entries(files)) writeFileSync(join(webRoot, name), content);
    writeFileSync(join(folder, 'outside.txt'), 'private');
    const { url } = await startServer({ webRoot });
    return (path: string, headers?: Record<string, string>) => rawRequest(url, path, headers);
  }

  it('answers each screen’s address with the app, and a missing file with 404', async () => {
    const get = await serveApp();
    for (const path of ['/', '/diary', '/auth/callback?code=x', '/food/usda-09040']) {
      expect(await get(path)).toMatchObject({ body: 'the app', headers: { 'cache-control': 'no-cache' } });
    }
    const missing = await get(SCRIPT.replace('a1', 'b2'));
    expect(missing).toMatchObject({ status: 404, headers: { 'cache-control': 'no-cache' } });
    for (const path of [
      '/../outside.txt',
      '/%2e%2e/outside.txt',
      '/..%2foutside.txt',
      '/%00.txt',
      '/%.txt',
    ]) {
      expect([400, 404], path).toContain((await get(path)).status);
    }
    expect((await get('/sw.js', { Range: 'bytes=900-' })).body).toBe('worker');
  });

  it('caches hashed files for good, revalidates the others, and sends Brotli to those who take it', async () => {
    const get = await serveApp();
    expect((await get(encodeURI(SCRIPT))).body).toBe('plain');
    expect(await get(SCRIPT, { 'Accept-Encoding': 'gzip, br' })).toMatchObject({
      body: 'packed',
      headers: { 'content-encoding': 'br', 'cache-control': expect.stringContaining('immutable') },
    });
    const { headers } = await get('/sw.js');
    expect((await get('/sw.js', { 'If-None-Match': headers.etag! })).status).toBe(304);
  });

  it('comes with security headers, as do the API, the hosted pages and refusals', async () => {
    const get = await serveApp();
    for (const path of ['/', SCRIPT, '/api/server', '/api/account', '/auth/sign-in', '/missing.js']) {
      const { headers } = await get(path);
      expect(headers['content-security-policy'], path).toContain("script-src 'self' 'wasm-unsafe-eval';");
      expect(headers['x-content-type-options'], path).toBe('nosniff');
      expect(Object.keys(headers).join(), path).not.toMatch(/cross-origin-|access-control/);
    }
    expect((await get('/api/account')).headers['cache-control']).toBe('no-store');
  });
});

describe('the database', () => {
  it.skipIf(process.platform === 'win32')('can be read only by its owner', () => {
    const folder = join(temporaryFolder(), 'new');
    openHomeDatabase(folder).close();
    expect([folder, databasePath(folder)].map((path) => statSync(path).mode & 0o077)).toEqual([0, 0]);
  });

  it('is left alone when a newer version wrote it', () => {
    const folder = temporaryFolder();
    const database = openHomeDatabase(folder);
    database.pragma('user_version = 999');
    database.close();
    expect(() => openHomeDatabase(folder)).toThrow('newer Carb Diary');
  });
});
