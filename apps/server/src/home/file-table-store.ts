import { parsePack, type Pack } from '@carb-diary/foods/tables/pack';
import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { packVersion, type TableStore } from '../api/tables/table-store';

/** A file for each table, beside the database. The command may replace one while the server runs. */
export function fileTableStore(dataFolder: string): TableStore {
  const fileOf = (table: string): string => join(dataFolder, `${table}.json`);
  const held = new Map<string, { stamp: string; pack: Pack | null }>();

  async function read(table: string): Promise<Pack | null> {
    const file = fileOf(table);
    const stats = statSync(file, { throwIfNoEntry: false });
    if (!stats) return null;
    const stamp = `${stats.ino} ${stats.mtimeMs}`;
    if (held.get(table)?.stamp !== stamp)
      held.set(table, { stamp, pack: parsePack(await readFile(file, 'utf8')) });
    return held.get(table)?.pack ?? null;
  }

  return {
    read,
    async write(pack) {
      const before = await read(pack.source);
      if (before && packVersion(before) === packVersion(pack)) return false;
      await mkdir(dataFolder, { recursive: true, mode: 0o700 });
      const file = fileOf(pack.source);
      const unfinished = `${file}.${randomUUID()}`;
      await writeFile(unfinished, JSON.stringify(pack), { flush: true, mode: 0o600 });
      await rename(unfinished, file);
      return true;
    },
  };
}
