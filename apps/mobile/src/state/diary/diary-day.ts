import { localDay, type Day } from '@carb-diary/core/records/days';
import type { Meal } from '@carb-diary/core/records/meal';
import { create } from 'zustand';

type SavedMeal = Pick<Meal, 'eatenAt' | 'totalCarbs' | 'type'>;

interface DiaryDay {
  /** Null is today, and so moves on at midnight. */
  day: Day | null;
  /** The meal that has just been saved, whose own total the diary shows first. */
  saved: SavedMeal | null;
}

export const useDiaryDay = create<DiaryDay>(() => ({ day: null, saved: null }));

/** Not by its id: a sync may give that to what the other parent saved from the same draft. */
export function findSaved(meals: readonly Meal[], saved: SavedMeal | null): Meal | undefined {
  return meals.find(
    ({ eatenAt, totalCarbs, type }) =>
      eatenAt === saved?.eatenAt && totalCarbs === saved.totalCarbs && type === saved.type,
  );
}

export function showDiaryDay(day: Day, saved: SavedMeal | null = null): void {
  useDiaryDay.setState({ day: day === localDay(new Date()) ? null : day, saved });
}
