/** Why a whole file is refused, besides the reasons of a `SheetError`. Nothing has changed. */
export type FileProblem =
  | 'empty'
  | 'unknownFormat'
  | 'missingColumn'
  | 'repeatedColumn'
  | 'severalDiaries'
  | 'secondHeader'
  | 'hugeBackup'
  | 'damagedBackup'
  | 'newerBackup'
  | 'ambiguousDate'
  | 'ambiguousUnit'
  | 'tooManyPersons';

export class ImportError extends Error {
  constructor(
    readonly code: FileProblem,
    readonly value = '',
    readonly row = 0,
  ) {
    super(code);
    this.name = 'ImportError';
  }
}

export type RowProblemCode =
  | 'blankCarbs'
  | 'badNumber'
  | 'ambiguousNumber'
  | 'tooMuchCarbs'
  | 'blankDate'
  | 'badDate'
  | 'badTime'
  | 'futureDate'
  | 'badYesNo'
  | 'extraCells'
  | 'badRecord'
  | 'newerRecord'
  | 'repeatedRecord'
  // These rows are imported all the same, or are already in the diary.
  | 'figureOnly'
  | 'shortened'
  | 'differs';

export interface RowProblem {
  /** As a spreadsheet numbers it or, in a backup, the record's place from 1. */
  row: number;
  code: RowProblemCode;
  /** The cell, food or field concerned. */
  value: string;
}

/** Stops the reading of one row, which is reported and left out. Not an Error: a stack trace a row is slow. */
export class RowRefusal {
  constructor(
    readonly code: RowProblemCode,
    readonly value: string,
  ) {}
}
