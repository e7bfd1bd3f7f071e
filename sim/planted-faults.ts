import type { Entry } from '@carb-diary/core/sync/entry';
import type { SyncRequest } from '@carb-diary/core/sync/messages';
import type { SqlDriver } from '@carb-diary/replica/sql-driver';
import type { RecordStore } from '@carb-diary/server/api/sync/record-store';
import type { SimServer } from './server';

/** A mistake put in on purpose, to show that the simulation finds its kind. Each part wraps the real one. */
export interface PlantedFault {
  driver?: (driver: SqlDriver) => SqlDriver;
  store?: (store: RecordStore) => RecordStore;
  handle?: (handle: SimServer['handle']) => SimServer['handle'];
}

function underNewId(entry: Entry): Entry {
  const id = `${entry.id}-again`;
  const versions = entry.versions.map((each) => ({ ...each, record: each.record && { ...each.record, id } }));
  return { ...entry, id, versions };
}

export const PLANTED_FAULTS: Record<string, PlantedFault> = {
  /** A reply empties the outbox, with what was saved while it was on its way. */
  outbox: {
    driver: (driver) => ({
      ...driver,
      run: (sql, values) =>
        sql.startsWith('DELETE FROM outbox') ? driver.run('DELETE FROM outbox') : driver.run(sql, values),
    }),
  },

  /** The server takes the meals of a repeated request for new ones. */
  repeats: {
    handle(handle) {
      const handled = new WeakSet<object>();
      return (session, request) => {
        const body = request.body as SyncRequest;
        const changes = body.changes.map((each) =>
          handled.has(request) && each.kind === 'meal' ? underNewId(each) : each,
        );
        handled.add(request);
        return handle(session, { ...request, body: { ...body, changes } });
      };
    },
  },

  /** The store looks a member's rows up in another account. */
  owners: {
    store: (store) => ({
      ...store,
      get: (owner, keys) => store.get(owner === 'neighbour' ? 'family' : owner, keys),
    }),
  },

  /** The store keeps no marks, so only a device that is ahead of it notices a rollback. */
  history: {
    store: (store) => ({
      ...store,
      commit: (owner, fromSeq, { marks, ...head }, rows) => store.commit(owner, fromSeq, head, rows),
    }),
  },
};
