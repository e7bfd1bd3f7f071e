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

export const connectionStrings = defineStrings({
  en: {
    offline: 'This needs a connection.',
  },
  fr: {
    offline: 'Une connexion est nécessaire.',
  },
});

export const onlyCopyStrings = defineStrings({
  en: {
    onlyCopy: 'This is the only copy of your diary',
    onlyCopyHelp: 'It would be lost with this device. Sign in, or save a backup from Settings.',
    signIn: 'Sign in',
    later: 'Remind me later',
  },
  fr: {
    onlyCopy: 'Votre journal n’existe qu’ici',
    onlyCopyHelp:
      'Il serait perdu avec cet appareil. Connectez-vous, ou faites une sauvegarde dans les Réglages.',
    signIn: 'Se connecter',
    later: 'Me le rappeler',
  },
});
