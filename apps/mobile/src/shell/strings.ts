import { defineStrings } from '@/i18n/strings';

export const navigationStrings = defineStrings({
  en: {
    meal: 'Meal',
    foods: 'Foods',
    diary: 'Diary',
    notFound: 'There is no such page',
    home: 'Open Carb Diary',
  },
  fr: {
    meal: 'Repas',
    foods: 'Aliments',
    diary: 'Journal',
    notFound: 'Cette page n’existe pas',
    home: 'Ouvrir Carb Diary',
  },
});
