import { newDraft } from '@carb-diary/core/records/drafts';
import { sampleMeal } from '@carb-diary/samples/records';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startSyncLoop } from './sync-loop';
import { testReplica } from './test/test-replica';

const accept = async ({ body: { cursors } }) => ({
  status: 200,
  body: { type: 'page', epoch: 'first', refused: {}, entries: [], cursors, complete: true, more: false },
});
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const draft = (line) => ({
  put: {
    ...newDraft({ id: 'lea', fibreInCarbs: false }, { id: 'a', name: '' }, () => 'draft', new Date()),
    line,
  },
});

let replica, transport, loop;
beforeEach(async () => {
  vi.useFakeTimers();
  replica = await testReplica();
  transport = vi.fn(accept);
  loop = await startSyncLoop({ replica, accountId: 'ann', transport, random: () => 0.5 });
  await pass(0);
  transport.mockClear();
});
afterEach(() => {
  loop.stop();
  vi.useRealTimers();
});

async function save() {
  await replica.write([{ put: sampleMeal() }]);
  await pass(0);
}

it('sends a save at once, clears its mark and then rests', async () => {
  await save();
  expect(await replica.outbox.pendingIds('meal')).toEqual([]);
  expect(loop.state()).toEqual({
    status: 'idle',
    complete: true,
    progress: 1,
    lastSyncedAt: new Date().toISOString(),
  });
  await pass(3_600_000);
  expect(transport).toHaveBeenCalledTimes(1);
});

it('sends many edits of a draft as one change', async () => {
  for (const line of ['r', 'ri', 'rice']) await replica.write([draft(line)]);
  await pass(60_000);
  expect(transport).toHaveBeenCalledTimes(1);
  expect(transport.mock.calls[0][0].body.changes).toMatchObject([
    { versions: [{ record: { line: 'rice' } }] },
  ]);
});

it('polls only while watched, without showing it', async () => {
  const statuses = new Set();
  loop.subscribe(() => statuses.add(loop.state().status));
  const leave = loop.watch();
  await pass(10_000);
  leave();
  await pass(60_000);
  expect(transport).toHaveBeenCalledTimes(3);
  expect([...statuses]).toEqual(['idle']);
});

it('backs off with jitter, is not hurried by typing, and never gives up', async () => {
  const start = Date.now();
  const times = [];
  transport.mockImplementation(async () => {
    times.push(Date.now() - start);
    throw new Error('offline');
  });
  await save();
  await replica.write([draft('rice')]);
  await pass(86_400_000);
  expect(times.slice(0, 4)).toEqual([0, 750, 2250, 5250]);
  expect(times.at(-1) - times.at(-2)).toBe(45_000);
  expect(loop.state().status).toBe('offline');

  transport.mockImplementation(accept);
  await pass(45_000);
  expect(await replica.outbox.count()).toEqual({ meals: 0, others: 0 });
});

it('says that it is behind while a poll hangs, and no longer once it is answered', async () => {
  let answer;
  transport.mockImplementationOnce(
    (request) => new Promise((resolve) => (answer = () => resolve(accept(request)))),
  );
  loop.watch();
  await pass(5_000);
  expect(loop.state().status).toBe('idle');
  await pass(20_000);
  expect(loop.state().status).toBe('stalled');
  answer();
  await pass(0);
  expect(loop.state().status).toBe('idle');
});

it('gives up on a request that hangs, and sends it again', async () => {
  transport.mockImplementationOnce(() => new Promise(() => {}));
  await save();
  expect(loop.state().status).toBe('syncing');
  await pass(61_000);
  expect(await replica.outbox.pendingIds('meal')).toEqual([]);
});

it.each([
  [401, { error: 'unauthenticated' }, 'signed-out', false],
  [401, { error: 'account-deleted' }, 'signed-out', false],
  [403, { error: 'account-disabled' }, 'disabled', false],
  [426, { error: 'update-required' }, 'update-required', false],
  [403, 'Forbidden by a proxy', 'server-error', true],
  [200, '<h1>Hotel Wi-Fi</h1>', 'server-error', true],
  [429, { error: 'rate-limited' }, 'server-error', true],
  [500, null, 'server-error', true],
])('keeps its outbox on %i %j', async (status, body, state, retries) => {
  transport.mockResolvedValue({ status, body });
  await save();
  await pass(600_000);
  expect(loop.state().status).toBe(state);
  expect(transport.mock.calls.length > 1).toBe(retries);
  expect(await replica.outbox.pendingIds('meal')).toEqual(['lunch']);

  transport.mockImplementation(accept);
  expect(await loop.syncNow()).toMatchObject({ status: 'idle' });
  expect(await replica.outbox.pendingIds('meal')).toEqual([]);
});

it('sends nothing from a database that fails, or once stopped', async () => {
  await replica.close();
  expect(await loop.syncNow()).toMatchObject({ status: 'storage-error' });
  loop.stop();
  expect(vi.getTimerCount()).toBe(0);
  expect(transport).not.toHaveBeenCalled();
});
