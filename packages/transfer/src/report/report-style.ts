import { markup } from './markup';

// The paper size is the printer's. The colours differ in lightness, so a grey print loses nothing.
export const REPORT_STYLE = markup`<style>
@page { margin: 14mm 14mm 16mm;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #565d5b; } }
:root { --ink: #1c2422; --quiet: #565d5b; --rule: #d5d9d6; --meals: #1f6f68; --hypo: #efb04b; --wash: #eef3f1; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 9.5pt/1.35 -apple-system, "Segoe UI", Roboto, "Helvetica Neue", Arial, sans-serif;
  color: var(--ink); background: #fff; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
h1 { font-size: 24pt; line-height: 1.15; margin: 2pt 0; }
h2 { font-size: 11.5pt; margin: 18pt 0 6pt; break-after: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th { text-align: left; }
.figure { text-align: right; white-space: nowrap; }
.quiet { color: var(--quiet); font-weight: 400; }
.kicker { color: var(--meals); font-weight: 700; font-size: 11pt; }
.period { font-size: 11pt; }

.tiles { display: flex; gap: 8pt; margin-top: 16pt; }
.tiles div { flex: 1; background: var(--wash); border-radius: 5pt; padding: 9pt 11pt; }
.tiles strong { display: block; font-size: 22pt; line-height: 1.25; }
svg { display: block; width: 100%; }
svg text { font-size: 11px; fill: var(--quiet); stroke: #fff; stroke-width: 5px; stroke-linejoin: round; paint-order: stroke; }
.legend { display: flex; flex-wrap: wrap; gap: 2pt 14pt; margin-top: 4pt; color: var(--quiet); }
.legend i { display: inline-block; width: 8pt; height: 8pt; margin-right: 4pt; vertical-align: middle; }
.legend .meals { background: var(--meals); }
.legend .hypo { background: var(--hypo); }
.legend .gap { width: 4pt; height: 4pt; border: 1px solid var(--quiet); border-radius: 50%; }
.legend .average { width: 14pt; height: 0; border-top: 1.5px dashed var(--ink); }
.types th, .types td { padding: 5pt 0; border-bottom: 0.5pt solid var(--rule); }
.types thead th:nth-child(3) { width: 28%; }
.types tbody { font-size: 10.5pt; }
ul { padding-left: 12pt; margin-bottom: 12pt; }

.days { break-before: page; }
.days h2 { margin-top: 0; }
.day { margin-bottom: 9pt; font-size: 9pt; }
.day thead { break-inside: avoid; break-after: avoid; }
.day thead td { font-size: 7.5pt; padding-top: 2pt; }
.day thead th, .empty { background: var(--wash); padding: 4pt 6pt; font-size: 10pt; }
.day thead th .quiet { font-size: 8.5pt; }
.day tbody { break-inside: avoid; border-bottom: 0.5pt solid var(--rule); }
.day tbody th, .day td { padding: 0.5pt 6pt; vertical-align: top; }
.day tbody tr:first-child > * { padding-top: 4pt; }
.day tbody tr:last-child > * { padding-bottom: 4pt; }
.day .time { white-space: nowrap; }
.note { font-style: italic; white-space: pre-wrap; }
.empty { margin-bottom: 9pt; break-inside: avoid; }
</style>`;
