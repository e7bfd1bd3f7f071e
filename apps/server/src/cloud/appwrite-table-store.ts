import { parsePack, type Pack } from '@carb-diary/foods/tables/pack';
import { Query, TablesDB, type Client } from 'node-appwrite';
import { packVersion, type TableStore } from '../api/tables/table-store';
import { Table } from './table';

/** A row for each table. An instance fetches a pack once, and after that only its version. */
export function appwriteTableStore(client: Client): TableStore {
  const database = new TablesDB(client);
  const packs = new Table<{ version: string; pack: string }>(database, 'packs');
  const rowOf = (table: string): string => Query.equal('$id', table);
  const held = new Map<string, { version: string; pack: Pack | null } | undefined>();

  async function storedVersion(table: string): Promise<string | undefined> {
    return (await packs.find([rowOf(table), Query.select(['version'])], 1))[0]?.version;
  }

  return {
    async read(table) {
      if ((await storedVersion(table)) !== held.get(table)?.version) {
        const [row] = await packs.find([rowOf(table)], 1);
        held.set(table, row && { version: row.version, pack: parsePack(row.pack) });
      }
      return held.get(table)?.pack ?? null;
    },

    async write(pack) {
      const version = packVersion(pack);
      if (version === (await storedVersion(pack.source))) return false;
      await database.upsertRow({
        ...packs.at,
        rowId: pack.source,
        data: { version, pack: JSON.stringify(pack) },
      });
      return true;
    },
  };
}
