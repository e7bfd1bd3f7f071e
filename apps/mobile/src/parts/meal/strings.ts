import { plural } from '@carb-diary/core/text/words';
import { defineStrings } from '@/i18n/strings';

export const mealPartStrings = defineStrings({
  en: {
    target: (target: string) => `Target ${target}`,
    over: (grams: string) => `+${grams} over target`,
    under: (grams: string) => `${grams} under target`,
    onTarget: 'On target',
    exchanges: (figure: string, count: number) => `${figure} ${plural('en', count, 'exchange', 'exchanges')}`,
    servedAndEaten: (served: string, eaten: string, left: string) =>
      `Served ${served} · eaten ${eaten} · not eaten ${left}`,
    eaten: (amount: string) => `${amount} eaten`,
    notEaten: 'Not eaten',
    unconverted: 'Fibre unknown',
    unsettledRecipe: (recipe: string, foods: string) =>
      `${recipe} cannot be counted until you check what is now measured differently: ${foods}.`,
    openRecipe: 'Open the recipe',
    remeasure: 'Check its amount',
    estimate: 'Estimate',
    removed: (name: string) => `Removed: ${name}`,
    split: 'Split into its parts',
    wasSplit: (parts: number) => `Split into ${parts} parts.`,
    splitMoved: (parts: number, now: string, before: string) =>
      `Its ${parts} parts count ${now} instead of ${before}.`,
  },
  fr: {
    target: (target) => `Objectif ${target}`,
    over: (grams) => `+${grams} au-dessus de l’objectif`,
    under: (grams) => `${grams} sous l’objectif`,
    onTarget: 'Objectif atteint',
    exchanges: (figure, count) => `${figure} ${plural('fr', count, 'équivalent', 'équivalents')}`,
    servedAndEaten: (served, eaten, left) => `Servi ${served} · mangé ${eaten} · non mangé ${left}`,
    eaten: (amount) => `Mangé\u00a0: ${amount}`,
    notEaten: 'Non mangé',
    unconverted: 'Fibres inconnues',
    unsettledRecipe: (recipe, foods) =>
      `Pour compter «\u00a0${recipe}\u00a0», vérifiez d’abord ce qui se mesure désormais autrement\u00a0: ${foods}.`,
    openRecipe: 'Ouvrir la recette',
    remeasure: 'Quantité à vérifier',
    estimate: 'Estimation',
    removed: (name) => `Retiré\u00a0: ${name}`,
    split: 'Détailler le plat',
    wasSplit: (parts) => `Plat détaillé en ${parts} ingrédients.`,
    splitMoved: (parts, now, before) => `Ses ${parts} ingrédients font ${now} au lieu de ${before}.`,
  },
});
