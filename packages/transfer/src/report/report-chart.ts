import { round } from '@carb-diary/core/counting/decimal';
import type { Format } from '@carb-diary/core/text/format';
import type { DaySummary, DiarySummary } from '../diary-summary';
import { markup, type Markup } from './markup';
import { REPORT_WORDS } from './report-words';

const [WIDTH, HEIGHT] = [680, 240];
const PLOT = { left: 34, right: 662, top: 14, bottom: 206 };
const MOST_DATE_LABELS = 8;
const MOST_LABELLED_BARS = 14;

/** A round step that reaches the tallest bar in five lines or fewer. */
function gridStep(tallest: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(tallest, 50) / 5));
  return ([1, 2, 5].find((factor) => factor * magnitude * 5 >= tallest) ?? 10) * magnitude;
}

/** Daily totals as bars with hypo treatments on top. A day with nothing logged has a ring, and no bar. */
export function reportChart({ days, dailyAverage }: DiarySummary, format: Format): Markup {
  const words = REPORT_WORDS[format.language];
  const tallest = days.reduce((most, day) => Math.max(most, day.carbs ?? 0), 1);
  const step = gridStep(tallest);
  const steps = Math.ceil(tallest / step);
  const slot = (PLOT.right - PLOT.left) / days.length;
  const barWidth = round(Math.min(slot * 0.72, 44), 2);
  const daysALabel = Math.ceil(days.length / MOST_DATE_LABELS);
  // Whole weeks where there are many, so that every label is the same weekday.
  const labelEvery = daysALabel <= 2 ? daysALabel : 7 * Math.ceil(daysALabel / 7);
  const heightOf = (grams: number): number => round((grams / (steps * step)) * (PLOT.bottom - PLOT.top), 2);
  const y = (grams: number): number => round(PLOT.bottom - heightOf(grams), 2);

  const gridLine = (grams: number): Markup =>
    markup`<path d="M${PLOT.left} ${y(grams)}H${PLOT.right}" stroke="var(--rule)"/>
      <text x="${PLOT.left - 6}" y="${y(grams) + 4}" text-anchor="end">${grams}</text>`;

  const column = ({ day, carbs, hypoCarbs }: DaySummary, index: number): Markup => {
    const centre = round(PLOT.left + slot * (index + 0.5), 2);
    const label = (text: string, top: number): Markup =>
      markup`<text x="${centre}" y="${top}" text-anchor="middle">${text}</text>`;
    const bar = (top: number, grams: number, fill: string): Markup =>
      markup`<rect x="${round(centre - barWidth / 2, 2)}" y="${y(top)}" width="${barWidth}" height="${heightOf(grams)}" fill="var(--${fill})"/>`;
    const date = index % labelEvery === 0 && label(format.day(day, 'dayMonth'), PLOT.bottom + 20);
    if (carbs === null) {
      return markup`${date}<circle cx="${centre}" cy="${PLOT.bottom - 5}" r="${Math.min(2.5, barWidth / 2)}" fill="none" stroke="var(--quiet)"/>`;
    }
    const figure = days.length <= MOST_LABELLED_BARS && label(format.carbFigure(carbs), y(carbs) - 4);
    return markup`${date}${bar(carbs, carbs, 'meals')}${hypoCarbs > 0 && bar(carbs, hypoCarbs, 'hypo')}${figure}`;
  };

  return markup`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${words.chartTitle}">
      ${Array.from({ length: steps + 1 }, (_, index) => gridLine(index * step))}
      ${dailyAverage !== null && markup`<path d="M${PLOT.left} ${y(dailyAverage)}H${PLOT.right}" stroke="var(--ink)" stroke-width="1.2" stroke-dasharray="5 4"/>`}
      ${days.map(column)}
    </svg>
    <p class="legend">
      <span><i class="meals"></i>${words.meals}</span>
      <span><i class="hypo"></i>${words.hypos}</span>
      <span><i class="average"></i>${words.dailyAverage}</span>
      <span><i class="gap"></i>${words.nothingLogged}</span>
    </p>`;
}
