import type { Meal, MealItem } from '@carb-diary/core/records/meal';
import { LANGUAGES, type Language } from '@carb-diary/core/text/language';
import { portionsOf, type EverydayFood, type EverydayLabel, type EverydayList } from './tables/everyday';

interface NamedFood extends EverydayFood {
  /** Its name and its synonyms. */
  names: Record<Language, string[]>;
  labels: readonly EverydayLabel[];
}

/** The everyday foods that a table's row stands for. They are known whichever tables are installed. */
export type EverydayByRow = ReadonlyMap<string, readonly NamedFood[]>;

export function everydayByRow(list: Pick<EverydayList, 'foods' | 'labels' | 'names'>): EverydayByRow {
  const foods = list.foods.map((food): NamedFood => ({
    ...food,
    labels: list.labels,
    names: { en: [], fr: [] },
  }));
  for (const language of LANGUAGES) {
    const { foods: places, texts } = list.names[language];
    places.forEach((place, phrase) => foods[place]?.names[language].push(texts[phrase] ?? ''));
  }
  const byRow = new Map<string, NamedFood[]>();
  for (const food of foods) for (const row of food.rows) byRow.set(row, [...(byRow.get(row) ?? []), food]);
  return byRow;
}

function reads(texts: Record<Language, string>, text: string | undefined): boolean {
  return LANGUAGES.some((language) => texts[language] === text);
}

function itemIn(language: Language, item: MealItem, byRow: EverydayByRow): MealItem {
  if (item.kind !== 'food') return item;
  const foods = byRow.get(item.foodId) ?? [];
  const food = foods.length === 1 ? foods[0] : foods.find((each) => reads(each, item.name));
  if (!food) return item;
  const portion = portionsOf(food, food.labels).find((each) => reads(each, item.measure.label));
  const measure = portion ? { ...item.measure, label: portion[language] } : item.measure;
  return { ...item, name: food[language], measure };
}

/** A meal to show, with its everyday foods and their portions named in one language. No figure changes. */
export function mealIn(language: Language, meal: Meal, byRow: EverydayByRow): Meal {
  return { ...meal, items: meal.items.map((item) => itemIn(language, item, byRow)) };
}
