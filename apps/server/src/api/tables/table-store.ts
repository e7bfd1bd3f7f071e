import type { Pack } from '@carb-diary/foods/tables/pack';
import { INSTALLABLE_TABLES } from '@carb-diary/foods/tables/registry';
import { createHash } from 'node:crypto';

/** Where a host keeps the packs that it hands to its devices, each under its table's id. */
export interface TableStore {
  read(table: string): Promise<Pack | null>;
  /** False when it already held that very pack. */
  write(pack: Pack): Promise<boolean>;
}

export async function installedPacks(store: TableStore): Promise<Pack[]> {
  const packs = await Promise.all(INSTALLABLE_TABLES.map(({ id }) => store.read(id)));
  return packs.filter((pack) => pack !== null);
}

/** The same for the same foods, whoever built the pack. */
export function packVersion(pack: Pack): string {
  const { format, edition, ids, names, categories, figures, labels, portions, densities } = pack;
  // A pack with no measures keeps the version that devices and the cloud's row already hold for it.
  const hasMeasures = labels.length + Object.keys(densities).length > 0;
  const measures = hasMeasures ? [labels.map(({ en, fr, kind }) => [en, fr, kind]), portions, densities] : [];
  return createHash('sha256')
    .update(JSON.stringify([format, edition, ids, names, categories, figures, ...measures]))
    .digest('hex');
}
