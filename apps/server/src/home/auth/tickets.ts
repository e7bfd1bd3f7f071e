import type { SignInStart } from '@carb-diary/core/forms/account-forms';
import type { Verification } from 'better-auth';
import { generateRandomString } from 'better-auth/crypto';
import { DAY, HOUR, MINUTE } from './durations';
import { removeExpired, SESSION_IDLE_LIFETIME, type HomeAuth } from './home-auth';

/** Each kind of expiring token, with what it stands for. */
interface TicketContents {
  'set-up': object;
  invitation: { accountId: string };
  reset: { accountId: string };
  /** A sign-in that an app has started and the hosted page has yet to complete. */
  'sign-in': SignInStart;
  /** Held in a cookie by a browser where the password was chosen a moment ago. */
  pass: { accountId: string };
  code: { accountId: string; codeChallenge: string };
  /** Its token is a deleted user's id, so that their other devices can be told. */
  deleted: object;
}
type Purpose = keyof TicketContents;

export const TICKET_LIFETIMES: Record<Purpose, number> = {
  'set-up': DAY,
  invitation: 7 * DAY,
  reset: HOUR,
  'sign-in': HOUR,
  pass: 5 * MINUTE,
  code: 5 * MINUTE,
  deleted: 4 * SESSION_IDLE_LIFETIME,
};

/** better-auth also looks an identifier up unhashed. The prefix keeps a stored hash from passing as a token. */
const identifierOf = (purpose: Purpose, token: string): string => `${purpose}:${token}`;

function contentOf<Content>(ticket: Verification | null): Content | null {
  return ticket && ticket.expiresAt > new Date() ? JSON.parse(ticket.value) : null;
}

/** One-time tokens, as better-auth's verification values. */
export class Tickets {
  constructor(private readonly auth: HomeAuth) {}

  async issue<P extends Purpose>(
    purpose: P,
    content: TicketContents[P],
    token = generateRandomString(43),
  ): Promise<string> {
    const context = await this.auth.$context;
    await removeExpired(context, 'verification');
    const ticket = {
      identifier: identifierOf(purpose, token),
      value: JSON.stringify(content),
      expiresAt: new Date(Date.now() + TICKET_LIFETIMES[purpose]),
      purpose,
      accountId: 'accountId' in content ? content.accountId : null,
    };
    await context.internalAdapter.createVerificationValue(ticket);
    return token;
  }

  /** Reads without using up: mail scanners open links before their readers do. */
  async peek<P extends Purpose>(purpose: P, token: string): Promise<TicketContents[P] | null> {
    const { internalAdapter } = await this.auth.$context;
    return contentOf(await internalAdapter.findVerificationValue(identifierOf(purpose, token)));
  }

  /** Of all who present one token, only the first gets its content. */
  async redeem<P extends Purpose>(purpose: P, token: string): Promise<TicketContents[P] | null> {
    const { internalAdapter } = await this.auth.$context;
    return contentOf(await internalAdapter.consumeVerificationValue(identifierOf(purpose, token)));
  }

  async revoke(which: { purpose: Purpose } | { accountId: string; purpose?: Purpose }): Promise<void> {
    const { adapter } = await this.auth.$context;
    const where = Object.entries(which).map(([field, value]) => ({ field, value }));
    await adapter.deleteMany({ model: 'verification', where });
  }
}
