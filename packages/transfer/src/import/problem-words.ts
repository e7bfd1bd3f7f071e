import { LIMITS } from '@carb-diary/core/records/limits';
import type { Language } from '@carb-diary/core/text/language';
import { fileProblemText, SheetError } from '@carb-diary/foods/sheets/sheet';
import { ImportError, type FileProblem, type RowProblem, type RowProblemCode } from './problems';

const UNPACKED_MB = LIMITS.importUnpackedBytes / 1e6;
const LONGEST_QUOTE = 60;

interface ProblemWords {
  quote: (text: string) => string;
  file: Record<FileProblem, (quoted: string, row: number) => string>;
  row: Record<RowProblemCode, (quoted: string) => string>;
  notCounted: (names: string) => string;
}

const en: ProblemWords = {
  quote: (text) => `“${text}”`,
  file: {
    empty: () => 'This file holds nothing to import.',
    unknownFormat: () =>
      'This is not a Carb Diary backup or CSV, nor a diary from Cronometer, MyFitnessPal or mySugr.',
    missingColumn: (name) => `The column ${name} is missing.`,
    repeatedColumn: (name) => `There are two columns named ${name}. Remove one of them.`,
    severalDiaries: () => 'Several sheets of this workbook hold a diary. Save each as a file of its own.',
    secondHeader: (_, row) =>
      `Row ${row} starts another table, with other columns. Save each as a file of its own.`,
    hugeBackup: () => `This backup unpacks to more than the limit of ${UNPACKED_MB} MB.`,
    damagedBackup: () => 'This backup is damaged or cut short. Use another copy of it.',
    newerBackup: () => 'This backup comes from a newer Carb Diary. Update the app, then import it.',
    ambiguousDate: (date, row) => `Row ${row}: ${date} could be more than one day.`,
    ambiguousUnit: (name) => `The column ${name} could hold grams or exchanges.`,
    tooManyPersons: () =>
      `This would go over the limit of ${LIMITS.personsPerAccount} persons in an account.`,
  },
  row: {
    blankCarbs: (food) => `No carbohydrate figure${food && ` for ${food}`}. Left out.`,
    badNumber: (cell) => `${cell} is not an amount. Left out.`,
    ambiguousNumber: (cell) => `${cell} could be thousands or decimals. Left out.`,
    tooMuchCarbs: (cell) => `${cell} is over the limit of ${LIMITS.directCarbs} g of carbohydrate. Left out.`,
    blankDate: () => 'No date. Left out.',
    badDate: (cell) => `${cell} is not a date. Left out.`,
    badTime: (cell) => `${cell} is not a time. Left out.`,
    futureDate: (cell) => `${cell} is in the future. Left out.`,
    badYesNo: (cell) => `${cell} is neither yes nor no. Left out.`,
    extraCells: () => 'More cells than there are columns, so its figures may have shifted. Left out.',
    badRecord: (field) => `The field ${field} is not valid. Left out.`,
    newerRecord: () => 'Written by a newer Carb Diary. Left out until the app is updated.',
    repeatedRecord: () => 'Appears twice in the file. Read once.',
    figureOnly: (food) => `The amounts of ${food} do not give its carbohydrate. Only that figure is kept.`,
    shortened: (text) => `${text} is too long, and was shortened.`,
    differs: (what) => `${what} is already in the diary, with other content.`,
  },
  notCounted: (names) => `Incomplete total. Not counted at import: ${names}`,
};

const fr: ProblemWords = {
  quote: (text) => `«\u00a0${text}\u00a0»`,
  file: {
    empty: () => 'Ce fichier ne contient rien à importer.',
    unknownFormat: () =>
      'Ce n’est ni une sauvegarde ou un CSV de Carb Diary, ni un journal Cronometer, MyFitnessPal ou mySugr.',
    missingColumn: (name) => `Il manque la colonne ${name}.`,
    repeatedColumn: (name) => `Deux colonnes s’appellent ${name}. Supprimez l’une des deux.`,
    severalDiaries: () =>
      'Plusieurs feuilles de ce classeur contiennent un journal. Enregistrez chacune à part.',
    secondHeader: (_, row) =>
      `La ligne ${row} commence un autre tableau, aux colonnes différentes. Enregistrez chacun à part.`,
    hugeBackup: () => `Une fois décompressée, cette sauvegarde dépasse la limite de ${UNPACKED_MB}\u00a0Mo.`,
    damagedBackup: () => 'Cette sauvegarde est abîmée ou tronquée. Utilisez-en une autre copie.',
    newerBackup: () =>
      'Cette sauvegarde vient d’une version plus récente de Carb Diary. Mettez l’application à jour.',
    ambiguousDate: (date, row) => `Ligne ${row}\u00a0: ${date} peut désigner plusieurs jours.`,
    ambiguousUnit: (name) => `La colonne ${name} peut être en grammes ou en équivalents.`,
    tooManyPersons: () => `La limite de ${LIMITS.personsPerAccount} personnes par compte serait dépassée.`,
  },
  row: {
    blankCarbs: (food) => `Glucides non indiqués${food && ` pour ${food}`}. Ligne ignorée.`,
    badNumber: (cell) => `${cell} n’est pas une quantité. Ligne ignorée.`,
    ambiguousNumber: (cell) => `${cell} peut se lire en milliers ou en décimales. Ligne ignorée.`,
    tooMuchCarbs: (cell) =>
      `${cell} dépasse la limite de ${LIMITS.directCarbs}\u00a0g de glucides. Ligne ignorée.`,
    blankDate: () => 'Pas de date. Ligne ignorée.',
    badDate: (cell) => `${cell} n’est pas une date. Ligne ignorée.`,
    badTime: (cell) => `${cell} n’est pas une heure. Ligne ignorée.`,
    futureDate: (cell) => `${cell} est dans le futur. Ligne ignorée.`,
    badYesNo: (cell) => `${cell} n’est ni oui ni non. Ligne ignorée.`,
    extraCells: () =>
      'Plus de cellules que de colonnes\u00a0: les chiffres sont peut-être décalés. Ligne ignorée.',
    badRecord: (field) => `Le champ ${field} n’est pas valide. Élément ignoré.`,
    newerRecord: () => 'Écrit par une version plus récente de Carb Diary. Ignoré avant la mise à jour.',
    repeatedRecord: () => 'Figure deux fois dans le fichier. Lu une seule fois.',
    figureOnly: (food) => `Les quantités de ${food} ne donnent pas ses glucides. Seul ce chiffre est gardé.`,
    shortened: (text) => `${text} est trop long et a été raccourci.`,
    differs: (what) => `${what} est déjà dans le journal, avec un autre contenu.`,
  },
  notCounted: (names) => `Total incomplet. Non compté à l’import\u00a0: ${names}`,
};

const PROBLEM_WORDS: Record<Language, ProblemWords> = { en, fr };

function quoted(value: string, language: Language): string {
  const short = value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value;
  return short && PROBLEM_WORDS[language].quote(short);
}

/** Why a file was refused. Null for an error that is not about the file. */
export function refusalText(error: unknown, language: Language): string | null {
  if (error instanceof SheetError) return fileProblemText(error.problem, language);
  if (!(error instanceof ImportError)) return null;
  return PROBLEM_WORDS[language].file[error.code](quoted(error.value, language), error.row);
}

export function rowProblemText({ code, value }: RowProblem, language: Language): string {
  return PROBLEM_WORDS[language].row[code](quoted(value, language));
}

/** The note on a meal that lost a row, so that its total is never taken for the whole. */
export function notCountedNote(names: readonly string[], language: Language): string {
  return PROBLEM_WORDS[language].notCounted(names.map((name) => name || '?').join(', '));
}
