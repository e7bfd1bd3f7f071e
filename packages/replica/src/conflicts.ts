import type { DiaryRecord } from '@carb-diary/core/records/record';
import { entryKey, versionId, type EntryName } from '@carb-diary/core/sync/entry';
import { distinctVersions } from '@carb-diary/core/sync/merge';
import type { Database } from './database';
import { personKeysNeeded, takePen, writeVersion, type Author } from './local-writes';
import { moveOut } from './settle-unasked';
import { ALL_RECORDS, selectSlots, Slots } from './slots';

export interface ConflictChoice {
  /** Null for a deletion. */
  record: DiaryRecord | null;
  updatedAt: string;
  /** Written on this device. */
  mine: boolean;
}

export interface Conflict extends EntryName {
  /** The first won, and is what the diary shows. */
  choices: ConflictChoice[];
  /** What settling replaces. A version that arrives after this was read is offered in its turn. */
  versionIds: string[];
}

/** Records that two devices changed at once. They change under the topic `sync`. */
export interface Conflicts {
  /** Only whoever may change shared foods is asked about them. Everyone else sees the winner. */
  list(asked?: { mayShare: boolean }): Promise<Conflict[]>;
  /** Keeps one choice and drops the others, on every device. */
  settle(conflict: Conflict, keep: ConflictChoice): Promise<void>;
  /** Makes each version of a meal a meal of its own, on every device. */
  keepAll(conflict: Conflict): Promise<void>;
}

export function openConflicts(database: Database, author: Author): Conflicts {
  return {
    list: ({ mayShare } = { mayShare: true }) =>
      database.read(async (sql) =>
        (
          await selectSlots(sql, `${ALL_RECORDS} WHERE conflicted = 1 AND shared <= ? ORDER BY key`, [
            Number(mayShare),
          ])
        ).map(({ entry }) => ({
          kind: entry.kind,
          id: entry.id,
          shared: entry.shared,
          versionIds: entry.versions.map(versionId),
          choices: distinctVersions(entry).map(({ record, updatedAt, writer }) => ({
            record,
            updatedAt,
            mine: writer === author.writer,
          })),
        })),
      ),

    settle: (conflict, { record }) =>
      database.transact(async (tx) => {
        const slots = new Slots(tx);
        await slots.load([entryKey(conflict), ...personKeysNeeded(record)]);
        const { versions } = slots.get(conflict).entry;
        const replaced = versions.filter((version) => conflict.versionIds.includes(versionId(version)));
        writeVersion(slots, conflict, record, replaced, await takePen(tx, author));
        await slots.save();
      }),

    keepAll: (conflict) =>
      database.transact(async (tx) => {
        const slots = new Slots(tx);
        await slots.load([entryKey(conflict)]);
        const { entry } = slots.get(conflict);
        const offered = distinctVersions(entry).filter((each) =>
          conflict.versionIds.includes(versionId(each)),
        );
        const staying = offered.filter(({ record }) => record?.kind === 'meal').at(-1);
        if (!staying) return;
        const pen = await takePen(tx, author);
        for (const version of offered) if (version !== staying) await moveOut(slots, conflict, version, pen);
        await slots.save();
      }),
  };
}
