import { mkdtempSync, rmSync } from 'node:fs';
import { request, type IncomingHttpHeaders } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { startHomeServer, type HomeSettings } from '../home/home-server';
import { HomeClient } from './home-client';

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'carb-diary-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A home server in this process, on a free port, which stops when the test ends. */
export async function startServer(settings: Partial<HomeSettings> = {}) {
  const dataFolder = settings.dataFolder ?? temporaryFolder();
  const server = await startHomeServer({
    host: '127.0.0.1',
    port: 0,
    lookup: async () => ({ product: null, failure: 'notFound' }),
    searchProducts: async () => ({ products: [] }),
    downloadTable: async () => ({ failure: 'unreachable' }),
    ...settings,
    dataFolder,
  });
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= server.close());
  onTestFinished(close);
  const url = server.localOrigin;
  return { url, dataFolder, close, setUpLink: server.setUpLink, client: new HomeClient(url) };
}

export async function startWithAdmin(settings: Partial<HomeSettings> = {}) {
  const server = await startServer(settings);
  const admin = await server.client.setUp(server.setUpLink!);
  const addMember = async () => server.client.signIn(await server.client.createUser(admin));
  return { ...server, admin, addMember };
}

/** For what `fetch` will not do: set Host, leave a path as typed, or leave a body compressed. */
export function rawRequest(url: string, path: string, headers: Record<string, string> = {}) {
  return new Promise<{ status?: number; headers: IncomingHttpHeaders; body: string }>((resolve, reject) => {
    request(url, { path, headers, agent: false }, async (response) => {
      resolve({ status: response.statusCode, headers: response.headers, body: await text(response) });
    })
      .on('error', reject)
      .end();
  });
}
