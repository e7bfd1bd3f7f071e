import { scale } from '@carb-diary/core/counting/decimal';
import { numberText } from '@carb-diary/core/forms/food-form-values';
import type { OnProgress } from '@carb-diary/core/tasks/slices';
import { rowCollector } from './row-collector';
import { SheetError, type Sheet, type SheetRow } from './sheet';
import type { Zip } from './zip';
import { readXmlParts, type XmlReader } from './zipped-xml';

// The libraries that read a whole workbook do it in one task, which freezes a phone for many seconds.

const MAX_COLUMNS = 256;
/** Workbooks from old Macs count their dates from 1904. */
const DAYS_FROM_1900_TO_1904 = 1462;

type NumberStyle = 'percent' | 'date' | 'plain';

interface Workbook {
  sheets: { name: string; relation: string }[];
  paths: Map<string, string>;
  strings: string[];
  styles: NumberStyle[];
  from1904: boolean;
}

function cellText(text: string): string {
  return text
    .replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .trim();
}

/** Gathers the text of a cell or a shared string, without its phonetic guide or its formula. */
function textGatherer(): Required<XmlReader> & { take(): string } {
  let gathered = '';
  let reading = false;
  let phonetic = false;
  return {
    open(name) {
      if (name === 'rPh') phonetic = true;
      reading = !phonetic && (name === 'v' || name === 't');
    },
    close(name) {
      if (name === 'rPh') phonetic = false;
      reading = false;
    },
    text(text) {
      if (reading) gathered += text;
    },
    take() {
      const text = gathered;
      gathered = '';
      return text;
    },
  };
}

function styleOf(formatId: number, code = ''): NumberStyle {
  const signs = code.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '');
  if (formatId === 9 || formatId === 10 || signs.includes('%')) return 'percent';
  return (formatId >= 14 && formatId <= 17) || formatId === 22 || /[dy]/i.test(signs) ? 'date' : 'plain';
}

function workbookReaders(book: Workbook): Map<string, XmlReader> {
  const strings = textGatherer();
  const formats = new Map<number, string | undefined>();
  let inCellStyles = false;
  const readers: Record<string, XmlReader> = {
    'xl/workbook.xml': {
      open(tag, attributes, decode) {
        if (tag === 'workbookPr') book.from1904 = /^(1|true)$/.test(attributes().date1904 ?? '');
        if (tag !== 'sheet') return;
        const { name = '', state = 'visible', ...others } = attributes();
        const relation = Object.entries(others).find(([key]) => key.endsWith(':id'))?.[1] ?? '';
        if (state === 'visible') book.sheets.push({ name: decode(name), relation });
      },
    },
    'xl/_rels/workbook.xml.rels': {
      open(_tag, attributes) {
        const { Id, Target } = attributes();
        if (Id && Target) book.paths.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`);
      },
    },
    'xl/sharedStrings.xml': {
      ...strings,
      close(tag) {
        strings.close(tag);
        if (tag === 'si') book.strings.push(cellText(strings.take()));
      },
    },
    'xl/styles.xml': {
      open(tag, attributes, decode) {
        const { numFmtId = '0', formatCode = '' } = attributes();
        const id = Number(numFmtId);
        if (tag === 'numFmt') formats.set(id, decode(formatCode));
        if (tag === 'cellXfs') inCellStyles = true;
        if (tag === 'xf' && inCellStyles) book.styles.push(styleOf(id, formats.get(id)));
      },
    },
  };
  return new Map(Object.entries(readers));
}

/** "C12" is in column 2. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) column = column * 26 + reference.charCodeAt(at) - 64;
  return column - 1;
}

function valueText(raw: string, { t: type = 'n', s: style }: Record<string, string>, book: Workbook): string {
  if (type === 's') {
    const text = book.strings[Number(raw)];
    if (text === undefined) throw new SheetError({ code: 'damaged' });
    return text;
  }
  if (type === 'b') return raw === '1' ? 'TRUE' : 'FALSE';
  const value = Number(raw);
  if (type !== 'n' || !Number.isFinite(value)) return cellText(raw);
  const shown = book.styles[Number(style ?? 0)];
  // A cell that shows "12.5%" holds 0.125.
  if (shown === 'percent') return `${numberText(scale(value, 100, 1, 9), 'en')}%`;
  return numberText(shown === 'date' && book.from1904 ? value + DAYS_FROM_1900_TO_1904 : value, 'en');
}

function sheetReader(book: Workbook, onRow: (row: SheetRow) => void): XmlReader {
  const content = textGatherer();
  let row: SheetRow = { number: 0, cells: [] };
  let cell: Record<string, string> = {};
  let column = -1;
  return {
    text: content.text,
    open(tag, attributes, decode) {
      if (tag === 'c') {
        cell = attributes();
        column = cell.r ? columnOf(cell.r) : column + 1;
      } else if (tag === 'row') {
        row = { number: Number(attributes().r ?? row.number + 1), cells: [] };
        column = -1;
      } else content.open(tag, attributes, decode);
    },
    close(tag) {
      content.close(tag);
      if (tag === 'row') onRow(row);
      const raw = tag === 'c' ? content.take() : '';
      if (raw === '') return;
      if (column >= MAX_COLUMNS) throw new SheetError({ code: 'tooManyColumns', limit: MAX_COLUMNS });
      while (row.cells.length < column) row.cells.push('');
      row.cells[column] = valueText(raw, cell, book);
    },
  };
}

/** The visible sheets, in the order of their tabs. */
export async function readXlsx(zip: Zip, onProgress?: OnProgress): Promise<Sheet[]> {
  const book: Workbook = { sheets: [], paths: new Map(), strings: [], styles: [], from1904: false };
  await readXmlParts(zip, workbookReaders(book));
  if (book.sheets.length === 0) throw new SheetError({ code: 'notASpreadsheet' });

  const collect = rowCollector();
  const readers = new Map<string, XmlReader>();
  const sheets = book.sheets.map(({ name, relation }) => {
    const rows: SheetRow[] = [];
    readers.set(
      book.paths.get(relation) ?? '',
      sheetReader(book, (row) => collect(rows, row)),
    );
    return { name, rows };
  });
  await readXmlParts(zip, readers, onProgress);
  return sheets;
}
