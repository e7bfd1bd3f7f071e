import { ciqual } from '@carb-diary/foods/tables/definitions/ciqual';
import { RELEASED } from '@carb-diary/foods/test/released-pack';
import { paddedCiqualFile } from '@carb-diary/foods/test/stand-in-tables';
import { expect, it, vi } from 'vitest';
import { fetchTable } from './download-table';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));

const FILE = paddedCiqualFile();
const serverSaying =
  (...bodies) =>
  async () => ({ status: 200, body: bodies.shift() });

async function fetchWith(api) {
  const fetchFile = vi.fn(async () => new Response(FILE));
  const fetched = await fetchTable(ciqual, { api, fetchFile }, () => {});
  return { ...fetched, asked: fetchFile.mock.calls.map(([url]) => url) };
}

it('waits for the server’s download, and takes its pack', async () => {
  const fetched = await fetchWith(serverSaying({ pending: true }, { version: 'v1' }, RELEASED.pack));
  expect(fetched).toMatchObject({ pack: RELEASED.pack, version: 'v1', asked: [] });
});

it('reports a download that the server found changed', async () => {
  expect(await fetchWith(serverSaying({ failure: 'changed' }))).toEqual({ failure: 'changed', asked: [] });
});

it.each([
  ['there is no server', null],
  ['the server is out of reach', () => Promise.reject(new Error('offline'))],
  ['the server cannot reach the publisher', serverSaying({ failure: 'unreachable' })],
])('downloads it by itself when %s', async (_, api) => {
  const { pack, asked } = await fetchWith(api);
  expect(pack.names).toContain('Crêpe zorblat');
  expect(asked).toEqual([ciqual.files[0].url]);
});
