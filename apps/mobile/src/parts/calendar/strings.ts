import { defineStrings } from '@/i18n/strings';

export const calendarStrings = defineStrings({
  en: {
    chooseDay: 'Choose a day',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    previousYear: 'Previous year',
    nextYear: 'Next year',
    oldestMeal: 'Oldest meal',
    mealAhead: (day: string) => `A meal is dated in the future: ${day}`,
  },
  fr: {
    chooseDay: 'Choisir un jour',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    previousYear: 'Année précédente',
    nextYear: 'Année suivante',
    oldestMeal: 'Premier repas',
    mealAhead: (day) => `Un repas est daté dans le futur\u00a0: ${day}`,
  },
});
