import { TablesDB, TablesDBIndexType, type Client } from 'node-appwrite';
import { orNull, unlessExists } from '../appwrite-errors';
import { DATABASE_ID, TABLES, type ColumnType, type TableLayout } from '../layout';
import { untilReady } from './until-ready';

function createColumn(
  database: TablesDB,
  column: { databaseId: string; tableId: string; key: string; required: boolean },
  type: ColumnType,
): Promise<unknown> {
  if (type === 'longtext') return database.createLongtextColumn(column);
  if (type === 'integer')
    return database.createIntegerColumn({ ...column, min: 0, max: Number.MAX_SAFE_INTEGER });
  return database.createVarcharColumn({ ...column, size: type });
}

async function deployTable(database: TablesDB, tableId: string, layout: TableLayout): Promise<void> {
  const at = { databaseId: DATABASE_ID, tableId };
  // No permission on the table itself, so no client can write, and each row says who may read it.
  const access = { ...at, name: tableId, permissions: [], rowSecurity: true, enabled: true };
  const table = (await unlessExists(database.createTable(access))) ?? (await database.updateTable(access));

  for (const [key, type] of Object.entries(layout.columns)) {
    if (!table.columns.some((column) => column.key === key)) {
      await createColumn(database, { ...at, key, required: !layout.nullable?.includes(key) }, type);
    }
    await untilReady(`the column ${tableId}.${key}`, () => database.getColumn({ ...at, key }));
  }
  for (const [key, { columns, unique }] of Object.entries(layout.indexes)) {
    const type = unique ? TablesDBIndexType.Unique : TablesDBIndexType.Key;
    if (!table.indexes.some((index) => index.key === key))
      await database.createIndex({ ...at, key, type, columns });
    await untilReady(`the index ${tableId}.${key}`, () => database.getIndex({ ...at, key }));
  }
}

export async function deployTables(client: Client): Promise<void> {
  const database = new TablesDB(client);
  // Looked for first: on a plan with one database, creating it again would fail on the quota instead.
  if (!(await orNull(database.get({ databaseId: DATABASE_ID }), 'database_not_found'))) {
    await database.create({ databaseId: DATABASE_ID, name: 'Carb Diary' });
  }
  for (const [tableId, layout] of Object.entries(TABLES)) await deployTable(database, tableId, layout);
}
