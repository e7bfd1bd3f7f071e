import { LIMITS } from '@carb-diary/core/records/limits';
import { stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import { rowCollector } from './row-collector';
import { SheetError, type Sheet } from './sheet';
import { openZip, type Zip } from './zip';

/** A Mac adds a hidden twin, "._name.csv", for each file that it packs. */
const CSV_NAME = /(^|\/)[^./][^/]*\.csv$/i;
const MAX_CSV_FILES = 100;

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  chunks.reduce((start, chunk) => (bytes.set(chunk, start), start + chunk.length), 0);
  return bytes;
}

/** Together they are held to the limits of one CSV file. */
async function readCsvFiles(zip: Zip, onProgress?: OnProgress): Promise<Sheet[]> {
  const files: Uint8Array[][] = [];
  const limit = LIMITS.importBytes;
  let size = 0;
  await zip.read((name) => {
    if (!CSV_NAME.test(name)) return undefined;
    const chunks: Uint8Array[] = [];
    if (files.push(chunks) > MAX_CSV_FILES) throw new SheetError({ code: 'notASpreadsheet' });
    return (chunk) => {
      if ((size += chunk.length) > limit) throw new SheetError({ code: 'tooLargeUnpacked', limit });
      chunks.push(chunk);
    };
  });
  if (files.length === 0) throw new SheetError({ code: 'notASpreadsheet' });
  const collect = rowCollector();
  const sheets: Sheet[] = [];
  for (const [at, chunks] of files.entries()) {
    const bytes = joined(chunks);
    const progress = stage(onProgress, at / files.length, (at + 1) / files.length);
    if (bytes.length > 0) sheets.push(await readCsv(bytes, progress, collect));
  }
  return sheets;
}

/** An xlsx workbook, or CSV files packed together as MyFitnessPal delivers them. */
export async function readZip(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet[]> {
  const zip = await openZip(bytes);
  return zip.names.includes('xl/workbook.xml') ? readXlsx(zip, onProgress) : readCsvFiles(zip, onProgress);
}
