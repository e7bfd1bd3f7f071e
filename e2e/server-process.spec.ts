import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { recordsOf, save } from '@carb-diary/server/test/diary-client';
import { join } from 'node:path';
import { expect, test } from './support/fixtures';

test.use({ ownServer: {} });

test('kill -9 under load loses no acknowledged write', async ({ server }) => {
  const devices = [await server.admin(), await server.client.signIn(await server.createUser())];
  for (const device of devices) await save(device, samplePerson());
  const acknowledged = devices.map((): string[] => []);
  let next = 0;

  for (const killAfter of [20, 70, 130]) {
    let killed: Promise<void> | undefined;
    let count = 0;
    async function writeUntilKilled(account: number) {
      for (;;) {
        const id = `meal-${(next += 1)}`;
        const reply = await save(devices[account]!, sampleMeal({ id })).catch(() => null);
        if (!reply) return;
        if (reply.status !== 200) continue;
        expect(reply.body.refused).toEqual({});
        acknowledged[account]!.push(id);
        if ((count += 1) === killAfter) killed = server.stop('SIGKILL');
      }
    }
    await Promise.all(Array.from({ length: 12 }, (_, writer) => writeUntilKilled(writer % 2)));
    expect(killed).toBeDefined();
    await killed;
    await server.start();

    for (const [account, device] of devices.entries()) {
      const stored = await recordsOf(device);
      expect(acknowledged[account]!.filter((id) => !stored[id])).toEqual([]);
    }
  }
});

test('the upkeep commands work beside a running server, whose data outlives a restart', async ({
  server,
}) => {
  const admin = await server.admin();
  const file = join(server.dataFolder, 'copy.backup');
  await save(admin, samplePerson({ name: 'Léa' }));
  expect((await server.command('backup', file)).stdout).toContain('Accounts: 1. Records: 1.');
  await save(admin, sampleMeal());
  await server.command('restore', file);
  await server.restart();
  expect(server.setUpLink).toBe('');
  expect(Object.values(await recordsOf(admin))).toEqual([samplePerson({ name: 'Léa' })]);

  const { stdout: link } = await server.command('reset-password', admin.email);
  expect((await fetch(link.trim())).status).toBe(200);
  expect(server.output).not.toMatch(/Léa|example\.test|failed/);
});

test('a command that fails says why on standard error alone', async ({ server }) => {
  for (const [words, message] of [
    [['serve', '--port', new URL(server.url).port], 'is in use'],
    [['serve', '--port', 'eighty'], 'Use a number'],
    [['serve', '--public-url', 'http://diary.example'], 'must start with https://'],
    [['serve', '--public-url', 'https://diary.example/app'], 'with no path'],
    [['reset-password', 'nobody@example.test'], 'No account'],
    [['restore', join(server.dataFolder, 'carb-diary.sqlite')], 'Nothing was changed'],
  ] as const) {
    const failure = await server.command(...words).catch((error) => error);
    expect(failure).toMatchObject({ code: 1, stdout: '', stderr: expect.stringContaining(message) });
  }
});
