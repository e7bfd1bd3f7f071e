import { ACCOUNT_PATHS } from '@carb-diary/core/api/account-api';
import { submit } from '@carb-diary/server/test/home-client';
import { startServer, startWithAdmin } from '@carb-diary/server/test/test-server';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash, randomUUID } from 'node:crypto';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { backendAt } from './backend/backend-at';
import { deviceDiaryKey, useDeviceMemory } from './device-memory';
import { currentSession, loadSession, saveSession, SIGNED_OUT } from './session';
import { acceptAnswer, signIn, useSignInState } from './sign-in-state';
import { keepIfUnknown } from './unknown-account';

// The phone's way of signing in, which no browser test takes: a real server, and Expo's modules stood in for.

const keychain = vi.hoisted(() => new Map());

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 0,
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => keychain.set(key, value),
  deleteItemAsync: async (key) => keychain.delete(key),
}));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  digestStringAsync: async (algorithm, text, options) =>
    createHash(algorithm)
      .update(text)
      .digest(options?.encoding ?? 'hex'),
  randomUUID: () => randomUUID(),
}));
vi.mock('expo-linking', () => ({
  createURL: (path) => `carbdiary://${path}`,
  parse: (url) => ({ queryParams: answerIn(url) }),
}));
vi.mock('expo-web-browser', () => ({ openAuthSessionAsync: vi.fn() }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null, setItem: async () => {} },
}));
vi.mock('./backend/cloud-backend', () => ({}));

function answerIn(url) {
  return Object.fromEntries(new URL(url).searchParams);
}

/** Types the password on the hosted page, and gives the address that it returns to. */
async function fillIn(page, { email, password }) {
  return (await submit(page, { email, password })).headers.get('Location');
}

async function expectSignedInAs(user) {
  expect(useSignInState.getState()).toEqual({ busy: false, problem: null });
  const { server, credential } = await loadSession();
  const reply = await backendAt(server).transport(credential)({ method: 'GET', path: ACCOUNT_PATHS.account });
  expect(reply.body.account.id).toBe(user.id);
}

beforeEach(() => saveSession(SIGNED_OUT));

test('an answer delivered both as a link and as the browser’s result signs in once', async () => {
  const { url, admin } = await startWithAdmin();
  openAuthSessionAsync.mockImplementation(async (page) => {
    const returnedTo = await fillIn(page, admin);
    expect(returnedTo).toMatch(/^carbdiary:\/\/auth\/callback\?/);
    void acceptAnswer(answerIn(returnedTo));
    return { type: 'success', url: returnedTo };
  });
  await signIn(url, admin.email, 'en');
  await expectSignedInAs(admin);
  expect([...keychain.keys()]).toEqual(['session']);
});

test('closing the hosted page is no failure, and its answer still counts if it comes as a link', async () => {
  const { url, admin } = await startWithAdmin();
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  await signIn(url, admin.email, 'en');
  expect(useSignInState.getState()).toEqual({ busy: false, problem: null });
  expect(currentSession()).toEqual(SIGNED_OUT);

  await acceptAnswer(answerIn(await fillIn(openAuthSessionAsync.mock.lastCall[0], admin)));
  await expectSignedInAs(admin);
});

test('signing in to another diary does not take the place of the one that is open', async () => {
  const { url, admin, addMember } = await startWithAdmin();
  for (const user of [admin, await addMember()]) {
    openAuthSessionAsync.mockImplementation(async (page) => ({
      type: 'success',
      url: await fillIn(page, user),
    }));
    await signIn(url, admin.email, 'en');
  }
  expect(useSignInState.getState().problem).toBe('another-diary');
  expect((await loadSession()).account.id).toBe(admin.id);
});

test('an account keeps its diary when the server’s address changes, and shares it with no other', async () => {
  const { url, admin, addMember } = await startWithAdmin();
  const diaryKeyAt = async (address, user) => {
    openAuthSessionAsync.mockImplementation(async (page) => ({
      type: 'success',
      url: await fillIn(page, user),
    }));
    await signIn(address, user.email, 'en');
    await expectSignedInAs(user);
    return currentSession().diaryKey;
  };
  const otherAddress = url.includes('localhost')
    ? url.replace('localhost', '127.0.0.1')
    : url.replace('127.0.0.1', 'localhost');
  const key = await diaryKeyAt(url, admin);
  expect(await diaryKeyAt(otherAddress, admin)).toBe(key);
  await saveSession(SIGNED_OUT);
  expect(await diaryKeyAt(url, await addMember())).not.toBe(key);
});

test('a locked diary becomes the device’s only when its own server has lost it, and until that has it back', async () => {
  const { url, admin, addMember } = await startWithAdmin();
  const signInAs = async (user) => {
    openAuthSessionAsync.mockImplementation(async (page) => ({
      type: 'success',
      url: await fillIn(page, user),
    }));
    await signIn(url, user.email, 'en');
    return deviceDiaryKey(useDeviceMemory.getState());
  };
  await signInAs(admin);
  const { server, credential, diaryKey } = currentSession();
  const expireAt = (address) => {
    const lapsed = { server: { ...server, url: address }, credential, accountId: admin.id };
    return saveSession({ kind: 'expired', email: admin.email, diaryKey, lapsed });
  };
  const member = await addMember();
  await expireAt(url);
  expect(await signInAs(member)).toBeNull();
  await expireAt((await startServer()).url);
  expect(await signInAs(member)).toBe(diaryKey);
  await saveSession(SIGNED_OUT);
  expect(await signInAs(admin)).toBeNull();
});

test('a diary that the first release locked is unlocked by its own server alone', async () => {
  const { url, admin } = await startWithAdmin();
  openAuthSessionAsync.mockImplementation(async (page) => ({
    type: 'success',
    url: await fillIn(page, admin),
  }));
  await signIn(url, admin.email, 'en');
  const { diaryKey } = currentSession();
  const emptied = (await startServer()).url;
  const startAt = async (serverUrl) => {
    useDeviceMemory.setState({ serverUrl });
    await keepIfUnknown(await loadSession());
    return currentSession().kind;
  };
  const lock = () => saveSession({ kind: 'expired', email: admin.email, diaryKey });
  await lock();
  expect([await startAt(url), await startAt(emptied)]).toEqual(['expired', 'expired']);
  await lock();
  expect(await startAt(emptied)).toBe('unknown');
});

test('a server that repeats all that an administrator is told does not get a member’s diary', async () => {
  const { url, admin, addMember } = await startWithAdmin();
  const member = await addMember();
  openAuthSessionAsync.mockImplementation(async (page) => ({
    type: 'success',
    url: await fillIn(page, member),
  }));
  await signIn(url, member.email, 'en');
  const { server, diaryKey } = currentSession();
  await saveSession(SIGNED_OUT);

  // Every request gets the one reply that holds it all.
  const session = { kind: 'bearer', token: 'any' };
  const claims = { ...server, account: member.account, session, diarySecret: admin.diarySecret };
  const copycat = vi.spyOn(globalThis, 'fetch').mockImplementation(async () => Response.json(claims));
  onTestFinished(() => copycat.mockRestore());
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: `carbdiary://auth/callback?code=any&state=${JSON.parse(keychain.get('sign-in')).state}`,
  }));
  await signIn(url, member.email, 'en');
  expect(currentSession().account.id).toBe(member.id);
  expect(currentSession().diaryKey).not.toBe(diaryKey);
});
