import { plural } from '@carb-diary/core/text/words';
import { defineStrings } from '@/i18n/strings';

export const personStrings = defineStrings({
  en: {
    firstTitle: 'Add a first person',
    firstHelp: 'Each person has their own meals, diary and targets.',
    add: 'Add a person',
    tooMany: (limit: number) => `An account holds at most ${limit} persons.`,
    newTitle: 'New person',
    name: 'Name',
    color: 'Colour',
    colors: { teal: 'Teal', blue: 'Blue', violet: 'Violet', berry: 'Berry', clay: 'Clay', olive: 'Olive' },
    targets: 'Carbohydrate targets',
    targetsHelp: 'Optional. Leave a meal blank if it has no target.',
    fibre: 'How carbohydrate is counted',
    fibreHelp:
      'European labels exclude fibre; US and Canadian ones include it. Foods are converted to this choice. Saved meals never change.',
    exchanges: 'Exchanges',
    exchangesHelp: 'Shown beside grams.',
    noExchanges: 'None',
    delete: 'Delete this person',
    deleteTitle: 'Delete this person and all their meals?',
    deleteHelp: (name: string, meals: number) =>
      meals === 0
        ? `${name} will be removed from every device. This cannot be undone.`
        : `${name} and ${meals} ${plural('en', meals, 'meal', 'meals')} will be erased from every device. This cannot be undone.`,
    typeName: (name: string) => `Type “${name}” to confirm`,
  },
  fr: {
    firstTitle: 'Ajoutez une première personne',
    firstHelp: 'Chaque personne a ses repas, son journal et ses objectifs.',
    add: 'Ajouter une personne',
    tooMany: (limit) => `Un compte contient au plus ${limit} personnes.`,
    newTitle: 'Nouvelle personne',
    name: 'Prénom',
    color: 'Couleur',
    colors: {
      teal: 'Turquoise',
      blue: 'Bleu',
      violet: 'Violet',
      berry: 'Framboise',
      clay: 'Brique',
      olive: 'Olive',
    },
    targets: 'Objectifs de glucides',
    targetsHelp: 'Facultatif. Laissez vide un repas sans objectif.',
    fibre: 'Comptage des glucides',
    fibreHelp:
      'Les étiquettes européennes excluent les fibres\u00a0; celles des États-Unis et du Canada les incluent. Les aliments sont convertis selon ce choix. Les repas enregistrés ne changent jamais.',
    exchanges: 'Équivalents glucidiques',
    exchangesHelp: 'Affichés à côté des grammes.',
    noExchanges: 'Aucun',
    delete: 'Supprimer cette personne',
    deleteTitle: 'Supprimer cette personne et tous ses repas\u00a0?',
    deleteHelp: (name, meals) =>
      meals === 0
        ? `Le profil «\u00a0${name}\u00a0» sera retiré de tous les appareils. C’est définitif.`
        : `Le profil «\u00a0${name}\u00a0» et ${meals} repas seront effacés de tous les appareils. C’est définitif.`,
    typeName: (name) => `Saisissez «\u00a0${name}\u00a0» pour confirmer`,
  },
});
