import { readFileSync } from 'node:fs';
import { readTableFiles, type TableImport } from '../tables/read-table';
import { findReference } from './reference-data';

const SURVEY = 'fndds-2021-2023/2021-2023 FNDDS At A Glance - ';

/** Each installable table's files in the reference data. */
export const REAL_TABLE_FILES: Record<string, string[]> = {
  ciqual: ['ciqual-2025/Table Ciqual 2025_FR_2025_11_03.xlsx'],
  cofid: ['proximates', 'inorganics', 'factors'].map((sheet) => `cofid-2021/CoFID_2021_${sheet}.csv`),
  fndds: ['FNDDS Nutrient Values', 'Portions and Weights'].map((name) => `${SURVEY}${name}.xlsx`),
};

/** A table as it is published. Null when the reference data lacks it. */
export async function realTable(id: string): Promise<TableImport | null> {
  const paths = (REAL_TABLE_FILES[id] ?? []).map(findReference);
  if (!paths.every((path) => path !== null)) return null;
  return readTableFiles(paths.map((path) => readFileSync(path)));
}
