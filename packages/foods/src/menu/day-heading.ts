import { fold } from '@carb-diary/core/text/fold';

/** A date as it is printed. Two bare numbers, as in 03/04, may be either way round. */
export interface PrintedDate {
  day: number;
  month: number | null;
  year: number | null;
  swappable: boolean;
}

export interface DayHeading {
  /** Monday is 0. */
  weekday: number | null;
  date: PrintedDate | null;
  /** What follows on the same line. */
  rest: string;
}

const WEEKDAYS = [
  ['lundi|monday', 'lun|mon'],
  ['mardi|tuesday', 'mar|tues?'],
  ['mercredi|wednesday', 'mer|weds?'],
  ['jeudi|thursday', 'jeu|thu(?:rs?)?'],
  ['vendredi|friday', 'ven|fri'],
  ['samedi|saturday', 'sam|sat'],
  ['dimanche|sunday(?! roast)', 'dim|sun'],
].map(
  // A short form must stand apart, or "Sun-dried tomatoes" would start a day.
  ([full, short]) => new RegExp(`^(?:(?:${full})\\b|(?:${short})(?:\\.|(?=\\s*(?:$|[:,\\d]|-\\s))))[\\s,]*`),
);

const MONTHS = [
  'janvier|january|janv?',
  'fevrier|february|fevr?|feb',
  'mars|march|mar',
  'avril|april|avr|apr',
  'mai|may',
  'juin|june?',
  'juillet|july?|juil',
  'aout|august|aug',
  'septembre|september|sept?',
  'octobre|october|oct',
  'novembre|november|nov',
  'decembre|december|dec',
];
const MONTH = `(?<monthName>${MONTHS.join('|')})\\b(?! bar)\\.?`;
const DAY = '(?<day>\\d{1,2})(?:er|st|nd|rd|th)?\\b';
const YEAR = '(?:,?\\s+(?<year>20\\d\\d)\\b)?';
const ENDS = '(?=\\s*(?:$|:|[-–]\\s))';

const patterns = (...sources: string[]): RegExp[] => sources.map((source) => new RegExp(`^${source}`));

const DATES = patterns(
  '(?<year>20\\d\\d)-(?<month>\\d\\d)-(?<day>\\d\\d)\\b',
  '(?<day>\\d{1,2})[/.-](?<either>\\d{1,2})[/.-](?<year>(?:20)?\\d\\d)\\b',
  `(?<day>\\d{1,2})[/.](?<either>\\d{1,2})${ENDS}`,
  `${DAY}\\s+(?:of\\s+)?${MONTH}${YEAR}`,
  `${MONTH}\\s+${DAY}${YEAR}`,
);
/** With no weekday before them these would be amounts, as in "1/2 pamplemousse". */
const DATES_AFTER_WEEKDAY = [
  ...DATES,
  ...patterns('(?<day>\\d{1,2})[/.](?<either>\\d\\d)\\b', `${DAY}${ENDS}`),
];

function dateAt(text: string, forms: readonly RegExp[]): { date: PrintedDate; length: number } | null {
  const match = forms.map((form) => form.exec(text)).find(Boolean);
  if (!match?.groups) return null;
  const { day, month, either, monthName = '', year } = match.groups;
  const named = MONTHS.findIndex((names) => names && new RegExp(`^(?:${names})$`).test(monthName)) + 1;
  const date = {
    day: Number(day),
    month: Number(month ?? either ?? named) || null,
    year: year ? 2000 + (Number(year) % 100) : null,
    swappable: either !== undefined,
  };
  return { date, length: match[0].length };
}

/** Folded a character at a time, so that a place in it is the same place in the text. */
export function foldInPlace(text: string): string {
  return text.replace(/[^]/g, (character) => fold(character)[0] ?? character);
}

/** The day that a line starts with: "Lundi 11 janvier :", "Tue 12/01", "January 13". */
export function dayHeading(line: string): DayHeading | null {
  const folded = foldInPlace(line);
  let at = /^(?:(?:menu|repas) du |le )?/.exec(folded)?.[0].length ?? 0;
  const weekday = WEEKDAYS.findIndex((name) => name.test(folded.slice(at)));
  at += WEEKDAYS[weekday]?.exec(folded.slice(at))?.[0].length ?? 0;
  const found = dateAt(folded.slice(at), weekday < 0 ? DATES : DATES_AFTER_WEEKDAY);
  if (weekday < 0 && !found) return null;
  const rest = line.slice(at + (found?.length ?? 0)).replace(/^[\s:,–—-]+/, '');
  return { weekday: weekday < 0 ? null : weekday, date: found?.date ?? null, rest };
}

const WEEK_TITLE = /(?:\bdu|\bweek (?:of|commencing|beginning|starting)|\bw\/[cb]):? (.*)/;

/** The first day of a title such as "Semaine du 11 au 15 janvier" or "Week of 11 January". */
export function weekTitle(line: string): PrintedDate | null {
  const [, span] = WEEK_TITLE.exec(foldInPlace(line)) ?? [];
  if (!span || !/\bau\b|semaine|week|w\//i.test(line)) return null;
  const [first, last] = span
    .split(/ (?:au|to|-|–) /)
    .map((end) => dayHeading(end)?.date ?? dateAt(end, DATES_AFTER_WEEKDAY)?.date);
  if (!first || first.month !== null || !last?.month) return first ?? null;
  // "Du 29 au 2 avril" starts in March.
  return { ...first, month: first.day > last.day ? ((last.month + 10) % 12) + 1 : last.month };
}
