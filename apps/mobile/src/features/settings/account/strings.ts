import { defineStrings } from '@/i18n/strings';

export const accountSettingsStrings = defineStrings({
  en: {
    account: 'Account',
    deviceOnlyHelp:
      'Your diary is only on this device. An account keeps it safe and shares it with other phones.',
    signIn: 'Sign in',
    signOut: 'Sign out',
    sync: 'Sync',
    deviceName: 'Device name',
    deviceNameHelp: 'Shown on the meals logged here, such as “Anna’s phone”.',
    serverAddress: 'Server address',
    serverAddressHelp: 'If the server has moved, sign in at its new address. Nothing here is lost.',
    moveDiary: 'Move this device’s diary',
    moveDiaryHelp: 'It is in no account yet',
    signOutTitle: 'Sign out?',
    allSent: 'Everything is in your account. The diary will be erased from this device.',
    draftUnsent: 'A meal in progress is not sent yet',
    unsentHelp: 'Signing out erases the diary from this device. Sync or export first to lose nothing.',
    export: 'Export what is not sent',
    exported: 'Once the file is saved, it can be imported from Settings on any device.',
    exportFailed: 'The file could not be saved.',
    discard: 'Discard and sign out',
  },
  fr: {
    account: 'Compte',
    deviceOnlyHelp:
      'Votre journal n’existe que sur cet appareil. Un compte le met à l’abri et le partage entre téléphones.',
    signIn: 'Se connecter',
    signOut: 'Se déconnecter',
    sync: 'Synchronisation',
    deviceName: 'Nom de l’appareil',
    deviceNameHelp: 'Affiché sur les repas notés ici, par exemple « Téléphone d’Anna ».',
    serverAddress: 'Adresse du serveur',
    serverAddressHelp: 'Si le serveur a déménagé, connectez-vous à sa nouvelle adresse. Rien n’est perdu.',
    moveDiary: 'Transférer le journal de l’appareil',
    moveDiaryHelp: 'Il n’est dans aucun compte',
    signOutTitle: 'Se déconnecter ?',
    allSent: 'Tout est dans votre compte. Le journal sera effacé de cet appareil.',
    draftUnsent: 'Un repas en cours n’est pas encore envoyé',
    unsentHelp:
      'Se déconnecter efface le journal de l’appareil. Synchronisez ou exportez pour ne rien perdre.',
    export: 'Exporter ce qui est en attente',
    exported: 'Une fois enregistré, le fichier s’importe depuis les Réglages de n’importe quel appareil.',
    exportFailed: 'Le fichier n’a pas pu être enregistré.',
    discard: 'Abandonner et se déconnecter',
  },
});
