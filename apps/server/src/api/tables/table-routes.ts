import { INSTALLABLE_TABLES } from '@carb-diary/foods/tables/registry';
import { receivedPack, sentPackSchema } from '@carb-diary/foods/tables/sent-pack';
import { TABLE_PATHS, type TablesStatus } from '@carb-diary/foods/tables/shared-table';
import { Hono } from 'hono';
import type { ApiEnv } from '../api-env';
import { readBody } from '../read-body';
import { Refusal } from '../refusal';
import type { TableDownloader } from './table-download';
import { tableInstaller } from './table-installer';
import { packVersion, type TableStore } from './table-store';

async function statusOf(store: TableStore): Promise<TablesStatus> {
  const versions = INSTALLABLE_TABLES.map(async ({ id }) => {
    const pack = await store.read(id);
    return [id, pack && packVersion(pack)] as const;
  });
  return Object.fromEntries(await Promise.all(versions));
}

export function tableRoutes(store: TableStore, download: TableDownloader): Hono<ApiEnv> {
  const install = tableInstaller(store, download);
  const routes = new Hono<ApiEnv>().get(TABLE_PATHS.status, async (c) => c.json(await statusOf(store)));
  for (const table of INSTALLABLE_TABLES) {
    const schema = sentPackSchema(table);
    routes.get(TABLE_PATHS.pack(table.id), async (c) => {
      const pack = await store.read(table.id);
      if (!pack) throw new Refusal('not-found');
      return c.json(pack);
    });
    routes.post(TABLE_PATHS.download(table.id), async (c) =>
      c.json(await install(table, c.get('account').id)),
    );
    routes.put(TABLE_PATHS.pack(table.id), async (c) => {
      if (c.get('account').role !== 'admin') throw new Refusal('not-permitted');
      const pack = receivedPack(table, await readBody(c, schema));
      await store.write(pack);
      return c.json({ [table.id]: packVersion(pack) } satisfies TablesStatus);
    });
  }
  return routes;
}
