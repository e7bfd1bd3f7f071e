import { plural } from '@carb-diary/core/text/words';
import { defineStrings } from '@/i18n/strings';

export const deviceDiaryStrings = defineStrings({
  en: {
    moveTitle: 'Move this device’s diary?',
    moveHelp: (email: string) =>
      `This device has a diary of its own. Moved into ${email}, it will be on all the account’s devices.`,
    meals: (count: number) => `${count} ${plural('en', count, 'meal', 'meals')}`,
    foods: (count: number) =>
      `${count} ${plural('en', count, 'personal food moves', 'personal foods move')} too.`,
    whoIs: (name: string) => `Who is ${name} in the account?`,
    newPerson: 'A new person',
    chooseFirst: 'First choose among the settings that differ.',
    move: 'Move into the account',
    notNow: 'Not now',
    moved: 'The diary is now in your account',
    failed: 'The move did not finish, and nothing is lost. Free some space and try again.',
    tooMany: (limit: number) => `An account holds at most ${limit} persons. Match more of them.`,
  },
  fr: {
    moveTitle: 'Transférer le journal ?',
    moveHelp: (email) =>
      `Cet appareil a son propre journal. Transféré dans ${email}, il sera sur tous les appareils du compte.`,
    meals: (count) => `${count} repas`,
    foods: (count) => `Avec ${count} ${plural('fr', count, 'aliment personnel', 'aliments personnels')}.`,
    whoIs: (name) => `Qui est ${name} dans le compte ?`,
    newPerson: 'Une nouvelle personne',
    chooseFirst: 'Choisissez d’abord parmi les réglages qui diffèrent.',
    move: 'Transférer dans le compte',
    notNow: 'Plus tard',
    moved: 'Le journal est maintenant dans votre compte',
    failed: 'Le transfert n’a pas abouti, et rien n’est perdu. Libérez de l’espace et réessayez.',
    tooMany: (limit) => `Un compte contient au plus ${limit} personnes. Associez-en davantage.`,
  },
});
