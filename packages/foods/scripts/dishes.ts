import { perReference } from '@carb-diary/core/counting/carbs';
import { round } from '@carb-diary/core/counting/decimal';
import { foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import { recipeNutrition } from '@carb-diary/core/counting/recipe';
import { NUTRIENTS, type Food, type Nutrient } from '@carb-diary/core/records/food';
import { dish } from '../src/tables/definitions/dish';
import { usda } from '../src/tables/definitions/usda';
import type { DishRecipe } from '../src/tables/food-knowledge';
import { readFigures, type TableRow } from '../src/tables/pack';
import { builtInId, codeIn, entryFinder, type EverydayEntry } from './everyday-entries';

type FindEntry = ReturnType<typeof entryFinder>;

export function recipeOf(entry: EverydayEntry, find: FindEntry): DishRecipe | undefined {
  if (!entry.recipe) return undefined;
  const parts = Object.entries(entry.recipe).map(([key, grams]) => {
    const id = builtInId(find(key) ?? {});
    if (!id) throw new Error(`"${entry.en}" is made with "${key}", which is no built-in everyday food.`);
    return { id, grams };
  });
  const sum = parts.reduce((total, { grams }) => total + grams, 0);
  return { parts, yield: entry.yield ?? round(sum, 1) };
}

const figuresBy = (figureOf: (nutrient: Nutrient) => number | null): TableRow['figures'] =>
  Object.fromEntries(NUTRIENTS.map((nutrient) => [nutrient, figureOf(nutrient)])) as TableRow['figures'];

/** Counted by the same code as a family's recipe, then brought to 100 g. */
function recipeFigures(recipe: DishRecipe, foodOf: (id: string) => Food): TableRow['figures'] {
  const items = recipe.parts.map(({ id, grams }) =>
    foodItem(id, snapshotOf(foodOf(id)), { measure: UNIT_MEASURE, count: grams }, dish.fibreInCarbs),
  );
  const whole = recipeNutrition(items, { per: recipe.yield, unit: 'g' }, foodOf);
  return figuresBy((nutrient) => {
    const figure = whole[nutrient];
    return figure === null ? null : round(perReference(whole, figure), nutrient === 'salt' ? 2 : 1);
  });
}

/** The table of our own dishes. A dish may be part of another. */
export function dishRows(entries: readonly EverydayEntry[], usdaRows: readonly TableRow[]): TableRow[] {
  const find = entryFinder(entries);
  const usdaByCode = new Map(usdaRows.map((row) => [row.code, row]));
  const counted = new Map<EverydayEntry, TableRow>();
  const started = new Set<EverydayEntry>();

  function foodOf(id: string): Food {
    const entry = find(id);
    const table = entry && codeIn(dish.id, entry) ? dish : usda;
    const row = entry && (table === dish ? rowOf(entry) : usdaByCode.get(codeIn(usda.id, entry) ?? ''));
    if (!row) throw new Error(`There is no row ${id}.`);
    const { name, category } = row;
    const figures = readFigures(row.figures, { per: 100, unit: 'g', fibreInCarbs: table.fibreInCarbs });
    const unbranded = { scope: 'table', source: table.id, brand: null, barcode: null } as const;
    return { ...unbranded, ...figures, id, name, category, portions: [] };
  }

  function rowOf(entry: EverydayEntry): TableRow {
    const known = counted.get(entry);
    if (known) return known;
    if (started.has(entry)) throw new Error(`"${entry.en}" is one of its own parts.`);
    started.add(entry);
    const recipe = recipeOf(entry, find);
    const figures = recipe
      ? recipeFigures(recipe, foodOf)
      : figuresBy((nutrient) => entry.label?.[nutrient] ?? null);
    if (Number(figures.carbs) > 100) throw new Error(`"${entry.en}" weighs less than its carbohydrate.`);
    const row = { code: codeIn(dish.id, entry) ?? '', name: entry.en, category: entry.category, figures };
    counted.set(entry, row);
    return row;
  }

  return entries.filter((entry) => codeIn(dish.id, entry)).map(rowOf);
}
