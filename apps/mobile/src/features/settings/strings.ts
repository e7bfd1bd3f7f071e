import { defineStrings } from '@/i18n/strings';

export const settingsStrings = defineStrings({
  en: {
    title: 'Settings',
    persons: 'Persons',
    personHelp: 'Targets, fibre and exchanges',
    language: 'Language',
    deviceLanguage: 'Automatic',
    region: 'Where you live',
    regionHelp:
      'It decides what “chips” or “a biscuit” means, on all your phones. Saved meals and each person’s way of counting stay as they are.',
    regions: { FR: 'France', GB: 'Britain', US: 'United States', CA: 'Canada', elsewhere: 'Elsewhere' },
    foods: 'Foods',
    tables: 'Food tables',
    importFoods: 'Import a list of foods',
    data: 'Your data',
    report: 'Report for the clinic',
    export: 'Export and back up',
    import: 'Import a diary',
    administration: 'Administration',
    users: 'Users',
    sharedFoods: 'Shared foods',
    password: 'Change password',
    deleteAccount: 'Delete my account',
    about: (version: string) =>
      `Carb Diary ${version} counts carbohydrate and never suggests a dose. Where a label and a table differ, trust the label.`,
  },
  fr: {
    title: 'Réglages',
    persons: 'Personnes',
    personHelp: 'Objectifs, fibres et équivalents',
    language: 'Langue',
    deviceLanguage: 'Automatique',
    region: 'Où vous vivez',
    regionHelp:
      'Ce choix fixe le sens de «\u00a0un café\u00a0» ou «\u00a0du pain\u00a0» sur tous vos téléphones. Les repas enregistrés et le comptage de chacun ne changent pas.',
    regions: { FR: 'France', GB: 'Royaume-Uni', US: 'États-Unis', CA: 'Canada', elsewhere: 'Ailleurs' },
    foods: 'Aliments',
    tables: 'Tables d’aliments',
    importFoods: 'Importer une liste d’aliments',
    data: 'Vos données',
    report: 'Rapport pour la consultation',
    export: 'Exporter et sauvegarder',
    import: 'Importer un journal',
    administration: 'Administration',
    users: 'Utilisateurs',
    sharedFoods: 'Aliments partagés',
    password: 'Changer de mot de passe',
    deleteAccount: 'Supprimer mon compte',
    about: (version) =>
      `Carb Diary ${version} compte les glucides et ne propose jamais de dose. Si une étiquette et une table diffèrent, fiez-vous à l’étiquette.`,
  },
});
