import type { Account } from '@carb-diary/core/api/account';

export interface StoredAccount extends Account {
  /** The identity provider's id for this user. Null until the invitation is accepted. */
  authUserId: string | null;
}

export type AccountChange = Partial<Pick<StoredAccount, 'authUserId' | 'role' | 'status'>>;

/** Keeps accounts and applies no rule. E-mail addresses arrive in lower case. */
export interface AccountStore {
  /** Made once for a deployment, and sent to no one: each account's `diarySecret` comes from it. */
  serverId(): Promise<string>;
  /** Oldest first. */
  list(): Promise<StoredAccount[]>;
  byId(id: string): Promise<StoredAccount | null>;
  byEmail(email: string): Promise<StoredAccount | null>;
  /** Runs on every request. */
  byAuthUserId(authUserId: string): Promise<StoredAccount | null>;
  hasActiveAdministrator(): Promise<boolean>;
  /** False, with nothing changed, when the address is taken. */
  add(account: StoredAccount): Promise<boolean>;
  /** Writes only the fields given. */
  update(id: string, change: AccountChange): Promise<void>;
  remove(id: string): Promise<void>;
  /** For a restore from backup. */
  replaceAll(serverId: string, accounts: StoredAccount[]): Promise<void>;
}
