import type { FoodRecord } from '@carb-diary/core/records/food';
import { createCatalog, type Catalog } from '@carb-diary/foods/catalog';
import type { Tables } from '@carb-diary/foods/tables/tables';
import { useFoodRecords } from '@/state/diary/food-queries';
import { useTables } from './table-queries';

/** One catalog for all the screens that are open, so that own foods are indexed once. */
const catalogs = new WeakMap<readonly FoodRecord[], { tables: Tables; catalog: Catalog }>();

function catalogOf(tables: Tables, records: readonly FoodRecord[]): Catalog {
  const made = catalogs.get(records);
  if (made?.tables === tables) return made.catalog;
  const catalog = createCatalog(tables, records);
  catalogs.set(records, { tables, catalog });
  return catalog;
}

/** Every food that the user can choose. Undefined while loading. */
export function useCatalog(): Catalog | undefined {
  const tables = useTables().data;
  const records = useFoodRecords().data;
  return tables && records && catalogOf(tables, records);
}
