import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createQueue } from './queue';

test('a job waits for the one before it, and outlives its failure', async () => {
  const inTurn = createQueue();
  const done = [];
  const failing = inTurn(async () => {
    await setImmediate();
    done.push('first');
    throw new Error('disk full');
  });
  const next = inTurn(async () => done.push('second'));
  await expect(failing).rejects.toThrow('disk full');
  expect(await next).toBe(2);
  expect(done).toEqual(['first', 'second']);
});
