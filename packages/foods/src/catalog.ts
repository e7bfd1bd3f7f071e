import { fold } from '@carb-diary/core/fold';
import { convertedCarbs, perReference } from '@carb-diary/core/carbs';
import type { Category, Food, FoodRecord } from '@carb-diary/core/food';
import { openOwnFoods } from './own-foods';
import { namedFoods, type NamedFood } from './search/names';
import { rank, type FoodMatch } from './search/rank';
import type { FoodFacts, Tables } from './tables/tables';

export type FoodSort = 'best' | 'name' | 'carbs';

export interface FoodQuery {
  /** Empty to browse. */
  text: string;
  category?: Category | null;
  sort?: FoodSort;
  /** The person's convention, by which `carbs` sorts. */
  fibreInCarbs?: boolean;
  /** How often this person has logged each food id. */
  habits?: ReadonlyMap<string, number>;
  limit?: number;
}

/** Every food that a user can choose, in one language: the tables, shared foods and their own. */
export interface Catalog {
  /** The food as it stands today: a corrected food's id gives its correction. */
  get(id: string): Food | null;
  /** The member's own food wins over a shared one. */
  byBarcode(code: string): Food | null;
  /** Ids, so that a list of thousands builds only the rows on screen. */
  search(query: FoodQuery): string[];
  /**
   * The foods that a name may mean, in the order of `search`, each with how sure the match is.
   * A habit or an own food that merely has the words comes before an `exact` everyday food.
   */
  match(text: string, habits?: FoodQuery['habits']): FoodMatch[];
  /** The own and everyday foods whose names hold every word, with those names. Far cheaper than `match`. */
  named(text: string): NamedFood[];
}

function sortedBy<Key extends string | number>(ids: readonly string[], keyOf: (id: string) => Key): string[] {
  return ids
    .map((id, at) => ({ id, at, key: keyOf(id) }))
    .sort((a, b) => (a.key === b.key ? a.at - b.at : a.key < b.key ? -1 : 1))
    .map(({ id }) => id);
}

/** Cheap to make again when a record changes: the tables come already opened and indexed. */
export function createCatalog(tables: Tables, records: readonly FoodRecord[] = []): Catalog {
  const own = openOwnFoods(records);

  function shownAs(id: string): string | null {
    const twin = tables.twins.get(id);
    // Correcting or hiding a USDA food holds after Ciqual is installed.
    return own.shownAs(twin && own.shownAs(id) === id ? twin : id);
  }
  const replacedTwins = new Map<string, string>();
  for (const { overrides } of records) {
    const twin = overrides && tables.twins.get(overrides);
    if (twin && own.shownAs(twin) === twin) replacedTwins.set(twin, overrides);
  }
  const listedAs = (id: string): string | null => shownAs(replacedTwins.get(id) ?? id);

  function shownHabits(habits: FoodQuery['habits']): Map<string, number> {
    const counts = new Map<string, number>();
    habits?.forEach((count, loggedId) => {
      const id = listedAs(loggedId);
      if (id && count > 0) counts.set(id, (counts.get(id) ?? 0) + count);
    });
    return counts;
  }

  const facts: FoodFacts = {
    name: (id) => own.byId.get(id)?.name ?? tables.name(id),
    category: (id) => own.byId.get(id)?.category ?? tables.category(id),
    carbs(id, fibreInCarbs) {
      const basis = own.byId.get(id)?.nutrition;
      return basis
        ? perReference(basis, convertedCarbs(basis, fibreInCarbs))
        : tables.carbs(id, fibreInCarbs);
    },
  };

  function get(id: string): Food | null {
    const current = own.current(id);
    return own.byId.get(current) ?? tables.get(current);
  }

  function match(text: string, habits?: FoodQuery['habits']): FoodMatch[] {
    const scanned = /^\s*\d{8,14}\s*$/.test(text) ? own.byBarcode(text.trim()) : null;
    if (scanned) return [{ id: scanned.id, confidence: 'exact' }];
    return rank([own.shelf(), ...tables.shelves], text, { shownAs: listedAs, habits: shownHabits(habits) });
  }

  let everything: Set<string> | undefined;
  function browse(habits: FoodQuery['habits']): string[] {
    const all = (everything ??= new Set(
      [...own.byId.keys(), ...tables.listed()].map(listedAs).filter((id) => id !== null),
    ));
    const counts = shownHabits(habits);
    const usual = sortedBy([...counts.keys()], (id) => -(counts.get(id) ?? 0)).filter((id) => all.has(id));
    return usual.concat([...all].filter((id) => !counts.has(id)));
  }

  return {
    get,
    match,
    named: (text) => namedFoods([own.shelf(), ...tables.shelves], text, listedAs),
    byBarcode: own.byBarcode,
    search({ text, category, sort = 'best', fibreInCarbs = true, habits, limit }) {
      let ids = text.trim() === '' ? browse(habits) : match(text, habits).map(({ id }) => id);
      if (category) ids = ids.filter((id) => facts.category(id) === category);
      if (sort === 'name') ids = sortedBy(ids, (id) => fold(facts.name(id)));
      if (sort === 'carbs') ids = sortedBy(ids, (id) => facts.carbs(id, fibreInCarbs));
      return ids.slice(0, limit);
    },
  };
}
