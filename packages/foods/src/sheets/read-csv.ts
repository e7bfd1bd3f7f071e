import { eachInSlices, stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { rowCollector } from './row-collector';
import { SheetError, type Sheet, type SheetRow } from './sheet';

/** What spreadsheets write. */
const ENCODINGS = ['utf-8', 'windows-1252', 'utf-16'];
const SLICE_BYTES = 32_000;
const SLICE_CHARACTERS = 100_000;
const LONGEST_LINE = 1_000_000;
const SAMPLE_CHARACTERS = 20_000;

/** Papa's own guess takes the comma for a French list under a title: "Pomme, crue;11,6". */
function separatorOf(text: string): string {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const stated = /^"?sep=(.)/.exec(sample)?.[1];
  if (stated) return stated;
  const lines = sample.replace(/"[^"]*"|(?<=\d),(?=\d)|, /g, '').split('\n');
  const linesWith = (separator: string): number => lines.filter((line) => line.includes(separator)).length;
  return [';', '\t', '|'].reduce((best, next) => (linesWith(next) > linesWith(best) ? next : best), ',');
}

/** A last line with no line end, and fewer cells than any of the lines before it. */
function cutRow(text: string, rows: readonly SheetRow[]): SheetRow | null {
  const last = rows.at(-1);
  const before = rows.slice(-21, -1);
  if (!last || before.length === 0 || text.endsWith('\n')) return null;
  const table = before.slice(
    Math.max(
      0,
      before.findIndex(({ cells }) => cells.length > 1),
    ),
  );
  return table.every(({ cells }) => cells.length > last.cells.length) ? last : null;
}

/** The parser would read such a line again with each slice, and hold all its cells. */
function hasEndlessLine(text: string): boolean {
  for (let start = 0; start + SLICE_CHARACTERS < text.length; start += SLICE_CHARACTERS) {
    const end = text.indexOf('\n', start);
    if ((end < 0 ? text.length : end) - start > LONGEST_LINE) return true;
  }
  return false;
}

/** In slices, since decoding a whole large file would freeze a phone. */
async function textOf(bytes: Uint8Array, onProgress: OnProgress): Promise<string> {
  const starts = Array.from({ length: Math.ceil(bytes.length / SLICE_BYTES) }, (_, at) => at * SLICE_BYTES);
  const sliceAt = (start: number): Uint8Array => bytes.subarray(start, start + SLICE_BYTES);
  // The library reads only a sample, and years of plain rows may come before the first accent.
  let sampleStart: number | undefined;
  await eachInSlices(starts, (start) => {
    sampleStart ??= sliceAt(start).some((byte) => byte > 0x7f) ? start : undefined;
  });
  const { encoding } = chardet.detect(bytes.subarray(sampleStart), {
    includeEncodings: ENCODINGS,
    maxBytes: 2 * SLICE_BYTES,
  });
  if (!encoding) throw new SheetError({ code: 'notASpreadsheet' });

  const decoder = new TextDecoder(encoding);
  const parts: string[] = [];
  const decode = (start: number): void => {
    parts.push(decoder.decode(sliceAt(start), { stream: start !== starts.at(-1) }));
  };
  await eachInSlices(starts, decode, onProgress);
  return parts.join('').replace(/\r\n?/g, '\n');
}

export async function readCsv(
  bytes: Uint8Array,
  onProgress?: OnProgress,
  collect = rowCollector(),
): Promise<Sheet> {
  const text = await textOf(bytes, stage(onProgress, 0, 0.2));
  if (/^\s*(<[?!a-z]|[{[]\s*["{])/i.test(text) || hasEndlessLine(text))
    throw new SheetError({ code: 'notASpreadsheet' });

  const rows: SheetRow[] = [];
  let number = 0;
  function take({ data, errors }: Papa.ParseResult<string[]>): void {
    // An error past the last row is in a line that the next slice completes.
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error) {
      const code = error.code === 'MissingQuotes' && !text.endsWith('\n') ? 'cutShort' : 'badQuotes';
      throw new SheetError({ code, row: number + (error.row ?? 0) + 1 });
    }
    for (const cells of data) collect(rows, { number: ++number, cells: cells.map((cell) => cell.trim()) });
  }

  await new Promise<void>((resolve, reject) => {
    // Papa slices a string as it does a file, which its types do not say.
    Papa.parse<string[]>(text as unknown as Papa.LocalFile, {
      delimiter: separatorOf(text),
      newline: '\n',
      chunkSize: SLICE_CHARACTERS,
      chunk(result, parser) {
        parser.pause();
        try {
          take(result);
          onProgress?.(0.2 + (0.8 * result.meta.cursor) / text.length);
          setTimeout(() => parser.resume(), 0);
        } catch (error) {
          reject(error);
        }
      },
      complete: () => resolve(),
    });
  });
  const cut = cutRow(text, rows);
  if (cut) throw new SheetError({ code: 'cutShort', row: cut.number });
  return { name: '', rows };
}
