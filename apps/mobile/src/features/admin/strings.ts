import { defineStrings } from '@/i18n/strings';

export const adminStrings = defineStrings({
  en: {
    notPermitted: 'Not permitted',
    adminsOnly: 'Only an administrator can open this screen.',
  },
  fr: {
    notPermitted: 'Non autorisé',
    adminsOnly: 'Seul un administrateur peut ouvrir cet écran.',
  },
});
