import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { expect, it } from 'vitest';
import { memoryStore, openServer } from './server';
import { copyStore, putBack } from './store-copy';
import { openPhone, syncInTurn } from './test/phone';
import { describeRollbacks } from './test/rollback-stories';

describeRollbacks('SQLite', memoryStore);

it('gets back a meal that was sent during a first sync, above all that the device had read', async () => {
  const server = await openServer(await memoryStore());
  const [mum, dad] = [await openPhone(server), await openPhone(server)];
  await mum.put(samplePerson(), ...Array.from({ length: 600 }, (_, n) => sampleMeal({ id: `m${n}` })));
  await mum.sync();
  await dad.trip();
  const copy = await copyStore(server.store);
  await dad.put(sampleMeal());
  await dad.trip();
  await putBack(server.store, copy);
  await syncInTurn(dad, mum);
  expect(await mum.lunch()).not.toBeNull();
});
