import type { Tickets } from '../auth/tickets';

export const PAGE_PATHS = {
  'set-up': '/auth/set-up',
  invitation: '/auth/invitation',
  reset: '/auth/reset',
  'sign-in': '/auth/sign-in',
  forgot: '/auth/forgot',
} as const;

export function pageAddress(page: keyof typeof PAGE_PATHS, token: string): string {
  return `${PAGE_PATHS[page]}?token=${encodeURIComponent(token)}`;
}

/** A link that lets its holder choose an account's password. Earlier ones of its kind stop working. */
export function passwordLink(
  tickets: Tickets,
  origin: string,
  purpose: 'invitation' | 'reset',
  accountId: string,
): string {
  tickets.revoke({ purpose, accountId });
  return origin + pageAddress(purpose, tickets.issue(purpose, { accountId }));
}

/** A link that creates the first administrator. Earlier ones stop working. */
export function setUpLink(tickets: Tickets, origin: string): string {
  tickets.revoke({ purpose: 'set-up' });
  return origin + pageAddress('set-up', tickets.issue('set-up', {}));
}
