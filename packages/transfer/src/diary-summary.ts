import { carbsOfMeals, targetDifference } from '@carb-diary/core/counting/carbs';
import { scale } from '@carb-diary/core/counting/decimal';
import { sittings } from '@carb-diary/core/counting/sittings';
import { daysBetween, daysEnding, type Day } from '@carb-diary/core/records/days';
import { MEAL_TYPES, type Meal, type MealType } from '@carb-diary/core/records/meal';
import type { Targets } from '@carb-diary/core/records/person';
import { groupBy } from './group-by';

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

/** The periods offered, in days. Clinics read 14 days beside a glucose sensor's report. */
export const PERIOD_LENGTHS = [7, 14, 30, 90];

export interface DaySummary {
  day: Day;
  /** In the order given. */
  meals: Meal[];
  /** Hypo treatments included. Null when nothing was logged: a gap, not a zero. */
  carbs: number | null;
  /** The part of `carbs` that treated a hypo. */
  hypoCarbs: number;
}

export interface MealTypeSummary {
  type: MealType;
  /** A meal saved in several goes counts once. Hypo treatments are left out of this and of the average. */
  count: number;
  average: number | null;
  target: number | null;
  /** The average less the target, where there are both. */
  difference: number | null;
}

export interface DiarySummary {
  /** Every day of the period, in order. */
  days: DaySummary[];
  loggedDays: number;
  /** Over the logged days only. Today is not over, so it counts only when no earlier day was logged. */
  dailyAverage: number | null;
  /** What `dailyAverage` is over. `today` is null when nothing was logged today. */
  averaged: { days: number; today: 'leftOut' | 'alone' | null };
  /** In the order of the day. */
  byType: MealTypeSummary[];
  hypos: { count: number; carbs: number; average: number | null };
  /** The fibre convention that the meals were counted by. Null when there is no meal. */
  fibre: 'included' | 'excluded' | 'mixed' | null;
}

function averageOver(meals: readonly Meal[], count: number): number | null {
  return count === 0 ? null : scale(carbsOfMeals(meals), 1, count, 1);
}

function summarizeDay(day: Day, meals: Meal[]): DaySummary {
  const hypoCarbs = carbsOfMeals(meals.filter((meal) => meal.hypo));
  return { day, meals, carbs: meals.length === 0 ? null : carbsOfMeals(meals), hypoCarbs };
}

function summarizeType(type: MealType, meals: readonly Meal[], target: number | null): MealTypeSummary {
  const ofType = sittings(meals, type);
  const average = averageOver(ofType.flat(), ofType.length);
  const difference = average === null || target === null ? null : targetDifference(average, target);
  return { type, count: ofType.length, average, target, difference };
}

function conventionOf(meals: readonly Meal[]): DiarySummary['fibre'] {
  if (meals.length === 0) return null;
  if (meals.every((meal) => meal.fibreInCarbs)) return 'included';
  return meals.some((meal) => meal.fibreInCarbs) ? 'mixed' : 'excluded';
}

/** One person's meals over a period. Meals outside it are ignored. */
export function summarizeDiary(
  meals: readonly Meal[],
  { from, to }: Period,
  targets: Targets,
  today: Day,
): DiarySummary {
  const inPeriod = meals.filter((meal) => meal.day >= from && meal.day <= to);
  const byDay = groupBy(inPeriod, (meal) => meal.day);
  const past = inPeriod.filter((meal) => meal.day < today);
  const averaged = past.length > 0 ? past : inPeriod;
  const days = new Set(averaged.map((meal) => meal.day)).size;
  const todaysPart = past.length > 0 ? 'leftOut' : days === 1 ? 'alone' : null;
  const hypos = inPeriod.filter((meal) => meal.hypo);
  return {
    days: daysEnding(to, daysBetween(from, to) + 1).map((day) => summarizeDay(day, byDay.get(day) ?? [])),
    loggedDays: byDay.size,
    dailyAverage: averageOver(averaged, days),
    averaged: { days, today: byDay.has(today) ? todaysPart : null },
    byType: MEAL_TYPES.map((type) => summarizeType(type, inPeriod, targets[type])),
    hypos: { count: hypos.length, carbs: carbsOfMeals(hypos), average: averageOver(hypos, hypos.length) },
    fibre: conventionOf(inPeriod),
  };
}
