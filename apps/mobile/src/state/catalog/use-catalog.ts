import { createCatalog, type Catalog } from '@carb-diary/foods/catalog';
import { currentRecipes, type CurrentRecipes } from '@carb-diary/foods/current-recipes';
import type { Tables } from '@carb-diary/foods/tables/tables';
import { useStoredFoods, type StoredFoods } from '@/state/diary/food-queries';
import { useTables } from './table-queries';

interface CurrentFoods extends CurrentRecipes {
  tables: Tables;
  catalog: Catalog;
}

/** One catalog for all the screens that are open, so that own foods are indexed once. */
const made = new WeakMap<StoredFoods, CurrentFoods>();

function currentFoods(tables: Tables, stored: StoredFoods): CurrentFoods {
  const known = made.get(stored);
  if (known?.tables === tables) return known;
  const recipes = currentRecipes(stored.records, (id) => tables.get(id), stored.lastSeen, tables.sameFood);
  const foods = { ...recipes, tables, catalog: createCatalog(tables, recipes.records) };
  made.set(stored, foods);
  return foods;
}

/** Undefined while loading. */
export function useCurrentFoods(): CurrentFoods | undefined {
  const tables = useTables().data;
  const stored = useStoredFoods().data;
  return tables && stored && currentFoods(tables, stored);
}

/** Every food that the user can choose. Undefined while loading. */
export function useCatalog(): Catalog | undefined {
  return useCurrentFoods()?.catalog;
}
