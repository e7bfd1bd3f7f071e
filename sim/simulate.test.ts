import { expect, it } from 'vitest';
import { PLANTED_FAULTS } from './planted-faults';
import { simulate } from './simulate';

it.each([1, 101])('loses, doubles and leaks nothing in 100 runs from seed %i', async (seed) => {
  expect(await simulate({ seed, runs: 100 })).toEqual({
    runs: 100,
    lost: 0,
    doubled: 0,
    diverged: 0,
    leaked: 0,
  });
});

it('catches a broken outbox, and finds the same again from the same seed', async () => {
  const broken = { seed: 1, runs: 10, planted: PLANTED_FAULTS.outbox };
  const totals = await simulate(broken);
  expect(totals.lost).toBeGreaterThan(0);
  expect(totals.diverged).toBeGreaterThan(0);
  expect(await simulate(broken)).toEqual(totals);
});

it.each([
  ['repeats', 'doubled', 5],
  ['owners', 'leaked', 5],
  ['history', 'diverged', 30],
])('catches the planted fault "%s" as %s', async (name, count, runs) => {
  const totals = await simulate({ seed: 1, runs, planted: PLANTED_FAULTS[name] });
  expect(totals[count]).toBeGreaterThan(0);
});
