import type { AccountStore } from '../../api/account-store';
import type { Sessions } from '../../api/identity';
import type { Mailer } from '../mailer';
import type { Site } from '../site';
import type { SqlitePasswords } from './sqlite-passwords';
import type { Tickets } from './tickets';

/** What the password identity and its hosted pages work with. */
export interface PasswordServices {
  accounts: AccountStore;
  sessions: Sessions;
  passwords: SqlitePasswords;
  tickets: Tickets;
  mailer: Mailer | null;
  site: Site;
}
