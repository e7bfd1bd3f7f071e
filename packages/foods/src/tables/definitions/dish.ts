import type { BuiltInTable } from '../definition';

/** Our own dishes. Each is a line of the everyday list, and a national table's row takes its place. */
export const dish: BuiltInTable = {
  id: 'dish',
  name: 'Carb Diary',
  regions: [],
  fibreInCarbs: false,
  edition: '1',
  code: /^[a-z0-9-]{2,40}$/,
  builtIn: true,
  language: 'en',
  words: {
    en: {
      title: 'Everyday dishes',
      about: 'Built in. Each is an estimate, from a typical recipe or a typical label.',
      credit: () => 'Model-written recipes, counted with USDA’s figures. Labels are model-recalled.',
      source: 'An estimate by Carb Diary.',
    },
    fr: {
      title: 'Les plats de tous les jours',
      about: 'Intégrés. Chacun est une estimation, d’après une recette ou une étiquette type.',
      credit: () =>
        'Recettes écrites par un modèle d’IA et calculées avec les valeurs de l’USDA. Étiquettes citées de mémoire par ce modèle.',
      source: 'Une estimation de Carb Diary.',
    },
  },
};
