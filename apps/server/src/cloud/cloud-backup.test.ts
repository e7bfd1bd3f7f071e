import { ACCOUNT_PATHS } from '@carb-diary/core/api/account-api';
import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { backUpHome, restoreHome } from '../home/home-backup';
import { recordsOf, save, sync } from '../test/diary-client';
import { startServer, startWithAdmin, temporaryFolder } from '../test/test-server';
import { newAttempt, passHostedPage } from '../workos/test/workos-emulator';
import { backUpCloud, restoreCloud } from './cloud-backup';
import { deploy } from './deploy/deploy';
import { fail } from './test/appwrite/project';
import { buildFunction } from './test/function-build';
import { startCloud } from './test/test-cloud';

const SERVER_INFO = { method: 'GET', path: ACCOUNT_PATHS.server };
const MEALS = Array.from({ length: 150 }, (_, n) => sampleMeal({ id: `m${n}` }));
const DIARY = [samplePerson(), sampleFood({ scope: 'shared' }), ...MEALS];
const RECORDS = Object.fromEntries(DIARY.map((record) => [record.id, record]));

const build = await buildFunction();
let cloud, file;
beforeEach(async () => {
  cloud = await startCloud();
  await deploy(cloud.environment, build, () => {});
  file = join(temporaryFolder(), 'diary.backup');
});
afterEach(() => cloud.close());

test('a diary moves from home to the cloud, where its owner is invited and finds it', async () => {
  const home = await startWithAdmin();
  await save(home.admin, ...DIARY);
  await backUpHome(home.dataFolder, file);
  expect(await restoreCloud(cloud.environment, file)).toMatchObject({ accounts: 1, records: 152 });

  await cloud.workos.acceptInvitation(home.admin.email);
  const moved = await cloud.signIn(home.admin.email);
  expect(await recordsOf(moved)).toEqual(RECORDS);
  // It names a device's database, so what that had not sent is still there.
  expect(moved.diarySecret).toBe(home.admin.diarySecret);
});

test('a diary moves from the cloud to a home server that uses the same WorkOS', async () => {
  const admin = await cloud.admin();
  await save(admin, ...DIARY);
  await backUpCloud(cloud.environment, file);
  const dataFolder = temporaryFolder();
  await restoreHome(dataFolder, file);

  const { client } = await startServer({ dataFolder, workos: cloud.workos.settings });
  expect((await client.api(SERVER_INFO)).body.signIn).toBe('workos');
  const { start, codeVerifier } = newAttempt(admin.email);
  const { code } = await passHostedPage(await client.signInPage(admin.email, start));
  const { token } = (await client.finishSignIn(code, codeVerifier)).body.session;
  expect(await recordsOf({ id: admin.id, api: (request) => client.api(request, token) })).toEqual(RECORDS);

  await client.api({ method: 'POST', path: ACCOUNT_PATHS.signOut, body: {} }, token);
  expect(await cloud.workos.activeSessions(admin.userId)).toHaveLength(1);
});

test('a restore that fails shows devices nothing, and the next one finishes and starts a new epoch', async () => {
  const admin = await cloud.admin();
  await save(admin, ...DIARY);
  await backUpCloud(cloud.environment, file);
  const { epoch } = (await save(admin, sampleMeal({ id: 'later' }))).body;

  cloud.appwrite.intercept(/^PATCH .*transactions/, { skip: 1, before: () => fail(503, 'general_unknown') });
  await expect(restoreCloud(cloud.environment, file)).rejects.toThrow('run it again');
  await expect(sync(admin)).rejects.toMatchObject({ type: 'function_not_found' });

  await restoreCloud(cloud.environment, file);
  expect((await sync(admin, { epoch })).body.type).toBe('reset');
  expect(await recordsOf(admin)).toEqual(RECORDS);
});

test('an account that a restore left out is unknown, and one that was deleted is not', async () => {
  await cloud.admin();
  await backUpCloud(cloud.environment, file);
  const [lost, deleted] = [await cloud.newMember(), await cloud.newMember()];
  await deleted.api({
    method: 'POST',
    path: ACCOUNT_PATHS.deleteAccount,
    body: { confirmation: deleted.email },
  });
  await restoreCloud(cloud.environment, file);
  const standing = async ({ id, api }) =>
    (await api({ method: 'POST', path: ACCOUNT_PATHS.standing, body: { accountId: id } })).body;
  expect([await standing(lost), await standing(deleted)]).toEqual([{ unknown: true }, { unknown: false }]);
});

test('a damaged file changes nothing, and a restore can be undone from the copy that it keeps', async () => {
  const admin = await cloud.admin();
  await backUpCloud(cloud.environment, file);
  await save(admin, ...DIARY);
  writeFileSync(`${file}.damaged`, 'not a backup');
  await expect(restoreCloud(cloud.environment, `${file}.damaged`)).rejects.toThrow('Nothing was changed');

  const { replacedCopy } = await restoreCloud(cloud.environment, file);
  expect(await recordsOf(admin)).toEqual({});
  await restoreCloud(cloud.environment, replacedCopy);
  expect(await recordsOf(admin)).toEqual(RECORDS);
});
