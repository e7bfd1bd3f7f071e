import type { ApiTransport } from '@carb-diary/core/api/api-transport';
import { PACK_FORMAT, parsePack, type Pack } from '@carb-diary/foods/tables/pack';
import { TABLE_PATHS, type TablesStatus } from '@carb-diary/foods/tables/shared-table';
import AsyncStorage from '@react-native-async-storage/async-storage';

// Public data, kept for the device and not for an account: signing out leaves it.
const PACK_KEY = 'ciqual';
/** The server's version that the pack is, or `INSTALLED_HERE`. */
const VERSION_KEY = 'ciqual-version';
const INSTALLED_HERE = 'here';

/** The catalog and the exchange both read it at start-up. */
let parsed: { json: string; pack: Pack | null } | undefined;

export async function readStoredCiqual(): Promise<Pack | null> {
  const json = await AsyncStorage.getItem(PACK_KEY);
  if (json === null) return null;
  if (json !== parsed?.json) parsed = { json, pack: parsePack(json) };
  return parsed.pack;
}

export async function storeCiqual(pack: Pack, version = INSTALLED_HERE): Promise<void> {
  await AsyncStorage.setItem(PACK_KEY, JSON.stringify(pack));
  await AsyncStorage.setItem(VERSION_KEY, version);
}

export interface Exchange {
  onServer: boolean;
  /** This device's table was replaced by the server's. */
  received: boolean;
}

/** Keeps a family on one table: an administrator's goes to the server, and the server's to every device. */
export async function exchangeCiqual(api: ApiTransport, isAdmin: boolean): Promise<Exchange> {
  const status = await api({ method: 'GET', path: TABLE_PATHS.status });
  if (status.status !== 200) return { onServer: false, received: false };
  const serverVersion = (status.body as TablesStatus).ciqual;
  const [stored, version] = await Promise.all([readStoredCiqual(), AsyncStorage.getItem(VERSION_KEY)]);

  if (stored && isAdmin && (version === INSTALLED_HERE || !serverVersion)) {
    const sent = await api({ method: 'PUT', path: TABLE_PATHS.ciqual, body: stored });
    const onServer = sent.status === 200;
    if (onServer) await AsyncStorage.setItem(VERSION_KEY, (sent.body as TablesStatus).ciqual ?? '');
    return { onServer, received: false };
  }
  if (!serverVersion || (stored && version === serverVersion))
    return { onServer: serverVersion !== null, received: false };

  const reply = await api({ method: 'GET', path: TABLE_PATHS.ciqual });
  const received = reply.status === 200 && (reply.body as Pack).format === PACK_FORMAT;
  if (received) await storeCiqual(reply.body as Pack, serverVersion);
  return { onServer: received, received };
}
