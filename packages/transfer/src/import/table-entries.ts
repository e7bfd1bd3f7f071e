import { addDays, localDay, type Day } from '@carb-diary/core/records/days';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { MealItem } from '@carb-diary/core/records/meal';
import { RowError, type RowFault, type RowProblem } from '@carb-diary/foods/import/problems';
import type { DecimalMark } from '@carb-diary/foods/sheets/cell-number';
import type { SheetRow } from '@carb-diary/foods/sheets/sheet';
import { unguardText } from '../csv/cell-text';
import { dateReadings, readTime, timeInDate, type DateOrder } from './cell-dates';
import { Cells } from './cells';
import type { ReadOptions } from './diary-file';
import type { Table } from './find-table';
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
    return this.reporting({ row: row.number }, () => this.entry(row));
  }

  private entry({ number: row, cells: texts }: SheetRow): Entry | null {
    const { source, header, isCsv } = this.table;
    const { decimalMark, mealTypes, width, gramsPerUnit } = this.habits;
    // The last column is often blank, so a shifted row may have nothing but a blank cell too many.
    if (isCsv && (texts.length > width || texts.slice(header.length).some(Boolean)))
      throw new RowError({ code: 'extraCells' });
    const cells = new Cells(texts, this.table, decimalMark);
    const time = this.timeOf(cells);
    const facts = source.meal(cells, time, mealTypes);
    if (facts === null) return null;
    const day = this.dayOf(cells.given('date'));
    const owner = ownerOf(cells);
    const fibreInCarbs = facts.fibreInCarbs ?? this.options.fibreInCarbs(owner);
    const name = facts.food.slice(0, LIMITS.tableFoodName);
    const warn = (fault: RowFault): void => void this.problems.push({ row, name, fault });
    if (name !== facts.food) this.problems.push({ row, fault: { code: 'shortened', value: name } });
    const { sourceIncludesFibre } = this.options;
    const context = { name, fibreInCarbs, sourceIncludesFibre, gramsPerUnit, warn };
    const item = this.reporting({ row, name }, () => source.item(cells, context));
    return { ...facts, food: name, row, owner, day, time, fibreInCarbs, item };
  }

  private dayOf(text: string): Day {
    if (text === '') throw new RowError({ code: 'noDate' });
    if (!this.days.has(text)) this.days.set(text, dateReadings(text)[this.habits.dateOrder]);
    const day = this.days.get(text);
    if (!day) throw new RowError({ code: 'badDate', value: text });
    if (day > this.lastDay) throw new RowError({ code: 'futureDate', value: text });
    return day;
  }

  private timeOf(cells: Cells): string | null {
    const text = cells.given('time');
    if (text === '') return timeInDate(cells.text('date'));
    const time = readTime(text);
    if (time === null) throw new RowError({ code: 'badTime', value: text });
    return time;
  }

  private reporting<Result>(place: Omit<RowProblem, 'fault'>, read: () => Result): Result | null {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      this.problems.push({ ...place, fault: error.fault });
      return null;
    }
  }
}
