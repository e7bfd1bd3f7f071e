import { RELEASED } from '@carb-diary/foods/test/released-pack';
import { beforeEach, expect, it, vi } from 'vitest';
import { exchangeTables } from './exchange-tables';
import { readStoredPacks } from './stored-packs';

const storage = vi.hoisted(() => new Map());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, value) => void storage.set(key, value),
  },
}));

beforeEach(() => {
  storage.set('ciqual', JSON.stringify(RELEASED.pack)).set('ciqual-version', RELEASED.version);
});

async function exchangeWith(replies, isAdmin) {
  const requests = [];
  const api = async ({ method, path }) => {
    requests.push(`${method} ${path}`);
    return { status: 200, body: replies[path] };
  };
  const onReceived = vi.fn();
  return { onServer: await exchangeTables({ api, isAdmin, onReceived }), requests, onReceived };
}

it('opens the pack that the first release stored, and does not fetch it again', async () => {
  expect(await readStoredPacks()).toEqual([RELEASED.pack]);
  expect(await exchangeWith({ '/api/tables': { ciqual: RELEASED.version } }, true)).toMatchObject({
    onServer: ['ciqual'],
    requests: ['GET /api/tables'],
  });
});

it('takes the server’s newer pack', async () => {
  const newer = { ...RELEASED.pack, edition: '2030' };
  const { onReceived } = await exchangeWith(
    { '/api/tables': { ciqual: 'v2' }, '/api/tables/ciqual': newer },
    false,
  );
  expect(onReceived).toHaveBeenCalledOnce();
  expect(await readStoredPacks()).toEqual([newer]);
});

it('sends no table to a server that does not know it', async () => {
  expect(await exchangeWith({ '/api/tables': {} }, true)).toMatchObject({
    onServer: [],
    requests: ['GET /api/tables'],
  });
});
