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

export const settingChoiceStrings = defineStrings({
  en: {
    differ: 'These settings differ. Choose which to keep.',
    filled: 'Set on one side only, and kept:',
    fibreInCarbs: 'How carbohydrate is counted',
    exchangeGrams: 'Exchanges',
    birthYear: 'Year of birth',
    target: (meal: string) => `${meal} target`,
    setting: (name: string, value: string) => `${name}: ${value}`,
  },
  fr: {
    differ: 'Ces réglages diffèrent. Choisissez lesquels garder.',
    filled: 'Définis d’un seul côté, et conservés\u00a0:',
    fibreInCarbs: 'Comptage des glucides',
    exchangeGrams: 'Équivalents glucidiques',
    birthYear: 'Année de naissance',
    target: (meal) => `Objectif (${meal.toLowerCase()})`,
    setting: (name, value) => `${name}\u00a0: ${value}`,
  },
});
