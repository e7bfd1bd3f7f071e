import { Tickets } from '../auth/tickets';
import type { HomeDatabase } from '../database';
import { lastOrigin } from '../last-origin';
import { sqliteAccountStore } from '../sqlite-account-store';
import { passwordLink } from './links';

/** For whoever runs the server: a link by which an account's owner chooses a password. */
export async function resetLink(database: HomeDatabase, email: string): Promise<string> {
  const account = await sqliteAccountStore(database).byEmail(email.trim().toLowerCase());
  if (!account) throw new Error(`No account has the address ${email}.`);
  if (account.status === 'deactivated') throw new Error(`${email} is deactivated. Reactivate it first.`);
  const origin = lastOrigin(database);
  if (!origin) throw new Error('Start the server first, so that the link can have its address.');
  const purpose = account.status === 'invited' ? 'invitation' : 'reset';
  return passwordLink(new Tickets(database), origin, purpose, account.id);
}
