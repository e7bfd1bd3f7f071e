import { plural } from '@carb-diary/core/text/words';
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

export const lostCopyStrings = defineStrings({
  en: {
    title: 'This device’s copy of the diary was lost',
    sinceSync: (when: string) =>
      `Its storage was cleared, so the diary comes from the server again. It last synced ${when}: check for any meal saved here since, and log it again.`,
    onlyCopy:
      'Its storage was cleared, and it had the only copy. If you have a backup, import it in Settings.',
    understood: 'Got it',
  },
  fr: {
    title: 'La copie du journal sur cet appareil a été perdue',
    sinceSync: (when) =>
      `Son stockage a été vidé\u00a0: le journal est repris du serveur. La dernière synchronisation a eu lieu ${when}. Saisissez à nouveau les repas enregistrés ici depuis, s’ils manquent.`,
    onlyCopy:
      'Son stockage a été vidé, et c’était le seul exemplaire. Si vous avez une sauvegarde, importez-la dans les Réglages.',
    understood: 'Compris',
  },
});

export const damageStrings = defineStrings({
  en: {
    title: (count: number) =>
      `${count} damaged ${plural('en', count, 'entry was', 'entries were')} lost on this device`,
    kinds: {
      meal: 'A meal',
      person: 'A person',
      food: 'A food',
      draft: 'A meal in progress',
      plan: 'A planned meal',
    },
    help: 'There was no other copy. Enter what is missing again, or import a backup in Settings.',
  },
  fr: {
    title: (count) =>
      `${count} ${plural('fr', count, 'élément endommagé a été perdu', 'éléments endommagés ont été perdus')} sur cet appareil`,
    kinds: {
      meal: 'Un repas',
      person: 'Une personne',
      food: 'Un aliment',
      draft: 'Un repas en cours',
      plan: 'Un repas prévu',
    },
    help: 'Il n’y avait pas d’autre copie. Saisissez à nouveau ce qui manque, ou importez une sauvegarde dans les Réglages.',
  },
});

export const clockStrings = defineStrings({
  en: {
    wrong: 'Check this device’s date and time',
    wrongHelp: (here: string, server: string) =>
      `It says ${here}, and the server says ${server}. Meals saved now take this device’s date.`,
    misdated: (count: number) =>
      `${count} ${plural('en', count, 'meal was', 'meals were')} saved while the clock was wrong`,
    change: (carbs: string, from: string, to: string) => `${carbs}: ${from} becomes ${to}`,
    redate: 'Re-date',
    keepDates: 'Keep the dates',
  },
  fr: {
    wrong: 'Vérifiez la date et l’heure de cet appareil',
    wrongHelp: (here, server) =>
      `Il indique le ${here}, et le serveur le ${server}. Les repas enregistrés maintenant prennent la date de l’appareil.`,
    misdated: (count) =>
      `${count} ${plural('fr', count, 'repas enregistré', 'repas enregistrés')} avec une horloge déréglée`,
    change: (carbs, from, to) => `${carbs}\u00a0: ${from} devient ${to}`,
    redate: 'Corriger les dates',
    keepDates: 'Garder les dates',
  },
});
