import { plural } from '@carb-diary/core/text/words';
import { defineStrings } from '@/i18n/strings';

export const trendStrings = defineStrings({
  en: {
    title: (name: string) => `Trends · ${name}`,
    period: 'Period',
    days: (count: number) => `${count} days`,
    average: 'a day on average',
    loggedDays: (logged: number, days: number) => `${logged} of ${days} days logged.`,
    highest: (carbs: string) => `Highest day: ${carbs}`,
    mixed: 'Some of these meals were counted with fibre and some without.',
    byMeal: 'Average by meal',
    meals: (count: number) => `${count} ${plural('en', count, 'meal', 'meals')}`,
    hypos: 'Hypo treatments',
    hyposHelp: 'They count in each day’s total, and not in the averages by meal.',
    treatments: (count: number) => `${count} ${plural('en', count, 'treatment', 'treatments')}`,
    hypoAverage: (carbs: string) => `${carbs} each on average`,
    showDays: 'Show each day',
    eachDay: 'Each day',
    nothing: 'Nothing logged',
    report: 'Report for the clinic',
  },
  fr: {
    title: (name) => `Tendances · ${name}`,
    period: 'Période',
    days: (count) => `${count}\u00a0j`,
    average: 'par jour en moyenne',
    loggedDays: (logged, days) =>
      `${logged} ${plural('fr', logged, 'jour renseigné', 'jours renseignés')} sur ${days}.`,
    highest: (carbs) => `Maximum\u00a0: ${carbs}`,
    mixed: 'Certains de ces repas ont été comptés avec les fibres, d’autres sans.',
    byMeal: 'Moyenne par repas',
    meals: (count) => `${count} repas`,
    hypos: 'Resucrages',
    hyposHelp: 'Ils comptent dans le total du jour, mais pas dans les moyennes par repas.',
    treatments: (count) => `${count} ${plural('fr', count, 'resucrage', 'resucrages')}`,
    hypoAverage: (carbs) => `${carbs} chacun en moyenne`,
    showDays: 'Afficher chaque jour',
    eachDay: 'Jour par jour',
    nothing: 'Rien de noté',
    report: 'Rapport pour la consultation',
  },
});
