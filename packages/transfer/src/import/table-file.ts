import type { SheetRow } from '@carb-diary/foods/sheets/sheet';
import { addToGroup } from '../group-by';
import { eachInSlices, stage, type OnProgress } from '@carb-diary/core/slices';
import { DateOrderFinder } from './cell-dates';
import { Cells, provenDecimalMark, type DecimalMark } from './cells';
import type { DiaryFile, FileContent } from './diary-file';
import type { Table } from './find-table';
import { ImportError } from './problems';
import { EntryReader, ownerOf, type Entry } from './table-entries';
import { MealAssembler } from './table-meals';

/** Looks over a whole table first, since one row can settle how the others' dates and numbers read. */
export async function tableFile(table: Table, onProgress?: OnProgress): Promise<DiaryFile> {
  const { source, columns, rows } = table;
  if (rows.length === 0) throw new ImportError('empty');
  const dates = new DateOrderFinder();
  const marks = new Set<DecimalMark | null>();
  const owners = new Set<string>();
  const survey = (row: SheetRow): void => {
    const cells = new Cells(row.cells, columns, null);
    dates.add(row.number, cells.text('date'));
    for (const column of source.figures) marks.add(provenDecimalMark(cells.text(column)));
    if (cells.given('date') !== '') owners.add(ownerOf(cells));
  };
  await eachInSlices(rows, survey, onProgress);
  marks.delete(null);
  const decimalMark = marks.size === 1 ? ([...marks][0] ?? null) : null;

  return {
    source: source.source,
    owners: [...owners].map((key) => ({ key, name: key || null, person: null })),
    dateQuestion: dates.question,
    async read(options, onReading) {
      const { question } = dates;
      if (question && !options.dateOrder) throw new ImportError('ambiguousDate', question.text, question.row);
      const reader = new EntryReader(
        table,
        decimalMark,
        (question && options.dateOrder) ?? dates.order,
        options,
      );
      const groups = new Map<string, Entry[]>();
      const readRow = (row: SheetRow): void => {
        const entry = reader.read(row);
        if (entry) addToGroup(groups, JSON.stringify([entry.owner, entry.day, entry.group]), entry);
      };
      await eachInSlices(rows, readRow, stage(onReading, 0, 0.4));
      const content: FileContent = { records: [], problems: reader.problems, untimed: 0 };
      const assembler = new MealAssembler(source.source, options, content);
      await eachInSlices(
        [...groups],
        ([key, entries]) => assembler.addGroup(key, entries),
        stage(onReading, 0.4, 1),
      );
      return content;
    },
  };
}
