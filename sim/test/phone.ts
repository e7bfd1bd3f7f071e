import { directItem } from '@carb-diary/core/counting/items';
import { openReplica } from '@carb-diary/replica/open-replica';
import { roundTrip } from '@carb-diary/replica/round-trip';
import { nodeDriver } from '@carb-diary/replica/test/node-driver';
import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

/** A real replica that talks to the simulation's server only when a story says so. */
export async function openPhone(server, account = 'family', now = () => new Date()) {
  const database = new Sqlite(':memory:');
  const replica = await openReplica(nodeDriver(database), { newId: randomUUID, now });
  const transport = (request) => server.handle(account, request);
  const trip = (send = transport) => roundTrip(replica.exchange, account, send);
  return {
    ...replica,
    database,
    trip,
    tripLosingReply: () =>
      trip((request) => transport(request).then(() => Promise.reject(new Error('Lost')))),
    async sync() {
      while ((await trip()).more || (await replica.exchange.waiting()) !== 'nothing');
    },
    put: (...records) => replica.write(records.map((put) => ({ put }))),
    lunch: () => replica.get('meal', 'lunch'),
    totals: async () =>
      (await replica.page('meal', null, 1000)).map(({ totalCarbs }) => totalCarbs).sort((a, b) => a - b),
    choices: async () =>
      (await replica.conflicts.list()).flatMap(({ choices }) =>
        choices.map(({ record }) => record?.totalCarbs ?? null),
      ),
  };
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

export const withCarbs = (meal, grams) => ({ ...meal, items: [directItem('i', grams)], totalCarbs: grams });
