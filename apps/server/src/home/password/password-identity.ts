import { hash } from 'node:crypto';
import type { Identity } from '../../api/identity';
import { fromNow } from '../auth/durations';
import { TICKET_LIFETIMES } from '../auth/tickets';
import { pageAddress, passwordLink } from './links';
import type { PasswordServices } from './password-services';

/** The home server as its own identity provider. A user's id with it is their account's id. */
export function passwordIdentity({ accounts, passwords, tickets, mailer, site }: PasswordServices): Identity {
  return {
    kind: 'password',
    sendsMail: mailer !== null,
    passwords,

    signInUrl: async (request) => pageAddress('sign-in', tickets.issue('sign-in', request)),

    async exchange({ code, codeVerifier }) {
      const codeChallenge = hash('sha256', codeVerifier, 'base64url');
      const grant = tickets.redeem('code', code);
      if (grant?.codeChallenge !== codeChallenge) return null;
      const account = await accounts.byId(grant.accountId);
      return (
        account && {
          authUserId: account.id,
          email: account.email,
          emailVerified: true,
          providerSessionId: null,
        }
      );
    },

    async invite(account, language) {
      const link = passwordLink(tickets, site.origin, 'invitation', account.id);
      const expiresAt = fromNow(TICKET_LIFETIMES.invitation);
      const sent = await mailer?.sendLink('invitation', account, link, language);
      return sent ? { delivery: 'email', expiresAt } : { delivery: 'link', link, expiresAt };
    },

    // It keeps no session of its own, and an account's password and tickets are deleted with its row.
    endSession: async () => {},
    forget: async () => {},
  };
}
