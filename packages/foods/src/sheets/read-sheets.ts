import { LIMITS } from '@carb-diary/core/records/limits';
import type { OnProgress } from '@carb-diary/core/tasks/slices';
import { SheetError, type Sheet } from './sheet';

/** Call it before reading a file, so that a huge one is refused without being loaded. */
export function checkFileSize(bytes: number): void {
  if (bytes > LIMITS.importBytes) throw new SheetError({ code: 'tooLarge', limit: LIMITS.importBytes });
}

/** The sheets of a CSV file, a zip of them or an xlsx workbook, read in slices. Rejects with a `SheetError`. */
export async function readSheets(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet[]> {
  checkFileSize(bytes.length);
  if (bytes.length === 0) throw new SheetError({ code: 'empty' });
  const zipped = bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;
  // Loaded when needed: the readers are large, and most users never import a file.
  const { readCsv, readZip } = await import('./readers');
  const sheets = zipped ? await readZip(bytes, onProgress) : [await readCsv(bytes, onProgress)];
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new SheetError({ code: 'empty' });
  return filled;
}
