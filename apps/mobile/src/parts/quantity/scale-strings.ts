import { defineStrings } from '@/i18n/strings';

export const scaleStrings = defineStrings({
  en: {
    sums: 'Keys for sums',
    minus: 'Minus',
    plus: 'Plus',
    divide: 'Divided by',
    start: 'The scale now reads…',
    now: 'The scale now reads',
    before: 'Before this food, it read',
    holds: (foods: string) => `On the scale: ${foods}`,
    emptyPlate: 'The empty plate, or 0 if you zeroed the scale.',
    notHeavier: (grams: string) => `It must read more than ${grams}`,
    stop: 'Type the amount instead',
  },
  fr: {
    sums: 'Touches de calcul',
    minus: 'Moins (soustraire)',
    plus: 'Plus (additionner)',
    divide: 'Divisé par',
    start: 'La balance indique…',
    now: 'La balance indique',
    before: 'Avant cet aliment',
    holds: (foods) => `Sur la balance\u00a0: ${foods}`,
    emptyPlate: 'L’assiette vide, ou 0 si vous avez fait la tare.',
    notHeavier: (grams) => `Elle doit indiquer plus de ${grams}`,
    stop: 'Saisir plutôt la quantité',
  },
});
