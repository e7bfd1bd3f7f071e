import { ACCOUNT_PATHS, userActionPath } from '@carb-diary/core/api/account-api';
import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { openDatabase } from '../home/database';
import { sqliteAccountStore } from '../home/sqlite-account-store';
import { recordsOf, save } from '../test/diary-client';
import { PASSWORD, submit, type Device } from '../test/home-client';
import { startWithAdmin } from '../test/test-server';
import { addInvitedAccount, admit, withdrawPowers } from './accounts';

const post = (device: Device, path: string, body?: unknown) => device.api({ method: 'POST', path, body });
const whoAmI = (device: Device) => device.api({ method: 'GET', path: ACCOUNT_PATHS.account });
const act = (admin: Device, id: string, action: Parameters<typeof userActionPath>[1]) =>
  post(admin, userActionPath(id, action), { language: 'en' });

describe('adding users', () => {
  it('lists a new address as invited, then as active once its link is used', async () => {
    const { client, admin } = await startWithAdmin();
    const listed = async () => (await admin.api({ method: 'GET', path: ACCOUNT_PATHS.users })).body.users;
    const { link } = await client.invite(admin, 'member', ' Camille@Example.test ');
    expect(await listed()).toMatchObject([
      { email: admin.email, role: 'admin', status: 'active' },
      { email: 'camille@example.test', role: 'member', status: 'invited' },
    ]);
    await submit(link, { password: PASSWORD });
    expect((await listed())[1].status).toBe('active');
  });

  it('names the field at fault, and refuses an address twice whatever its case', async () => {
    const { admin } = await startWithAdmin();
    const user = { email: 'a@example.test', displayName: 'A', role: 'member', language: 'en' };
    for (const [field, value] of [
      ['email', 'a@b\r\nBcc: c@d'],
      ['displayName', ' '],
      ['role', 'owner'],
    ] as const) {
      const reply = await post(admin, ACCOUNT_PATHS.users, { ...user, [field]: value });
      expect(reply).toEqual({ status: 400, body: { error: 'invalid-request', field } });
    }
    const twice = await post(admin, ACCOUNT_PATHS.users, { ...user, email: admin.email.toUpperCase() });
    expect(twice).toEqual({ status: 409, body: { error: 'email-taken', field: 'email' } });
  });

  it('never gives an administrator a link into an account that has been used', async () => {
    const { client, admin } = await startWithAdmin();
    const { account, link: first } = await client.invite(admin);
    const second = (await act(admin, account.id, 'invite')).body.invitation.link;
    expect((await submit(first, { password: PASSWORD })).status).toBe(410);
    expect((await submit(second, { password: PASSWORD })).status).toBe(303);

    expect((await submit(second, { password: 'the admin’s choice' })).status).toBe(410);
    expect((await act(admin, account.id, 'invite')).body.error).toBe('not-invited');
    await act(admin, account.id, 'deactivate');
    expect((await act(admin, account.id, 'invite')).body.error).toBe('not-invited');
    expect((await act(admin, account.id, 'reactivate')).body.account.status).toBe('active');
    expect((await act(admin, account.id, 'invite')).body.error).toBe('not-invited');
  });
});

describe('deactivating', () => {
  it('stops the next request and any sign-in; reactivating keeps the diary but not the sessions', async () => {
    const { client, admin, addMember } = await startWithAdmin();
    const member = await addMember();
    await save(member, samplePerson());
    await act(admin, member.id, 'deactivate');
    expect(await whoAmI(member)).toEqual({ status: 403, body: { error: 'account-disabled' } });
    const refused = await client.finishSignIn(await client.codeFor(member));
    expect(refused).toEqual({ status: 403, body: { error: 'account-disabled' } });

    await act(admin, member.id, 'reactivate');
    expect((await whoAmI(member)).status).toBe(401);
    expect(Object.values(await recordsOf(await client.signIn(member)))).toEqual([samplePerson()]);
  });

  it('suspends an invitation', async () => {
    const { client, admin } = await startWithAdmin();
    const { account, link } = await client.invite(admin);
    await act(admin, account.id, 'deactivate');
    expect((await submit(link, { password: PASSWORD })).status).toBe(410);
    expect((await act(admin, account.id, 'reactivate')).body.account.status).toBe('invited');
  });

  it('refuses oneself and an unknown id', async () => {
    const { admin } = await startWithAdmin();
    expect((await act(admin, admin.id, 'deactivate')).body.error).toBe('own-account');
    expect((await act(admin, 'nobody', 'deactivate')).status).toBe(404);
  });
});

describe('one’s own account', () => {
  it('takes a new password and signs the other devices out', async () => {
    const { client, admin } = await startWithAdmin();
    const other = await client.signIn(admin);
    const change = (newPassword: string) =>
      post(admin, ACCOUNT_PATHS.password, { currentPassword: PASSWORD, newPassword });
    expect((await change('short')).body).toEqual({ error: 'invalid-request', field: 'newPassword' });
    expect((await change('un été à la mer')).status).toBe(200);

    expect([(await whoAmI(admin)).status, (await whoAmI(other)).status]).toEqual([200, 401]);
    await expect(client.signIn(admin)).rejects.toThrow('got 400');
    await client.signIn({ email: admin.email, password: 'un été à la mer' });
  });

  it('limits guesses at the current password', async () => {
    const { admin } = await startWithAdmin();
    const guess = () => post(admin, ACCOUNT_PATHS.deleteAccount, { confirmation: 'a guess' });
    const replies = await Promise.all(Array.from({ length: 11 }, guess));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  it('is deleted with all its data, which leaves the disk too', async () => {
    const { client, admin, addMember, dataFolder, close } = await startWithAdmin();
    const member = await addMember();
    const second = await client.signIn(member);
    await save(member, samplePerson({ name: 'Secret child' }), sampleMeal({ note: 'Secret note' }));
    await save(admin, samplePerson({ name: 'Kept child' }));
    expect((await post(member, ACCOUNT_PATHS.deleteAccount, { confirmation: PASSWORD })).status).toBe(200);

    expect([(await whoAmI(member)).status, (await whoAmI(second)).status]).toEqual([401, 401]);
    expect((await whoAmI(second)).body).toEqual({ error: 'account-deleted' });
    await close();
    const disk = readdirSync(dataFolder)
      .map((name) => readFileSync(join(dataFolder, name), 'latin1'))
      .join();
    expect(['Secret', member.id, 'Kept child'].map((text) => disk.includes(text))).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('cannot be deleted by the last administrator, for whom an invited one does not count', async () => {
    const { client, admin } = await startWithAdmin();
    const { link } = await client.invite(admin, 'admin');
    const leave = () => post(admin, ACCOUNT_PATHS.deleteAccount, { confirmation: PASSWORD });
    expect(await leave()).toEqual({ status: 409, body: { error: 'last-administrator' } });
    await submit(link, { password: PASSWORD });
    expect((await leave()).status).toBe(200);
  });
});

describe('the rules over any store', () => {
  async function storeWith(...emails: string[]) {
    const accounts = sqliteAccountStore(openDatabase(':memory:'));
    for (const email of emails) await addInvitedAccount(accounts, { email, displayName: 'A', role: 'admin' });
    const enter = (email: string, authUserId = email, emailVerified = true) =>
      admit(accounts, { authUserId, email, emailVerified });
    return { accounts, enter };
  }

  it('admits only listed addresses, and links only verified ones', async () => {
    const { enter } = await storeWith('a@example.test');
    await expect(enter('b@example.test')).rejects.toThrow('sign-in-not-allowed');
    await expect(enter('a@example.test', 'user_1', false)).rejects.toThrow('sign-in-not-allowed');
    expect(await enter('A@example.test', 'user_1')).toMatchObject({ status: 'active', authUserId: 'user_1' });
  });

  it('says that an account is disabled only to someone who has proved its address', async () => {
    const { accounts, enter } = await storeWith('a@example.test');
    await accounts.update((await enter('a@example.test')).id, { status: 'deactivated' });
    await expect(enter('a@example.test')).rejects.toThrow('account-disabled');
    await expect(enter('a@example.test', 'stranger', false)).rejects.toThrow('sign-in-not-allowed');
  });

  it('leaves an administrator when two remove each other at once', async () => {
    const { accounts, enter } = await storeWith('a@example.test', 'b@example.test');
    const both = [await enter('a@example.test'), await enter('b@example.test')];
    await Promise.allSettled(
      both.map((account) => withdrawPowers(accounts, account, { status: 'deactivated' })),
    );
    expect(await accounts.hasActiveAdministrator()).toBe(true);
  });
});
