import type { Pack } from '@carb-diary/foods/tables/pack';
import {
  receivedPack,
  sentPackSchema,
  TABLE_PATHS,
  type TablesStatus,
} from '@carb-diary/foods/tables/shared-table';
import { Hono } from 'hono';
import { createHash } from 'node:crypto';
import type { ApiEnv } from '../api-env';
import { readBody } from '../read-body';
import { Refusal } from '../refusal';

/** Where a host keeps the Ciqual pack that it hands to its devices. */
export interface TableStore {
  read(): Promise<Pack | null>;
  /** False when it already held that table. */
  write(pack: Pack): Promise<boolean>;
}

/** The same for the same foods, whoever built the pack. */
export function packVersion({ format, edition, ids, names, categories, figures }: Pack): string {
  return createHash('sha256')
    .update(JSON.stringify([format, edition, ids, names, categories, figures]))
    .digest('hex');
}

export function tableRoutes(store: TableStore): Hono<ApiEnv> {
  return new Hono<ApiEnv>()
    .get(TABLE_PATHS.status, async (c) => {
      const pack = await store.read();
      return c.json({ ciqual: pack && packVersion(pack) } satisfies TablesStatus);
    })
    .get(TABLE_PATHS.ciqual, async (c) => {
      const pack = await store.read();
      if (!pack) throw new Refusal('not-found');
      return c.json(pack);
    })
    .put(TABLE_PATHS.ciqual, async (c) => {
      if (c.get('account').role !== 'admin') throw new Refusal('not-permitted');
      const pack = receivedPack(await readBody(c, sentPackSchema));
      await store.write(pack);
      return c.json({ ciqual: packVersion(pack) } satisfies TablesStatus);
    });
}
