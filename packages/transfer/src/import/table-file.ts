import { eachInSlices, stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import { DecimalMarkFinder } from '@carb-diary/foods/sheets/cell-number';
import type { SheetRow } from '@carb-diary/foods/sheets/sheet';
import { addToGroup } from '../group-by';
import { DateOrderFinder } from './cell-dates';
import { Cells } from './cells';
import type { DiaryFile, FileContent } from './diary-file';
import type { Table } from './find-table';
import { ImportError } from './problems';
import { mealTypesOf } from './sources/meal-names';
import { EntryReader, ownerOf, type Entry } from './table-entries';
import { MealAssembler } from './table-meals';
import { OwnerFinder } from './table-owners';

/** Looks over a whole table first, since one row can settle how the others' dates and numbers read. */
export async function tableFile(table: Table, onProgress?: OnProgress): Promise<DiaryFile> {
  const { source, columns, rows } = table;
  if (rows.length === 0) throw new ImportError('empty');
  const carbsHeader = table.header[columns.carbs ?? 0] ?? '';
  const unit = source.carbUnit?.(carbsHeader) ?? { factor: 1, isDoubtful: false };
  const dates = new DateOrderFinder();
  const marks = new DecimalMarkFinder();
  const owners = new OwnerFinder();
  const mealNames = new Set<string>();
  const widths: number[] = [];
  const survey = (row: SheetRow): void => {
    const cells = new Cells(row.cells, table, null);
    dates.add(row.number, cells.text('date'));
    for (const column of source.figures) marks.add(cells.text(column));
    mealNames.add(cells.text('meal'));
    widths[row.cells.length] = (widths[row.cells.length] ?? 0) + 1;
    if (cells.given('date') !== '') owners.add(ownerOf(cells), source.ownerFacts?.(cells));
  };
  await eachInSlices(rows, survey, onProgress);
  const decimalMark = marks.settle();

  const { order, question } = dates.settle();
  const mealTypes = mealTypesOf(mealNames);
  const commonest = widths.indexOf(widths.reduce((most, count) => Math.max(most, count)));
  const width = Math.max(table.header.length, commonest);

  return {
    source: source.source,
    owners: owners.owners(),
    dateQuestion: question,
    unitQuestion: unit.isDoubtful ? unit.factor : null,
    async read(options, onReading) {
      if (question && !options.dateOrder) throw new ImportError('ambiguousDate', question.text, question.row);
      if (unit.isDoubtful && !options.carbUnit) throw new ImportError('ambiguousUnit', carbsHeader);
      const gramsPerUnit = unit.isDoubtful && options.carbUnit === 'grams' ? 1 : unit.factor;
      const dateOrder = (question && options.dateOrder) ?? order;
      const reader = new EntryReader(
        table,
        { decimalMark, dateOrder, mealTypes, width, gramsPerUnit },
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
