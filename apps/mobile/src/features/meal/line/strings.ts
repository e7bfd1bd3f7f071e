import { LIMITS } from '@carb-diary/core/records/limits';
import { defineStrings } from '@/i18n/strings';

export const lineStrings = defineStrings({
  en: {
    label: 'Type a meal',
    placeholder: '150 g pasta, an apple…',
    scan: 'Scan',
    reasons: {
      noAmount: 'How much?',
      badAmount: 'Check the amount',
      unknownMeasure: 'Choose another measure',
      unsureFood: 'Which food?',
      noFood: 'No such food',
      tooLong: `At most ${LIMITS.mealLine} characters and ${LIMITS.itemsPerMeal} items`,
      secondLook: 'Unusual amount: check it',
    },
    quoted: (text: string) => `“${text}”`,
    remove: (text: string) => `Remove “${text}”`,
    which: 'Choose the food',
    changeAmount: 'Change the amount',
    noneHelp: 'Change the words, or remove them and use Add food.',
    removePart: 'Remove',
  },
  fr: {
    label: 'Écrire un repas',
    placeholder: '150\u00a0g de pâtes, une pomme…',
    scan: 'Scanner',
    reasons: {
      noAmount: 'Quelle quantité\u00a0?',
      badAmount: 'Vérifiez la quantité',
      unknownMeasure: 'Choisissez une autre mesure',
      unsureFood: 'Quel aliment\u00a0?',
      noFood: 'Aliment introuvable',
      tooLong: `${LIMITS.mealLine} caractères et ${LIMITS.itemsPerMeal} éléments au plus`,
      secondLook: 'Quantité inhabituelle\u00a0: à vérifier',
    },
    quoted: (text) => `«\u00a0${text}\u00a0»`,
    remove: (text) => `Retirer «\u00a0${text}\u00a0»`,
    which: 'Choisissez l’aliment',
    changeAmount: 'Modifier la quantité',
    noneHelp: 'Changez les mots, ou retirez-les et ajoutez un aliment.',
    removePart: 'Retirer',
  },
});
