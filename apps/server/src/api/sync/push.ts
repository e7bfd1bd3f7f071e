import { LIMITS } from '@carb-diary/core/records/limits';
import { jsonBytes } from '@carb-diary/core/records/record-size';
import {
  emptyEntry,
  entryKey,
  hasSeen,
  isDeletedPerson,
  personKey,
  personOf,
  personsOf,
  type Entry,
} from '@carb-diary/core/sync/entry';
import { mergeEntries, sameEntry, withoutPersons } from '@carb-diary/core/sync/merge';
import { SYNC_LIMITS, type Refusal } from '@carb-diary/core/sync/messages';
import { commitPlan, type Plan } from './commit';
import { bytesAfter, exceedsQuota, QUOTA_BYTES } from './quota';
import { ROWS_PER_COMMIT, type Head, type RecordStore } from './record-store';

/** By entry key. */
export type Refusals = Record<string, Refusal>;

interface PushOptions {
  /** Refuses nothing, since no device would be there to keep it. */
  fromBackup?: boolean;
  quotaBytes?: number;
}

/** What a push has to know of one owner, kept up to date as its changes are merged. */
interface Ledger {
  entries: Map<string, Entry>;
  living: Set<string>;
  deleted: Set<string>;
}

async function readLedger(store: RecordStore, owner: string, head: Head, changes: Entry[]): Promise<Ledger> {
  const living = new Set(head.persons);
  const doubtful = personsOf(changes).filter((id) => !living.has(id));
  const rows = await store.get(owner, [...new Set([...changes.map(entryKey), ...doubtful.map(personKey)])]);
  const deleted = rows.flatMap(({ entry }) => (isDeletedPerson(entry) ? entry.id : []));
  return {
    entries: new Map(rows.map(({ key, entry }) => [key, entry])),
    living,
    deleted: new Set([...deleted, ...(head.erasing?.persons ?? [])]),
  };
}

function refusalOf(change: Entry, stored: Entry, merged: Entry, { living, deleted }: Ledger): Refusal | null {
  // Refused and not just erased, so that the device keeps the meal and asks what to do with it.
  if (change.versions.some((each) => deleted.has(personOf(each) ?? '') && !hasSeen(stored, each))) {
    return { reason: 'personDeleted' };
  }
  const addsPerson = merged.kind === 'person' && !isDeletedPerson(merged) && !living.has(merged.id);
  if (addsPerson && living.size >= LIMITS.personsPerAccount) return { reason: 'personLimit' };
  const tooLarge =
    merged.versions.length > SYNC_LIMITS.versions || jsonBytes(merged) > SYNC_LIMITS.entryBytes;
  return tooLarge ? { reason: 'tooLarge' } : null;
}

function planChanges(
  head: Head,
  ledger: Ledger,
  changes: Entry[],
  { fromBackup = false, quotaBytes = QUOTA_BYTES }: PushOptions,
): Plan<Refusals> {
  const { entries, living, deleted } = ledger;
  const changed = new Map<string, Entry>();
  const refused: Refusals = {};
  let { erasing, bytes = 0 } = head;
  for (const change of changes) {
    const key = entryKey(change);
    const stored = entries.get(key) ?? emptyEntry(change);
    const merged = withoutPersons(mergeEntries(stored, change), deleted);
    if (sameEntry(merged, stored)) continue;
    const newBytes = bytesAfter(bytes, stored, merged);
    const overQuota: Refusal | null = exceedsQuota(change, bytes, newBytes, quotaBytes)
      ? { reason: 'quota' }
      : null;
    const refusal = fromBackup ? null : (refusalOf(change, stored, merged, ledger) ?? overQuota);
    if (refusal) {
      refused[key] = refusal;
      continue;
    }
    bytes = newBytes;
    entries.set(key, merged);
    changed.set(key, merged);
    if (merged.kind !== 'person' || deleted.has(merged.id)) continue;
    if (isDeletedPerson(merged)) {
      living.delete(merged.id);
      deleted.add(merged.id);
      erasing = { persons: [...(erasing?.persons ?? []), merged.id], before: head.seq + changed.size };
    } else living.add(merged.id);
  }
  const change = { head: { ...head, persons: [...living], erasing, bytes }, entries: [...changed.values()] };
  return { change: changed.size > 0 ? change : null, result: refused };
}

/** Merges valid entries into an owner's rows. A refused one holds up no other. */
export async function pushEntries(
  store: RecordStore,
  owner: string,
  changes: readonly Entry[],
  options: PushOptions = {},
): Promise<Refusals> {
  const refused: Refusals = {};
  for (let start = 0; start < changes.length; start += ROWS_PER_COMMIT) {
    const some = changes.slice(start, start + ROWS_PER_COMMIT);
    const plan = async (head: Head): Promise<Plan<Refusals>> =>
      planChanges(head, await readLedger(store, owner, head, some), some, options);
    Object.assign(refused, await commitPlan(store, owner, plan));
  }
  return refused;
}
