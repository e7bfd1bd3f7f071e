/** Why a whole file is refused, besides the reasons of a `SheetError`. Nothing has changed. */
export type FileProblem =
  | 'empty'
  | 'unknownFormat'
  | 'missingColumn'
  | 'repeatedColumn'
  | 'severalDiaries'
  | 'secondHeader'
  | 'hugeBackup'
  | 'hugeLayout'
  | 'damagedBackup'
  | 'newerBackup'
  | 'serverBackup'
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
