import { addDays, isDay, type Day } from '@carb-diary/core/days';
import { fold } from '@carb-diary/core/fold';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date that reads two ways, in a file where no other date settles which. */
export interface DateQuestion extends Record<DateOrder, Day> {
  row: number;
  text: string;
}

/** The languages whose month names are read. */
const LOCALES = ['en', 'fr', 'de', 'da', 'es', 'it', 'nl', 'pt', 'sv', 'nb', 'pl'];

const SPREADSHEET_DAY_ZERO = '1899-12-30';
const SERIAL = /^(\d{5})([.,]\d+)?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$/;
const YEAR_LAST = /^(\d{1,2})([-/. ]) ?(\d{1,2})[-/. ]+(\d{4}|\d{2})$/;
const TRAILING_TIME = /(?:T|,?\s+(?:at |à )?)(\d{1,2}[:h]\d{2}.*)$/;
const CLOCK =
  /^(\d{1,2})(?: ?[:h.] ?(\d{2})(?:[:.]\d{2}(?:[.,]\d+)?)?| ?h|(?= ?[ap]))(?: ?([ap])\.? ?m\.?)?(?: ?(?:z|utc|gmt|[+-]\d{2}:?\d{2}))?$/;
const DAY_FRACTION = /^0?[.,](\d|\d{3,})$/;
const LONGEST_DATE = 60;

let monthNames: [name: string, month: number][] | undefined;

/** From a month's name or the start of it. Null when it fits none, or several ("jui"). */
function monthNamed(word: string): number | null {
  monthNames ??= LOCALES.flatMap((locale) => {
    const format = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, index): [string, number] => [
      fold(format.format(Date.UTC(2001, index, 15))),
      index + 1,
    ]);
  });
  const months = new Set(monthNames.filter(([name]) => name.startsWith(word)).map(([, month]) => month));
  return months.size === 1 ? ([...months][0] ?? null) : null;
}

function dayOf(year = '', month: string | number = '', day = ''): Day | null {
  const text = `${year.padStart(4, '20')}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) && text >= '1900' ? text : null;
}

/** "Aug 7, 2017", "7 août 2017", "07-Aug-17" or "mardi 7 mars 2017". */
function dayWithNamedMonth(text: string): Day | null {
  const words = fold(text).match(/[a-z]{3,}/g) ?? [];
  // The last word wins, since a weekday comes first and "mar." is both.
  const month = words.map(monthNamed).filter(Boolean).at(-1);
  const [first = '', second = '', extra] = text.match(/\d+/g) ?? [];
  if (!month || extra !== undefined || second === '') return null;
  if (first.length === 4) return dayOf(first, month, second);
  return second.length % 2 === 0 ? dayOf(second, month, first) : null;
}

/** What a date cell means by each order. The two agree unless it is written like 01/02/2024. */
export function dateReadings(cell: string): Record<DateOrder, Day | null> {
  const both = (day: Day | null): Record<DateOrder, Day | null> => ({ dayFirst: day, monthFirst: day });
  if (cell.length > LONGEST_DATE) return both(null);
  const text = cell.replace(TRAILING_TIME, '');
  const serial = SERIAL.exec(text);
  if (serial) return both(addDays(SPREADSHEET_DAY_ZERO, Number(serial[1])));
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return both(dayOf(yearFirst[1], yearFirst[2], yearFirst[3]));
  const [, first, separator, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year === undefined) return both(dayWithNamedMonth(text));
  const dayFirst = dayOf(year, second, first);
  // Wherever dates are written with dots, the day comes first.
  return separator === '.' ? both(dayFirst) : { dayFirst, monthFirst: dayOf(year, first, second) };
}

/** Finds the order of a column's dates from those that read only one way. */
export class DateOrderFinder {
  private readonly proven = new Set<DateOrder>();
  private readonly seen = new Set<string>();
  private twoWays: DateQuestion | null = null;

  add(row: number, text: string): void {
    if (this.seen.has(text)) return;
    this.seen.add(text);
    const { dayFirst, monthFirst } = dateReadings(text);
    if (dayFirst === monthFirst) return;
    if (dayFirst && monthFirst) this.twoWays ??= { row, text, dayFirst, monthFirst };
    else this.proven.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }

  get order(): DateOrder {
    return this.proven.has('monthFirst') ? 'monthFirst' : 'dayFirst';
  }

  get question(): DateQuestion | null {
    return this.proven.size === 1 ? null : this.twoWays;
  }
}

function clock(hours: number, minutes: number): string | null {
  if (hours > 23 || minutes > 59) return null;
  return `${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
}

function clockOfFraction(digits: string): string | null {
  const seconds = Math.round(Number(`0.${digits}`) * 86_400);
  return clock(Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60);
}

/** `HH:MM` from "7:05 AM", "19:05:30", "7h05" or a spreadsheet's fraction of a day. Null when it is no time. */
export function readTime(cell: string): string | null {
  if (cell.length > LONGEST_DATE) return null;
  if (cell === '0') return '00:00';
  const fraction = DAY_FRACTION.exec(cell)?.[1];
  if (fraction) return clockOfFraction(fraction);
  const text = (TRAILING_TIME.exec(cell)?.[1] ?? cell).toLowerCase().replace(/\s+/g, ' ');
  const [, hours, minutes = '0', half] = CLOCK.exec(text) ?? [];
  if (hours === undefined || (half && Number(hours) > 12)) return null;
  return clock(half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours), Number(minutes));
}

/** The time that a date cell also holds. Midnight is only how spreadsheets write a plain date. */
export function timeInDate(cell: string): string | null {
  const fraction = SERIAL.exec(cell)?.[2]?.slice(1);
  const time = fraction ? clockOfFraction(fraction) : TRAILING_TIME.test(cell) ? readTime(cell) : null;
  return time === '00:00' ? null : time;
}
