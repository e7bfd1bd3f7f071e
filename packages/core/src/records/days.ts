/** A calendar date, `YYYY-MM-DD`, in no time zone. Days sort as text. */
export type Day = string;

/** When a meal was eaten, with the date and clock of the place, so that travel moves nothing. */
export interface Moment {
  /** ISO instant. */
  eatenAt: string;
  day: Day;
  /** Minutes ahead of UTC where it was logged. */
  offsetMinutes: number;
}

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Midnight UTC of a day. Days are counted and formatted in UTC, where none has 23 or 25 hours. */
export function dayAsUtcDate(day: Day): Date {
  return new Date(`${day}T00:00:00Z`);
}

function utcDay(time: number): Day {
  return new Date(time).toISOString().slice(0, 10);
}

export function isDay(text: string): boolean {
  const time = /^\d{4}-\d{2}-\d{2}$/.test(text) ? dayAsUtcDate(text).getTime() : NaN;
  return !Number.isNaN(time) && utcDay(time) === text;
}

export function addDays(day: Day, count: number): Day {
  return utcDay(dayAsUtcDate(day).getTime() + count * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (dayAsUtcDate(to).getTime() - dayAsUtcDate(from).getTime()) / DAY_MS;
}

/** `count` days in order, ending with `last`. */
export function daysEnding(last: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => addDays(last, index + 1 - count));
}

/** An instant as this device's clock and calendar have it. */
export function momentOf(instant: Date): Moment {
  const offsetMinutes = 0 - Math.round(instant.getTimezoneOffset());
  const day = utcDay(instant.getTime() + offsetMinutes * MINUTE_MS);
  return { eatenAt: instant.toISOString(), day, offsetMinutes };
}

export function localDay(instant: Date): Day {
  return momentOf(instant).day;
}

/** A date and `HH:MM` in this device's zone or, given an offset, in the place that has it. */
export function momentAt(day: Day, time: string, offsetMinutes?: number): Moment {
  if (offsetMinutes === undefined) return momentOf(new Date(`${day}T${time}:00`));
  const instant = new Date(Date.parse(`${day}T${time}:00Z`) - offsetMinutes * MINUTE_MS);
  return { eatenAt: instant.toISOString(), day, offsetMinutes };
}

/** A date whose UTC fields read as the clock did where the meal was logged. Format it in UTC. */
export function wallClock({ eatenAt, offsetMinutes }: Moment): Date {
  return new Date(Date.parse(eatenAt) + offsetMinutes * MINUTE_MS);
}

/** `HH:MM` where the meal was logged. */
export function wallTime(moment: Moment): string {
  return wallClock(moment).toISOString().slice(11, 16);
}

/** A meal may be dated tomorrow, and no later. */
export function isTooFarAhead(day: Day, now: Date): boolean {
  return day > addDays(localDay(now), 1);
}
