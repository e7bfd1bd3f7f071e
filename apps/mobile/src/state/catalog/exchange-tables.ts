import type { ApiTransport } from '@carb-diary/core/api/api-transport';
import { PACK_FORMAT, type Pack } from '@carb-diary/foods/tables/pack';
import { INSTALLABLE_TABLES } from '@carb-diary/foods/tables/registry';
import { TABLE_PATHS, type TablesStatus } from '@carb-diary/foods/tables/shared-table';
import { INSTALLED_HERE, readStoredPack, readStoredVersion, storePack, storeVersion } from './stored-packs';

export interface Exchange {
  api: ApiTransport;
  isAdmin: boolean;
  /** Called each time that a pack of the server's has replaced this device's. */
  onReceived(): Promise<void>;
}

/** Null when the server has none that this app can read. */
export async function fetchPack(api: ApiTransport, table: string): Promise<Pack | null> {
  const { status, body } = await api({ method: 'GET', path: TABLE_PATHS.pack(table) });
  return status === 200 && (body as Pack).format === PACK_FORMAT ? (body as Pack) : null;
}

/** Resolves to whether the server has the table. */
async function exchangePack(
  table: string,
  serverVersion: string | null,
  { api, isAdmin, onReceived }: Exchange,
): Promise<boolean> {
  const path = TABLE_PATHS.pack(table);
  const [stored, version] = await Promise.all([readStoredPack(table), readStoredVersion(table)]);

  if (stored && isAdmin && (version === INSTALLED_HERE || !serverVersion)) {
    const sent = await api({ method: 'PUT', path, body: stored });
    if (sent.status !== 200) return false;
    await storeVersion(table, (sent.body as TablesStatus)[table] ?? '');
    return true;
  }
  if (!serverVersion) return false;
  if (stored && version === serverVersion) return true;

  const pack = await fetchPack(api, table);
  if (!pack) return false;
  await storePack(pack, serverVersion);
  await onReceived();
  return true;
}

/**
 * Keeps a family on the same tables: an administrator's go to the server, and the server's to every device.
 * Resolves to the ids of those that the server has.
 */
export async function exchangeTables(exchange: Exchange): Promise<string[]> {
  const status = await exchange.api({ method: 'GET', path: TABLE_PATHS.status });
  if (status.status !== 200) return [];
  const onServer: string[] = [];
  for (const { id } of INSTALLABLE_TABLES) {
    // A server lists every table that it knows, and would refuse any other.
    const version = (status.body as TablesStatus)[id];
    if (version !== undefined && (await exchangePack(id, version, exchange))) onServer.push(id);
  }
  return onServer;
}
