import type { Category } from '@carb-diary/core/records/food';
import type { InstallableTable } from '../definition';
import type { TableReader } from '../reader';

const CODE = /^alim code$/;
const NAME = /^alim nom (fr|eng?)$/;
const FRENCH_NAME = /^alim nom fr$/;

/** By subgroup, or else by group. */
const CATEGORY_OF: Record<number, Category> = {
  1: 'dish',
  2: 'vegetable',
  202: 'starch',
  203: 'starch',
  204: 'fruit',
  205: 'other',
  3: 'starch',
  302: 'bread',
  303: 'other',
  305: 'bread',
  5: 'dairy',
  6: 'drink',
  7: 'sweet',
  705: 'bread',
  707: 'starch',
  8: 'sweet',
};
const BABY_FOODS = 11;

const reader: TableReader<'foods'> = {
  sheets: { foods: [CODE, NAME] },
  open({ foods: { headers } }, { findColumn, figureReader }) {
    // Of its two energy columns, the first is the one that European labels print.
    const figuresOf = figureReader(headers);
    const groupAt = findColumn(headers, /^alim grp code$/);
    const subgroupAt = findColumn(headers, /^alim ssgrp code$/);
    return {
      // No file states its edition, but only that of 2025 has this column.
      edition: findColumn(headers, /^(facteur de jones|jones factor)$/) >= 0 ? '2025' : '',
      language: findColumn(headers, FRENCH_NAME) >= 0 ? 'fr' : 'en',
      codeAt: findColumn(headers, CODE),
      nameAt: findColumn(headers, FRENCH_NAME, NAME),
      read(cells) {
        const group = parseInt(cells[groupAt] ?? '', 10);
        const category = CATEGORY_OF[parseInt(cells[subgroupAt] ?? '', 10)] ?? CATEGORY_OF[group] ?? 'other';
        return { category, figures: figuresOf(cells), special: group === BABY_FOODS };
      },
    };
  },
};

export const ciqual: InstallableTable = {
  id: 'ciqual',
  name: 'Ciqual',
  regions: ['FR'],
  fibreInCarbs: false,
  edition: '2025',
  code: /^\d{1,9}$/,
  builtIn: false,
  publisher: 'Anses',
  files: [{ url: 'https://entrepot.recherche.data.gouv.fr/api/access/datafile/666260', bytes: 1_540_000 }],
  content: { foods: 3414, checksum: 232_743.8 },
  sheetNames: [],
  page: 'https://zenodo.org/records/17550133',
  otherOrigins: [
    'https://prod-espace-generique.opens3r-tls.stockage.inrae.fr',
    'https://ciqual.anses.fr',
    'https://zenodo.org',
  ],
  reader,
  words: {
    en: {
      title: 'Ciqual, the French table',
      about: 'French dishes, breads and pastries, from crêpes to quiche. Its carbohydrate excludes fibre.',
      credit: (edition) =>
        edition
          ? `Anses. ${edition}. Ciqual French food composition table. CC BY 4.0.`
          : 'Anses. Ciqual French food composition table.',
      source: 'Source: Anses, Ciqual French food composition table, CC BY 4.0.',
    },
    fr: {
      title: 'Ciqual, la table française',
      about:
        'Les plats, pains et pâtisseries de France, des crêpes à la quiche. Ses glucides sont hors fibres.',
      credit: (edition) =>
        edition
          ? `Anses. ${edition}. Table de composition nutritionnelle des aliments Ciqual. CC BY 4.0.`
          : 'Anses. Table de composition nutritionnelle des aliments Ciqual.',
      source: 'Source\u00a0: Anses, table de composition nutritionnelle Ciqual, CC BY 4.0.',
    },
  },
  offer: {
    en: {
      title: 'Add the official French food list',
      message: (size) => `The French food agency’s figures for over 3,000 foods. It’s free: ${size}, once.`,
    },
    fr: {
      title: 'Ajoutez la liste officielle des aliments français',
      message: (size) =>
        `Les valeurs de l’Anses pour plus de 3\u00a0000 aliments. C’est gratuit\u00a0: ${size}, une seule fois.`,
    },
  },
};
