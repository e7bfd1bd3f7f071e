import { addDays, dayAsUtcDate, daysBetween, isDay, type Day } from '@carb-diary/core/records/days';
import type { DayHeading, PrintedDate } from './day-heading';

export interface MenuDates {
  today: Day;
  /** The day of dishes that have none. Day names with no date fall in its week. */
  start: Day;
  /** Whether 03/04 is in March, as in the United States. */
  monthFirst: boolean;
}

export interface Dated {
  day: Day;
  /** The menu gave no date, or one that is impossible or falls on another weekday. */
  guessed: 'noDate' | 'badDate' | null;
}

const FRIDAY = 4;
const WEEKS_PAST_DAYS = 28;
const weekdayOf = (day: Day): number => (dayAsUtcDate(day).getUTCDay() + 6) % 7;
export const mondayOf = (day: Day): Day => addDays(day, -weekdayOf(day));

/** From Friday on, a menu that is pasted is next week's. */
export function likelyStart(today: Day): Day {
  return weekdayOf(today) < FRIDAY ? today : addDays(mondayOf(today), 7);
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The days that a date may be, the likeliest first: what it leaves out is taken from `near`. */
function readings({ day, month, year, swappable }: PrintedDate, near: Day, monthFirst: boolean): Day[] {
  const nearest = (dayOfMonth: number, monthOfYear: number | null): Day[] => {
    const years = year === null ? [-1, 0, 1].map((step) => Number(near.slice(0, 4)) + step) : [year];
    const months = monthOfYear === null ? Array.from({ length: 12 }, (_, at) => at + 1) : [monthOfYear];
    return years
      .flatMap((each) => months.map((one) => `${each}-${twoDigits(one)}-${twoDigits(dayOfMonth)}`))
      .filter(isDay)
      .sort((a, b) => Math.abs(daysBetween(near, a)) - Math.abs(daysBetween(near, b)))
      .slice(0, monthOfYear === null ? 2 : 1);
  };
  const printed = nearest(day, month);
  const swapped = swappable && month !== null ? nearest(month, day) : [];
  return monthFirst ? [...swapped, ...printed] : [...printed, ...swapped];
}

/** Dates a menu's headings in turn, each in the light of those before it. */
export class MenuCalendar {
  private last: Dated;
  private hasBegun = false;

  constructor(private readonly dates: MenuDates) {
    this.last = { day: dates.start, guessed: 'noDate' };
  }

  startWeek(date: PrintedDate): void {
    const [day] = readings(date, this.dates.today, this.dates.monthFirst);
    if (!day) return;
    // A week that is said to start on a Sunday is the one that follows.
    this.last = { day: addDays(day, Number(weekdayOf(day) === 6)), guessed: null };
    this.hasBegun = false;
  }

  dayOf({ weekday, date }: DayHeading): Dated {
    const possible = (date ? readings(date, this.last.day, this.dates.monthFirst) : []).filter(
      (day) => weekday === null || weekdayOf(day) === weekday,
    );
    // Of the two ways to read 01/12, a menu is likelier to mean the one that is not weeks past.
    const isCurrent = (day: Day): boolean => daysBetween(day, this.dates.today) < WEEKS_PAST_DAYS;
    const printed = (weekday === null ? undefined : possible.find(isCurrent)) ?? possible[0];
    const inWeek = addDays(
      mondayOf(this.last.day),
      weekday ?? weekdayOf(this.last.day) + Number(this.hasBegun),
    );
    const next = this.hasBegun && inWeek < this.last.day ? addDays(inWeek, 7) : inWeek;
    this.hasBegun = true;
    this.last = printed
      ? { day: printed, guessed: null }
      : { day: next, guessed: date ? 'badDate' : this.last.guessed };
    return this.last;
  }
}
