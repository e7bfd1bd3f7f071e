import { parsePack, type Pack } from '@carb-diary/foods/tables/pack';
import { Query, TablesDB, type Client } from 'node-appwrite';
import { packVersion, type TableStore } from '../api/tables/table-routes';
import { Table } from './table';

const ROW = 'ciqual';

/** The Ciqual pack, in one row. An instance fetches it once, and after that only its version. */
export function appwriteTableStore(client: Client): TableStore {
  const database = new TablesDB(client);
  const packs = new Table<{ version: string; pack: string }>(database, 'packs');
  const thatRow = Query.equal('$id', ROW);
  let held: { version: string; pack: Pack | null } | undefined;

  async function storedVersion(): Promise<string | undefined> {
    return (await packs.find([thatRow, Query.select(['version'])], 1))[0]?.version;
  }

  return {
    async read() {
      if ((await storedVersion()) !== held?.version) {
        const [row] = await packs.find([thatRow], 1);
        held = row && { version: row.version, pack: parsePack(row.pack) };
      }
      return held?.pack ?? null;
    },

    async write(pack) {
      const version = packVersion(pack);
      if (version === (await storedVersion())) return false;
      await database.upsertRow({ ...packs.at, rowId: ROW, data: { version, pack: JSON.stringify(pack) } });
      return true;
    },
  };
}
