import type { Meal, MealItem, MealType } from '@carb-diary/core/records/meal';
import type { RowFault } from '@carb-diary/foods/import/problems';
import type { Cells } from './cells';
import type { ReadOptions, Source } from './diary-file';
import type { MealTypes } from './sources/meal-names';

/** What a row says about its meal. */
export interface MealFacts extends Partial<
  Pick<Meal, 'id' | 'unsorted' | 'hypo' | 'fibreInCarbs' | 'offsetMinutes' | 'eatenAt' | 'deviceName'>
> {
  /** Rows of one day and one group, close in time, are one meal. */
  group: string;
  /** Null when only the time can tell. */
  type: MealType | null;
  notes: string[];
  /** The name of the row's food, or empty. */
  food: string;
}

export interface ItemContext extends Pick<ReadOptions, 'sourceIncludesFibre'> {
  /** The row's food, within the limit on names. */
  name: string;
  /** The meal's convention. */
  fibreInCarbs: boolean;
  /** What one unit of the carbohydrate column stands for. */
  gramsPerUnit: number;
  warn(fault: RowFault): void;
}

/** One app's export. Its methods throw a `RowError` for a row that they cannot read. */
export interface TableSource<Column extends string = string> {
  source: Source;
  /** For each column, the headers that it goes by. The first names it in messages. */
  headers: Record<Column, readonly string[] | RegExp>;
  /** A header row with all of these is this app's. */
  signature: readonly Column[];
  /** Columns of figures, which show the file's decimal mark. */
  figures: readonly Column[];
  /** From the carbohydrate's header, where it may not be grams. Doubtful when it may be grams after all. */
  carbUnit?(header: string): { factor: number; isDoubtful: boolean };
  /** What a row tells about its person, in a file that this app wrote. */
  ownerFacts?(cells: Cells<Column>): Pick<MealFacts, 'id' | 'fibreInCarbs' | 'eatenAt'>;
  /** Null for a row that is about something else, such as a glucose reading. */
  meal(cells: Cells<Column>, time: string | null, mealTypes: MealTypes): MealFacts | null;
  item(cells: Cells<Column>, context: ItemContext): MealItem;
}
