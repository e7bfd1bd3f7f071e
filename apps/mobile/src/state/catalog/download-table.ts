import type { ApiTransport } from '@carb-diary/core/api/api-transport';
import type { OnProgress } from '@carb-diary/core/tasks/slices';
import type { RowProblem } from '@carb-diary/foods/import/problems';
import type { InstallableTable } from '@carb-diary/foods/tables/definition';
import { downloadTable, type FetchFile } from '@carb-diary/foods/tables/download';
import type { Pack } from '@carb-diary/foods/tables/pack';
import { TABLE_PATHS, type DownloadFailure, type DownloadReply } from '@carb-diary/foods/tables/shared-table';
import { fetchPack } from './exchange-tables';

export interface Sources {
  /** Null for a diary that has no server. */
  api: ApiTransport | null;
  /** The device's own way to the publisher. Null where it should not be tried. */
  fetchFile: FetchFile | null;
}

export type Fetched =
  | { pack: Pack; version?: string; problems: RowProblem[]; failure?: never }
  | { pack?: never; failure: DownloadFailure };

/** The server holds each request for 20 s, so this gives it five minutes. */
const MAX_ASKS = 15;

async function fromServer(
  table: InstallableTable,
  api: ApiTransport,
  onProgress: OnProgress,
): Promise<Fetched> {
  for (let asks = 1; asks <= MAX_ASKS; asks++) {
    onProgress(asks / (asks + 2));
    const { status, body } = await api({ method: 'POST', path: TABLE_PATHS.download(table.id), body: {} });
    if (status !== 200) break;
    const reply = body as DownloadReply;
    if ('pending' in reply) continue;
    if ('failure' in reply) return reply;
    onProgress(0.9);
    const pack = await fetchPack(api, table.id);
    return pack ? { pack, version: reply.version, problems: [] } : { failure: 'unreachable' };
  }
  return { failure: 'unreachable' };
}

/** Asks the server, which then hands the table to every device, and else the publisher. Nothing is stored. */
export async function fetchTable(
  table: InstallableTable,
  { api, fetchFile }: Sources,
  onProgress: OnProgress,
): Promise<Fetched> {
  const unreachable: Fetched = { failure: 'unreachable' };
  const served = api ? await fromServer(table, api, onProgress).catch(() => unreachable) : unreachable;
  if (served.failure !== 'unreachable' || !fetchFile) return served;
  const { found, failure } = await downloadTable(table, fetchFile, onProgress);
  return found ? { pack: found.pack, problems: found.problems } : { failure };
}
