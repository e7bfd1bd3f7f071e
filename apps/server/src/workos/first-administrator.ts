import type { AccountStore } from '../api/account-store';
import { addInvitedAccount } from '../api/accounts';
import type { Identity } from '../api/identity';

/**
 * Invites the configured address while no administrator has signed in. Resolves to what the operator
 * should do next, or to null once there is an administrator.
 */
export async function inviteFirstAdministrator(
  accounts: AccountStore,
  identity: Identity,
  email: string | undefined,
): Promise<string | null> {
  if (await accounts.hasActiveAdministrator()) return null;
  if (!email) throw new Error("Set CARB_DIARY_ADMIN_EMAIL to the first administrator's e-mail address.");

  // An address that was mistyped earlier must not stay able to take the server over.
  for (const other of await accounts.list()) {
    if (other.role === 'admin' && other.status === 'invited' && other.email !== email) {
      await accounts.remove(other.id);
    }
  }
  const displayName = email.slice(0, email.indexOf('@'));
  const account =
    (await accounts.byEmail(email)) ??
    (await addInvitedAccount(accounts, { email, displayName, role: 'admin' }));
  await accounts.update(account.id, { role: 'admin' });

  const invitation = await identity.invite(account, 'en').catch((cause: unknown) => {
    throw new Error('WorkOS did not send the invitation. Check WORKOS_API_KEY, then try again.', { cause });
  });
  return invitation.delivery === 'email'
    ? `WorkOS has sent the administrator's invitation to ${email}.`
    : `The administrator can sign in as ${email} at ${invitation.link}`;
}
