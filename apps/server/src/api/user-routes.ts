import {
  ACCOUNT_PATHS,
  type AccountReply,
  type Invited,
  type UserList,
} from '@carb-diary/core/api/account-api';
import { invitationSchema, newUserSchema } from '@carb-diary/core/forms/account-forms';
import { Hono } from 'hono';
import type { StoredAccount } from './account-store';
import { addInvitedAccount, changeAccount, publicAccount, withdrawPowers } from './accounts';
import type { ApiEnv } from './api-env';
import type { ApiServices } from './api-services';
import { RateLimit } from './rate-limit';
import { readBody } from './read-body';
import { Refusal } from './refusal';

const { users } = ACCOUNT_PATHS;

/** What administrators do to other accounts. None of it reaches a diary. */
export function userRoutes({ accounts, identity, sessions }: ApiServices): Hono<ApiEnv> {
  const invitationsTo = new RateLimit(10, 60);

  async function existing(id: string): Promise<StoredAccount> {
    const account = await accounts.byId(id);
    if (!account) throw new Refusal('not-found');
    return account;
  }

  return new Hono<ApiEnv>()
    .use(`${users}/*`, (c, next) => {
      if (c.get('account').role !== 'admin') throw new Refusal('not-permitted');
      return next();
    })

    .get(users, async (c) => c.json({ users: (await accounts.list()).map(publicAccount) } satisfies UserList))

    .post(users, async (c) => {
      const user = await readBody(c, newUserSchema);
      const account = await addInvitedAccount(accounts, user);
      try {
        const invitation = await identity.invite(account, user.language);
        return c.json({ account: publicAccount(account), invitation } satisfies Invited);
      } catch (error) {
        // Otherwise the retry would be told that the address is taken.
        await accounts.remove(account.id);
        throw error;
      }
    })

    .post(`${users}/:id/invite`, async (c) => {
      const { language } = await readBody(c, invitationSchema);
      const account = await existing(c.req.param('id'));
      // An invitation sets the password, so one for an account in use would open its diary.
      if (account.status !== 'invited') throw new Refusal('not-invited');
      await invitationsTo.take(account.id);
      const invitation = await identity.invite(account, language);
      return c.json({ account: publicAccount(account), invitation } satisfies Invited);
    })

    .post(`${users}/:id/deactivate`, async (c) => {
      const account = await existing(c.req.param('id'));
      if (account.id === c.get('account').id) throw new Refusal('own-account');
      // Its sessions stay, so that each device is told "Account disabled" rather than asked to sign in.
      const changed = await withdrawPowers(accounts, account, { status: 'deactivated' });
      return c.json({ account: publicAccount(changed) } satisfies AccountReply);
    })

    .post(`${users}/:id/reactivate`, async (c) => {
      let account = await existing(c.req.param('id'));
      if (account.status === 'deactivated') {
        // A lost phone may have been the reason, so every device signs in anew.
        if (account.authUserId) await sessions.closeAll(account.authUserId);
        account = await changeAccount(accounts, account, {
          status: account.authUserId ? 'active' : 'invited',
        });
      }
      return c.json({ account: publicAccount(account) } satisfies AccountReply);
    });
}
