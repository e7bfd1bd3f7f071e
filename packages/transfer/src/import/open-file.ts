import { stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import { readSheets } from '@carb-diary/foods/sheets/read-sheets';
import { looksLikeBackup } from '../backup/read-backup';
import { isServerBackup } from '../backup/server-backup';
import { backupFile } from './backup-file';
import type { DiaryFile } from './diary-file';
import { findDiaryTable } from './find-table';
import { ImportError } from './problems';
import { tableFile } from './table-file';

/** Recognises a file by its content, whatever its name. Rejects with an `ImportError` or a `SheetError`. */
export async function openDiaryFile(bytes: Uint8Array, onProgress?: OnProgress): Promise<DiaryFile> {
  if (isServerBackup(bytes)) throw new ImportError('serverBackup');
  if (looksLikeBackup(bytes)) return backupFile(bytes, onProgress);
  const sheets = await readSheets(bytes, stage(onProgress, 0, 0.7));
  const [table, another] = sheets.flatMap((sheet) => findDiaryTable(sheet) ?? []);
  if (!table) throw new ImportError('unknownFormat');
  if (another) throw new ImportError('severalDiaries');
  return tableFile(table, stage(onProgress, 0.7, 1));
}
