import { parsePack, type Pack } from '@carb-diary/foods/tables/pack';
import { INSTALLABLE_TABLES } from '@carb-diary/foods/tables/registry';
import { Query, TablesDB, type Client } from 'node-appwrite';
import { packVersion, type TableStore } from '../api/tables/table-store';
import { Table } from './table';

/** A row for each table. An instance fetches a pack once, and after that only its version. */
export function appwriteTableStore(client: Client): TableStore {
  const database = new TablesDB(client);
  const packs = new Table<{ version: string; pack: string }>(database, 'packs');
  const rowOf = (table: string): string => Query.equal('$id', table);
  const held = new Map<string, { version: string; pack: Pack | null } | undefined>();

  // Devices ask for every table's version at once, and each query is billed, so those calls share one.
  let versions: Promise<{ $id: string; version: string }[]> | undefined;
  async function storedVersion(table: string): Promise<string | undefined> {
    versions ??= packs
      .find([Query.select(['$id', 'version'])], INSTALLABLE_TABLES.length)
      .finally(() => (versions = undefined));
    return (await versions).find(({ $id }) => $id === table)?.version;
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
      versions = undefined;
      return true;
    },
  };
}
