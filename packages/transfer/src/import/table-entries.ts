import { addDays, localDay, type Day } from '@carb-diary/core/records/days';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { MealItem } from '@carb-diary/core/records/meal';
import type { SheetRow } from '@carb-diary/foods/sheets/sheet';
import { unguardText } from '../csv/cell-text';
import { dateReadings, readTime, timeInDate, type DateOrder } from './cell-dates';
import { Cells, type DecimalMark } from './cells';
import type { ReadOptions } from './diary-file';
import type { Table } from './find-table';
import { RowRefusal, type RowProblem, type RowProblemCode } from './problems';
import type { MealTypes } from './sources/meal-names';
import type { MealFacts } from './table-source';

/** A row that has a place in the diary. */
export interface Entry extends MealFacts {
  row: number;
  owner: string;
  day: Day;
  time: string | null;
  fibreInCarbs: boolean;
  /** Null when its carbohydrate could not be read: the meal then says that it is incomplete. */
  item: MealItem | null;
}

/** How a table is written, which takes all its rows or the user to tell. */
interface TableHabits {
  decimalMark: DecimalMark | null;
  dateOrder: DateOrder;
  mealTypes: MealTypes;
  /** How many cells a row has, blank ones included. */
  width: number;
  gramsPerUnit: number;
}

export function ownerOf(cells: Cells): string {
  return unguardText(cells.text('person')).normalize();
}

/** Turns a table's rows into entries, and collects what is wrong with them. */
export class EntryReader {
  readonly problems: RowProblem[] = [];
  private readonly days = new Map<string, Day | null>();
  private readonly lastDay: Day;

  constructor(
    private readonly table: Table,
    private readonly habits: TableHabits,
    private readonly options: ReadOptions,
  ) {
    this.lastDay = addDays(localDay(options.now), 1);
  }

  read(row: SheetRow): Entry | null {
    return this.reporting(row.number, () => this.entry(row));
  }

  private entry({ number: row, cells: texts }: SheetRow): Entry | null {
    const { source, header, columns, isCsv } = this.table;
    const { decimalMark, mealTypes, width, gramsPerUnit } = this.habits;
    // The last column is often blank, so a shifted row may have nothing but a blank cell too many.
    if (isCsv && (texts.length > width || texts.slice(header.length).some(Boolean)))
      throw new RowRefusal('extraCells', '');
    const cells = new Cells(texts, columns, decimalMark);
    const time = this.timeOf(cells);
    const facts = source.meal(cells, time, mealTypes);
    if (facts === null) return null;
    const day = this.dayOf(cells.given('date'));
    const owner = ownerOf(cells);
    const fibreInCarbs = facts.fibreInCarbs ?? this.options.fibreInCarbs(owner);
    const warn = (code: RowProblemCode, value: string): void => void this.problems.push({ row, code, value });
    const name = facts.food.slice(0, LIMITS.tableFoodName);
    if (name !== facts.food) warn('shortened', name);
    const { sourceIncludesFibre } = this.options;
    const context = { name, fibreInCarbs, sourceIncludesFibre, gramsPerUnit, warn };
    const item = this.reporting(row, () => source.item(cells, context));
    return { ...facts, food: name, row, owner, day, time, fibreInCarbs, item };
  }

  private dayOf(text: string): Day {
    if (text === '') throw new RowRefusal('blankDate', '');
    if (!this.days.has(text)) this.days.set(text, dateReadings(text)[this.habits.dateOrder]);
    const day = this.days.get(text);
    if (!day) throw new RowRefusal('badDate', text);
    if (day > this.lastDay) throw new RowRefusal('futureDate', text);
    return day;
  }

  private timeOf(cells: Cells): string | null {
    const text = cells.given('time');
    if (text === '') return timeInDate(cells.text('date'));
    const time = readTime(text);
    if (time === null) throw new RowRefusal('badTime', text);
    return time;
  }

  private reporting<Result>(row: number, read: () => Result): Result | null {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof RowRefusal)) throw error;
      this.problems.push({ row, code: error.code, value: error.value });
      return null;
    }
  }
}
