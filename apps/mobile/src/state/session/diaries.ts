import { createQueue } from '@carb-diary/core/tasks/queue';
import { openReplica, type DeviceReplica } from '@carb-diary/replica/open-replica';
import type { SqlDriver } from '@carb-diary/replica/sql-driver';
import { deleteDatabase, openDatabase } from '@/platform/database';
import { newId } from '@/platform/ids';
import { clearOutgoingFiles } from '@/platform/save-file';
import { forgetDiary } from '@/state/diary/diary-provider';
import { releaseDiary } from './device-memory';
import { forgetCopy } from './lost-copy';

// Each server and account has a database of its own, named by its diary key.

const replicas = new Map<string, DeviceReplica>();

/** A file must be closed before it is deleted or opened again, whichever screens ask. */
const inTurn = createQueue();

async function readable(driver: SqlDriver): Promise<DeviceReplica> {
  try {
    const replica = await openReplica(driver, { newId });
    // Every screen needs these. Damage found here can be offered a way out; later it could not.
    await replica.persons();
    return replica;
  } catch (error) {
    await driver.close();
    throw error;
  }
}

async function close(diaryKey: string): Promise<void> {
  const replica = replicas.get(diaryKey);
  replicas.delete(diaryKey);
  await replica?.close();
}

/** Rejects with a `ReplicaError` when the file is at fault, and with another error when storage is. */
export function openDiary(diaryKey: string): Promise<DeviceReplica> {
  return inTurn(async () => {
    const replica = replicas.get(diaryKey) ?? (await readable(await openDatabase(diaryKey)));
    replicas.set(diaryKey, replica);
    return replica;
  });
}

/** Lets the writes under way finish. */
export function closeDiaries(): Promise<void> {
  return inTurn(async () => {
    for (const diaryKey of [...replicas.keys()]) await close(diaryKey);
  });
}

export function eraseDiary(diaryKey: string): Promise<void> {
  return inTurn(async () => {
    await close(diaryKey);
    await forgetDiary(diaryKey);
    await forgetCopy(diaryKey);
    // A phone refuses to delete a file that is missing, as it is when an erasure is resumed.
    await (await openDatabase(diaryKey)).close();
    await deleteDatabase(diaryKey);
    releaseDiary(diaryKey);
    clearOutgoingFiles();
  });
}

/** For a disabled account: what the server has leaves the device, and the rest waits for its owner. */
export async function keepOnlyUnsent(diaryKey: string): Promise<void> {
  const { outbox } = await openDiary(diaryKey);
  await forgetCopy(diaryKey);
  await outbox.keepOnlyUnsent();
  await forgetDiary(diaryKey);
  await inTurn(() => close(diaryKey));
  clearOutgoingFiles();
}
