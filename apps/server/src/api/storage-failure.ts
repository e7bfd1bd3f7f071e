function hasCode(error: unknown, pattern: RegExp): boolean {
  if (!(error instanceof Error)) return false;
  return ('code' in error && pattern.test(String(error.code))) || hasCode(error.cause, pattern);
}

/** Another process, such as a restore, is writing to SQLite. */
export function isBusy(error: unknown): boolean {
  return hasCode(error, /^SQLITE_BUSY/);
}

/** SQLite reports a full disk as SHMSIZE when its log's index cannot grow. */
export function isDiskFull(error: unknown): boolean {
  return hasCode(error, /^(SQLITE_FULL|SQLITE_IOERR_SHMSIZE|ENOSPC|EDQUOT)$/);
}
