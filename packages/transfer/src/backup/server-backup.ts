import { Gunzip, strFromU8 } from 'fflate';

/** The `format` in the first line of a server's backup, which holds every account and which no app imports. */
export const SERVER_BACKUP_FORMAT = 'carb-diary-server-backup';

const OPENING = `{"format":"${SERVER_BACKUP_FORMAT}"`;
/** Enough of a gzip file to give its first characters, and too little to unpack to much. */
const PACKED_START = 2000;

function unpackedStart(bytes: Uint8Array): Uint8Array {
  let start: Uint8Array | undefined;
  try {
    new Gunzip((chunk) => (start ??= chunk)).push(bytes.subarray(0, PACKED_START));
  } catch {
    // It is not gzip: a browser may have unpacked it while downloading.
  }
  return start ?? bytes;
}

export function isServerBackup(bytes: Uint8Array): boolean {
  return strFromU8(unpackedStart(bytes).subarray(0, OPENING.length), true) === OPENING;
}
