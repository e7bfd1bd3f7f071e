import { RECORD_FORMAT, type DiaryRecord, type RecordKind } from '@carb-diary/core/records/record';
import { recordProblem } from '@carb-diary/core/records/record-schemas';
import { eachInSlices, stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import { readBackup } from '../backup/read-backup';
import type { DiaryFile, FileRecord, Owner } from './diary-file';
import { ImportError, type RowProblem } from './problems';

function problemOf(value: unknown, seen: Set<string>): Omit<RowProblem, 'row'> | null {
  const { kind, id, format } = (value ?? {}) as Partial<DiaryRecord>;
  if (typeof format === 'number' && format > RECORD_FORMAT) return { code: 'newerRecord', value: '' };
  const fault = recordProblem(value);
  if (fault) return { code: 'badRecord', value: fault.path };
  if (seen.has(`${kind} ${id}`)) return { code: 'repeatedRecord', value: '' };
  seen.add(`${kind} ${id}`);
  return null;
}

/** Records are taken whole, with any fields that this app does not know. A bad one costs only itself. */
export async function backupFile(bytes: Uint8Array, onProgress?: OnProgress): Promise<DiaryFile> {
  const values = await readBackup(bytes, stage(onProgress, 0, 0.2));
  if (values.length === 0) throw new ImportError('empty');
  const owners = new Map<string, Owner>();
  const byKind: Record<Exclude<RecordKind, 'person'>, FileRecord[]> = { food: [], meal: [], draft: [] };
  const problems: RowProblem[] = [];
  const seen = new Set<string>();
  const check = (value: unknown, index: number): void => {
    const row = index + 1;
    const problem = problemOf(value, seen);
    if (problem) return void problems.push({ row, ...problem });
    const record = value as DiaryRecord;
    if (record.kind === 'person')
      return void owners.set(record.id, { key: record.id, name: record.name, person: record });
    if (record.kind !== 'food' && !owners.has(record.personId)) {
      owners.set(record.personId, { key: record.personId, name: null, person: null });
    }
    // Only an administrator publishes a food, and never by restoring a backup.
    const own: DiaryRecord = record.kind === 'food' ? { ...record, scope: 'personal' } : record;
    byKind[record.kind].push({ row, record: own, ownId: true });
  };
  await eachInSlices(values, check, stage(onProgress, 0.2, 1));
  const records = byKind.food.concat(byKind.meal, byKind.draft);
  return {
    source: 'backup',
    owners: [...owners.values()],
    dateQuestion: null,
    unitQuestion: null,
    read: () => Promise.resolve({ records, problems, untimed: 0 }),
  };
}
