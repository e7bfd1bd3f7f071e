import { entryKey, type Entry } from '@carb-diary/core/sync/entry';
import { Refusal } from '../refusal';
import { markCommit } from './history';
import type { Head, RecordStore } from './record-store';

/** Each lost attempt is another request's success, so only a crowd on one account runs out. */
const ATTEMPTS = 25;

export interface Plan<Result> {
  /** Null when there is nothing to write. The commit numbers the entries and the head. */
  change: { head: Head; entries: Entry[] } | null;
  result: Result;
}

export async function readHead(store: RecordStore, owner: string): Promise<Head> {
  return (await store.head(owner)) ?? { seq: 0, persons: [], erasing: null };
}

/** Reads, plans and commits, and starts again whenever another commit came in between. */
export async function commitPlan<Result>(
  store: RecordStore,
  owner: string,
  plan: (head: Head) => Promise<Plan<Result>>,
): Promise<Result> {
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    const head = await readHead(store, owner);
    const { change, result } = await plan(head);
    if (!change) return result;
    const rows = change.entries.map((entry, index) => ({
      key: entryKey(entry),
      seq: head.seq + index + 1,
      entry,
    }));
    const seq = head.seq + Math.max(1, rows.length);
    const { marks, archived } = markCommit(head);
    if (await store.commit(owner, head.seq, { ...change.head, seq, marks }, [...rows, ...archived]))
      return result;
  }
  throw new Refusal('service-unavailable');
}
