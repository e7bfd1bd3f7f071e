import { LIMITS } from '@carb-diary/core/records/limits';
import type { Language } from '@carb-diary/core/text/language';
import { fileProblemText, SheetError } from '../sheets/sheet';

export type RowFault =
  | { code: 'noName' | 'noCarbs' | 'nameTooLong' | 'extraCells' | 'total' }
  | { code: 'sugarsOverCarbs' | 'fibreOverCarbs' | 'sumOverWeight' }
  | { code: 'notANumber' | 'ambiguous' | 'tooLarge' | 'badBarcode'; column: string; value: string }
  | { code: 'repeated'; firstRow: number };

/** A row that was left out or, for `badBarcode`, taken without its barcode. */
export interface RowProblem {
  row: number;
  /** Empty unless the file has several sheets of foods. */
  sheet: string;
  name: string;
  fault: RowFault;
}

export class RowError extends Error {
  constructor(readonly fault: RowFault) {
    super(fault.code);
  }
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
    unclearBasis: 'The list has portions, and does not say whether its figures are per 100 g or per portion.',
    noRows: 'The list has a header and no foods.',
    missingSheet: 'This is only part of a food table. All its sheets are needed together.',
  },
  fr: {
    noHeader:
      'Aucune liste d’aliments trouvée. Il faut une ligne d’en-tête avec des colonnes comme «\u00a0Nom\u00a0» et «\u00a0Glucides\u00a0».',
    noCarbsColumn: 'Aucune colonne de glucides trouvée. Nommez-la «\u00a0Glucides (g/100\u00a0g)\u00a0».',
    noNameColumn: 'Aucune colonne de noms trouvée. Nommez-la «\u00a0Nom\u00a0» ou «\u00a0Aliment\u00a0».',
    twoCarbsColumns: 'Deux colonnes donnent les glucides. N’en gardez qu’une.',
    unclearBasis: 'La liste a des portions, sans dire si ses valeurs sont pour 100\u00a0g ou par portion.',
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

const oneLine = (text: string): string => text.replace(/\s+/g, ' ').slice(0, 60);

/** `{column}`, `{value}` and `{firstRow}` are the fault's own. */
const ROW_TEXTS: Record<Language, Record<RowFault['code'], string>> = {
  en: {
    noName: 'No name.',
    noCarbs: 'No carbohydrate value.',
    nameTooLong: `The name is longer than ${LIMITS.tableFoodName} characters.`,
    extraCells: 'More cells than the header has. A comma in a name or a number may have split it.',
    total: 'A total, not a food.',
    sugarsOverCarbs: 'More sugars than carbohydrate.',
    fibreOverCarbs: 'More fibre than carbohydrate, so this list’s carbohydrate may exclude fibre.',
    sumOverWeight: 'Carbohydrate, protein and fat weigh more than the food.',
    notANumber: '“{value}” under “{column}” is not a number of 0 or more.',
    ambiguous:
      '“{value}” under “{column}” could be thousands or decimals. Write it without a thousands mark.',
    tooLarge: '“{value}” under “{column}” is more than any food holds.',
    badBarcode: 'Taken without its barcode: “{value}” is not 8 to 14 digits.',
    repeated: 'The same food as row {firstRow}, which is the one kept.',
  },
  fr: {
    noName: 'Pas de nom.',
    noCarbs: 'Pas de valeur de glucides.',
    nameTooLong: `Le nom dépasse ${LIMITS.tableFoodName} caractères.`,
    extraCells: 'Plus de cellules que l’en-tête. Une virgule a peut-être coupé un nom ou un nombre.',
    total: 'Un total, et non un aliment.',
    sugarsOverCarbs: 'Plus de sucres que de glucides.',
    fibreOverCarbs:
      'Plus de fibres que de glucides\u00a0: les glucides de cette liste sont peut-être hors fibres.',
    sumOverWeight: 'Glucides, protéines et matières grasses pèsent plus que l’aliment.',
    notANumber: '«\u00a0{value}\u00a0» sous «\u00a0{column}\u00a0» n’est pas un nombre positif ou nul.',
    ambiguous:
      '«\u00a0{value}\u00a0» sous «\u00a0{column}\u00a0»\u00a0: milliers ou décimales\u00a0? Écrivez-le sans séparateur de milliers.',
    tooLarge: '«\u00a0{value}\u00a0» sous «\u00a0{column}\u00a0» dépasse ce qu’un aliment peut contenir.',
    badBarcode: 'Importé sans son code-barres\u00a0: «\u00a0{value}\u00a0» n’a pas 8 à 14 chiffres.',
    repeated: 'Même aliment qu’à la ligne {firstRow}, qui est gardée.',
  },
};

export function rowFaultText(fault: RowFault, language: Language): string {
  const values: Record<string, string | number> = fault;
  return ROW_TEXTS[language][fault.code].replace(/\{(\w+)\}/g, (_, key: string) =>
    oneLine(String(values[key])),
  );
}

/** With the row's sheet and food, and without its number. */
export function rowProblemText({ sheet, name, fault }: RowProblem, language: Language): string {
  return [sheet, name, rowFaultText(fault, language)].filter(Boolean).join(' – ');
}
