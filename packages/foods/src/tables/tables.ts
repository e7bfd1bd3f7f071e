import type { Category, Food } from '@carb-diary/core/records/food';
import type { Language } from '@carb-diary/core/text/language';
import { REGION_OF_LANGUAGE, type Region } from '@carb-diary/core/text/region';
import { sameMeaning } from '../search/same-meaning';
import type { Shelf } from '../search/shelf';
import { withEverydayName, type EverydayFood, type EverydayList } from './everyday';
import type { FoodTraits, FoodWords } from './food-knowledge';
import { packCarbs, packCategory, packFood, type Pack } from './pack';
import { tableById } from './registry';

/** What the build puts in the app. */
export interface BundledTables {
  packs: Pack[];
  everyday: EverydayList;
  /** For a table in each language: the other language's stems, with the table's stems for them. */
  glossary: Record<Language, Record<string, string[]>>;
}

/** What lists sort and filter by, which is far cheaper to read than the whole food. */
export interface FoodFacts {
  name(id: string): string;
  category(id: string): Category;
  /** Per 100 g or ml. */
  carbs(id: string, fibreInCarbs: boolean): number;
}

/** The installed tables as one language sees them. */
export interface Tables extends FoodFacts {
  packs: readonly Pack[];
  shelves: readonly Shelf[];
  /** Everyday foods, the commonest first, then each table's rows. An id may come twice. */
  listed(): string[];
  get(id: string): Food | null;
  traits(id: string): FoodTraits | undefined;
  words: FoodWords;
  /** The row of the region's table that is shown in the place of another table's. */
  twins: ReadonlyMap<string, string>;
}

/** Puts a table in the user's language ahead of one that is not. */
const FOREIGN_TABLE_COST = 200;

/** An installed pack takes the place of a bundled one from the same source. */
export function openTables(
  bundled: BundledTables,
  installed: readonly Pack[],
  language: Language,
  region: Region = REGION_OF_LANGUAGE[language],
): Tables {
  const packs = [
    ...new Map([...bundled.packs, ...installed].map((pack) => [pack.source, pack])).values(),
  ].sort((a, b) => Number(b.language === language) - Number(a.language === language));
  const rows = packs.map((pack) => {
    const byId = new Map<string, number>();
    pack.ids.forEach((id, row) => byId.set(id, row));
    return byId;
  });
  const has = (id: string): boolean => rows.some((byId) => byId.has(id));
  function read<Value>(id: string, reader: (pack: Pack, row: number) => Value): Value | undefined {
    for (let at = 0; at < packs.length; at++) {
      const row = rows[at]?.get(id);
      const pack = packs[at];
      if (pack && row !== undefined) return reader(pack, row);
    }
    return undefined;
  }

  const everydayById = new Map<string, EverydayFood>();
  const twins = new Map<string, string>();
  const regional = new Set(packs.filter(({ source }) => tableById(source)?.regions.includes(region)));
  const isRegional = (id: string): boolean => read(id, (pack) => regional.has(pack)) ?? false;
  const everydayIds = bundled.everyday.foods.map((food) => {
    const held = food.rows.filter(has);
    const [first] = held;
    if (!first) return null;
    const shown = held.filter(isRegional).pop() ?? first;
    everydayById.set(first, food).set(shown, food);
    if (shown !== first) twins.set(first, shown);
    return shown;
  });

  const alsoSaid = sameMeaning(language);
  const everydayShelves = Object.entries(bundled.everyday.names).map(([namesLanguage, names]): Shelf => ({
    ...names,
    kind: namesLanguage === language ? 'everyday' : 'foreign',
    ids: names.foods.map((place) => everydayIds[place] ?? null),
    baseCost: 0,
    translate: namesLanguage === language ? alsoSaid : undefined,
  }));
  const tableShelves = packs.map((pack): Shelf => {
    const glossary = bundled.glossary[pack.language];
    const shelf = {
      kind: 'table',
      index: pack.index,
      ids: pack.ids,
      texts: pack.names,
      costs: pack.costs,
    } as const;
    if (pack.language === language) return { ...shelf, baseCost: 0, translate: alsoSaid };
    const translate = (word: string): string[] =>
      Object.hasOwn(glossary, word) ? (glossary[word] ?? []) : [];
    return { ...shelf, baseCost: FOREIGN_TABLE_COST, translate };
  });

  return {
    packs,
    twins,
    shelves: [...everydayShelves, ...tableShelves],
    listed: () => everydayIds.filter((id) => id !== null).concat(...packs.map((pack) => pack.ids)),
    get(id) {
      const food = read(id, (pack, row) => packFood(pack, row, language));
      const everyday = everydayById.get(id);
      return food && everyday ? withEverydayName(food, everyday, language) : (food ?? null);
    },
    traits: (id) => everydayById.get(id)?.traits,
    words: bundled.everyday.words,
    name: (id) => everydayById.get(id)?.[language] ?? read(id, (pack, row) => pack.names[row]) ?? '',
    category: (id) => everydayById.get(id)?.category ?? read(id, packCategory) ?? 'other',
    carbs: (id, fibreInCarbs) => read(id, (pack, row) => packCarbs(pack, row, fibreInCarbs)) ?? 0,
  };
}
