import { defineStrings } from '@/i18n/strings';

export const calendarStrings = defineStrings({
  en: {
    chooseDay: 'Choose a day',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    previousYear: 'Previous year',
    nextYear: 'Next year',
  },
  fr: {
    chooseDay: 'Choisir un jour',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    previousYear: 'Année précédente',
    nextYear: 'Année suivante',
  },
});
