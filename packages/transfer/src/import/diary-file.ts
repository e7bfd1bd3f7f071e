import type { Person } from '@carb-diary/core/records/person';
import type { DiaryRecord } from '@carb-diary/core/records/record';
import type { OnProgress } from '@carb-diary/core/tasks/slices';
import type { Language } from '@carb-diary/core/text/language';
import type { RowProblem } from '@carb-diary/foods/import/problems';
import type { DateOrder, DateQuestion } from './cell-dates';

export type Source = 'backup' | 'csv' | 'cronometer' | 'myfitnesspal' | 'mysugr';

/** Someone whose meals are in the file. */
export interface Owner {
  /** What the file's meals have as their `personId`. */
  key: string;
  /** Null when the file does not say. */
  name: string | null;
  /** Their own record, in a backup. */
  person: Person | null;
  /** The ids of their meals, where the file has any. They tell who the person is, whatever their name is now. */
  mealIds: string[];
  /** The convention of their latest meal, in our CSV. */
  fibreInCarbs: boolean | null;
}

export function blankOwner(key: string): Owner {
  return { key, name: null, person: null, mealIds: [], fibreInCarbs: null };
}

export interface ReadOptions {
  /** The answer to the file's `dateQuestion`. */
  dateOrder?: DateOrder;
  /** The answer to its `unitQuestion`. */
  carbUnit?: 'grams' | 'exchanges';
  /** MyFitnessPal only: whether the foods logged there had fibre in their carbohydrate. */
  sourceIncludesFibre?: boolean;
  /** The convention to count an owner's meals by, where they have none of their own. */
  fibreInCarbs: (ownerKey: string) => boolean;
  language: Language;
  now: Date;
}

export interface FileRecord {
  row: number;
  record: DiaryRecord;
  /** False when the id only tells this meal from the file's others, and must be made unique to a person. */
  ownId: boolean;
  /** Then, what it shares with the meals of the same day and name, as a day's snacks do. */
  group?: string;
}

export interface FileContent {
  /** Foods, then meals, then drafts. Persons are in `owners`. */
  records: FileRecord[];
  problems: RowProblem[];
  /** Meals that had no time, and were given a usual one. */
  untimed: number;
}

/** A file that has been recognised, and what must be asked before it can be read. */
export interface DiaryFile {
  source: Source;
  /** The file's number from 1, if it is one of the several files of a backup. */
  part?: number | null;
  owners: Owner[];
  dateQuestion: DateQuestion | null;
  /** The grams in an exchange, when the figures may be either grams or exchanges. */
  unitQuestion: number | null;
  read(options: ReadOptions, onProgress?: OnProgress): Promise<FileContent>;
}

export const OTHER_APPS: readonly Source[] = ['cronometer', 'myfitnesspal', 'mysugr'];

export const SOURCE_NAMES: Record<Source, string> = {
  backup: 'Carb Diary',
  csv: 'Carb Diary',
  cronometer: 'Cronometer',
  myfitnesspal: 'MyFitnessPal',
  mysugr: 'mySugr',
};
