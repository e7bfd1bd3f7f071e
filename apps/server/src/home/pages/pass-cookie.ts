import type { Context } from 'hono';
import { deleteCookie, setCookie } from 'hono/cookie';
import { TICKET_LIFETIMES } from '../auth/tickets';
import { PAGE_PATHS } from '../password/links';
import type { PasswordServices } from '../password/password-services';

const NAME = 'carb-diary-pass';
const path = PAGE_PATHS['sign-in'];

/** Lets this browser through the sign-in page once, in the next few minutes, without the password. */
export function givePass(c: Context, { tickets, site }: PasswordServices, accountId: string): void {
  setCookie(c, NAME, tickets.issue('pass', { accountId }), {
    path,
    httpOnly: true,
    sameSite: 'Strict',
    secure: site.originOf(c).startsWith('https:'),
    maxAge: TICKET_LIFETIMES.pass / 1000,
  });
}

/** Uses up the browser's pass, and tells whose it was. */
export function takePass(c: Context, { tickets }: PasswordServices): string | null {
  const token = deleteCookie(c, NAME, { path });
  return token ? (tickets.redeem('pass', token)?.accountId ?? null) : null;
}
