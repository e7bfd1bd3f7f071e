import { bundledTables } from '@carb-diary/foods/bundled';
import { createCatalog, type Catalog } from '@carb-diary/foods/catalog';
import { openTables } from '@carb-diary/foods/tables/tables';
import { fileTableStore } from '@carb-diary/server/home/file-table-store';
import type { CatalogOptions } from './food-options';
import { sharedFoodsIn } from './shared-foods';

/** The bundled tables, with the Ciqual and the shared foods of the data folder. */
export async function openCatalog({ lang, data }: Pick<CatalogOptions, 'lang' | 'data'>): Promise<Catalog> {
  const ciqual = await fileTableStore(data).read();
  return createCatalog(openTables(bundledTables, ciqual ? [ciqual] : [], lang), await sharedFoodsIn(data));
}
