import { entryKey, nameOf } from '@carb-diary/core/sync/entry';
import { START } from '@carb-diary/core/sync/messages';
import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { Hono } from 'hono';
import { beforeEach, expect, it, vi } from 'vitest';
import { openDatabase } from '../../home/database';
import { sqliteRecordStore } from '../../home/sqlite-record-store';
import { refusalReply } from '../refusal-reply';
import { syncRoutes } from './sync-routes';

let store;
beforeEach(() => {
  store = sqliteRecordStore(openDatabase(':memory:'));
});

function entry(record, writer = 'phone') {
  const versions = [{ writer, counter: 1, updatedAt: record.updatedAt, record }];
  return { ...nameOf(record), seen: { [writer]: 1 }, versions };
}

async function post(fields, id = 'ann') {
  const app = new Hono()
    .onError(refusalReply)
    .use((c, next) => (c.set('account', { id, role: 'member' }), next()))
    .route('/', syncRoutes(store));
  const request = { format: 1, accountId: id, epoch: null, cursors: START, changes: [] };
  const body = typeof fields === 'string' ? fields : JSON.stringify({ ...request, ...fields });
  const response = await app.request('/api/sync', { method: 'POST', body });
  return { status: response.status, ...(await response.json()) };
}

const lunch = entry(sampleMeal());
const [version] = lunch.versions;

it.each([
  ['broken JSON', '{"format":', 400],
  ['null', 'null', 400],
  ['no cursors', { cursors: null, changes: [lunch] }, 400],
  ['a negative cursor', { cursors: { ...START, own: { done: -1, pass: null } } }, 400],
  ['a backward pass', { cursors: { ...START, own: { done: 5, pass: { top: 1, before: 9 } } } }, 400],
  ['a change that is not an entry', { changes: [lunch, 7] }, 400],
  ['a path for an id', { changes: [{ ...lunch, id: '../bob' }] }, 400],
  [
    'an impossible stamp',
    { changes: [{ ...lunch, versions: [{ ...version, updatedAt: 'x'.repeat(24) }] }] },
    400,
  ],
  ['one record twice', { changes: [lunch, lunch] }, 400],
  [
    '201 records',
    { changes: Array.from({ length: 201 }, (_, n) => entry(sampleMeal({ id: `m${n}` }))) },
    413,
  ],
  ['an older format', { format: 0, changes: [lunch] }, 426],
  ["another account's database", { accountId: 'bob', changes: [lunch] }, 401],
])('refuses a request with %s, and changes nothing', async (_, fields, status) => {
  expect(await post(fields)).toMatchObject({ status });
  expect(await store.owners()).toEqual([]);
});

it.each([
  ['a wrong total', entry(sampleMeal({ totalCarbs: 4 })), { reason: 'invalid', path: 'totalCarbs' }],
  ["another record's content", { ...lunch, id: 'dinner' }, { reason: 'invalid', path: 'id' }],
  ['a version that it has not seen', { ...lunch, seen: {} }, { reason: 'invalid', path: 'seen' }],
  ['a shared food', entry(sampleFood({ scope: 'shared' })), { reason: 'notPermitted' }],
  [
    'a shared food passed as personal',
    { ...entry(sampleFood({ scope: 'shared' })), shared: false },
    { reason: 'invalid' },
  ],
  ['a newer format', entry(sampleMeal({ format: 2 })), { reason: 'serverTooOld' }],
  ['a newer kind', entry(sampleMeal({ kind: 'dose' })), { reason: 'serverTooOld' }],
  ['too many bytes', entry(sampleMeal({ more: 'x'.repeat(200_000) })), { reason: 'tooLarge' }],
  [
    'deep nesting',
    entry(sampleMeal({ more: JSON.parse('['.repeat(99) + ']'.repeat(99)) })),
    { reason: 'tooLarge' },
  ],
])('refuses a change with %s, and stores the one behind it', async (_, change, refusal) => {
  const { refused } = await post({ changes: [change, entry(samplePerson())] });
  expect(refused).toMatchObject({ [entryKey(change)]: refusal });
  expect((await post({})).entries).toEqual([entry(samplePerson())]);
});

it('never fails on any value in any field', async () => {
  const places = [
    ...['format', 'epoch', 'cursors', 'changes'].map((field) => (value) => ({ [field]: value })),
    ...Object.keys(lunch).map((field) => (value) => ({ changes: [{ ...lunch, [field]: value }] })),
    ...Object.keys(version).map((field) => (value) => ({
      changes: [{ ...lunch, versions: [{ ...version, [field]: value }] }],
    })),
    ...Object.keys(version.record).map((field) => (value) => ({
      changes: [{ ...lunch, versions: [{ ...version, record: { ...version.record, [field]: value } }] }],
    })),
  ];
  const oddities = [
    undefined,
    null,
    true,
    -1,
    1e308,
    '',
    '__proto__',
    [],
    [null],
    {},
    { toString: 1 },
    [{ toString: 1 }],
  ];
  for (const fields of places.flatMap((place) => oddities.map(place))) {
    expect((await post(fields)).status, JSON.stringify(fields)).toBeLessThan(500);
  }
});

it('keeps the same id in two accounts apart', async () => {
  await post({ changes: [lunch] });
  expect((await post({ changes: [{ ...lunch, versions: [] }] }, 'bob')).entries).toEqual([]);
  expect((await post({})).entries).toEqual([lunch]);
});

it('loses no version when devices write one record at once', async () => {
  await Promise.all(
    ['a', 'b', 'c', 'd'].map((name) => post({ changes: [entry(sampleMeal({ note: name }), name)] })),
  );
  expect((await post({})).entries[0].versions).toHaveLength(4);
});

it('reads two heads and nothing else when nothing is new', async () => {
  const { epoch, cursors } = await post({ changes: [lunch] });
  const spies = ['head', 'get', 'range', 'commit'].map((method) => vi.spyOn(store, method));
  expect(await post({ epoch, cursors })).toMatchObject({ entries: [], complete: true, more: false });
  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([2, 0, 0, 0]);
});

it('asks for everything again from a device that is ahead of the store', async () => {
  const cursors = { ...START, own: { done: 9, pass: null } };
  expect(await post({ epoch: 'first', cursors })).toMatchObject({ type: 'reset' });
});
