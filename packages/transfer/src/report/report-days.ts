import { isUnconverted } from '@carb-diary/core/counting/carbs';
import type { Meal, MealItem } from '@carb-diary/core/records/meal';
import { eachInSlices } from '@carb-diary/core/tasks/slices';
import type { Format } from '@carb-diary/core/text/format';
import type { DaySummary, DiarySummary } from '../diary-summary';
import { amountText } from '../item-text';
import { markup, type Markup } from './markup';
import { REPORT_WORDS } from './report-words';

interface Context {
  personName: string;
  /** The period mixes conventions, so each meal states its own. */
  mixedFibre: boolean;
  format: Format;
}

function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function isMarked(item: MealItem, meal: Meal): boolean {
  return item.kind === 'food' && isUnconverted(item.basis, meal.fibreInCarbs);
}

function mealRows(meal: Meal, { mixedFibre, format }: Context): Markup {
  const itemRow = (item: MealItem): Markup => markup`<tr><td></td>
    <td>${format.itemName(item)}${isMarked(item, meal) && '\u00a0*'}</td>
    <td class="quiet">${amountText(item, format)}</td>
    <td class="figure">${format.carbs(item.carbs)}</td></tr>`;
  return markup`<tbody>
    <tr><td class="time">${format.time(meal)}</td>
      <th>${format.mealTitle(meal)}</th>
      <td class="quiet">${mixedFibre && format.words.convention(meal.fibreInCarbs)}</td>
      <th class="figure">${format.carbs(meal.totalCarbs)}</th></tr>
    ${meal.items.map(itemRow)}
    ${meal.note !== null && markup`<tr><td></td><td colspan="3" class="note">${meal.note}</td></tr>`}
  </tbody>`;
}

// The heading names the person and repeats after a page break, so no loose page is taken for a sibling's.
function dayTable({ day, meals, carbs, hypoCarbs }: DaySummary, context: Context): Markup {
  const { personName, format } = context;
  const words = REPORT_WORDS[format.language];
  const hypos = hypoCarbs > 0 && words.ofWhichHypo(format.carbs(hypoCarbs));
  return markup`<table class="day">
    <colgroup><col style="width:11%"><col style="width:53%"><col style="width:25%"><col style="width:11%"></colgroup>
    <thead><tr>
      <th colspan="2">${capitalized(format.day(day, 'full'))} <span class="quiet">· ${personName}</span></th>
      <th><span class="quiet">${hypos}</span></th>
      <th class="figure">${format.carbs(carbs ?? 0)}</th>
    </tr><tr class="quiet">
      <td colspan="2"></td><td>${words.amount}</td><td class="figure">${words.carbs}</td>
    </tr></thead>
    ${meals.map((meal) => mealRows(meal, context))}
  </table>`;
}

function gapLine(first: DaySummary, last: DaySummary, format: Format): Markup {
  const words = REPORT_WORDS[format.language];
  const [from, to] = [format.day(first.day, 'full'), format.day(last.day, 'full')];
  const when = capitalized(first === last ? from : words.period(from, to));
  return markup`<p class="empty quiet">${when} · ${words.nothingLogged}</p>`;
}

/** Each day's meals. Days in a row with nothing logged share one line. */
export async function reportDays(summary: DiarySummary, personName: string, format: Format): Promise<Markup> {
  const { days, fibre } = summary;
  const words = REPORT_WORDS[format.language];
  const context = { personName, mixedFibre: fibre === 'mixed', format };
  const blocks: Markup[] = [];
  let gapStart: DaySummary | null = null;
  await eachInSlices(days, (day, index) => {
    if (day.carbs !== null) return void blocks.push(dayTable(day, context));
    gapStart ??= day;
    if (days[index + 1]?.carbs === null) return;
    blocks.push(gapLine(gapStart, day, format));
    gapStart = null;
  });
  const hasMarks = days.some(({ meals }) =>
    meals.some((meal) => meal.items.some((item) => isMarked(item, meal))),
  );
  return markup`<section class="days">
    <h2>${words.dayByDay}${hasMarks && markup`<br><small class="quiet">${words.unconverted}</small>`}</h2>
    ${blocks}
  </section>`;
}
