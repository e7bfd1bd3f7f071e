import { ciqual } from '@carb-diary/foods/tables/definitions/ciqual';
import { TABLE_PATHS } from '@carb-diary/foods/tables/shared-table';
import { RELEASED } from '@carb-diary/foods/test/released-pack';
import { paddedCiqual, paddedCiqualFile, startPublisher } from '@carb-diary/foods/test/stand-in-tables';
import { workbook } from '@carb-diary/foods/test/workbook';
import { expect, it, onTestFinished, vi } from 'vitest';
import { fileTableStore } from '../../home/file-table-store';
import { startWithAdmin, temporaryFolder } from '../../test/test-server';
import { publisherFetch, tableDownloaderFrom } from './table-download';
import { tableInstaller } from './table-installer';

const FILE = paddedCiqualFile();
const { pathname } = new URL(ciqual.files[0].url);

async function start() {
  const publisher = await startPublisher((response) => response.end(FILE));
  onTestFinished(publisher.close);
  const downloadTable = tableDownloaderFrom({ CARB_DIARY_TABLES_URL: publisher.url });
  const { admin, addMember } = await startWithAdmin({ downloadTable });
  const member = await addMember();
  const ask = async (body = {}) =>
    (await member.api({ method: 'POST', path: TABLE_PATHS.download('ciqual'), body })).body;
  const get = async (path) => (await admin.api({ method: 'GET', path })).body;
  return { publisher, ask, get };
}

it('downloads a table once, when a member asks, from its own address, and hands it to everyone', async () => {
  const { publisher, ask, get } = await start();
  expect(await get(TABLE_PATHS.status)).toMatchObject({ ciqual: null });
  expect(publisher.requests).toEqual([]);

  const replies = [...(await Promise.all([ask({ url: `${publisher.url}/other` }), ask()])), await ask()];
  const { ciqual: version } = await get(TABLE_PATHS.status);
  expect(replies).toEqual([{ version }, { version }, { version }]);
  expect(publisher.requests).toEqual([pathname, `/storage${pathname}`]);
  expect((await get(TABLE_PATHS.pack('ciqual'))).names).toContain('Crêpe zorblat');
});

it('says why a download failed, and stores nothing', async () => {
  const { publisher, ask, get } = await start();
  const edited = (edit) => (response) => response.end(workbook({ Table: edit(paddedCiqual()) }));
  const half = FILE.subarray(0, FILE.length / 2);
  const cases = [
    ['unreachable', (response) => response.writeHead(503).end()],
    ['unreachable', (response, path) => response.writeHead(302, { Location: path }).end()],
    ['cut', (response) => response.end(half)],
    [
      'cut',
      (response) =>
        response.writeHead(200, { 'Content-Length': FILE.length }).write(half, () => response.socket.end()),
    ],
    ['changed', (response) => response.end('<!doctype html><title>Moved</title>')],
    ['changed', edited((rows) => rows.slice(0, -1))],
    ['changed', edited((rows) => rows.with(1, rows[1].with(6, '13,1')))],
  ];
  for (const [failure, reply] of cases) {
    publisher.reply = reply;
    expect(await ask(), String(reply)).toEqual({ failure });
  }
  expect(await get(TABLE_PATHS.status)).toMatchObject({ ciqual: null });
}, 30_000);

it('follows a redirect to another host, but not out of HTTPS', async () => {
  const following = async (Location) => {
    const send = vi.fn(async () => new Response('file'));
    send.mockResolvedValueOnce(new Response(null, { status: 303, headers: { Location } }));
    await publisherFetch(undefined, send)('https://publisher.invalid/table', {}).catch(() => null);
    return send.mock.calls.map(([url]) => url.host);
  };
  expect(await following('https://storage.invalid/a')).toEqual(['publisher.invalid', 'storage.invalid']);
  expect(await following('http://storage.invalid/a')).toEqual(['publisher.invalid']);
});

it('lets a slow download go on between requests, and keeps a table that was installed meanwhile', async () => {
  const store = fileTableStore(temporaryFolder());
  let finish;
  const download = vi.fn(() => new Promise((resolve) => (finish = resolve)));
  const install = tableInstaller(store, download, 1);
  expect(await install(ciqual, 'a')).toEqual({ pending: true });
  expect(await install(ciqual, 'b')).toEqual({ pending: true });

  await store.write(RELEASED.pack);
  finish({ found: { pack: { ...RELEASED.pack, edition: '2030' } } });
  await vi.waitFor(
    async () => expect(await install(ciqual, 'a')).toEqual({ version: RELEASED.version }),
    10_000,
  );
  expect(download).toHaveBeenCalledOnce();
});
