import { storedRecordProblem } from '@carb-diary/core/records/record-schemas';
import type { Entry } from '@carb-diary/core/sync/entry';
import { SYNC_LIMITS } from '@carb-diary/core/sync/messages';
import { randomUUID } from 'node:crypto';
import { eraseStep } from './cascade';
import { entryRefusal, isEntry } from './checks';
import { commitPlan } from './commit';
import { pushEntries } from './push';
import { HISTORY_START, ROWS_PER_COMMIT, SHARED_OWNER, type RecordStore, type Row } from './record-store';

/** One line of a backup. It says nothing of the host, so it can be restored on another. */
export interface BackupEntry {
  owner: string;
  entry: Entry;
}

/** Oldest first, so an entry that changes meanwhile comes again later and none is missed. */
export async function* entriesOf(store: RecordStore, owner: string): AsyncGenerator<Entry> {
  const limit = SYNC_LIMITS.pullRecords;
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: Row[] = await store.range(owner, { after, before: HISTORY_START, order: 'oldest', limit });
    for (const { entry } of rows) yield entry;
    after = rows[limit - 1]?.seq;
  }
}

/** Every record, tombstone and conflict of every owner. The server may be running. */
export async function* backupEntries(store: RecordStore): AsyncGenerator<BackupEntry> {
  for (const owner of await store.owners()) {
    for await (const entry of entriesOf(store, owner)) yield { owner, entry };
  }
}

export function isBackupEntry(value: unknown): value is BackupEntry {
  const { owner, entry } = (value ?? {}) as Partial<Record<keyof BackupEntry, unknown>>;
  if (typeof owner !== 'string' || !isEntry(entry)) return false;
  return entry.shared === (owner === SHARED_OWNER) && entryRefusal(entry, storedRecordProblem) === null;
}

/**
 * Replaces everything with checked entries and starts a new epoch, at which devices send all that
 * they hold again. Run it again if it is interrupted.
 */
export async function restoreEntries(
  store: RecordStore,
  backup: AsyncIterable<BackupEntry> | Iterable<BackupEntry>,
): Promise<void> {
  for (const owner of await store.owners()) await store.erase(owner);
  let batch: BackupEntry[] = [];
  async function load(): Promise<void> {
    const entries = batch.map(({ entry }) => entry);
    if (batch[0]) await pushEntries(store, batch[0].owner, entries, { fromBackup: true });
    batch = [];
  }
  for await (const line of backup) {
    if (line.owner !== batch[0]?.owner || batch.length === ROWS_PER_COMMIT) await load();
    batch.push(line);
  }
  await load();
  for (const owner of await store.owners()) while (await eraseStep(store, owner));
  await commitPlan(store, SHARED_OWNER, async (head) => ({
    change: { head: { ...head, epoch: randomUUID() }, entries: [] },
    result: null,
  }));
}
