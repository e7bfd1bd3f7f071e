import { RECORD_FORMAT, type DiaryRecord, type RecordKind } from '@carb-diary/core/records/record';
import { recordProblem } from '@carb-diary/core/records/record-schemas';
import type { OnProgress } from '@carb-diary/core/tasks/slices';
import type { RowFault, RowProblem } from '@carb-diary/foods/import/problems';
import { readBackup } from '../backup/read-backup';
import { blankOwner, type DiaryFile, type FileRecord, type Owner } from './diary-file';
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
  const owners = new Map<string, Owner>();
  const byKind: Record<Exclude<RecordKind, 'person'>, FileRecord[]> = {
    food: [],
    meal: [],
    draft: [],
    plan: [],
  };
  const problems: RowProblem[] = [];
  const firstRows = new Map<string, number>();
  const check = (value: unknown, row: number): void => {
    const fault = faultOf(value, row, firstRows);
    if (fault) return void problems.push({ row, fault });
    const record = value as DiaryRecord;
    if (record.kind === 'person')
      return void owners.set(record.id, { ...blankOwner(record.id), name: record.name, person: record });
    if (record.kind !== 'food' && !owners.has(record.personId)) {
      owners.set(record.personId, blankOwner(record.personId));
    }
    // Only an administrator publishes a food, and never by restoring a backup.
    const own: DiaryRecord = record.kind === 'food' ? { ...record, scope: 'personal' } : record;
    byKind[record.kind].push({ row, record: own, ownId: true });
  };
  const part = await readBackup(bytes, check, onProgress);
  if (firstRows.size + problems.length === 0) throw new ImportError('empty');
  for (const { record } of byKind.meal)
    if (record.kind === 'meal') owners.get(record.personId)?.mealIds.push(record.id);
  const records = byKind.food.concat(byKind.meal, byKind.draft, byKind.plan);
  return {
    source: 'backup',
    part,
    owners: [...owners.values()],
    dateQuestion: null,
    unitQuestion: null,
    read: () => Promise.resolve({ records, problems, untimed: 0 }),
  };
}
