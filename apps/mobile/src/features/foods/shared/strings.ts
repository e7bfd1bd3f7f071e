import { defineStrings } from '@/i18n/strings';

export const sharedFoodStrings = defineStrings({
  en: {
    title: 'Shared foods',
    add: 'New shared food',
    filter: 'Filter by name',
    emptyTitle: 'No shared food yet',
    emptyHelp:
      'Every account sees the foods added here. To correct or hide a built-in food, open it from Foods.',
    noMatch: 'No shared food has that name',
    hidden: 'Hidden',
    correction: 'Correction',
    restore: (name: string) => `Restore ${name}`,
    delete: (name: string) => `Delete ${name}`,
  },
  fr: {
    title: 'Aliments partagés',
    add: 'Nouvel aliment partagé',
    filter: 'Filtrer par nom',
    emptyTitle: 'Aucun aliment partagé',
    emptyHelp:
      'Tous les comptes voient les aliments ajoutés ici. Pour corriger ou masquer un aliment intégré, ouvrez-le depuis Aliments.',
    noMatch: 'Aucun aliment partagé ne porte ce nom',
    hidden: 'Masqué',
    correction: 'Correction',
    restore: (name) => `Rétablir ${name}`,
    delete: (name) => `Supprimer ${name}`,
  },
});
