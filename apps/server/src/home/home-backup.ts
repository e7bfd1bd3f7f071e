import { join, resolve } from 'node:path';
import {
  checkBackup,
  restoreBackup,
  writeBackup,
  type BackupStores,
  type BackupSummary,
} from '../backup/backup';
import { Credentials } from './auth/credentials';
import { secretPath } from './auth/session-secret';
import { databasePath, openHomeDatabase, withExistingDatabase, type HomeDatabase } from './database';
import { sqliteAccountStore } from './sqlite-account-store';
import { sqliteRecordStore } from './sqlite-record-store';

function storesOf(database: HomeDatabase): BackupStores {
  return {
    accounts: sqliteAccountStore(database),
    records: sqliteRecordStore(database),
    passwords: new Credentials(database),
  };
}

/** Writes the data as it stood at one instant. A running server is not held up. */
export async function backUpHome(dataFolder: string, file: string): Promise<BackupSummary> {
  if (resolve(file).startsWith(resolve(databasePath(dataFolder)))) {
    throw new Error(`${file} is the name of the database itself. Choose another.`);
  }
  if (resolve(file) === resolve(secretPath(dataFolder))) {
    throw new Error(`${file} is the name of the server's secret. Choose another.`);
  }
  return withExistingDatabase(dataFolder, (database) => {
    const stores = storesOf(database);
    database.exec('BEGIN');
    return writeBackup(file, stores);
  });
}

interface Restored extends BackupSummary {
  /** A backup of what the restore replaced, unless there was nothing. */
  replacedCopy: string | null;
}

/** All or nothing. A running server reads the old data, and refuses writes, until the new is whole. */
export async function restoreHome(dataFolder: string, file: string): Promise<Restored> {
  const backup = await checkBackup(file);
  const database = openHomeDatabase(dataFolder);
  try {
    const stores = storesOf(database);
    database.exec('BEGIN IMMEDIATE');
    let replacedCopy: string | null = null;
    if ((await stores.accounts.list()).length > 0) {
      if (backup.accounts === 0) throw new Error(`${file} holds no account. Nothing was changed.`);
      replacedCopy = join(dataFolder, `before-restore-${new Date().toISOString().replace(/\D/g, '')}.backup`);
      await writeBackup(replacedCopy, stores);
    }
    await restoreBackup(backup, stores);
    database.exec('COMMIT');
    return { accounts: backup.accounts, records: backup.records, replacedCopy };
  } finally {
    // Closing rolls back what was not committed.
    database.close();
  }
}
