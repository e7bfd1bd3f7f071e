import { expect, it } from 'vitest';
import { comparingClocks } from './comparing-clocks';

const serverTime = '2026-06-12T10:00:00.000Z';

it.each([
  ['a prompt reply', { serverTime }, 500, [new Date(serverTime)]],
  ['no reply that waited while the phone slept', { serverTime }, 3_600_000, []],
  ['no reply of an older server', {}, 500, []],
  ['no page of a proxy', null, 500, []],
])('takes the time from %s', async (_, body, delay, expected) => {
  let time = 0;
  const compared = [];
  const transport = async () => ((time += delay), { status: 200, body });
  const clock = { compare: async (each) => void compared.push(each) };
  await comparingClocks(transport, clock, () => time)({ method: 'POST', path: '/api/sync' });
  expect(compared).toEqual(expected);
});
