import { defineStrings } from '@/i18n/strings';

export const habitStrings = defineStrings({
  en: {
    usual: 'Usual foods',
    usualMeals: {
      breakfast: 'Usual breakfasts',
      lunch: 'Usual lunches',
      snack: 'Usual snacks',
      dinner: 'Usual dinners',
    },
    times: (count: number) => `${count} times lately`,
    offer: (what: string, carbs: string) => `${what} · ${carbs} carbs`,
    chooseAmount: 'Choose an amount',
    pin: (name: string) => `Pin ${name}`,
    unpin: (name: string) => `Unpin ${name}`,
    tooManyPins: (limit: number) => `At most ${limit} foods can be pinned.`,
  },
  fr: {
    usual: 'Aliments habituels',
    usualMeals: {
      breakfast: 'Petits-déjeuners habituels',
      lunch: 'Déjeuners habituels',
      snack: 'Collations habituelles',
      dinner: 'Dîners habituels',
    },
    times: (count) => `${count} fois récemment`,
    offer: (what, carbs) => `${what} · ${carbs} de glucides`,
    chooseAmount: 'Choisir une quantité',
    pin: (name) => `Épingler ${name}`,
    unpin: (name) => `Désépingler ${name}`,
    tooManyPins: (limit) => `${limit} aliments épinglés au plus.`,
  },
});
