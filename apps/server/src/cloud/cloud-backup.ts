import { checkBackup, restoreBackup, writeBackup, type BackupSummary } from '../backup/backup';
import { connectToCloud } from './connect';
import { switchFunction } from './deploy/deploy-function';

interface Restored extends BackupSummary {
  /** A backup of what the restore replaced. */
  replacedCopy: string;
}

export function backUpCloud(environment: NodeJS.ProcessEnv, file: string): Promise<BackupSummary> {
  return writeBackup(file, connectToCloud(environment));
}

/**
 * Appwrite cannot replace everything at once, so the Function is off until the data is whole. After a
 * failure it stays off, and the same command finishes the work.
 */
export async function restoreCloud(environment: NodeJS.ProcessEnv, file: string): Promise<Restored> {
  const cloud = connectToCloud(environment);
  const backup = await checkBackup(file);
  if (backup.accounts === 0) throw new Error(`${file} holds no account. Nothing was changed.`);

  const replacedCopy = `${file}.replaced-${new Date().toISOString().replace(/\D/g, '')}`;
  await writeBackup(replacedCopy, cloud);
  await switchFunction(cloud.client, false);
  try {
    await restoreBackup(backup, cloud);
    // Those who come from a home server have no WorkOS user yet. The others are sent nothing.
    for (const account of await cloud.accounts.list()) {
      if (account.status !== 'deactivated') await cloud.identity.invite(account, 'en');
    }
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`The restore stopped (${reason}). The diary is closed until you run it again.`, {
      cause,
    });
  }
  await switchFunction(cloud.client, true);
  return { accounts: backup.accounts, records: backup.records, replacedCopy };
}
