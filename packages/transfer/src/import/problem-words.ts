import { LIMITS } from '@carb-diary/core/records/limits';
import type { Language } from '@carb-diary/core/text/language';
import { quoted } from '@carb-diary/foods/import/row-words';
import { fileProblemText, SheetError } from '@carb-diary/foods/sheets/sheet';
import { ImportError, type FileProblem } from './problems';

const UNPACKED_MB = LIMITS.importUnpackedBytes / 1e6;

interface ProblemWords {
  file: Record<FileProblem, (quoted: string, row: number) => string>;
  notCounted: (names: string) => string;
}

const en: ProblemWords = {
  file: {
    empty: () => 'This file holds nothing to import.',
    unknownFormat: () =>
      'This is not a Carb Diary backup or CSV, nor a diary from Cronometer, MyFitnessPal or mySugr.',
    missingColumn: (name) => `The column ${name} is missing.`,
    repeatedColumn: (name) => `There are two columns named ${name}. Remove one of them.`,
    severalDiaries: () => 'This file holds several diaries. Save each as a file of its own.',
    secondHeader: (_, row) =>
      `Row ${row} starts another table, with other columns. Save each as a file of its own.`,
    hugeBackup: () => `This backup unpacks to more than the limit of ${UNPACKED_MB} MB.`,
    hugeLayout: () =>
      `Only a backup as Carb Diary wrote it can unpack to more than ${LIMITS.importBytes / 1e6} MB.`,
    damagedBackup: () => 'This backup is damaged or cut short. Use another copy of it.',
    newerBackup: () => 'This backup comes from a newer Carb Diary. Update the app, then import it.',
    serverBackup: () =>
      'This is the backup of a whole server. Whoever runs it can take your diary out with the command “carb-diary extract-diary”. Import the file that it writes.',
    ambiguousDate: (date, row) => `Row ${row}: ${date} could be more than one day.`,
    ambiguousUnit: (name) => `The column ${name} could hold grams or exchanges.`,
    tooManyPersons: () =>
      `This would go over the limit of ${LIMITS.personsPerAccount} persons in an account.`,
  },
  notCounted: (names) => `Incomplete total. Not counted at import: ${names}`,
};

const fr: ProblemWords = {
  file: {
    empty: () => 'Ce fichier ne contient rien à importer.',
    unknownFormat: () =>
      'Ce n’est ni une sauvegarde ou un CSV de Carb Diary, ni un journal Cronometer, MyFitnessPal ou mySugr.',
    missingColumn: (name) => `Il manque la colonne ${name}.`,
    repeatedColumn: (name) => `Deux colonnes s’appellent ${name}. Supprimez l’une des deux.`,
    severalDiaries: () => 'Ce fichier contient plusieurs journaux. Enregistrez chacun à part.',
    secondHeader: (_, row) =>
      `La ligne ${row} commence un autre tableau, aux colonnes différentes. Enregistrez chacun à part.`,
    hugeBackup: () => `Une fois décompressée, cette sauvegarde dépasse la limite de ${UNPACKED_MB}\u00a0Mo.`,
    hugeLayout: () =>
      `Seule une sauvegarde telle que Carb Diary l’a écrite peut dépasser ${LIMITS.importBytes / 1e6}\u00a0Mo une fois décompressée.`,
    damagedBackup: () => 'Cette sauvegarde est abîmée ou tronquée. Utilisez-en une autre copie.',
    newerBackup: () =>
      'Cette sauvegarde vient d’une version plus récente de Carb Diary. Mettez l’application à jour.',
    serverBackup: () =>
      'Ceci est la sauvegarde d’un serveur entier. La personne qui le gère peut en extraire votre journal avec la commande «\u00a0carb-diary extract-diary\u00a0». Importez ensuite le fichier obtenu.',
    ambiguousDate: (date, row) => `Ligne ${row}\u00a0: ${date} peut désigner plusieurs jours.`,
    ambiguousUnit: (name) => `La colonne ${name} peut être en grammes ou en équivalents.`,
    tooManyPersons: () => `La limite de ${LIMITS.personsPerAccount} personnes par compte serait dépassée.`,
  },
  notCounted: (names) => `Total incomplet. Non compté à l’import\u00a0: ${names}`,
};

const PROBLEM_WORDS: Record<Language, ProblemWords> = { en, fr };

/** Why a file was refused. Null for an error that is not about the file. */
export function refusalText(error: unknown, language: Language): string | null {
  if (error instanceof SheetError) return fileProblemText(error.problem, language);
  if (!(error instanceof ImportError)) return null;
  return PROBLEM_WORDS[language].file[error.code](quoted(error.value, language), error.row);
}

/** The note on a meal that lost a row, so that its total is never taken for the whole. */
export function notCountedNote(names: readonly string[], language: Language): string {
  return PROBLEM_WORDS[language].notCounted(names.map((name) => name || '?').join(', '));
}
