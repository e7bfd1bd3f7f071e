import type { DiaryRecord } from '@carb-diary/core/records/record';
import { currentRecord, entryKey, isDeletedPerson, type Entry } from '@carb-diary/core/sync/entry';
import { mergeEntries } from '@carb-diary/core/sync/merge';
import { backupOfRecords } from '@carb-diary/transfer/backup/write-backup';
import { matchKey } from '@carb-diary/transfer/import/match-key';
import { writeFile } from 'node:fs/promises';
import { checkBackup, entriesIn, type CheckedBackup } from './backup';

export interface Extraction {
  backupFile: string;
  email: string;
  /** Only this person's meals, so that the import brings back nothing else that was deleted since. */
  personName?: string;
  file: string;
}

export interface Extracted {
  /** More than one when the diary is too large to import in one piece. */
  files: string[];
  /** ISO instant. */
  backedUpAt: string;
  persons: number;
  meals: number;
}

/** An account's records as its devices would show them. */
async function recordsIn(backup: CheckedBackup, accountId: string): Promise<DiaryRecord[]> {
  const byKey = new Map<string, Entry>();
  for await (const { owner, entry } of entriesIn(backup)) {
    if (owner !== accountId) continue;
    // A record that changed while a cloud backup was being read is in the file twice.
    const earlier = byKey.get(entryKey(entry));
    byKey.set(entryKey(entry), earlier ? mergeEntries(earlier, entry) : entry);
  }
  const entries = [...byKey.values()];
  // A deleted person's meals are erased in steps, and the backup may have come between two of them.
  const deleted = new Set(entries.filter(isDeletedPerson).map(({ id }) => id));
  return entries
    .flatMap((entry) => currentRecord(entry) ?? [])
    .filter((record) => !('personId' in record && deleted.has(record.personId)));
}

function recordsOfPerson(records: DiaryRecord[], name: string): DiaryRecord[] {
  const persons = records.filter((record) => record.kind === 'person');
  const ids = persons.filter((person) => matchKey(person.name) === matchKey(name)).map(({ id }) => id);
  if (ids.length === 0) {
    const names = persons.map((person) => JSON.stringify(person.name)).join(', ') || 'nobody';
    throw new Error(`In this backup the account has no person named ${name}. It has ${names}.`);
  }
  return records.filter(
    (record) =>
      record.kind !== 'food' && ids.includes(record.kind === 'person' ? record.id : record.personId),
  );
}

/** Writes one account's diary, from either host's backup, as a backup that the app imports. */
export async function extractDiary({ backupFile, email, personName, file }: Extraction): Promise<Extracted> {
  const backup = await checkBackup(backupFile);
  const { accounts, createdAt } = backup.header;
  const account = accounts.find((each) => each.email === email.trim().toLowerCase());
  if (!account) {
    const emails = accounts.map((each) => each.email).join(', ') || 'none';
    throw new Error(`No account in this backup has the address ${email}. It has ${emails}.`);
  }
  const whole = await recordsIn(backup, account.id);
  const records = personName === undefined ? whole : recordsOfPerson(whole, personName);
  if (records.length === 0) throw new Error(`In this backup the diary of ${account.email} is empty.`);

  const parts = await backupOfRecords(records, new Date(createdAt));
  const files: string[] = [];
  for (const [index, { chunks }] of parts.entries()) {
    const name = index === 0 ? file : `${file}.${index + 1}`;
    // It never replaces a file: a slip in the order of the arguments would cost the backup itself.
    await writeFile(name, chunks, { flag: 'wx', mode: 0o600, flush: true }).catch(
      (error: NodeJS.ErrnoException) => {
        throw error.code === 'EEXIST' ? new Error(`${name} exists already. Choose another name.`) : error;
      },
    );
    files.push(name);
  }
  const count = (kind: DiaryRecord['kind']): number =>
    records.filter((record) => record.kind === kind).length;
  return { files, backedUpAt: createdAt, persons: count('person'), meals: count('meal') };
}
