import { SYNC_LIMITS } from '@carb-diary/core/sync/messages';
import {
  ROWS_PER_COMMIT,
  type Head,
  type RecordStore,
  type Row,
} from '@carb-diary/server/api/sync/record-store';

/** A store exactly as it stood, numbers and epoch included, as a snapshot of its disk would hold it. */
export type StoreCopy = { owner: string; head: Head; rows: Row<unknown>[] }[];

export async function copyStore(store: RecordStore): Promise<StoreCopy> {
  const copy: StoreCopy = [];
  for (const owner of await store.owners()) {
    const head = await store.head(owner);
    if (!head) continue;
    const rows: Row<unknown>[] = [];
    const range = {
      before: Number.MAX_SAFE_INTEGER,
      order: 'oldest',
      limit: SYNC_LIMITS.pullRecords,
    } as const;
    for (let after: number | undefined = 0; after !== undefined;) {
      const page: Row<unknown>[] = await store.range(owner, { ...range, after });
      rows.push(...page);
      after = page[range.limit - 1]?.seq;
    }
    copy.push({ owner, head, rows });
  }
  return copy;
}

/** Rolls a store back behind the server's back: unlike a restore, it starts no new epoch. */
export async function putBack(store: RecordStore, copy: StoreCopy): Promise<void> {
  for (const owner of await store.owners()) await store.erase(owner);
  for (const { owner, head, rows } of copy) {
    // Each commit must name a new number, so those that carry the rows count up to the copy's own.
    const commits = Math.max(1, Math.ceil(rows.length / ROWS_PER_COMMIT));
    for (let index = 0; index < commits; index += 1) {
      const seq = index === commits - 1 ? head.seq : index + 1;
      const some = rows.slice(index * ROWS_PER_COMMIT, (index + 1) * ROWS_PER_COMMIT);
      await store.commit(owner, index, { ...head, seq }, some);
    }
  }
}
