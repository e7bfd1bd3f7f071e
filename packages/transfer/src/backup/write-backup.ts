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

class BackupWriter {
  private chunks: Uint8Array[] = [];
  private gzip: Gzip | null = null;
  private plainBytes = 0;
  private records = 0;
  meals = 0;

  constructor(now: Date) {
    const envelope = JSON.stringify({ app: BACKUP_APP, version: BACKUP_VERSION, exportedAt: now });
    this.append(`${envelope.slice(0, -1)},${OPENING_END}`);
  }

  async add(records: readonly DiaryRecord[]): Promise<void> {
    this.append(records.map((record) => `${this.records++ ? ',' : ''}\n${JSON.stringify(record)}`).join(''));
    this.meals += records.filter((record) => record.kind === 'meal').length;
    if (!this.gzip && this.plainBytes > PLAIN_BYTES) await this.startCompressing();
  }

  finish(): ExportedFile {
    this.append(`\n${CLOSING}\n`, true);
    const importable =
      this.records <= LIMITS.importRows &&
      this.plainBytes <= LIMITS.importUnpackedBytes &&
      byteLength(this.chunks) <= LIMITS.importBytes;
    const file = { chunks: this.chunks, meals: this.meals, importable };
    return this.gzip
      ? { ...file, extension: 'json.gz', mimeType: 'application/gzip' }
      : { ...file, extension: 'json', mimeType: 'application/json' };
  }

  private append(text: string, isLast = false): void {
    const bytes = strToU8(text);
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

/** A backup of just these records, such as the unsent ones. */
export async function backupOfRecords(records: readonly DiaryRecord[], now: Date): Promise<ExportedFile> {
  const writer = new BackupWriter(now);
  await eachInSlices(inBatches(records, BATCH), (batch) => writer.add(batch));
  return writer.finish();
}

/**
 * The persons given, their meals and drafts, and the account's own foods, sent or not. Shared foods
 * belong to the server, and every meal holds what it needs of them.
 */
export async function backupOfAccount(
  store: Pick<RecordStore, 'page'> & { countMeals(personId: string): Promise<number> },
  personIds: readonly string[],
  now: Date,
  onProgress?: OnProgress,
): Promise<ExportedFile> {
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
