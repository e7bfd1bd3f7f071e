import type { Language } from '@carb-diary/core/text/language';
import { fileProblemText, SheetError } from '../sheets/sheet';

/** A row with one of these is taken all the same, or is in the diary already. */
const REMARKS = ['badBarcode', 'unusedPortion', 'figureOnly', 'shortened', 'differs', 'regrouped'] as const;

/** What is wrong with a row of a list of foods, a food table or a diary. */
export interface RowFault {
  code:
    | ('noName' | 'noCarbs' | 'noDate' | 'nameTooLong' | 'extraCells' | 'total' | 'repeated')
    | ('sugarsOverCarbs' | 'fibreOverCarbs' | 'sumOverWeight')
    | ('notANumber' | 'ambiguous' | 'tooLarge' | 'tooMuchCarbs')
    | ('badDate' | 'badTime' | 'futureDate' | 'badYesNo' | 'badRecord' | 'newerRecord')
    | (typeof REMARKS)[number];
  /** The cell or field concerned, and the header above it. */
  value?: string;
  column?: string;
  /** The row that this one repeats. */
  firstRow?: number;
}

export interface RowProblem {
  /** As a spreadsheet numbers it or, in a backup, the record's place from 1. */
  row: number;
  /** Given only when the file has several sheets of foods. */
  sheet?: string;
  /** The row's food. */
  name?: string;
  fault: RowFault;
}

export function isLeftOut({ code }: RowFault): boolean {
  return !REMARKS.some((remark) => remark === code);
}

/** Stops the reading of one row, which is reported. It is no `Error`, since a stack trace for each row is slow. */
export class RowError {
  constructor(readonly fault: RowFault) {}
}

export type ListProblem =
  | 'noHeader'
  | 'noCarbsColumn'
  | 'noNameColumn'
  | 'twoCarbsColumns'
  | 'unclearBasis'
  | 'noRows'
  | 'missingSheet';

const LIST_TEXTS: Record<Language, Record<ListProblem, string>> = {
  en: {
    noHeader:
      'No list of foods was found. It needs a header row with columns such as “Name” and “Carbohydrate”.',
    noCarbsColumn: 'No carbohydrate column was found. Name it “Carbohydrate (g/100 g)” or “Glucides”.',
    noNameColumn: 'No column of food names was found. Name it “Name” or “Aliment”.',
    twoCarbsColumns: 'Two columns give the carbohydrate. Keep only one of them.',
    unclearBasis: 'The list does not say whether its figures are per 100 g or per portion.',
    noRows: 'The list has a header and no foods.',
    missingSheet: 'This is only part of a food table. All its sheets are needed together.',
  },
  fr: {
    noHeader:
      'Aucune liste d’aliments trouvée. Il faut une ligne d’en-tête avec des colonnes comme «\u00a0Nom\u00a0» et «\u00a0Glucides\u00a0».',
    noCarbsColumn: 'Aucune colonne de glucides trouvée. Nommez-la «\u00a0Glucides (g/100\u00a0g)\u00a0».',
    noNameColumn: 'Aucune colonne de noms trouvée. Nommez-la «\u00a0Nom\u00a0» ou «\u00a0Aliment\u00a0».',
    twoCarbsColumns: 'Deux colonnes donnent les glucides. N’en gardez qu’une.',
    unclearBasis: 'La liste ne dit pas si ses valeurs sont pour 100\u00a0g ou par portion.',
    noRows: 'La liste a un en-tête, mais aucun aliment.',
    missingSheet: 'Ce n’est qu’une partie d’une table d’aliments. Il faut toutes ses feuilles à la fois.',
  },
};

/** The file is a spreadsheet, but no foods can be taken from it. */
export class FoodListError extends Error {
  constructor(readonly problem: ListProblem) {
    super(LIST_TEXTS.en[problem]);
  }
}

/** Why a file was refused, or null for an error that is not the file's fault. */
export function refusalText(error: unknown, language: Language): string | null {
  if (error instanceof SheetError) return fileProblemText(error.problem, language);
  return error instanceof FoodListError ? LIST_TEXTS[language][error.problem] : null;
}
