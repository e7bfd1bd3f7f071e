import type { AccountStore, StoredAccount } from '../api/account-store';
import type { HomeDatabase } from './database';

const SELECT = `
  SELECT id, auth_user_id AS authUserId, email, display_name AS displayName, role, status,
    created_at AS createdAt
  FROM accounts`;

const INSERT = `
  INSERT INTO accounts (id, auth_user_id, email, display_name, role, status, created_at)
  VALUES (@id, @authUserId, @email, @displayName, @role, @status, @createdAt)`;

export function sqliteAccountStore(database: HomeDatabase): AccountStore {
  const finder = (column: string): ((value: string) => Promise<StoredAccount | null>) => {
    const statement = database.prepare<[string], StoredAccount>(`${SELECT} WHERE ${column} = ?`);
    return async (value) => statement.get(value) ?? null;
  };
  const run = (sql: string, ...values: unknown[]): number => database.prepare(sql).run(...values).changes;

  return {
    serverId: async () => database.prepare('SELECT id FROM server').pluck().get() as string,
    list: async () => database.prepare<[], StoredAccount>(`${SELECT} ORDER BY created_at, rowid`).all(),
    byId: finder('id'),
    byEmail: finder('email'),
    byAuthUserId: finder('auth_user_id'),
    hasActiveAdministrator: async () =>
      database.prepare(`SELECT 1 FROM accounts WHERE role = 'admin' AND status = 'active'`).get() !==
      undefined,
    add: async (account) => run(`${INSERT} ON CONFLICT (email) DO NOTHING`, account) === 1,

    async update(id, { authUserId, role = null, status = null }) {
      run(
        `UPDATE accounts
         SET auth_user_id = iif(?, ?, auth_user_id), role = coalesce(?, role), status = coalesce(?, status)
         WHERE id = ?`,
        Number(authUserId !== undefined),
        authUserId ?? null,
        role,
        status,
        id,
      );
    },

    async remove(id) {
      run('DELETE FROM accounts WHERE id = ?', id);
    },

    async replaceAll(serverId, accounts) {
      database.transaction(() => {
        run('UPDATE server SET id = ?', serverId);
        run('DELETE FROM accounts');
        for (const account of accounts) run(INSERT, account);
      })();
    },
  };
}
