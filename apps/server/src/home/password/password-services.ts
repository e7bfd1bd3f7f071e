import type { AccountStore } from '../../api/account-store';
import type { Sessions } from '../../api/identity';
import type { Credentials } from '../auth/credentials';
import type { Tickets } from '../auth/tickets';
import type { Mailer } from '../mailer';
import type { Site } from '../site';

/** What the password identity and its hosted pages work with. */
export interface PasswordServices {
  accounts: AccountStore;
  sessions: Sessions;
  passwords: Credentials;
  tickets: Tickets;
  mailer: Mailer | null;
  site: Site;
}
