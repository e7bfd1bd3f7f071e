import { refusalText } from '../import/problems';
import { readSheets } from '../sheets/read-sheets';
import type { Sheet } from '../sheets/sheet';
import { isTableSheet, readTable, type TableImport } from './read-table';
import { INSTALLABLE_TABLES } from './registry';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export interface TablesFound {
  tables: TableImport[];
  /** The names of the files that hold nothing that a table needs. */
  unused: string[];
}

/** Every table in a set of files, for the command and the build. A file that cannot be read is named. */
export async function readAllTables(files: readonly NamedFile[]): Promise<TablesFound> {
  const sheets: Sheet[] = [];
  const unused: string[] = [];
  for (const { name, bytes } of files) {
    const held = await readSheets(bytes).catch((cause: unknown) => {
      throw new Error(`${name}: ${refusalText(cause, 'en') ?? String(cause)}`);
    });
    const needed = held.filter(isTableSheet);
    if (needed.length === 0) unused.push(name);
    sheets.push(...needed);
  }
  const tables: TableImport[] = [];
  for (const table of INSTALLABLE_TABLES) {
    const found = await readTable(sheets, undefined, [table]);
    if (found) tables.push(found);
  }
  return { tables, unused };
}
