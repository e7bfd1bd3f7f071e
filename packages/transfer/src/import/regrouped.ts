import { wallTime } from '@carb-diary/core/records/days';
import type { Meal, MealItem } from '@carb-diary/core/records/meal';
import { eachInSlices, inBatches } from '@carb-diary/core/tasks/slices';
import { groupBy } from '../group-by';
import type { RecordStore } from '../record-store';
import { SOURCE_NAMES, type Source } from './diary-file';
import { isSameSitting, USUAL_TIMES } from './table-meals';

// One export of a day has times or groups and another has none, so the same foods make other meals,
// under other ids. Here they are recognised by what was eaten.

const DAYS_A_QUERY = 30;
/** Two exports round the same foods' sum differently by less than this. */
const ROUNDING_GRAMS = 0.5;

/** A meal, with the items that the other side's meal of the same id does not have. */
interface Surplus {
  meal: Meal;
  items: MealItem[];
}

/** As the other app gave it, whatever convention it was counted by here. */
const figureOf = (item: MealItem): number => (item.kind === 'food' ? item.basis.carbs : item.served);
const isSameFood = (a: MealItem, b: MealItem): boolean => a.name === b.name && figureOf(a) === figureOf(b);
const sumOf = ({ items }: Surplus): number => items.reduce((sum, item) => sum + figureOf(item), 0);
const mayBeUntimed = ({ meal }: Surplus): boolean => wallTime(meal) === USUAL_TIMES[meal.type];

function surplusOf(meal: Meal, otherSide: readonly Meal[]): Surplus {
  const items = [...meal.items];
  for (const other of otherSide.find(({ id }) => id === meal.id)?.items ?? []) {
    const at = items.findIndex((item) => isSameFood(item, other));
    if (at >= 0) items.splice(at, 1);
  }
  return { meal, items };
}

function overlap(a: Surplus, b: Surplus, source: Source): boolean {
  if (a.meal.id === b.meal.id || a.items.length === 0 || b.items.length === 0) return false;
  if (!mayBeUntimed(a) && !mayBeUntimed(b) && !isSameSitting(a.meal, b.meal)) return false;
  if (a.items.some((item) => b.items.some((other) => isSameFood(item, other)))) return true;
  // MyFitnessPal names no food, and without times it adds up a meal's rows.
  const holds = (whole: Surplus, part: Surplus): boolean =>
    mayBeUntimed(whole) && sumOf(whole) > sumOf(part) - ROUNDING_GRAMS;
  return source === 'myfitnesspal' && a.meal.type === b.meal.type && (holds(a, b) || holds(b, a));
}

function regroupedInDay(read: readonly Meal[], held: readonly Meal[], source: Source): [string, Meal[]][] {
  const heldSurplus = held.map((meal) => surplusOf(meal, read));
  const displaceable = new Set(held.filter(({ id }) => !read.some((meal) => meal.id === id)));
  return read.flatMap((meal): [string, Meal[]][] => {
    const surplus = surplusOf(meal, held);
    const overlapping = heldSurplus.filter((other) => overlap(surplus, other, source));
    const displaced = overlapping.map((other) => other.meal).filter((other) => displaceable.delete(other));
    return overlapping.length > 0 ? [[meal.id, displaced]] : [];
  });
}

/**
 * The file's meals whose foods an earlier import from the same app counts in another meal, by id.
 * Each has the diary's meals that must go if the file's version of the day is taken.
 */
export async function regroupedMeals(
  meals: readonly Meal[],
  source: Source,
  store: RecordStore,
): Promise<Map<string, Meal[]>> {
  const found = new Map<string, Meal[]>();
  for (const [personId, own] of groupBy(meals, (meal) => meal.personId)) {
    const readByDay = groupBy(own, (meal) => meal.day);
    await eachInSlices(inBatches([...readByDay.keys()].sort(), DAYS_A_QUERY), async (days) => {
      const held = await store.meals(personId, days[0] ?? '', days.at(-1) ?? '');
      const imported = held.filter(
        ({ importId, deviceName }) => importId && deviceName === SOURCE_NAMES[source],
      );
      for (const [day, ofDay] of groupBy(imported, (meal) => meal.day)) {
        for (const [id, displaced] of regroupedInDay(readByDay.get(day) ?? [], ofDay, source))
          found.set(id, displaced);
      }
    });
  }
  return found;
}
