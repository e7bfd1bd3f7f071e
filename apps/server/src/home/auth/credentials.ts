import type { Passwords } from '../../api/identity';
import { ensureUser, type HomeAuth } from './home-auth';
import { Tickets } from './tickets';

/** Passwords, as better-auth's credential accounts. */
export class Credentials implements Passwords {
  constructor(private readonly auth: HomeAuth) {}

  async matches(accountId: string | null, password: string): Promise<boolean> {
    const { password: scrypt } = await this.auth.$context;
    const hash = await this.hashOf(accountId);
    if (hash === null) {
      // The same work, so that the time taken does not tell which addresses have an account.
      await scrypt.hash(password);
      return false;
    }
    // The password may have been changed while the old one was being checked.
    return (await scrypt.verify({ hash, password })) && hash === (await this.hashOf(accountId));
  }

  async set(accountId: string, password: string): Promise<void> {
    const { password: scrypt } = await this.auth.$context;
    await this.setHash(accountId, await scrypt.hash(password));
  }

  async hashOf(accountId: string | null): Promise<string | null> {
    const { internalAdapter } = await this.auth.$context;
    return (accountId && (await internalAdapter.findCredentialAccount(accountId))?.password) || null;
  }

  /** Links and codes from before a new password stop working. */
  async setHash(accountId: string, password: string): Promise<void> {
    const context = await this.auth.$context;
    const { internalAdapter } = context;
    await new Tickets(this.auth).revoke({ accountId });
    if (await this.hashOf(accountId)) return internalAdapter.updatePassword(accountId, password);
    await ensureUser(context, accountId);
    await internalAdapter.linkAccount({ providerId: 'credential', accountId, userId: accountId, password });
  }
}
