import { LIMITS } from '@carb-diary/core/records/limits';
import type { Language } from '@carb-diary/core/text/language';
import { isLeftOut, type RowFault, type RowProblem } from './problems';

const LONGEST_QUOTE = 60;

interface RowWords {
  quote: (text: string) => string;
  under: string;
  leftOut: string;
  /** `{value}` stands for the fault's value, with its column if it has one, and `{firstRow}` for that row. */
  faults: Record<RowFault['code'], string>;
}

const en: RowWords = {
  quote: (text) => `“${text}”`,
  under: 'under',
  leftOut: 'Left out.',
  faults: {
    noName: 'No name.',
    noCarbs: 'No carbohydrate figure.',
    noDate: 'No date.',
    nameTooLong: `The name is longer than ${LIMITS.tableFoodName} characters.`,
    extraCells: 'More cells than the header has. A comma in a name or a number may have split it.',
    total: 'A total, not a food.',
    sugarsOverCarbs: 'More sugars than carbohydrate.',
    fibreOverCarbs: 'More fibre than carbohydrate, so this list’s carbohydrate may exclude fibre.',
    sumOverWeight: 'Carbohydrate, protein and fat weigh more than the food.',
    notANumber: '{value} is not a number of 0 or more.',
    ambiguous: '{value} could be thousands or decimals. Write it without a thousands mark.',
    tooLarge: '{value} is more than any food holds.',
    tooMuchCarbs: `{value} is over the limit of ${LIMITS.directCarbs} g of carbohydrate.`,
    badDate: '{value} is not a date.',
    badTime: '{value} is not a time.',
    futureDate: '{value} is in the future.',
    badYesNo: '{value} is neither yes nor no.',
    badRecord: 'The field {value} is not valid.',
    newerRecord: 'Written by a newer Carb Diary: update the app to import it.',
    repeated: 'The same as row {firstRow}, which is the one kept.',
    badBarcode: 'Taken without its barcode: {value} is not 8 to 14 digits.',
    unusedPortion: 'Taken without its portion: {value} gives no amount in the unit of the figures.',
    figureOnly: 'The amounts do not give the carbohydrate. Only that figure is kept.',
    shortened: '{value} is too long, and was shortened.',
    differs: '{value} is already in the diary, with other content.',
    regrouped: 'The diary already counts {value}, in another meal of that day.',
  },
};

const fr: RowWords = {
  quote: (text) => `«\u00a0${text}\u00a0»`,
  under: 'sous',
  leftOut: 'Ligne ignorée.',
  faults: {
    noName: 'Pas de nom.',
    noCarbs: 'Glucides non indiqués.',
    noDate: 'Pas de date.',
    nameTooLong: `Le nom dépasse ${LIMITS.tableFoodName} caractères.`,
    extraCells: 'Plus de cellules que l’en-tête. Une virgule a peut-être coupé un nom ou un nombre.',
    total: 'Un total, et non un aliment.',
    sugarsOverCarbs: 'Plus de sucres que de glucides.',
    fibreOverCarbs:
      'Plus de fibres que de glucides\u00a0: les glucides de cette liste sont peut-être hors fibres.',
    sumOverWeight: 'Glucides, protéines et matières grasses pèsent plus que l’aliment.',
    notANumber: '{value} n’est pas un nombre positif ou nul.',
    ambiguous: '{value}\u00a0: milliers ou décimales\u00a0? Écrivez-le sans séparateur de milliers.',
    tooLarge: '{value} dépasse ce qu’un aliment peut contenir.',
    tooMuchCarbs: `{value} dépasse la limite de ${LIMITS.directCarbs}\u00a0g de glucides.`,
    badDate: '{value} n’est pas une date.',
    badTime: '{value} n’est pas une heure.',
    futureDate: '{value} est dans le futur.',
    badYesNo: '{value} n’est ni oui ni non.',
    badRecord: 'Le champ {value} n’est pas valide.',
    newerRecord: 'Écrit par une version plus récente de Carb Diary\u00a0: mettez l’application à jour.',
    repeated: 'Déjà à la ligne {firstRow}, qui est gardée.',
    badBarcode: 'Importé sans son code-barres\u00a0: {value} n’a pas 8 à 14 chiffres.',
    unusedPortion:
      'Importé sans sa portion\u00a0: {value} ne donne pas de quantité dans l’unité des valeurs.',
    figureOnly: 'Les quantités ne donnent pas les glucides. Seul ce chiffre est gardé.',
    shortened: '{value} est trop long et a été raccourci.',
    differs: '{value} est déjà dans le journal, avec un autre contenu.',
    regrouped: 'Le journal compte déjà {value}, dans un autre repas de ce jour.',
  },
};

const ROW_WORDS: Record<Language, RowWords> = { en, fr };

/** A file's own text inside a message: on one line, cut if long, and in the language's quotation marks. */
export function quoted(text: string, language: Language): string {
  const line = text.slice(0, LONGEST_QUOTE).replace(/\s+/g, ' ');
  return ROW_WORDS[language].quote(text.length > LONGEST_QUOTE ? `${line}…` : line);
}

export function rowFaultText(fault: RowFault, language: Language): string {
  const { faults, under, leftOut } = ROW_WORDS[language];
  const { code, value = '', column, firstRow } = fault;
  const cell = [value, ...(column ? [column] : [])].map((text) => quoted(text, language)).join(` ${under} `);
  const text = faults[code].replace(/\{\w+\}/, (key) => (key === '{value}' ? cell : String(firstRow)));
  return isLeftOut(fault) ? `${text} ${leftOut}` : text;
}

/** With the row's sheet and food, and without its number. */
export function rowProblemText({ sheet, name, fault }: RowProblem, language: Language): string {
  return [sheet, name, rowFaultText(fault, language)].filter(Boolean).join(' – ');
}
