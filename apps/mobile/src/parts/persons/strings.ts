import { defineStrings } from '@/i18n/strings';

export const personChoiceStrings = defineStrings({
  en: {
    edit: (name: string) => `Edit ${name}`,
    pickerTitle: 'Who is eating?',
    switchPerson: (name: string) => `${name}, switch person`,
    manage: 'Manage persons',
    today: ' today',
  },
  fr: {
    edit: (name) => `Modifier ${name}`,
    pickerTitle: 'Qui mange\u00a0?',
    switchPerson: (name) => `${name}, changer de personne`,
    manage: 'Gérer les personnes',
    today: ' aujourd’hui',
  },
});
