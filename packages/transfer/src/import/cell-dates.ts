import { addDays, isDay, type Day } from '@carb-diary/core/records/days';
import { fold } from '@carb-diary/core/text/fold';

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date that reads several ways, in a file where no other date settles which. */
export interface DateQuestion {
  row: number;
  text: string;
  readings: { order: DateOrder; day: Day }[];
}

/** The languages whose month names are read. */
const LOCALES = ['en', 'fr', 'de', 'da', 'es', 'it', 'nl', 'pt', 'sv', 'nb', 'pl'];

const SPREADSHEET_DAY_ZERO = '1899-12-30';
const SERIAL = /^(\d{5})([.,]\d+)?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$/;
const YEAR_LAST = /^(\d{1,2})[-/. ] ?(\d{1,2})[-/. ]+(\d{4}|\d{2})$/;
/** As spreadsheets shorten dates in Canada and Sweden, and with the day first in the Netherlands. */
const SHORT_YEAR_FIRST = /^\d{2}-\d{2}-\d{2}$/;
const DOTTED = /^\D*\d+\./;
const TRAILING_TIME = /(?:T|,?\s+(?:at |à )?)(\d{1,2}[:h]\d{2}.*)$/;
const CLOCK =
  /^(\d{1,2})(?: ?[:h.] ?(\d{2})(?:[:.]\d{2}(?:[.,]\d+)?)?| ?h|(?= ?[ap]))(?: ?([ap])\.? ?m\.?)?(?: ?(?:z|utc|gmt|[+-]\d{2}:?\d{2}))?$/;
// 0.25 is 06:00 in a workbook. A clock written with a dot has two digits for midnight: 00.25.
const DAY_FRACTION = /^(?:0?|\d{5})[.,](\d+)$/;
const LEADING_WEEKDAY = /^[^\d\s]+\s+(?=\d+[-/.]\d+[-/.]\d)/;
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

/** What a date cell means by each order. They agree unless it is written like 01/02/2024. */
export function dateReadings(cell: string): Record<DateOrder, Day | null> {
  const all = (day: Day | null): Record<DateOrder, Day | null> => ({
    dayFirst: day,
    monthFirst: day,
    yearFirst: day,
  });
  if (cell.length > LONGEST_DATE) return all(null);
  const text = cell.replace(TRAILING_TIME, '').replace(LEADING_WEEKDAY, '');
  const serial = SERIAL.exec(text);
  if (serial) return all(addDays(SPREADSHEET_DAY_ZERO, Number(serial[1])));
  const iso = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (iso) return all(dayOf(iso[1], iso[2], iso[3]));
  const [, first, second, last] = YEAR_LAST.exec(text) ?? [];
  if (last === undefined) return all(dayWithNamedMonth(text));
  return {
    dayFirst: dayOf(last, second, first),
    monthFirst: dayOf(last, first, second),
    yearFirst: SHORT_YEAR_FIRST.test(text) ? dayOf(first, second, last) : null,
  };
}

/** Finds the order of a column's dates: it is one of those that read them all. */
export class DateOrderFinder {
  private readonly cells = new Map<string, { row: number; days: Record<DateOrder, Day | null> }>();

  add(row: number, text: string): void {
    if (!this.cells.has(text)) this.cells.set(text, { row, days: dateReadings(text) });
  }

  /** `order` holds unless there is a question. Dates that it cannot read are reported with their rows. */
  settle(): { order: DateOrder; question: DateQuestion | null } {
    const dated = [...this.cells].filter(([, { days }]) => DATE_ORDERS.some((order) => days[order]));
    const fitting = DATE_ORDERS.filter((order) => dated.every(([, { days }]) => days[order]));
    const orders = fitting.length > 0 ? fitting : DATE_ORDERS;
    const readsOf = (order: DateOrder): number => dated.filter(([, { days }]) => days[order]).length;
    const order = orders.reduce((best, next) => (readsOf(next) > readsOf(best) ? next : best));
    let question: DateQuestion | null = null;
    let ways = 1;
    for (const [text, { row, days }] of dated) {
      // Where dates are written with dots the day comes first, unless the file shows otherwise.
      if (order === 'dayFirst' && DOTTED.test(text)) continue;
      const readings = orders.flatMap((each) => (days[each] ? [{ order: each, day: days[each] }] : []));
      const distinct = new Set(readings.map(({ day }) => day)).size;
      if (distinct > ways) [question, ways] = [{ row, text, readings }, distinct];
    }
    return { order, question };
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
