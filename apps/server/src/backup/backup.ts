import { ACCOUNT_STATUSES, ROLES } from '@carb-diary/core/api/account';
import { displayNameField, emailField } from '@carb-diary/core/forms/account-forms';
import { ID_PATTERN } from '@carb-diary/core/records/record-schemas';
import { SERVER_BACKUP_FORMAT as FORMAT } from '@carb-diary/transfer/backup/server-backup';
import { array, number, object, string, type InferType } from 'yup';
import type { AccountStore } from '../api/account-store';
import { backupEntries, isBackupEntry, restoreEntries, type BackupEntry } from '../api/sync/record-backup';
import type { RecordStore } from '../api/sync/record-store';
import { readLines, writeLines } from './backup-file';

const VERSION = 1;

/** Either host's stores. The file says nothing of the host, so a diary can move between them. */
export interface BackupStores {
  accounts: AccountStore;
  records: RecordStore;
  /** Absent where the identity provider keeps the passwords. */
  passwords?: {
    hashOf(accountId: string): string | null;
    setHash(accountId: string, hash: string): void;
  };
}

const id = string().required().matches(ID_PATTERN);

/** The first line. Each of the others is a `BackupEntry`. */
const headerSchema = object({
  format: string().required().oneOf([FORMAT]),
  version: number().required().oneOf([VERSION]),
  createdAt: string().required(),
  serverId: id,
  accounts: array(
    object({
      id,
      authUserId: string().defined().nullable(),
      email: emailField,
      displayName: displayNameField,
      role: string().required().oneOf(ROLES),
      status: string().required().oneOf(ACCOUNT_STATUSES),
      createdAt: string().required(),
      passwordHash: string().defined().nullable(),
    }),
  ).required(),
});
type Header = InferType<typeof headerSchema>;

export interface BackupSummary {
  accounts: number;
  records: number;
}

/** A file that has been read to its end and found sound. */
export interface CheckedBackup extends BackupSummary {
  file: string;
  header: Header;
}

export async function writeBackup(
  file: string,
  { accounts, records, passwords }: BackupStores,
): Promise<BackupSummary> {
  const header: Header = {
    format: FORMAT,
    version: VERSION,
    createdAt: new Date().toISOString(),
    serverId: await accounts.serverId(),
    accounts: [],
  };
  for (const account of await accounts.list()) {
    header.accounts.push({ ...account, passwordHash: passwords?.hashOf(account.id) ?? null });
  }
  const summary = { accounts: header.accounts.length, records: 0 };
  async function* lines(): AsyncGenerator<Header | BackupEntry> {
    yield header;
    for await (const entry of backupEntries(records)) {
      summary.records += 1;
      yield entry;
    }
  }
  await writeLines(file, lines());
  return summary;
}

class UnusableBackup extends Error {}

function readHeader(line: unknown): Header {
  const { format, version = 0 } = (line ?? {}) as Partial<Header>;
  if (format !== FORMAT) throw new UnusableBackup('is not a backup of a Carb Diary server');
  if (version > VERSION) throw new UnusableBackup('was written by a newer Carb Diary');
  return headerSchema.validateSync(line, { strict: true });
}

export async function checkBackup(file: string): Promise<CheckedBackup> {
  let header: Header | undefined;
  let records = 0;
  try {
    for await (const line of readLines(file)) {
      if (!header) header = readHeader(line);
      else if (isBackupEntry(line)) records += 1;
      else throw new UnusableBackup(`has a record that this version cannot take, on line ${records + 2}`);
    }
    if (!header) throw new UnusableBackup('is empty');
    return { file, header, accounts: header.accounts.length, records };
  } catch (error) {
    if (error instanceof Error && 'syscall' in error) throw error;
    // Other messages may quote what the file holds.
    const fault =
      error instanceof UnusableBackup ? error.message : 'is damaged, or is not a backup of a server';
    throw new Error(`${file} ${fault}. Nothing was changed.`);
  }
}

/** The lines after the first. */
export async function* entriesIn({ file }: CheckedBackup): AsyncGenerator<BackupEntry> {
  const lines = readLines(file);
  await lines.next();
  yield* lines as AsyncIterable<BackupEntry>;
}

/** Replaces all that the stores hold and starts a new epoch, so devices send their changes again. */
export async function restoreBackup(backup: CheckedBackup, stores: BackupStores): Promise<void> {
  const { header } = backup;
  await stores.accounts.replaceAll(
    header.serverId,
    header.accounts.map(({ passwordHash, ...account }) => account),
  );
  for (const { id, passwordHash } of header.accounts)
    if (passwordHash) stores.passwords?.setHash(id, passwordHash);
  await restoreEntries(stores.records, entriesIn(backup));
}
