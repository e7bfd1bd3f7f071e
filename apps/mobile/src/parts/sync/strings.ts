import { plural } from '@carb-diary/core/text/words';
import { defineStrings } from '@/i18n/strings';

export const syncStrings = defineStrings({
  en: {
    pending: 'Pending',
    refusedMark: 'Refused by the server',
    conflict: 'Changed on another device',
    atTime: (time: string) => `at ${time}`,
    onDayAtTime: (day: string, time: string) => `on ${day} at ${time}`,
    synced: (when: string) => `Synced ${when}`,
    lastSynced: (when: string) => `last synced ${when}`,
    syncing: 'Syncing…',
    syncNow: 'Sync now',
    offline: 'No connection',
    stalled: 'Sync is behind',
    unreachable: 'Server out of reach',
    serverFull: 'The server’s disk is full',
    serverFullHelp:
      'Tell whoever runs it. Keep logging: your meals stay on this device, and reach the others once there is room.',
    storageError: 'This device cannot store changes',
    fetching: 'Fetching your diary',
    fetchingHelp: 'The latest meals come first. Totals appear once everything is here.',
    skipWaiting: 'Continue without waiting',
    updateRequired: 'Update required',
    updateRequiredHelp:
      'This version can no longer sync. Keep logging: your meals are sent after the update.',
    updateReady: 'A new version of Carb Diary is ready.',
    update: 'Update now',
    review: 'Review',
    conflicts: (count: number) =>
      count === 1 ? 'Choose which version to keep.' : `Choose which version to keep, for ${count} changes.`,
    refused: (count: number) =>
      `The server refused ${count} ${plural('en', count, 'change. It is', 'changes. They are')} kept here.`,
    stranded: (count: number) =>
      `${count} unsent ${plural('en', count, 'meal belongs', 'meals belong')} to a deleted person.`,
    unsent: (meals: number, others: number) =>
      [
        meals > 0 && `${meals} ${plural('en', meals, 'meal', 'meals')}`,
        others > 0 && `${others} ${meals > 0 ? 'other ' : ''}${plural('en', others, 'change', 'changes')}`,
      ]
        .filter(Boolean)
        .join(' and ') + ' not sent yet',
  },
  fr: {
    pending: 'En attente',
    refusedMark: 'Refusé par le serveur',
    conflict: 'Modifié sur un autre appareil',
    atTime: (time) => `à ${time}`,
    onDayAtTime: (day, time) => `le ${day} à ${time}`,
    synced: (when) => `Synchronisé ${when}`,
    lastSynced: (when) => `synchronisé ${when}`,
    syncing: 'Synchronisation…',
    syncNow: 'Synchroniser',
    offline: 'Pas de connexion',
    stalled: 'Synchronisation en retard',
    unreachable: 'Serveur injoignable',
    serverFull: 'Le disque du serveur est plein',
    serverFullHelp:
      'Prévenez la personne qui le gère. Continuez à noter : vos repas restent sur cet appareil et partiront dès qu’il y aura de la place.',
    storageError: 'Cet appareil ne peut rien stocker',
    fetching: 'Récupération du journal',
    fetchingHelp: 'Les repas récents arrivent en premier. Les totaux s’affichent quand tout est là.',
    skipWaiting: 'Continuer sans attendre',
    updateRequired: 'Mise à jour nécessaire',
    updateRequiredHelp:
      'Cette version ne se synchronise plus. Continuez à noter : vos repas partiront après la mise à jour.',
    updateReady: 'Une nouvelle version de Carb Diary est prête.',
    update: 'Mettre à jour',
    review: 'Examiner',
    conflicts: (count) =>
      count === 1
        ? 'Choisissez la version à garder.'
        : `Choisissez la version à garder, pour ${count} modifications.`,
    refused: (count) =>
      `Le serveur a refusé ${count} ${plural('fr', count, 'modification. Elle reste', 'modifications. Elles restent')} ici.`,
    stranded: (count) =>
      `${count} repas non ${plural('fr', count, 'envoyé appartient', 'envoyés appartiennent')} à une personne supprimée.`,
    unsent: (meals, others) =>
      [
        meals > 0 && `${meals} repas`,
        others > 0 &&
          `${others} ${meals > 0 ? plural('fr', others, 'autre ', 'autres ') : ''}${plural('fr', others, 'modification', 'modifications')}`,
      ]
        .filter(Boolean)
        .join(' et ') + ' en attente d’envoi',
  },
});
