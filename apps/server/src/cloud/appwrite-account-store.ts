import { Query, TablesDB, Users, type Client, type Models } from 'node-appwrite';
import { randomUUID } from 'node:crypto';
import type { AccountStore, StoredAccount } from '../api/account-store';
import { orNull, ROW_MISSING, unlessExists } from './appwrite-errors';
import { pagesOf, Table } from './table';

type AccountRow = Omit<StoredAccount, 'id'>;

const SERVER_ROW = 'server';

function toAccount(row: AccountRow & Models.Row): StoredAccount {
  const { $id: id, authUserId, email, displayName, role, status, createdAt } = row;
  return { id, authUserId, email, displayName, role, status, createdAt };
}

/** No client may read these tables. */
export function appwriteAccountStore(client: Client): AccountStore {
  const database = new TablesDB(client);
  const accounts = new Table<AccountRow>(database, 'accounts');
  const server = new Table<{ serverId: string }>(database, 'server');

  async function by(column: '$id' | 'email' | 'authUserId', value: string): Promise<StoredAccount | null> {
    const [row] = await accounts.find([Query.equal(column, value)], 1);
    // The database may ignore case and accents, but josé@ is not jose@.
    return row?.[column] === value ? toAccount(row) : null;
  }

  async function serverId(): Promise<string> {
    const [row] = await server.find([], 1);
    if (row) return row.serverId;
    await unlessExists(
      database.createRow({ ...server.at, rowId: SERVER_ROW, data: { serverId: randomUUID() } }),
    );
    return serverId();
  }

  return {
    serverId,
    byId: (id) => by('$id', id),
    byEmail: (email) => by('email', email),
    byAuthUserId: (authUserId) => by('authUserId', authUserId),

    async list() {
      const rows = await accounts.scan([], '$id');
      rows.sort(
        (a, b) => a.createdAt.localeCompare(b.createdAt) || Number(a.$sequence) - Number(b.$sequence),
      );
      return rows.map(toAccount);
    },

    hasActiveAdministrator: async () =>
      (await accounts.find([Query.equal('role', 'admin'), Query.equal('status', 'active')], 1)).length > 0,

    add: async ({ id, ...data }) =>
      (await unlessExists(database.createRow({ ...accounts.at, rowId: id, data }))) !== null,

    async update(id, change) {
      const updating = database.updateRow<AccountRow & Models.Row>({
        ...accounts.at,
        rowId: id,
        data: change,
      });
      const row = await orNull(updating, ...ROW_MISSING);
      // Its sessions stay open, so they must lose the right to read rows without the Function.
      if (row?.authUserId && row.status === 'deactivated') {
        await orNull(
          new Users(client).updateLabels({ userId: row.authUserId, labels: [] }),
          'user_not_found',
        );
      }
    },

    async remove(id) {
      await orNull(database.deleteRow({ ...accounts.at, rowId: id }), ...ROW_MISSING);
    },

    async replaceAll(newServerId, newAccounts) {
      await database.upsertRow({ ...server.at, rowId: SERVER_ROW, data: { serverId: newServerId } });
      await accounts.erase([]);
      for (const page of pagesOf(newAccounts)) {
        await database.createRows({
          ...accounts.at,
          rows: page.map(({ id, ...data }) => ({ $id: id, ...data })),
        });
      }
    },
  };
}
