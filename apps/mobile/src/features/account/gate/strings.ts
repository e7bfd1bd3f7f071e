import { defineStrings } from '@/i18n/strings';

export const sessionStrings = defineStrings({
  en: {
    backToSignIn: 'Back to sign-in',
    insecure: {
      title: 'This address is not secure',
      message: 'Health data needs an address that starts with https://. Ask your administrator for it.',
    },
    otherTab: {
      title: 'Open in another tab',
      message: 'Carb Diary works in one tab at a time. Your diary and the meal in progress follow you here.',
      useHere: 'Use here',
      unanswered: 'The other tab does not answer. Close it, then try again.',
    },
    openFailed: {
      unavailable: {
        title: 'The diary could not be opened',
        message: 'This device refused to store it. Free some space, or leave private browsing.',
      },
      damaged: {
        title: 'The diary could not be read',
        message: 'Its file is damaged, or this device is full. Free some space and try again first.',
      },
      newer: {
        title: 'Update required',
        message: 'A newer version of Carb Diary wrote this diary. Update the app: nothing has been lost.',
      },
    },
    erase: {
      action: 'Erase this diary instead',
      title: 'Erase the diary from this device?',
      accountCopy:
        'What the server already has stays in the account. Anything not yet sent is lost for good.',
      onlyCopy: 'This is the only copy. Unless you have a backup, it is lost for good.',
      confirm: 'Erase',
      failed: 'The diary could not be erased from this device. Clear the app’s data to remove it.',
    },
  },
  fr: {
    backToSignIn: 'Retour à la connexion',
    insecure: {
      title: 'Cette adresse n’est pas sécurisée',
      message: 'Les données de santé exigent une adresse en https://. Demandez-la à votre administrateur.',
    },
    otherTab: {
      title: 'Ouvert dans un autre onglet',
      message:
        'Carb Diary fonctionne dans un seul onglet à la fois. Le journal et le repas en cours vous suivent.',
      useHere: 'Utiliser ici',
      unanswered: 'L’autre onglet ne répond pas. Fermez-le, puis réessayez.',
    },
    openFailed: {
      unavailable: {
        title: 'Impossible d’ouvrir le journal',
        message: 'Cet appareil refuse de le stocker. Libérez de l’espace ou quittez la navigation privée.',
      },
      damaged: {
        title: 'Impossible de lire le journal',
        message: 'Son fichier est abîmé, ou l’appareil est plein. Libérez d’abord de l’espace et réessayez.',
      },
      newer: {
        title: 'Mise à jour nécessaire',
        message:
          'Ce journal vient d’une version plus récente. Mettez l’application à jour : rien n’est perdu.',
      },
    },
    erase: {
      action: 'Effacer plutôt ce journal',
      title: 'Effacer le journal de cet appareil ?',
      accountCopy: 'Ce que le serveur a déjà reste dans le compte. Ce qui n’est pas envoyé sera perdu.',
      onlyCopy: 'C’est le seul exemplaire. Sans sauvegarde, il sera définitivement perdu.',
      confirm: 'Effacer',
      failed: 'Le journal n’a pas pu être effacé. Supprimez les données de l’application pour le retirer.',
    },
  },
});
