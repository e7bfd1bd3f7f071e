import { jsonBytes } from '@carb-diary/core/records/record-size';
import { emptyEntry, type Entry } from '@carb-diary/core/sync/entry';
import { sameEntry } from '@carb-diary/core/sync/merge';
import { number, object } from 'yup';

const MEGABYTE = 1_000_000;

/** What each account may store, and the shared foods too. */
export const QUOTA_BYTES = 4000 * MEGABYTE;

/**
 * A deletion nearly always frees space. One of a record that the server never had, or that meets an
 * edit, takes a little: it may go this far past the quota, which still bounds a flood of them.
 */
const DELETION_ALLOWANCE = 1.1;

const environmentSchema = object({
  CARB_DIARY_QUOTA_MB: number().typeError('${path} must be a number of megabytes').integer().min(1),
});

export function quotaFrom(environment: NodeJS.ProcessEnv): number {
  const { CARB_DIARY_QUOTA_MB: megabytes } = environmentSchema.validateSync(
    { ...environment },
    { stripUnknown: true },
  );
  return megabytes === undefined ? QUOTA_BYTES : megabytes * MEGABYTE;
}

/** What an owner stores once one entry has replaced another. An empty one stands for no row. */
export function bytesAfter(bytes: number, stored: Entry, next: Entry): number {
  const freed = sameEntry(stored, emptyEntry(stored)) ? 0 : jsonBytes(stored);
  // Rows from before the count began were never added to it.
  return Math.max(0, bytes - freed) + jsonBytes(next);
}

/** Whether a change that takes its owner from one size to another must be refused. */
export function exceedsQuota(change: Entry, before: number, after: number, quotaBytes: number): boolean {
  const isDeletion = change.versions.some(({ record }) => record === null);
  return after > before && after > quotaBytes * (isDeletion ? DELETION_ALLOWANCE : 1);
}
