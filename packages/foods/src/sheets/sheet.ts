import type { Language } from '@carb-diary/core/text/language';

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  /** Trimmed. A workbook's numbers are written with a point, and its dates as serial numbers. */
  cells: string[];
}

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** Without the blank ones. */
  rows: SheetRow[];
}

export type FileProblem =
  | { code: 'empty' | 'notASpreadsheet' | 'damaged' | 'overPacked' }
  | {
      code: 'tooLarge' | 'tooLargeUnpacked' | 'tooManyRows' | 'tooManyColumns' | 'tooManyCells';
      limit: number;
    }
  | { code: 'cutShort' | 'badQuotes'; row: number };

const megabytes = (bytes: number): number => bytes / 1_000_000;

function inEnglish(problem: FileProblem): string {
  switch (problem.code) {
    case 'empty':
      return 'The file is empty.';
    case 'notASpreadsheet':
      return 'This is not a CSV file or an xlsx workbook. Save it as one of those and try again.';
    case 'damaged':
      return 'The file is damaged or cut short. Download or save it again.';
    case 'tooLarge':
      return `The file is larger than ${megabytes(problem.limit)} MB.`;
    case 'tooLargeUnpacked':
      return `The file is larger than ${megabytes(problem.limit)} MB once unpacked.`;
    case 'tooManyRows':
      return `The file has more than ${problem.limit.toLocaleString('en')} rows.`;
    case 'overPacked':
      return 'The file unpacks to far more than a spreadsheet of its size can hold.';
    case 'tooManyCells':
      return `The file has more than ${problem.limit.toLocaleString('en')} cells.`;
    case 'tooManyColumns':
      return `The file has more than ${problem.limit} columns.`;
    case 'cutShort':
      return `The file is cut short in row ${problem.row}. Download or save it again.`;
    case 'badQuotes':
      return `Row ${problem.row} has a quotation mark out of place. Correct it and try again.`;
  }
}

function inFrench(problem: FileProblem): string {
  switch (problem.code) {
    case 'empty':
      return 'Le fichier est vide.';
    case 'notASpreadsheet':
      return 'Ce n’est ni un fichier CSV ni un classeur xlsx. Enregistrez-le dans l’un de ces formats.';
    case 'damaged':
      return 'Le fichier est abîmé ou incomplet. Téléchargez-le ou enregistrez-le de nouveau.';
    case 'tooLarge':
      return `Le fichier dépasse ${megabytes(problem.limit)} Mo.`;
    case 'tooLargeUnpacked':
      return `Le fichier dépasse ${megabytes(problem.limit)} Mo une fois décompressé.`;
    case 'tooManyRows':
      return `Le fichier a plus de ${problem.limit.toLocaleString('fr')} lignes.`;
    case 'overPacked':
      return 'Une fois décompressé, le fichier est bien plus gros que ne peut l’être un tableau de cette taille.';
    case 'tooManyCells':
      return `Le fichier a plus de ${problem.limit.toLocaleString('fr')} cellules.`;
    case 'tooManyColumns':
      return `Le fichier a plus de ${problem.limit} colonnes.`;
    case 'cutShort':
      return `Le fichier est coupé à la ligne ${problem.row}. Téléchargez-le ou enregistrez-le de nouveau.`;
    case 'badQuotes':
      return `La ligne ${problem.row} a un guillemet mal placé. Corrigez-la, puis réessayez.`;
  }
}

export function fileProblemText(problem: FileProblem, language: Language): string {
  return language === 'fr' ? inFrench(problem) : inEnglish(problem);
}

/** The file cannot be read as a spreadsheet. */
export class SheetError extends Error {
  constructor(readonly problem: FileProblem) {
    super(inEnglish(problem));
  }
}
