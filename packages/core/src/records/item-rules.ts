import { convertedCarbs } from '../counting/carbs';
import { LIMITS } from './limits';
import type { MealItem } from './meal';
import type { DiaryRecord, RecordProblem } from './record';

/** Half a tenth, and the error of a binary float. Counting in decimal would cost more than every other rule. */
const ROUNDING = 0.050_001;

function isRoundingOf(carbs: number, exact: number): boolean {
  return Math.round(carbs * 10) / 10 === carbs && Math.abs(carbs - exact) <= ROUNDING;
}

function followsFromAmount(item: MealItem): boolean {
  if (item.kind === 'direct') return isRoundingOf(item.carbs, item.eaten);
  const { carbs, basis, eaten } = item;
  // By either convention: a recipe has none, and the rows of one imported meal may each have their own.
  return [basis.fibreInCarbs, !basis.fibreInCarbs].some((fibreInCarbs) =>
    isRoundingOf(carbs, (convertedCarbs(basis, fibreInCarbs) * eaten) / basis.per),
  );
}

function itemProblem(item: MealItem): RecordProblem | null {
  // Above what may be typed, since an import makes a bare figure of a food whose row was corrected.
  if (item.kind === 'direct' && item.served > LIMITS.maxAmount) return { path: 'served', rule: 'max_value' };
  if (item.eaten > item.served) return { path: 'eaten', rule: 'max_value' };
  return followsFromAmount(item) ? null : { path: 'carbs', rule: 'count' };
}

function firstProblem(path: string, items: readonly MealItem[]): RecordProblem | null {
  for (const [index, item] of items.entries()) {
    const problem = itemProblem(item);
    if (problem) return { ...problem, path: `${path}[${index}].${problem.path}` };
  }
  return null;
}

/** The first item or ingredient whose figures disagree with each other. */
export function itemsProblem(record: DiaryRecord): RecordProblem | null {
  if (record.kind === 'food') return firstProblem('recipe.ingredients', record.recipe?.ingredients ?? []);
  return record.kind === 'person' ? null : firstProblem('items', record.items);
}
