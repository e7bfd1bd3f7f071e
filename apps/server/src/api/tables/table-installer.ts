import type { InstallableTable } from '@carb-diary/foods/tables/definition';
import type { DownloadReply } from '@carb-diary/foods/tables/shared-table';
import { setTimeout as sleep } from 'node:timers/promises';
import { RateLimit } from '../rate-limit';
import type { TableDownloader } from './table-download';
import { packVersion, type TableStore } from './table-store';

/** Under the 30 s that Appwrite lets a caller wait. The download goes on, and the device asks again. */
const LONGEST_WAIT_MS = 20_000;
const DOWNLOADS_PER_HOUR = 20;

/** Gets a table that the server lacks. It never replaces one, which is why any member may ask. */
export function tableInstaller(
  store: TableStore,
  download: TableDownloader,
  waitMs = LONGEST_WAIT_MS,
): (table: InstallableTable, accountId: string) => Promise<DownloadReply> {
  const running = new Map<string, Promise<DownloadReply>>();
  const downloads = new RateLimit(DOWNLOADS_PER_HOUR, 60);

  async function install(table: InstallableTable, accountId: string): Promise<DownloadReply> {
    const held = await store.read(table.id);
    if (held) return { version: packVersion(held) };
    await downloads.take(accountId);
    const { found, failure } = await download(table);
    if (!found) return { failure };
    // An administrator may have installed a file meanwhile.
    const pack = (await store.read(table.id)) ?? found.pack;
    await store.write(pack);
    return { version: packVersion(pack) };
  }

  return (table, accountId) => {
    const job = running.get(table.id) ?? install(table, accountId).finally(() => running.delete(table.id));
    running.set(table.id, job);
    return Promise.race([job, sleep(waitMs, { pending: true } as const, { ref: false })]);
  };
}
