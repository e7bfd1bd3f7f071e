import { parsePack, type Pack } from '@carb-diary/foods/tables/pack';
import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { packVersion, type TableStore } from '../api/tables/table-routes';

/** A file beside the database. The command may replace it while the server runs. */
export function fileTableStore(dataFolder: string): TableStore {
  const file = join(dataFolder, 'ciqual.json');
  let held: { stamp: string; pack: Pack | null } | undefined;

  async function read(): Promise<Pack | null> {
    const stats = statSync(file, { throwIfNoEntry: false });
    if (!stats) return null;
    const stamp = `${stats.ino} ${stats.mtimeMs}`;
    if (held?.stamp !== stamp) held = { stamp, pack: parsePack(await readFile(file, 'utf8')) };
    return held.pack;
  }

  return {
    read,
    async write(pack) {
      const before = await read();
      if (before && packVersion(before) === packVersion(pack)) return false;
      await mkdir(dataFolder, { recursive: true, mode: 0o700 });
      const unfinished = `${file}.${randomUUID()}`;
      await writeFile(unfinished, JSON.stringify(pack), { flush: true, mode: 0o600 });
      await rename(unfinished, file);
      return true;
    },
  };
}
