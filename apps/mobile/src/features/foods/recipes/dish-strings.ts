import { defineStrings } from '@/i18n/strings';

export const dishStrings = defineStrings({
  en: {
    open: 'Weigh it in its dish',
    dish: 'Dish',
    another: 'Another dish',
    name: 'Name of the dish',
    nameHelp: 'Optional. With a name, this device remembers it.',
    empty: 'Weight when empty',
    full: 'Weight with the food in it',
    use: (grams: string | null) => (grams ? `Use ${grams}` : 'Use this weight'),
    forget: (name: string) => `Forget ${name}`,
    problems: { notHeavier: 'It must be more than the empty dish' },
  },
  fr: {
    open: 'Peser dans son récipient',
    dish: 'Récipient',
    another: 'Autre récipient',
    name: 'Nom du récipient',
    nameHelp: 'Facultatif. Avec un nom, cet appareil le retient.',
    empty: 'Poids à vide',
    full: 'Poids du récipient plein',
    use: (grams) => (grams ? `Prendre ${grams}` : 'Prendre ce poids'),
    forget: (name) => `Oublier ${name}`,
    problems: { notHeavier: 'Il doit dépasser le poids à vide' },
  },
});
