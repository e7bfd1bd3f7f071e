import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tsImport } from 'tsx/esm/api';

/** One real home server on loopback for the whole run, with an administrator to invite its users. */
export default async function startServer() {
  const { startHomeServer } = await tsImport('@carb-diary/server/home/home-server', import.meta.url);
  const { HomeClient } = await tsImport('@carb-diary/server/test/home-client', import.meta.url);
  const dataFolder = mkdtempSync(join(tmpdir(), 'carb-diary-'));
  const lookup = async () => ({ failure: 'notFound' });
  const server = await startHomeServer({
    host: '127.0.0.1',
    port: 0,
    dataFolder,
    lookup,
    requestsPerMinute: 1e6,
  });
  globalThis.stopServer = () => server.close().finally(() => rmSync(dataFolder, { recursive: true }));
  const { token } = await new HomeClient(server.localOrigin).setUp(server.setUpLink);
  process.env.TEST_ADMIN = JSON.stringify({ url: server.localOrigin, token });
  // Far from UTC, so that a picker that mixes up zones gives another day.
  process.env.TZ = 'America/Vancouver';
}
