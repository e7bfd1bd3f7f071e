import { Command } from 'commander';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { registerCount } from './count';

const data = mkdtempSync(join(tmpdir(), 'count-'));
afterEach(() => vi.restoreAllMocks());
afterAll(() => rmSync(data, { recursive: true }));

async function count(...words) {
  const printed = [];
  vi.spyOn(console, 'log').mockImplementation((line) => printed.push(line));
  const program = new Command();
  registerCount(program);
  await program.parseAsync(['count', '--data', data, ...words], { from: 'user' });
  return printed.join('\n');
}

test('prints the items, what is left to settle and the total', async () => {
  expect(JSON.parse(await count('--json', '100 g banana, 15 g carbs, quinoa'))).toEqual({
    items: [
      { text: '100 g banana', foodId: 'usda-09040', grams: 100, carbs: 22.8 },
      { text: '15 g carbs', foodId: null, grams: null, carbs: 15 },
    ],
    unresolved: ['quinoa'],
    total: 37.8,
    proposed: [{ text: 'quinoa', foodId: expect.any(String), grams: 150, carbs: expect.closeTo(32, 0) }],
    proposedTotal: expect.closeTo(69.8, 0),
  });
});

test('counts by the fibre convention', async () => {
  expect(JSON.parse(await count('--json', '--fibre', 'excluded', '100 g banana')).total).toBe(20.2);
});

test('never passes a partial sum off as the total', async () => {
  expect(await count('100 g banana, quinoa')).toMatch(
    /quinoa: how much\? Perhaps Quinoa.*\n.*22\.8.g {2}Total so far/,
  );
});

test('has no proposed total while a part has no proposal', async () => {
  expect(JSON.parse(await count('--json', 'quinoa, 40 g zorblat'))).toMatchObject({
    proposed: [{ text: 'quinoa' }],
    proposedTotal: null,
  });
});
