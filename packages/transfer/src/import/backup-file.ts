import { RECORD_FORMAT, type DiaryRecord, type RecordKind } from '@carb-diary/core/records/record';
import { recordProblem } from '@carb-diary/core/records/record-schemas';
import { eachInSlices, stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import type { RowFault, RowProblem } from '@carb-diary/foods/import/problems';
import { readBackup } from '../backup/read-backup';
import type { DiaryFile, FileRecord, Owner } from './diary-file';
import { ImportError } from './problems';

function faultOf(value: unknown, row: number, firstRows: Map<string, number>): RowFault | null {
  const { kind, id, format } = (value ?? {}) as Partial<DiaryRecord>;
  if (typeof format === 'number' && format > RECORD_FORMAT) return { code: 'newerRecord' };
  const fault = recordProblem(value);
  if (fault) return { code: 'badRecord', value: fault.path };
  const firstRow = firstRows.get(`${kind} ${id}`);
  if (firstRow) return { code: 'repeated', firstRow };
  firstRows.set(`${kind} ${id}`, row);
  return null;
}

/** Records are taken whole, with any fields that this app does not know. A bad one costs only itself. */
export async function backupFile(bytes: Uint8Array, onProgress?: OnProgress): Promise<DiaryFile> {
  const values = await readBackup(bytes, stage(onProgress, 0, 0.2));
  if (values.length === 0) throw new ImportError('empty');
  const owners = new Map<string, Owner>();
  const byKind: Record<Exclude<RecordKind, 'person'>, FileRecord[]> = { food: [], meal: [], draft: [] };
  const problems: RowProblem[] = [];
  const firstRows = new Map<string, number>();
  const check = (value: unknown, index: number): void => {
    const row = index + 1;
    const fault = faultOf(value, row, firstRows);
    if (fault) return void problems.push({ row, fault });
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
