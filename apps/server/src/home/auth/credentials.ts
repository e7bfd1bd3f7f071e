import { hashPassword, verifyPassword } from '@better-auth/utils/password';
import type { Passwords } from '../../api/identity';
import type { HomeDatabase } from '../database';
import { Tickets } from './tickets';

/** Passwords, kept as salted scrypt hashes. */
export class Credentials implements Passwords {
  constructor(private readonly database: HomeDatabase) {}

  async matches(accountId: string | null, password: string): Promise<boolean> {
    const hash = this.hashOf(accountId);
    if (hash === null) {
      // The same work, so that the time taken does not tell which addresses have an account.
      await hashPassword(password);
      return false;
    }
    // The password may have been changed while the old one was being checked.
    return (await verifyPassword(hash, password)) && hash === this.hashOf(accountId);
  }

  async set(accountId: string, password: string): Promise<void> {
    this.setHash(accountId, await hashPassword(password));
  }

  hashOf(accountId: string | null): string | null {
    const read = this.database.prepare<[string | null], string>(
      'SELECT hash FROM passwords WHERE account_id = ?',
    );
    return read.pluck().get(accountId) ?? null;
  }

  /** Links and codes from before a new password stop working. */
  setHash(accountId: string, hash: string): void {
    this.database.transaction(() => {
      new Tickets(this.database).revoke({ accountId });
      this.database
        .prepare('INSERT OR REPLACE INTO passwords (account_id, hash) VALUES (?, ?)')
        .run(accountId, hash);
    })();
  }
}
