import type { Category } from '@carb-diary/core/records/food';
import type { InstallableTable } from '../definition';
import type { TableReader } from '../reader';
import type { UsdaMeasure } from '../usda-measures';

const CODE = /^food code$/;
const NAME = /^main food description$/;
const GROUP = /^wweia category (number|code)$/;
const MEASURE = /^portion description$/;
const WEIGHT = /^portion weight\b/;

/** By the survey's category number. The first that fits counts. */
const CATEGORIES: [RegExp, Category][] = [
  [/^(1902|7)/, 'drink'],
  [/^1/, 'dairy'],
  [/^3/, 'dish'],
  [/^(4[24]|52)/, 'bread'],
  [/^(4|50|68|2802)/, 'starch'],
  [/^(5|88)/, 'sweet'],
  [/^60/, 'fruit'],
  [/^64/, 'vegetable'],
];
const BABY_FOODS = /^9[0-6]/;
/** "Milk, NFS" and "Chicken, NS as to part" are the rows for a word that is said with no detail. */
const UNSPECIFIED = /^[^,]+(, (NFS|NS as to [^,]+))*$/;
const DETAILED_COST = 12;

const reader: TableReader<'foods' | 'portions'> = {
  sheets: { foods: [CODE, NAME, /^carbohydrate/], portions: [CODE, NAME, MEASURE, WEIGHT] },
  open({ foods, portions }, { findColumn, figureReader, numberIn, surveyPortions }) {
    const [portionCodeAt, measureAt, weightAt] = [CODE, MEASURE, WEIGHT].map((header) =>
      findColumn(portions.headers, header),
    ) as [number, number, number];
    const measures = new Map<number, UsdaMeasure[]>();
    for (const { cells } of portions.rows) {
      const code = parseInt(cells[portionCodeAt] ?? '', 10);
      const measure = { text: cells[measureAt] ?? '', grams: numberIn(cells[weightAt]) ?? 0 };
      if (!measures.get(code)?.push(measure)) measures.set(code, [measure]);
    }

    const figuresOf = figureReader(foods.headers);
    const nameAt = findColumn(foods.headers, NAME);
    const groupAt = findColumn(foods.headers, GROUP);
    return {
      edition: /\b20\d\d-20\d\d\b/.exec(foods.title)?.[0] ?? '',
      language: 'en',
      codeAt: findColumn(foods.headers, CODE),
      nameAt,
      read(cells, code) {
        const name = cells[nameAt] ?? '';
        const group = cells[groupAt] ?? '';
        return {
          category: CATEGORIES.find(([numbers]) => numbers.test(group))?.[1] ?? 'other',
          figures: figuresOf(cells),
          special: BABY_FOODS.test(group),
          cost: UNSPECIFIED.test(name) ? 0 : DETAILED_COST,
          ...surveyPortions(name, measures.get(Number(code)) ?? []),
        };
      },
    };
  },
};

const NUTRIENTS_FILE = 'FNDDS Nutrient Values';
const PORTIONS_FILE = 'Portions and Weights';
const workbookUrl = (name: string): string =>
  `https://www.ars.usda.gov/ARSUserFiles/80400530/apps/${encodeURIComponent(`2021-2023 FNDDS At A Glance - ${name}.xlsx`)}`;

export const fndds: InstallableTable = {
  id: 'fndds',
  name: 'FNDDS',
  regions: ['US', 'CA'],
  fibreInCarbs: true,
  edition: '2021-2023',
  code: /^\d{8}$/,
  builtIn: false,
  publisher: 'USDA',
  files: [
    { url: workbookUrl(NUTRIENTS_FILE), bytes: 2_190_000 },
    { url: workbookUrl(PORTIONS_FILE), bytes: 930_000 },
  ],
  content: { foods: 5431, checksum: 452_457.4, withPortions: 5300 },
  sheetNames: [NUTRIENTS_FILE, PORTIONS_FILE],
  page: 'https://www.ars.usda.gov/northeast-area/beltsville-md-bhnrc/beltsville-human-nutrition-research-center/food-surveys-research-group/docs/fndds-download-databases/',
  otherOrigins: [],
  reader,
  words: {
    en: {
      title: 'FNDDS, American foods as eaten',
      about: 'Dishes, sandwiches and drinks, with their portions. Its carbohydrate includes fibre.',
      credit: (edition) =>
        `US Department of Agriculture. Food and Nutrient Database for Dietary Studies${edition && ` ${edition}`}. Public domain.`,
      source: 'Source: USDA Food and Nutrient Database for Dietary Studies.',
    },
    fr: {
      title: 'FNDDS, les plats américains',
      about: 'Plats, sandwichs et boissons, avec leurs portions. Ses glucides incluent les fibres.',
      credit: (edition) =>
        `US Department of Agriculture. Food and Nutrient Database for Dietary Studies${edition && ` ${edition}`}. Domaine public.`,
      source: 'Source\u00a0: USDA Food and Nutrient Database for Dietary Studies.',
    },
  },
  offer: {
    en: {
      title: 'Add the official American food list',
      message: (size) =>
        `The US government’s figures and portions for over 5,000 foods. It’s free: ${size}, once.`,
    },
    fr: {
      title: 'Ajoutez la liste officielle des aliments américains',
      message: (size) =>
        `Les valeurs et les portions du gouvernement américain pour plus de 5\u00a0000 aliments. C’est gratuit\u00a0: ${size}, une seule fois.`,
    },
  },
};
