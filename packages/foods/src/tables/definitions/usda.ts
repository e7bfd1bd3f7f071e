import type { BuiltInTable } from '../definition';

export const usda: BuiltInTable = {
  id: 'usda',
  name: 'USDA',
  regions: ['US', 'CA'],
  fibreInCarbs: true,
  edition: 'SR28',
  code: /^\d{5}$/,
  builtIn: true,
  language: 'en',
  words: {
    en: {
      title: 'USDA, the American table',
      about: 'Built in. Its carbohydrate includes fibre, and is converted to each person’s way of counting.',
      credit: () =>
        'US Department of Agriculture. National Nutrient Database for Standard Reference, release 28. Public domain.',
      source: 'Source: USDA National Nutrient Database, Standard Reference 28.',
    },
    fr: {
      title: 'USDA, la table américaine',
      about:
        'Intégrée. Ses glucides incluent les fibres et sont convertis selon le comptage de chaque personne.',
      credit: () =>
        'US Department of Agriculture. National Nutrient Database for Standard Reference, version 28. Domaine public.',
      source: 'Source\u00a0: USDA National Nutrient Database, Standard Reference 28.',
    },
  },
};
