import { bundledTables } from '@carb-diary/foods/bundled';
import { createCatalog, type Catalog } from '@carb-diary/foods/catalog';
import { openTables } from '@carb-diary/foods/tables/tables';
import { installedPacks } from '@carb-diary/server/api/tables/table-store';
import { fileTableStore } from '@carb-diary/server/home/file-table-store';
import type { CatalogOptions } from './food-options';
import { sharedFoodsIn } from './shared-foods';

/** The bundled tables, with the installed tables and the shared foods of the data folder. */
export async function openCatalog({
  lang,
  region,
  data,
}: Pick<CatalogOptions, 'lang' | 'region' | 'data'>): Promise<Catalog> {
  const installed = await installedPacks(fileTableStore(data));
  return createCatalog(openTables(bundledTables, installed, lang, region), await sharedFoodsIn(data));
}
