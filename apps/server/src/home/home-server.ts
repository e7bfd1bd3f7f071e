import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { inviteFirstAdministrator } from '../workos/first-administrator';
import { workosIdentity } from '../workos/workos-identity';
import { createHomeApp, type HomeAppSettings } from './create-home-app';
import { openHomeDatabase } from './database';
import { rememberOrigin } from './last-origin';
import { setUpLink } from './password/links';
import { Tickets } from './password/tickets';
import { Site } from './site';
import { sqliteAccountStore } from './sqlite-account-store';

export interface HomeSettings extends HomeAppSettings {
  dataFolder: string;
  host: string;
  port: number;
  publicOrigin?: string;
  development?: boolean;
}

export interface HomeServer {
  localOrigin: string;
  /** Null once there is an administrator. */
  setUpLink: string | null;
  /** With WorkOS, what takes the link's place: how the first administrator gets in. */
  invitation: string | null;
  close(): Promise<void>;
}

/** How long requests under way get to finish when the server stops. */
const CLOSING_GRACE = 2000;

function originFor(host: string, port: number): string {
  if (host === '0.0.0.0' || host === '::') return originFor('127.0.0.1', port);
  return new URL(`http://${isIPv6(host) ? `[${host}]` : host}:${port}`).origin;
}

export async function startHomeServer(settings: HomeSettings): Promise<HomeServer> {
  const database = openHomeDatabase(settings.dataFolder);
  // Proxies reuse an idle connection for up to two minutes, and fail a request on one that we just closed.
  const server = createServer({ requestTimeout: 120_000, keepAliveTimeout: 125_000 });
  try {
    await once(server.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    database.close();
    throw error;
  }

  const localOrigin = originFor(settings.host, (server.address() as AddressInfo).port);
  const site = new Site({
    localOrigin,
    publicOrigin: settings.publicOrigin ?? null,
    development: settings.development ?? false,
  });
  const answer = getRequestListener(createHomeApp(database, site, settings).fetch);
  server.on('request', answer);
  rememberOrigin(database, site.origin);

  async function close(): Promise<void> {
    const impatience = setTimeout(() => server.closeAllConnections(), CLOSING_GRACE);
    await once(server.close(), 'close');
    clearTimeout(impatience);
    database.close();
  }

  const { workos } = settings;
  const accounts = sqliteAccountStore(database);
  const started = { localOrigin, setUpLink: null, invitation: null, close };
  if (await accounts.hasActiveAdministrator()) return started;
  if (!workos) return { ...started, setUpLink: setUpLink(new Tickets(database), site.origin) };
  try {
    const identity = workosIdentity(workos, site.origin);
    return {
      ...started,
      invitation: await inviteFirstAdministrator(accounts, identity, workos.administratorEmail),
    };
  } catch (error) {
    await close();
    throw error;
  }
}
