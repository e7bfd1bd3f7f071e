import { addDays, dayAsUtcDate, daysBetween, daysEnding, type Day } from '@carb-diary/core/records/days';

/** The first day of the month that is `count` months after the one that holds `day`. */
export function monthStart(day: Day, count = 0): Day {
  const date = dayAsUtcDate(day);
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + count, 1)).toISOString().slice(0, 10);
}

/** Six whole weeks that hold the month, so that the calendar never changes height. Sunday is 0. */
export function monthWeeks(month: Day, firstWeekday: number): Day[][] {
  const start = addDays(month, -((dayAsUtcDate(month).getUTCDay() - firstWeekday + 7) % 7));
  return Array.from({ length: 6 }, (_, week) => daysEnding(addDays(start, week * 7 + 6), 7));
}

/** The last of the seven days charted with `day`. Weeks count back from today, so a tapped bar stays put. */
export function chartEnd(day: Day, today: Day): Day {
  return day > today ? day : addDays(today, -7 * Math.floor(daysBetween(day, today) / 7));
}
