import type { InstallableTable, TableDefinition } from './definition';
import { ciqual } from './definitions/ciqual';
import { cofid } from './definitions/cofid';
import { dish } from './definitions/dish';
import { fndds } from './definitions/fndds';
import { usda } from './definitions/usda';

/** Every food table, the built-in ones first. A later table's row wins in a region that two serve. */
export const TABLES: readonly TableDefinition[] = [usda, dish, ciqual, cofid, fndds];

export const INSTALLABLE_TABLES = TABLES.filter((table): table is InstallableTable => !table.builtIn);

/** Undefined for a food's `source` that is no table. */
export function tableById(id: string): TableDefinition | undefined {
  return TABLES.find((table) => table.id === id);
}

export function tableOfRow(id: string): TableDefinition | undefined {
  return tableById(id.slice(0, id.indexOf('-')));
}
