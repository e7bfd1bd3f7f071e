import type { Meal } from '@carb-diary/core/records/meal';
import type { DiaryRecord, RecordKind } from '@carb-diary/core/records/record';
import { currentRecord, entryKey, hasSeen, possibleNames, type EntryName } from '@carb-diary/core/sync/entry';
import type { Refusal } from '@carb-diary/core/sync/messages';
import { IN_LIST, type Database } from './database';
import { strandMeals } from './erase-person';
import { startAfresh } from './exchange';
import { applyWrites, type Author } from './local-writes';
import { parseBodies } from './record-body';
import { selectSlots, Slots, UNSENT_RECORDS } from './slots';

export interface UnsentCount {
  /** Saved or edited meals that only this device has, stranded ones included. */
  meals: number;
  /** Persons, foods, plans and deletions. Drafts are never counted. */
  others: number;
}

export interface RefusedChange extends EntryName {
  /** Null for a deletion. */
  record: DiaryRecord | null;
  refusal: Refusal;
}

/** What the server does not have yet. It changes under the topic `sync`. */
export interface Outbox {
  /** The records to mark as pending, refused ones included. After an import they are many: name those on screen. */
  pendingIds(kind: RecordKind, among?: readonly string[]): Promise<string[]>;
  count(): Promise<UnsentCount>;
  /** For an export before signing out: unsent persons, foods and meals, stranded ones included. */
  records(): Promise<DiaryRecord[]>;
  refused(): Promise<RefusedChange[]>;
  /** Queues a refused change again. Editing its record does so too. Those that the quota or an older server held back go with it. */
  retry(change: EntryName): Promise<void>;
  /** Goes back to the server's version. A person that it never had leaves their meals stranded. */
  discard(change: EntryName): Promise<void>;
  /** For a disabled account: erases all that the server has. A later sync fetches it again. */
  keepOnlyUnsent(): Promise<void>;
}

export function openOutbox(database: Database, author: Author): Outbox {
  return {
    pendingIds: (kind, among) =>
      database.read(async (sql) => {
        const keys = among?.flatMap((id) => possibleNames(kind, id)).map(entryKey);
        const [where, value] = keys ? [`key ${IN_LIST}`, JSON.stringify(keys)] : ['kind = ?', kind];
        const rows = await sql.all<{ id: string }>(`SELECT id FROM outbox WHERE ${where}`, [value]);
        return rows.map(({ id }) => id);
      }),

    count: () =>
      database.read(async (sql) => {
        const [count] = await sql.all<UnsentCount>(
          `SELECT count(day) + (SELECT count(*) FROM stranded_meals) AS meals, count(*) - count(day) AS others
           FROM ${UNSENT_RECORDS} WHERE o.kind != 'draft'`,
        );
        return count ?? { meals: 0, others: 0 };
      }),

    records: () =>
      database.read(async (sql) => {
        const slots = await selectSlots(sql, `${UNSENT_RECORDS} WHERE o.kind != 'draft' ORDER BY turn`);
        // This device's version may be the loser of a conflict, and is then the one to save.
        const own = slots.flatMap(({ entry, unsent }) => {
          const version = entry.versions.find((each) => unsent && !hasSeen(unsent.base, each));
          return version?.record ?? currentRecord(entry) ?? [];
        });
        return [...own, ...parseBodies<Meal>(await sql.all('SELECT body FROM stranded_meals'))];
      }),

    refused: () =>
      database.read(async (sql) => {
        const slots = await selectSlots(sql, `${UNSENT_RECORDS} WHERE refusal IS NOT NULL ORDER BY turn`);
        return slots.flatMap(({ entry, unsent }) => {
          const { kind, id, shared } = entry;
          // The person's deletion is on its way, and strands the meal when it arrives.
          if (!unsent?.refusal || unsent.refusal.reason === 'personDeleted') return [];
          return { kind, id, shared, record: currentRecord(entry), refusal: unsent.refusal };
        });
      }),

    retry: (change) =>
      database.transact(async ({ sql, topics }) => {
        await sql.run(
          `UPDATE outbox SET refusal = NULL WHERE key = ? OR json_extract(refusal, '$.reason') IN ('quota', 'serverTooOld')`,
          [entryKey(change)],
        );
        topics.add('sync');
      }),

    discard: (change) =>
      database.transact(async (tx) => {
        const slots = new Slots(tx);
        await slots.load([entryKey(change)]);
        const { entry, unsent } = slots.get(change);
        if (!unsent?.refusal) return;
        const record = currentRecord(entry);
        const { reason } = unsent.refusal;
        const hadNoRoom =
          reason === 'personLimit' || (reason === 'quota' && unsent.base.versions.length === 0);
        if (record?.kind === 'person' && hadNoRoom) {
          await strandMeals(tx, record.id, record.name);
          return applyWrites(tx, [{ remove: record }], author);
        }
        slots.set({ entry: unsent.base, unsent: null });
        await slots.save();
      }),

    keepOnlyUnsent: () =>
      database.transact(async (tx) => {
        await tx.sql.run('DELETE FROM records WHERE key NOT IN (SELECT key FROM outbox)');
        await tx.sql.run(`DELETE FROM state WHERE name LIKE 'local:%'`);
        await startAfresh(tx, author);
      }),
  };
}
