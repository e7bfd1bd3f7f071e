import { defineStrings } from '@/i18n/strings';

export const listStrings = defineStrings({
  en: {
    more: (count: number) => `Show ${count} more`,
  },
  fr: {
    more: (count) => `En afficher ${count} de plus`,
  },
});
