import { LIMITS } from '@carb-diary/core/records/limits';
import { eachInSlices, type OnProgress } from '@carb-diary/core/tasks/slices';
import { checkFileSize } from '@carb-diary/foods/sheets/read-sheets';
import { SheetError } from '@carb-diary/foods/sheets/sheet';
import { DecodeUTF8, Gunzip } from 'fflate';
import { ImportError } from '../import/problems';
import { BACKUP_APP, BACKUP_VERSION, CLOSING, OPENING_END } from './backup-format';
import { densityGuard } from './density-guard';

const PLAIN_PIECE = 64_000;
const PACKED_PIECE = 4_000;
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

/** `row` is the record's place in the file, from 1. The value has not been checked. */
type OnRecord = (value: unknown, row: number) => void;

/** Takes each record off the text as its line arrives. What is left at the end is the envelope. */
class BackupParser {
  private readonly rest: string[] = [];
  private openLine: string[] = [];
  private oneRecordALine = false;
  private records = 0;
  /** The characters in `rest` and `openLine`, which have to be parsed in one piece. */
  private held = 0;

  constructor(private readonly onRecord: OnRecord) {}

  push(text: string): void {
    text.split('\n').forEach((part, index) => {
      if (index > 0) this.endLine();
      this.openLine.push(part);
      if ((this.held += part.length) > LIMITS.importBytes) throw new ImportError('hugeLayout');
    });
  }

  finish(): number | null {
    this.endLine();
    const envelope = parse(this.rest.join('\n'));
    for (const record of recordsOf(envelope)) this.take(record);
    const { part } = envelope as Record<string, unknown>;
    return typeof part === 'number' ? part : null;
  }

  private take(record: unknown): void {
    if (++this.records > LIMITS.importRows) throw new SheetError(TOO_MANY);
    this.onRecord(record, this.records);
  }

  private endLine(): void {
    const whole = this.openLine.join('');
    const line = whole.trim();
    this.openLine = [];
    if (line === '') return;
    if (this.oneRecordALine && /^\{.*\},?$/s.test(line)) {
      this.held -= whole.length;
      return this.take(parse(line.endsWith(',') ? line.slice(0, -1) : line));
    }
    // A backup that an editor laid out anew never gets here, and is parsed whole.
    this.oneRecordALine = this.rest.length === 0 && line.endsWith(OPENING_END);
    if (this.oneRecordALine) recordsOf(parse(line + CLOSING));
    this.rest.push(line);
  }
}

/** Hands over each record as it is read. Returns the file's number, if its backup has several files. */
export async function readBackup(
  bytes: Uint8Array,
  onRecord: OnRecord,
  onProgress?: OnProgress,
): Promise<number | null> {
  checkFileSize(bytes.length);
  const parser = new BackupParser(onRecord);
  const decoder = new DecodeUTF8((text) => parser.push(text));
  const checkDensity = densityGuard();
  let unpacked = 0;
  const takePlain = (chunk: Uint8Array, isLast: boolean): void => {
    if ((unpacked += chunk.length) > LIMITS.importUnpackedBytes) throw new ImportError('hugeBackup');
    checkDensity(chunk);
    decoder.push(chunk, isLast);
  };
  const [stream, size] = isGzip(bytes)
    ? [new Gunzip(takePlain), PACKED_PIECE]
    : [{ push: takePlain }, PLAIN_PIECE];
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
