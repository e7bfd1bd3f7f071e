import { inExchanges } from '@carb-diary/core/counting/carbs';
import type { Day } from '@carb-diary/core/records/days';
import type { Person } from '@carb-diary/core/records/person';
import type { Format } from '@carb-diary/core/text/format';
import { averageCaption } from '../average-caption';
import type { DiarySummary, MealTypeSummary } from '../diary-summary';
import { markup, type Markup } from './markup';
import { reportChart } from './report-chart';
import { REPORT_WORDS } from './report-words';

const NONE = '–';

function tile(label: string, figure: string | number, detail: string): Markup {
  return markup`<div>${label}<strong>${figure}</strong><span class="quiet">${detail}</span></div>`;
}

function signed(grams: number, format: Format): string {
  return `${grams > 0 ? '+' : ''}${grams < 0 ? '−' : ''}${format.carbs(Math.abs(grams))}`;
}

function typeRow(summary: MealTypeSummary, { exchangeGrams }: Person, format: Format): Markup {
  const { type, count, average, target, difference } = summary;
  const exchanges = average !== null && exchangeGrams !== null ? inExchanges(average, exchangeGrams) : null;
  return markup`<tr>
    <th scope="row">${format.words.mealType[type]}</th>
    <td class="figure">${count}</td>
    <td class="figure">${
      exchanges !== null &&
      markup`<small class="quiet">${REPORT_WORDS[format.language].exchanges(format.number(exchanges), exchanges)} · </small>`
    }<strong>${average === null ? NONE : format.carbs(average)}</strong></td>
    <td class="figure">${target === null ? NONE : format.grams(target)}</td>
    <td class="figure">${difference === null ? NONE : signed(difference, format)}</td>
  </tr>`;
}

/** The first page, below its heading. */
export function reportSummary(summary: DiarySummary, person: Person, today: Day, format: Format): Markup {
  const words = REPORT_WORDS[format.language];
  const { dailyAverage, averaged, loggedDays, days, hypos, byType } = summary;
  const fibre = summary.fibre ?? (person.fibreInCarbs ? 'included' : 'excluded');
  const figures = [words.count, words.average, words.target, words.difference];
  return markup`<div class="tiles">
      ${tile(words.dailyAverage, dailyAverage === null ? NONE : format.carbs(dailyAverage), averageCaption(averaged, format.language))}
      ${tile(words.daysLogged, loggedDays, words.outOf(days.length))}
      ${tile(words.hypos, hypos.count, hypos.average === null ? '' : words.onAverage(format.carbs(hypos.average)))}
    </div>
    <h2>${words.chartTitle}</h2>
    ${reportChart(summary, format)}
    <h2>${words.byType}</h2>
    <table class="types">
      <thead><tr><th class="quiet">${words.meal}</th>${figures.map((name) => markup`<th class="figure quiet">${name}</th>`)}</tr></thead>
      <tbody>${byType.map((row) => typeRow(row, person, format))}</tbody>
    </table>
    <h2>${words.howToRead}</h2>
    <ul>
      <li><strong>${words.fibre[fibre]}</strong></li>
      ${words.rules.map((rule) => markup`<li>${rule}</li>`)}
      ${averaged.today === 'leftOut' && markup`<li>${words.unfinishedDay(format.day(today, 'medium'))}</li>`}
      ${person.exchangeGrams !== null && markup`<li>${words.exchange(format.grams(person.exchangeGrams))}</li>`}
    </ul>
    <p class="quiet">${words.madeOn(format.day(today, 'medium'))}</p>`;
}
