import type { SignInStart } from '@carb-diary/core/account-forms';
import type { HomeDatabase } from '../database';
import { DAY, HOUR, MINUTE, newToken, sha256 } from '../tokens';

/** Each kind of one-time, expiring token, with what it stands for. */
interface TicketContents {
  'set-up': object;
  invitation: { accountId: string };
  reset: { accountId: string };
  /** A sign-in that an app has started and the hosted page has yet to complete. */
  'sign-in': SignInStart;
  /** Held in a cookie by a browser where the password was chosen a moment ago. */
  pass: { accountId: string };
  code: { accountId: string; codeChallenge: string };
}
type Purpose = keyof TicketContents;

export const TICKET_LIFETIMES: Record<Purpose, number> = {
  'set-up': DAY,
  invitation: 7 * DAY,
  reset: HOUR,
  'sign-in': HOUR,
  pass: 5 * MINUTE,
  code: 5 * MINUTE,
};

const LIVE = 'token_hash = ? AND purpose = ? AND expires_at > ?';

export class Tickets {
  constructor(private readonly database: HomeDatabase) {}

  issue<P extends Purpose>(purpose: P, content: TicketContents[P]): string {
    const token = newToken();
    const now = Date.now();
    this.database.transaction(() => {
      this.database.prepare('DELETE FROM tickets WHERE expires_at <= ?').run(now);
      this.database
        .prepare(
          `INSERT INTO tickets VALUES (@hash, @purpose, @content ->> 'accountId', @content, @expiresAt)`,
        )
        .run({
          hash: sha256(token),
          purpose,
          content: JSON.stringify(content),
          expiresAt: now + TICKET_LIFETIMES[purpose],
        });
    })();
    return token;
  }

  /** Reads without using up: mail scanners open links before their readers do. */
  peek<P extends Purpose>(purpose: P, token: string): TicketContents[P] | null {
    return this.contentFrom(`SELECT content FROM tickets WHERE ${LIVE}`, purpose, token);
  }

  /** Of all who present one token, only the first gets its content. */
  redeem<P extends Purpose>(purpose: P, token: string): TicketContents[P] | null {
    return this.contentFrom(`DELETE FROM tickets WHERE ${LIVE} RETURNING content`, purpose, token);
  }

  revoke(purpose: Purpose, accountId: string | null): void {
    this.database
      .prepare('DELETE FROM tickets WHERE purpose = ? AND account_id IS ?')
      .run(purpose, accountId);
  }

  revokeAll(accountId: string): void {
    this.database.prepare('DELETE FROM tickets WHERE account_id = ?').run(accountId);
  }

  private contentFrom<P extends Purpose>(sql: string, purpose: P, token: string): TicketContents[P] | null {
    const content = this.database.prepare(sql).pluck().get(sha256(token), purpose, Date.now());
    return typeof content === 'string' ? JSON.parse(content) : null;
  }
}
