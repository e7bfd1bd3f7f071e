import type { Meal } from '@carb-diary/core/records/meal';
import type { Period } from '../diary-summary';
import type { Change, ImportPlan } from './plan';

const MEALS_SHOWN = 3;

export interface ChangeSummary {
  meals: number;
  foods: number;
  persons: number;
  drafts: number;
  plans: number;
  /** Null when there is no meal. */
  period: Period | null;
  /** The latest meals, which the user is likeliest to remember and so to check. */
  latest: Meal[];
}

export function summarizeChanges(changes: readonly Change[]): ChangeSummary {
  const counts = { meal: 0, food: 0, person: 0, draft: 0, plan: 0 };
  let period: Period | null = null;
  const latest: Meal[] = [];
  for (const { record } of changes) {
    counts[record.kind] += 1;
    if (record.kind !== 'meal') continue;
    period ??= { from: record.day, to: record.day };
    if (record.day < period.from) period.from = record.day;
    if (record.day > period.to) period.to = record.day;
    const place = latest.findIndex((meal) => meal.eatenAt < record.eatenAt);
    latest.splice(place < 0 ? latest.length : place, 0, record);
    latest.splice(MEALS_SHOWN);
  }
  return {
    meals: counts.meal,
    foods: counts.food,
    persons: counts.person,
    drafts: counts.draft,
    plans: counts.plan,
    period,
    latest,
  };
}

/** With `replace`, the file's version of what differs from the diary is taken too. */
export function changesOf({ additions, differing }: ImportPlan, replace: boolean): Change[] {
  return replace ? additions.concat(differing) : additions;
}
