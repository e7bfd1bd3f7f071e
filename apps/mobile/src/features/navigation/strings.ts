import { defineStrings } from '@/i18n/strings';

export const navigationStrings = defineStrings({
  en: {
    meal: 'Meal',
    foods: 'Foods',
    diary: 'Diary',
    settings: 'Settings',
    notFound: 'There is no such page',
    home: 'Open Carb Diary',
  },
  fr: {
    meal: 'Repas',
    foods: 'Aliments',
    diary: 'Journal',
    settings: 'Réglages',
    notFound: 'Cette page n’existe pas',
    home: 'Ouvrir Carb Diary',
  },
});
