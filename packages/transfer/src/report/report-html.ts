import type { Day } from '@carb-diary/core/records/days';
import type { Meal } from '@carb-diary/core/records/meal';
import type { Person } from '@carb-diary/core/records/person';
import type { Format } from '@carb-diary/core/text/format';
import { summarizeDiary, type Period } from '../diary-summary';
import { markup } from './markup';
import { reportDays } from './report-days';
import { REPORT_STYLE } from './report-style';
import { reportSummary } from './report-summary';
import { REPORT_WORDS } from './report-words';

export interface ReportRequest {
  person: Person;
  period: Period;
  /** In the order eaten. */
  meals: readonly Meal[];
  today: Day;
  /** Leave out the days, which take dozens of pages for a quarter. */
  summaryOnly?: boolean;
}

/** A page to print, which loads nothing: a one-page summary, then each day. */
export async function reportHtml(
  { person, period, meals, today, summaryOnly }: ReportRequest,
  format: Format,
): Promise<string> {
  const words = REPORT_WORDS[format.language];
  const summary = summarizeDiary(meals, period, person.targets, today);
  const dates = words.period(format.day(period.from, 'medium'), format.day(period.to, 'medium'));
  const days = !summaryOnly && summary.loggedDays > 0 && (await reportDays(summary, person.name, format));
  return markup`<!doctype html>
<html lang="${format.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${words.title} – ${person.name} – ${period.to}</title>
    ${REPORT_STYLE}
  </head>
  <body>
    <p class="kicker">${words.title}</p>
    <h1>${person.name}</h1>
    <p class="period quiet">${dates}</p>
    ${reportSummary(summary, person, today, format)}
    ${days}
  </body>
</html>`.html;
}
