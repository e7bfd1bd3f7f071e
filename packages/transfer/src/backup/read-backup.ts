import { LIMITS } from '@carb-diary/core/records/limits';
import { eachInSlices, type OnProgress } from '@carb-diary/core/tasks/slices';
import { checkFileSize } from '@carb-diary/foods/sheets/read-sheets';
import { SheetError } from '@carb-diary/foods/sheets/sheet';
import { DecodeUTF8, Gunzip } from 'fflate';
import { ImportError } from '../import/problems';
import { BACKUP_APP, BACKUP_VERSION, CLOSING, OPENING_END } from './backup-format';

const PLAIN_PIECE = 64_000;
const PACKED_PIECE = 8_000;
const TOO_MANY = { code: 'tooManyRows', limit: LIMITS.importRows } as const;

function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

export function looksLikeBackup(bytes: Uint8Array): boolean {
  return isGzip(bytes) || /^(\xef\xbb\xbf)?\s*\{/.test(String.fromCharCode(...bytes.subarray(0, 64)));
}

function parse(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new ImportError('damagedBackup');
  }
}

function recordsOf(envelope: unknown): unknown[] {
  const { app, version, records } = (envelope ?? {}) as Record<string, unknown>;
  if (app !== BACKUP_APP) throw new ImportError('unknownFormat');
  if (typeof version === 'number' && version > BACKUP_VERSION) throw new ImportError('newerBackup');
  if (version !== BACKUP_VERSION || !Array.isArray(records)) throw new ImportError('damagedBackup');
  return records;
}

/** Takes each record off the text as its line arrives. What is left at the end is the envelope. */
class BackupParser {
  private readonly records: unknown[] = [];
  private readonly rest: string[] = [];
  private openLine: string[] = [];
  private oneRecordALine = false;

  push(text: string): void {
    text.split('\n').forEach((part, index) => {
      if (index > 0) this.endLine();
      this.openLine.push(part);
    });
  }

  finish(): unknown[] {
    this.endLine();
    const records = this.records.concat(recordsOf(parse(this.rest.join('\n'))));
    if (records.length > LIMITS.importRows) throw new SheetError(TOO_MANY);
    return records;
  }

  private endLine(): void {
    const line = this.openLine.join('').trim();
    this.openLine = [];
    if (line === '') return;
    if (this.oneRecordALine && /^\{.*\},?$/s.test(line)) {
      this.records.push(parse(line.endsWith(',') ? line.slice(0, -1) : line));
      if (this.records.length > LIMITS.importRows) throw new SheetError(TOO_MANY);
      return;
    }
    // A backup that an editor laid out anew never gets here, and is parsed whole.
    this.oneRecordALine = this.rest.length === 0 && line.endsWith(OPENING_END);
    if (this.oneRecordALine) recordsOf(parse(line + CLOSING));
    this.rest.push(line);
  }
}

/** A backup's records, not yet checked one by one. */
export async function readBackup(bytes: Uint8Array, onProgress?: OnProgress): Promise<unknown[]> {
  checkFileSize(bytes.length);
  const parser = new BackupParser();
  const decoder = new DecodeUTF8((text) => parser.push(text));
  let unpacked = 0;
  const gunzip = new Gunzip((chunk, isLast) => {
    unpacked += chunk.length;
    if (unpacked > LIMITS.importUnpackedBytes) throw new ImportError('hugeBackup');
    decoder.push(chunk, isLast);
  });
  const [stream, size] = isGzip(bytes) ? [gunzip, PACKED_PIECE] : [decoder, PLAIN_PIECE];
  const starts = Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) => index * size);
  const pushPiece = (start: number): void =>
    stream.push(bytes.subarray(start, start + size), start + size >= bytes.length);
  try {
    await eachInSlices(starts, pushPiece, onProgress);
  } catch (error) {
    throw error instanceof ImportError || error instanceof SheetError
      ? error
      : new ImportError('damagedBackup');
  }
  return parser.finish();
}
