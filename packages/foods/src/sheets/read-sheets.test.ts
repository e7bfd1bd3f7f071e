import { LIMITS } from '@carb-diary/core/records/limits';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { workbook } from '../test/workbook';
import { readSheets } from './read-sheets';
import { SheetError } from './sheet';

const bytesOf = (file) => (typeof file === 'string' ? strToU8(file) : file);
const cellsOf = async (file) => (await readSheets(bytesOf(file)))[0].rows.map(({ cells }) => cells);
const problemOf = (file) =>
  readSheets(bytesOf(file)).then(
    () => null,
    (error) => (error instanceof SheetError ? error.problem : error),
  );

describe('CSV', () => {
  const ROWS = [
    ['Nom', 'Glucides'],
    ['Crème, fraîche', '2,5'],
  ];
  const TEXT = 'Nom;Glucides\r\nCrème, fraîche;2,5\r\n';

  it.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a mark', Buffer.from(`\ufeff${TEXT}`)],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${TEXT.replaceAll(';', '\t')}`, 'utf16le')],
    ['commas', 'Nom,Glucides\n"Crème, fraîche","2,5"'],
    ['old Mac line ends', TEXT.replaceAll('\n', '')],
  ])('reads %s', async (_, file) => expect(await cellsOf(file)).toEqual(ROWS));

  it.each(['utf8', 'utf16le'])('reads %s whose slices end inside characters', async (encoding) => {
    const rows = await cellsOf(Buffer.from(`\ufeff${'é😀€;b\r\n'.repeat(20_000)}`, encoding));
    expect([rows.length, new Set(rows.flat())]).toEqual([20_000, new Set(['é😀€', 'b'])]);
  });

  it.each(['utf8', 'latin1'])('reads %s whose first accent comes after a megabyte', async (encoding) => {
    const file = Buffer.from(`${`${'plain '.repeat(100)};1\n`.repeat(2000)}${TEXT}`, encoding);
    expect((await cellsOf(file)).at(-1)).toEqual(ROWS[1]);
  });

  it('keeps semicolons under titles that hold commas, and numbers rows as a spreadsheet does', async () => {
    const [{ rows }] = await readSheets(strToU8(`Hôpital, Lyon\nDiète, 2026\n\n"a\nb"\n${TEXT}`));
    expect(rows.at(-1)).toEqual({ number: 6, cells: ROWS[1] });
  });

  it('reads what was written, across its slices', async () => {
    const cell = fc.stringMatching(/^[aé][a é",;\n]{0,30}z$/);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(cell, cell, cell), { minLength: 5 }),
        fc.constantFrom(',', ';', '\t'),
        async (some, delimiter) => {
          const rows = Array.from({ length: 9000 }, (_, at) => [String(at), ...some[at % some.length]]);
          expect(await cellsOf(Papa.unparse(rows, { delimiter, quotes: true }))).toEqual(rows);
        },
      ),
      { numRuns: 6 },
    );
  });

  it.each([
    ['nothing', '', { code: 'empty' }],
    ['blank lines', '\n;;\n', { code: 'empty' }],
    ['a PDF', '%PDF-1.7\n', { code: 'notASpreadsheet' }],
    ['a web page', '<!DOCTYPE html><p>Not found', { code: 'notASpreadsheet' }],
    ['an end inside quotes', 'a,b\n1,2\n3,"4', { code: 'cutShort', row: 3 }],
    ['an end inside a row', 'a,b,c\n1,2,3\n4,5', { code: 'cutShort', row: 3 }],
    ['a quote that swallows rows', 'a,b\n"1,2\n3,4\n', { code: 'badQuotes', row: 2 }],
  ])('refuses %s', async (_, file, problem) => expect(await problemOf(file)).toEqual(problem));

  it('refuses a file past the limits', async () => {
    expect(await problemOf(new Uint8Array(LIMITS.importBytes + 1))).toMatchObject({ code: 'tooLarge' });
    expect(await problemOf('a\n'.repeat(LIMITS.importRows + 2))).toMatchObject({ code: 'tooManyRows' });
  });
});

describe('xlsx', () => {
  it('reads each kind of cell as the sheet shows it', async () => {
    const strings = '<sst><si><r><t>Pâte </t></r><r><t>&amp; riz</t></r><rPh><t>x</t></rPh></si></sst>';
    const row = [
      { xml: 't="s"><v>0</v>' },
      null,
      0.1 + 0.2,
      12.345,
      { xml: '><f>1+1</f><v>2</v>' },
      { xml: 's="1"><v>0.125</v>' },
      { xml: '><v>3.017620422003E12</v>' },
      { xml: 't="e"><v>#DIV/0!</v>' },
    ];
    expect(await cellsOf(workbook({ One: [row] }, { 'xl/sharedStrings.xml': strings }))).toEqual([
      ['Pâte & riz', '', '0.3', '12.3450', '2', '12.5%', '3017620422003', '#DIV/0!'],
    ]);
  });

  it('counts dates from 1900 whatever the workbook does', async () => {
    const book =
      '<workbook><workbookPr date1904="1"/><sheets><sheet name="A" r:id="r0"/></sheets></workbook>';
    const file = workbook({ A: [[{ xml: 's="2"><v>100</v>' }, 100]] }, { 'xl/workbook.xml': book });
    expect(await cellsOf(file)).toEqual([['1562', '100']]);
  });

  it('gives the visible sheets that hold something', async () => {
    const sheets = await readSheets(workbook({ _Old: [['a']], Blank: [], Fruit: [[], ['b']] }));
    expect(sheets).toEqual([{ name: 'Fruit', rows: [{ number: 2, cells: ['b'] }] }]);
  });

  it('refuses a workbook cut anywhere, and another kind of zip file', async () => {
    const file = workbook({ A: [['a', 1]] });
    for (let end = 4; end < file.length - 22; end += 37) {
      expect(await problemOf(file.subarray(0, end))).toEqual({ code: 'damaged' });
    }
    expect(
      await problemOf(workbook({ A: [] }, { 'xl/worksheets/0.xml': '<worksheet><sheetData><row>' })),
    ).toEqual({ code: 'damaged' });
    expect(await problemOf(zipSync({ 'word/document.xml': strToU8('<a/>') }))).toEqual({
      code: 'notASpreadsheet',
    });
  });

  it('refuses a workbook that would unpack past the limit, without unpacking it', async () => {
    const file = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(300_000) }, { level: 0 }));
    file.writeUInt32LE(LIMITS.importUnpackedBytes + 1, file.indexOf('PK\x01\x02') + 24);
    expect(await problemOf(file)).toMatchObject({ code: 'tooLargeUnpacked' });
  });
});
