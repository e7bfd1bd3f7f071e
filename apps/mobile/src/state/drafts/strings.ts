import { defineStrings } from '@/i18n/strings';

export const draftStrings = defineStrings({
  en: {
    tooManyItems: (limit: number) => `A meal holds at most ${limit} items.`,
  },
  fr: {
    tooManyItems: (limit) => `Un repas contient au plus ${limit} éléments.`,
  },
});
