import { defineStrings } from '@/i18n/strings';

export const hypoStrings = defineStrings({
  en: {
    hypo: 'Hypo',
    help: (name: string) => `What did ${name} take? One tap saves it.`,
    before: 'Recent treatments',
    figure: 'Grams of carbohydrate',
    otherFigure: 'Another figure',
    fromFoods: 'Count it from foods',
    save: 'Save as a hypo treatment',
    saved: (name: string, carbs: string) => `Hypo treatment saved for ${name}: ${carbs}`,
  },
  fr: {
    hypo: 'Hypo',
    help: (name) => `Qu’a pris ${name}\u00a0? Touchez pour enregistrer.`,
    before: 'Derniers resucrages',
    figure: 'Grammes de glucides',
    otherFigure: 'Autre valeur',
    fromFoods: 'Choisir des aliments',
    save: 'Enregistrer le resucrage',
    saved: (name, carbs) => `Resucrage enregistré pour ${name}\u00a0: ${carbs}`,
  },
});
