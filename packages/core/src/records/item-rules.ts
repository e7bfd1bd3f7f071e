import { convertedCarbs } from '../counting/carbs';
import { LIMITS } from './limits';
import type { MealItem } from './meal';
import type { DiaryRecord, RecordProblem } from './record';

/** Half a tenth, and the error of a binary float. Counting in decimal would cost more than every other rule. */
const ROUNDING = 0.050_001;

/** Whether fibre is counted. A recipe has no convention of its own. */
const EITHER = [false, true];

function isRoundingOf(carbs: number, exact: number): boolean {
  return Math.round(carbs * 10) / 10 === carbs && Math.abs(carbs - exact) <= ROUNDING;
}

function followsFromAmount(item: MealItem, conventions: readonly boolean[]): boolean {
  if (item.kind === 'direct') return isRoundingOf(item.carbs, item.eaten);
  const { carbs, basis, eaten } = item;
  return conventions.some((fibreInCarbs) =>
    isRoundingOf(carbs, (convertedCarbs(basis, fibreInCarbs) * eaten) / basis.per),
  );
}

function itemProblem(item: MealItem, conventions: readonly boolean[]): RecordProblem | null {
  // Above what may be typed, since an import makes a bare figure of a food whose row was corrected.
  if (item.kind === 'direct' && item.served > LIMITS.maxAmount) return { path: 'served', rule: 'max_value' };
  if (item.eaten > item.served) return { path: 'eaten', rule: 'max_value' };
  return followsFromAmount(item, conventions) ? null : { path: 'carbs', rule: 'count' };
}

function firstProblem(
  path: string,
  items: readonly MealItem[],
  conventions: readonly boolean[],
): RecordProblem | null {
  for (const [index, item] of items.entries()) {
    const problem = itemProblem(item, conventions);
    if (problem) return { ...problem, path: `${path}[${index}].${problem.path}` };
  }
  return null;
}

/** The first item or ingredient whose figures disagree with each other. */
export function itemsProblem(record: DiaryRecord): RecordProblem | null {
  if (record.kind === 'food')
    return firstProblem('recipe.ingredients', record.recipe?.ingredients ?? [], EITHER);
  if (record.kind === 'person') return null;
  // The rows of one imported meal may each have their own convention, and a draft may be editing such a meal.
  const isCountedHere = record.kind === 'meal' && record.importId === undefined;
  return firstProblem('items', record.items, isCountedHere ? [record.fibreInCarbs] : EITHER);
}
