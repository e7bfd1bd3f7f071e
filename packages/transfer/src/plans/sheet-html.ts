import type { Person } from '@carb-diary/core/records/person';
import type { OpenPlan } from '@carb-diary/core/records/planning';
import type { Format } from '@carb-diary/core/text/format';
import { markup, type Markup } from '../report/markup';
import { REPORT_STYLE } from '../report/report-style';
import { SHEET_WORDS, sheetCaveat, sheetMeal, type SheetMeal, type SheetRow } from './sheet-content';

const SHEET_STYLE = markup`<style>
.plan { margin-top: 9pt; break-inside: avoid; }
.plan th, .plan td { padding: 1.5pt 5pt; border-bottom: 0.5pt solid var(--rule); }
.plan thead th { background: var(--wash); padding-block: 3pt; font-size: 8pt; white-space: nowrap; }
.plan thead th:first-child { font-size: 10.5pt; white-space: normal; }
.plan thead th:first-child::first-letter { text-transform: uppercase; }
.plan tbody th { font-weight: 400; }
.plan .total > * { font-weight: 700; font-size: 10.5pt; border-top: 1pt solid var(--ink); border-bottom: none; }
.plan .tick { text-align: center; padding-inline: 0; }
.tick i { display: block; width: 9pt; height: 9pt; margin: auto; border: 0.75pt solid var(--ink); border-radius: 2pt; }
</style>`;

function mealTable({ title, dishes, total, note }: SheetMeal, format: Format): Markup {
  const words = SHEET_WORDS[format.language];
  const figures = ({ carbs }: SheetRow): Markup =>
    carbs
      ? markup`<td class="figure"><b>${carbs.whole}</b></td><td class="figure">${carbs.half}</td>`
      : markup`<td class="figure" colspan="2"><b>${words.notCounted}</b></td>`;
  const boxes = words.eaten.map(() => markup`<td class="tick"><i></i></td>`);
  const rows = dishes.map(
    (dish) =>
      markup`<tr><th scope="row">${dish.name}</th><td>${dish.amount}</td>${figures(dish)}${boxes}</tr>`,
  );
  return markup`<table class="plan">
    <colgroup><col><col style="width: 25%"><col span="2" style="width: 10%"><col span="3" style="width: 6%"></colgroup>
    <thead><tr>
      <th>${title}</th><th>${words.served}</th>
      <th class="figure">${words.carbs}</th><th class="figure">${words.ifHalf}</th>
      ${words.eaten.map((share) => markup`<th class="tick">${share}</th>`)}
    </tr></thead>
    <tbody>
      ${rows}
      <tr class="total"><th scope="row" colspan="2">${total.name}</th>${figures(total)}<td colspan="3"></td></tr>
      ${note !== null && markup`<tr><td class="note" colspan="7">${note}</td></tr>`}
    </tbody>
  </table>`;
}

/** A page for the school or a grandparent, which loads nothing. The plans are in the person's convention. */
export function planSheetHtml(person: Person, plans: readonly OpenPlan[], format: Format): string {
  const words = SHEET_WORDS[format.language];
  return markup`<!doctype html>
<html lang="${format.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${words.title} – ${person.name}</title>
    ${REPORT_STYLE}${SHEET_STYLE}
  </head>
  <body>
    <p class="kicker">${words.title}</p>
    <h1>${person.name}</h1>
    <p class="quiet">${words.help} ${sheetCaveat(person.fibreInCarbs, format)}</p>
    ${plans.map((plan) => mealTable(sheetMeal(plan, format), format))}
  </body>
</html>`.html;
}
