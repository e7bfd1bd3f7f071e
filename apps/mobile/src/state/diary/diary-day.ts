import { localDay, type Day } from '@carb-diary/core/records/days';
import { create } from 'zustand';

interface DiaryDay {
  /** Null is today, and so moves on at midnight. */
  day: Day | null;
  /** The meal that has just been saved, whose own total the diary shows first. */
  savedMealId: string | null;
}

export const useDiaryDay = create<DiaryDay>(() => ({ day: null, savedMealId: null }));

export function showDiaryDay(day: Day, savedMealId: string | null = null): void {
  useDiaryDay.setState({ day: day === localDay(new Date()) ? null : day, savedMealId });
}
