import { LIMITS } from '@carb-diary/core/records/limits';
import { RECORD_KINDS, type DiaryRecord } from '@carb-diary/core/records/record';
import { eachInSlices, inBatches, stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import { Gzip, strToU8 } from 'fflate';
import { byteLength, type ExportedFile } from '../exported-file';
import { pagesOf, type RecordStore } from '../record-store';
import { BACKUP_APP, BACKUP_VERSION, CLOSING, OPENING_END } from './backup-format';

const BATCH = 100;

/** A larger backup is compressed. Ten years of a family would otherwise be too large to import. */
const PLAIN_BYTES = 10_000_000;

/** What one file may hold, so that an import accepts it. */
export type FileLimits = Record<'importBytes' | 'importUnpackedBytes' | 'importRows', number>;

/** Room for the closing line, and for what the compressor has not handed over yet. */
const SPARE_SHARE = 0.02;

/** One file of a backup. */
class FileWriter {
  private chunks: Uint8Array[] = [];
  private gzip: Gzip | null = null;
  private plainBytes = 0;
  private records = 0;
  private meals = 0;

  constructor(now: Date) {
    const envelope = JSON.stringify({ app: BACKUP_APP, version: BACKUP_VERSION, exportedAt: now });
    this.append(strToU8(`${envelope.slice(0, -1)},${OPENING_END}`));
  }

  /** False, with nothing added, when the records would take the file past its limits. */
  async add(records: readonly DiaryRecord[], limits: FileLimits | null): Promise<boolean> {
    const lines = records.map((record, at) => `${this.records + at ? ',' : ''}\n${JSON.stringify(record)}`);
    const bytes = strToU8(lines.join(''));
    const isFull =
      limits !== null &&
      (this.records + records.length > limits.importRows ||
        this.plainBytes + bytes.length > limits.importUnpackedBytes * (1 - SPARE_SHARE) ||
        byteLength(this.chunks) + bytes.length > limits.importBytes * (1 - SPARE_SHARE));
    if (isFull) return false;
    this.append(bytes);
    this.records += records.length;
    this.meals += records.filter((record) => record.kind === 'meal').length;
    if (!this.gzip && this.plainBytes > PLAIN_BYTES) await this.startCompressing();
    return true;
  }

  /** `part` numbers the files of a backup that has several. */
  finish(part: number | null): ExportedFile {
    this.append(strToU8(`\n${part ? `],"part":${part}}` : CLOSING}\n`), true);
    const file = { chunks: this.chunks, meals: this.meals, importable: true };
    return this.gzip
      ? { ...file, extension: 'json.gz', mimeType: 'application/gzip' }
      : { ...file, extension: 'json', mimeType: 'application/json' };
  }

  private append(bytes: Uint8Array, isLast = false): void {
    this.plainBytes += bytes.length;
    if (this.gzip) this.gzip.push(bytes, isLast);
    else this.chunks.push(bytes);
  }

  private async startCompressing(): Promise<void> {
    const plain = this.chunks;
    this.chunks = [];
    const gzip = new Gzip({ level: 1 }, (chunk) => this.chunks.push(chunk));
    await eachInSlices(plain, (chunk) => gzip.push(chunk));
    this.gzip = gzip;
  }
}

/** Starts another file when one is full. Each repeats the persons, so they can be imported in any order. */
class BackupWriter {
  private readonly done: ExportedFile[] = [];
  private readonly persons: DiaryRecord[] = [];
  private file: FileWriter;
  meals = 0;

  constructor(
    private readonly now: Date,
    private readonly limits: FileLimits = LIMITS,
  ) {
    this.file = new FileWriter(now);
  }

  async add(records: readonly DiaryRecord[]): Promise<void> {
    if (!(await this.file.add(records, this.limits))) {
      this.done.push(this.file.finish(this.done.length + 1));
      this.file = new FileWriter(this.now);
      await this.file.add([...this.persons, ...records], null);
    }
    this.persons.push(...records.filter((record) => record.kind === 'person'));
    this.meals += records.filter((record) => record.kind === 'meal').length;
  }

  finish(): ExportedFile[] {
    const number = this.done.length + 1;
    return [...this.done, this.file.finish(number > 1 ? number : null)];
  }
}

/** A backup of just these records, such as the unsent ones: one file, unless it would be too large to import. */
export async function backupOfRecords(
  records: readonly DiaryRecord[],
  now: Date,
  limits?: FileLimits,
): Promise<ExportedFile[]> {
  const writer = new BackupWriter(now, limits);
  const isPerson = (record: DiaryRecord): number => Number(record.kind === 'person');
  const inOrder = [...records].sort((a, b) => isPerson(b) - isPerson(a));
  await eachInSlices(inBatches(inOrder, BATCH), (batch) => writer.add(batch));
  return writer.finish();
}

/**
 * The persons given, their meals, drafts and plans, and the account's own foods, sent or not. Shared foods
 * belong to the server, and every meal holds what it needs of them.
 */
export async function backupOfAccount(
  store: Pick<RecordStore, 'page'> & { countMeals(personId: string): Promise<number> },
  personIds: readonly string[],
  now: Date,
  onProgress?: OnProgress,
): Promise<ExportedFile[]> {
  const belongs = (record: DiaryRecord): boolean => {
    if (record.kind === 'food') return record.scope === 'personal';
    return personIds.includes(record.kind === 'person' ? record.id : record.personId);
  };
  const counts = await Promise.all(personIds.map((id) => store.countMeals(id)));
  const report = stage(onProgress, 0, 1 / counts.reduce((sum, count) => sum + count, 1));
  const writer = new BackupWriter(now);
  for (const kind of RECORD_KINDS) {
    await pagesOf(store, kind, async (page) => {
      await writer.add(page.filter(belongs));
      report(writer.meals);
    });
  }
  return writer.finish();
}
