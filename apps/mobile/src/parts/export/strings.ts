import { defineStrings } from '@/i18n/strings';

export const savedFileStrings = defineStrings({
  en: {
    failed: 'The file could not be saved. Free some space and try again.',
  },
  fr: {
    failed: 'Le fichier n’a pas pu être enregistré. Libérez de l’espace et réessayez.',
  },
});
