import { defineStrings } from '@/i18n/strings';

export const habitStrings = defineStrings({
  en: {
    usual: 'Usual foods',
    recent: 'Recent meals',
    offer: (what: string, carbs: string) => `${what} · ${carbs} carbs`,
    chooseAmount: 'Choose an amount',
    pin: (name: string) => `Pin ${name}`,
    unpin: (name: string) => `Unpin ${name}`,
    tooManyPins: (limit: number) => `At most ${limit} foods can be pinned.`,
  },
  fr: {
    usual: 'Aliments habituels',
    recent: 'Repas récents',
    offer: (what, carbs) => `${what} · ${carbs} de glucides`,
    chooseAmount: 'Choisir une quantité',
    pin: (name) => `Épingler ${name}`,
    unpin: (name) => `Désépingler ${name}`,
    tooManyPins: (limit) => `${limit} aliments épinglés au plus.`,
  },
});
