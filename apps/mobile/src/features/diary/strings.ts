import { defineStrings } from '@/i18n/strings';

export const diaryStrings = defineStrings({
  en: {
    previousDay: 'Previous day',
    nextDay: 'Next day',
    dayTotal: 'for the whole day',
    ofWhichHypo: (carbs: string) => `${carbs} of it for hypos`,
    week: 'Carbohydrate over 7 days',
    nothing: 'Nothing logged',
    nothingHelp: 'Meals that you save appear here.',
    logMeal: 'Log a meal',
    hypos: 'Hypo treatments',
    saved: (meal: string, name: string) => `${meal} saved for ${name}`,
    logAgain: 'Log again',
    likeMeal: 'Perhaps logged twice',
    likeMealsHelp:
      'Two similar meals were logged on different devices within an hour. If they are the same meal, open one and delete it.',
    search: 'Search the diary',
    searchTitle: (name: string) => `Diary · ${name}`,
    searchHelp: 'Type a food, a meal or a word from a note to see what was counted last time.',
    noMatch: 'No meal matches',
    latestOnly: (count: number) => `These are the latest ${count} meals that match.`,
    trends: 'Trends',
  },
  fr: {
    previousDay: 'Jour précédent',
    nextDay: 'Jour suivant',
    dayTotal: 'sur la journée',
    ofWhichHypo: (carbs) => `dont ${carbs} de resucrage`,
    week: 'Glucides sur 7 jours',
    nothing: 'Rien de noté',
    nothingHelp: 'Les repas enregistrés apparaissent ici.',
    logMeal: 'Noter un repas',
    hypos: 'Resucrages',
    saved: (meal, name) => `${meal}\nEnregistré pour ${name}`,
    logAgain: 'Refaire',
    likeMeal: 'Peut-être en double',
    likeMealsHelp:
      'Deux repas semblables ont été notés sur des appareils différents en moins d’une heure. S’il s’agit du même, ouvrez-en un et supprimez-le.',
    search: 'Rechercher dans le journal',
    searchTitle: (name) => `Journal · ${name}`,
    searchHelp:
      'Saisissez un aliment, un repas ou un mot d’une note pour voir ce qui a été compté la dernière fois.',
    noMatch: 'Aucun repas trouvé',
    latestOnly: (count) => `Voici les ${count} derniers repas trouvés.`,
    trends: 'Tendances',
  },
});
