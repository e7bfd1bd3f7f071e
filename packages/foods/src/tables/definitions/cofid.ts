import { round } from '@carb-diary/core/counting/decimal';
import type { Category } from '@carb-diary/core/records/food';
import type { Table } from '../../import/table-rows';
import type { InstallableTable } from '../definition';
import type { TableReader } from '../reader';

const NAME = /^food name$/;
const COMMON = [NAME, /^main data references$/];
const CARBS = /^carbohydrate/;
const SODIUM = /^sodium\b/;
const GRAVITY = /^specific gravity$/;

/** By the table's group letters. The first that fits counts. */
const CATEGORIES: [RegExp, Category][] = [
  [/^(AB|AE|AT|BV|CD|DR|JR|MBG|MIG|MR|WA)/, 'dish'],
  [/^A[FG]/, 'bread'],
  [/^(A[KMNPS]|B[PR]|S[CE]|S$)/, 'sweet'],
  [/^(A|D[AB]|SN)/, 'starch'],
  [/^B/, 'dairy'],
  [/^D/, 'vegetable'],
  [/^(FC|P|Q)/, 'drink'],
  [/^F/, 'fruit'],
];
const STARCHY_GROUPS = /^(A|D[AB]|SN)/;
/** The figures of alcoholic drinks are for 100 ml. */
const BY_VOLUME = /^Q/;
/** These figures are for a weight that includes shell, bone or peel. */
const WITH_WASTE = /\bweighed (with|whole|as)\b/;
/** The table gives 13-669 to a roasted aubergine too. */
const OWN_CODES: Record<string, string> = { '13-669 Watercress, raw': '13-669b' };

/**
 * The table counts carbohydrate as the simple sugars that it yields, so white sugar reads 105.
 * Its user guide gives these factors for going back to the weight that a label prints.
 */
const STARCH_FACTOR = 1.1;
const DOUBLE_SUGAR_FACTOR = 1.05;

function labelWeight(total: number, starch: number, simpleSugars: number): number {
  const asStarch = Math.min(total, starch);
  const asSimple = Math.min(total - asStarch, simpleSugars);
  return asStarch / STARCH_FACTOR + asSimple + (total - asStarch - asSimple) / DOUBLE_SUGAR_FACTOR;
}

const LABEL_HEADERS = [
  'Carbohydrate',
  'Total sugars',
  'Energy (kcal)',
  'Protein',
  'Fat',
  'Fibre',
  'Sodium (mg)',
];

const reader: TableReader<'foods', 'minerals' | 'factors'> = {
  sheets: { foods: [...COMMON, CARBS, /^starch/] },
  optionalSheets: { minerals: [...COMMON, SODIUM], factors: [...COMMON, GRAVITY] },
  open({ foods, minerals, factors }, { findColumn, figureReader, numberIn }) {
    // One sheet leaves the header of its first column, the code, blank.
    const codeColumn = ({ headers }: Table): number => Math.max(0, findColumn(headers, /^food code$/));
    function keyIn(sheet: Table): (cells: readonly string[]) => string {
      const columns = [codeColumn(sheet), findColumn(sheet.headers, NAME)];
      return (cells) =>
        columns
          .map((at) => cells[at] ?? '')
          .join(' ')
          .trim();
    }
    const keyOf = keyIn(foods);
    const nameAt = findColumn(foods.headers, NAME);
    /** `N` is the table's word for unknown. */
    function column({ headers }: Table, header: RegExp): (cells: readonly string[]) => string {
      const at = findColumn(headers, header);
      return (cells) => (cells[at] === 'N' ? '' : (cells[at] ?? ''));
    }
    function joined(sheet: Table | undefined, header: RegExp): (cells: readonly string[]) => string {
      if (!sheet) return () => '';
      const [foodOf, cellOf] = [keyIn(sheet), column(sheet, header)];
      const byFood = new Map(sheet.rows.map(({ cells }) => [foodOf(cells), cellOf(cells)]));
      return (cells) => byFood.get(keyOf(cells)) ?? '';
    }

    const own = (header: RegExp): ReturnType<typeof column> => column(foods, header);
    const of = {
      group: own(/^group$/),
      carbs: own(CARBS),
      starch: own(/^starch/),
      sugars: own(/^total sugars/),
      fibre: own(/^aoac fibre/),
      // An older measure of fibre, which is all that many rows have.
      olderFibre: own(/^nsp\b/),
      sodium: joined(minerals, SODIUM),
      gravity: joined(factors, GRAVITY),
    };
    const simpleSugars = [/^glucose/, /^fructose/, /^galactose/].map(own);
    const unconverted = [/^energy kcal/, /^protein/, /^fat\b/].map(own);
    const figuresOf = figureReader(LABEL_HEADERS);

    return {
      // No sheet states its edition.
      edition: '',
      language: 'en',
      codeAt: codeColumn(foods),
      nameAt,
      // Two more rows of headers, with neither a code nor a name, stand under the first.
      isFood: (cells) => keyOf(cells) !== '',
      ownCode: (cells) => OWN_CODES[keyOf(cells)],
      read(cells) {
        const group = of.group(cells).toUpperCase();
        const gravity = numberIn(of.gravity(cells)) ?? 0;
        // Outside this range it is that of something whipped, or a misprint.
        const known = gravity >= 0.9 && gravity <= 1.4 ? gravity : undefined;
        const gramsInMl = BY_VOLUME.test(group) ? (known ?? 1) : undefined;

        const simple = simpleSugars.reduce((sum, cellOf) => sum + (numberIn(cellOf(cells)) ?? 0), 0);
        const starchIn = (total: number): number =>
          of.starch(cells) === '' && STARCHY_GROUPS.test(group)
            ? Math.max(0, total - (numberIn(of.sugars(cells)) ?? 0))
            : (numberIn(of.starch(cells)) ?? 0);
        /** A cell that is no number is left as it is, to be read as a trace or reported. */
        const per100g = (cell: string, convert = (value: number): number => value): string => {
          const value = numberIn(cell);
          return value === null ? cell : String(round(convert(value) / (gramsInMl ?? 1), 1));
        };
        return {
          category: CATEGORIES.find(([letters]) => letters.test(group))?.[1] ?? 'other',
          figures: figuresOf([
            per100g(of.carbs(cells), (total) => labelWeight(total, starchIn(total), simple)),
            per100g(of.sugars(cells), (total) => labelWeight(total, 0, simple)),
            ...unconverted.map((cellOf) => per100g(cellOf(cells))),
            per100g(of.fibre(cells) || of.olderFibre(cells)),
            per100g(of.sodium(cells)),
          ]),
          special: WITH_WASTE.test(cells[nameAt] ?? ''),
          density: gramsInMl ?? known,
        };
      },
    };
  },
};

export const cofid: InstallableTable = {
  id: 'cofid',
  name: 'CoFID',
  regions: ['GB'],
  fibreInCarbs: false,
  edition: '2021',
  code: /^\d{2}-\d{3,4}b?$/,
  builtIn: false,
  publisher: 'GOV.UK',
  files: [
    {
      url: 'https://assets.publishing.service.gov.uk/media/60538b91e90e07527df82ae4/McCance_Widdowsons_Composition_of_Foods_Integrated_Dataset_2021..xlsx',
      bytes: 4_500_000,
      sha256: '436e9445ef2adb2a75f3d7edd51302de3adad25385f9795fc94ba58bd030e97d',
    },
  ],
  content: { foods: 2853, checksum: 178_062.1 },
  sheetNames: ['1.3 Proximates'],
  page: 'https://www.gov.uk/government/publications/composition-of-foods-integrated-dataset-cofid',
  otherOrigins: [],
  reader,
  words: {
    en: {
      title: 'CoFID, the British table',
      about:
        'British dishes, bakes and takeaways. Its carbohydrate is converted to a label’s, without fibre.',
      credit: () =>
        'Public Health England. McCance and Widdowson’s Composition of Foods Integrated Dataset. Contains public sector information licensed under the Open Government Licence v3.0.',
      source:
        'Source: Public Health England, CoFID, Open Government Licence v3.0. Carbohydrate converted to a label’s.',
    },
    fr: {
      title: 'CoFID, la table britannique',
      about:
        'Les plats et pâtisseries britanniques. Ses glucides sont convertis en ceux d’une étiquette, hors fibres.',
      credit: () =>
        'Public Health England. McCance and Widdowson’s Composition of Foods Integrated Dataset. Contient des informations publiques sous Open Government Licence v3.0.',
      source:
        'Source\u00a0: Public Health England, CoFID, Open Government Licence v3.0. Glucides convertis en ceux d’une étiquette.',
    },
  },
  offer: {
    en: {
      title: 'Add the official British food list',
      message: (size) => `The UK government’s figures for nearly 3,000 foods. It’s free: ${size}, once.`,
    },
    fr: {
      title: 'Ajoutez la liste officielle des aliments britanniques',
      message: (size) =>
        `Les valeurs du gouvernement britannique pour près de 3\u00a0000 aliments. C’est gratuit\u00a0: ${size}, une seule fois.`,
    },
  },
};
