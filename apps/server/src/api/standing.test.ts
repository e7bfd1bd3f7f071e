import { ACCOUNT_PATHS, userActionPath } from '@carb-diary/core/api/account-api';
import { hash } from 'node:crypto';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { backUpHome, restoreHome } from '../home/home-backup';
import { startServer, startWithAdmin, temporaryFolder } from '../test/test-server';

/** What the server says to a device whose session has ended. */
async function standing({ client }, { id, token }) {
  const request = { method: 'POST', path: ACCOUNT_PATHS.standing, body: { accountId: id } };
  return (await client.api(request, token)).body;
}

test('an empty folder, or a backup older than the account, does not know it', async () => {
  const server = await startWithAdmin();
  const file = join(temporaryFolder(), 'diary.backup');
  await backUpHome(server.dataFolder, file);
  const member = await server.addMember();
  expect(await standing(await startServer(), member)).toEqual({ unknown: true });

  await server.close();
  await restoreHome(server.dataFolder, file);
  const restored = await startServer({ dataFolder: server.dataFolder });
  expect(await standing(restored, member)).toEqual({ unknown: true });
  expect(await standing(restored, server.admin)).toEqual({ unknown: false });
});

test('an account that is signed out, disabled or deleted is never unknown', async () => {
  const server = await startWithAdmin();
  const [disabled, deleted] = [await server.addMember(), await server.addMember()];
  await disabled.api({ method: 'POST', path: ACCOUNT_PATHS.signOut, body: {} });
  expect(await standing(server, disabled)).toEqual({ unknown: false });
  await server.admin.api({ method: 'POST', path: userActionPath(disabled.id, 'deactivate'), body: {} });
  expect(await standing(server, disabled)).toEqual({ unknown: false });

  const body = { confirmation: deleted.password };
  await deleted.api({ method: 'POST', path: ACCOUNT_PATHS.deleteAccount, body });
  expect(await standing(server, deleted)).toEqual({ error: 'account-deleted' });
});

test('a diary’s key is unknown only where no account has it and none was deleted', async () => {
  const server = await startWithAdmin();
  const member = await server.addMember();
  const ask = async ({ client }, body) =>
    (await client.api({ method: 'POST', path: ACCOUNT_PATHS.standing, body })).body;
  const diaryKey = hash('sha256', member.diarySecret).slice(0, 32);
  expect(await ask(await startWithAdmin(), { diaryKey })).toEqual({ unknown: true });
  expect(await ask(server, { diaryKey })).toEqual({ unknown: false });
  await member.api({
    method: 'POST',
    path: ACCOUNT_PATHS.deleteAccount,
    body: { confirmation: member.password },
  });
  expect(await ask(server, { diaryKey })).toEqual({ unknown: false });
  expect(await ask(server, {})).toMatchObject({ error: 'invalid-request' });
});
