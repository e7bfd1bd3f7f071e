import { plural } from '@carb-diary/core/text/words';
import { defineStrings } from '@/i18n/strings';

export const foodCount = {
  en: (count: number): string => `${count.toLocaleString('en')} ${plural('en', count, 'food', 'foods')}`,
  fr: (count: number): string =>
    `${count.toLocaleString('fr')} ${plural('fr', count, 'aliment', 'aliments')}`,
};

export const catalogStrings = defineStrings({
  en: {
    title: 'Food tables',
    offline: (count: number) => `${foodCount.en(count)}, offline`,
    notInstalled: 'Not installed',
    usda: 'USDA, the American table',
    usdaAbout:
      'Built in. Its carbohydrate includes fibre, and is converted to each person’s way of counting.',
    usdaCredit:
      'US Department of Agriculture. National Nutrient Database for Standard Reference, release 28. Public domain.',
    ciqual: 'Ciqual, the French table',
    ciqualAbout:
      'French dishes, breads and pastries, from crêpes to quiche. Its carbohydrate excludes fibre.',
    ciqualCredit: (edition: string) =>
      edition
        ? `Anses. ${edition}. Ciqual French food composition table. CC BY 4.0.`
        : 'Anses. Ciqual French food composition table.',
    download: 'Download (1.5 MB)',
    pick: 'Choose the file',
    replace: 'Replace from a file',
    openPage: 'Open Ciqual’s page',
    installing: 'Installing Ciqual…',
    installed: (count: number) => `Ciqual is installed: ${foodCount.en(count)}.`,
    onServer: 'Your server hands this table to all its devices.',
    downloadFailed:
      'The download failed. Check your connection, or get the file from Ciqual’s page and choose it.',
    notCiqual: 'This is a list of foods, not the Ciqual table. Use “Import a list of foods”.',
    unreadable: 'The file could not be read. Nothing was changed.',
    importList: 'Import a list of foods',
    importListHelp: 'From a CSV or Excel file',
    typical:
      'A table gives a typical recipe. When a food has a label, trust the label. Short names, and portions marked ~, were written by an AI model.',
    offerTitle: 'Add French foods',
    offer: 'Crêpes, quiche, fromage blanc… The Ciqual table from Anses, 1.5 MB.',
    install: 'Install',
    otherWays: 'Use a file',
    later: 'Not now',
  },
  fr: {
    title: 'Tables d’aliments',
    offline: (count) => `${foodCount.fr(count)}, hors ligne`,
    notInstalled: 'Non installée',
    usda: 'USDA, la table américaine',
    usdaAbout:
      'Intégrée. Ses glucides incluent les fibres et sont convertis selon le comptage de chaque personne.',
    usdaCredit:
      'US Department of Agriculture. National Nutrient Database for Standard Reference, version 28. Domaine public.',
    ciqual: 'Ciqual, la table française',
    ciqualAbout:
      'Les plats, pains et pâtisseries de France, des crêpes à la quiche. Ses glucides sont hors fibres.',
    ciqualCredit: (edition) =>
      edition
        ? `Anses. ${edition}. Table de composition nutritionnelle des aliments Ciqual. CC BY 4.0.`
        : 'Anses. Table de composition nutritionnelle des aliments Ciqual.',
    download: 'Télécharger (1,5\u00a0Mo)',
    pick: 'Choisir le fichier',
    replace: 'Remplacer par un fichier',
    openPage: 'Ouvrir la page de Ciqual',
    installing: 'Installation de Ciqual…',
    installed: (count) => `Ciqual est installée\u00a0: ${foodCount.fr(count)}.`,
    onServer: 'Votre serveur transmet cette table à tous ses appareils.',
    downloadFailed:
      'Le téléchargement a échoué. Vérifiez votre connexion, ou récupérez le fichier sur la page de Ciqual puis choisissez-le.',
    notCiqual:
      'C’est une liste d’aliments, pas la table Ciqual. Utilisez «\u00a0Importer une liste d’aliments\u00a0».',
    unreadable: 'Le fichier n’a pas pu être lu. Rien n’a été modifié.',
    importList: 'Importer une liste d’aliments',
    importListHelp: 'Depuis un fichier CSV ou Excel',
    typical:
      'Une table donne une recette type. Si l’aliment a une étiquette, fiez-vous à elle. Les noms courts et les portions marquées ~ ont été écrits par un modèle d’IA.',
    offerTitle: 'Ajoutez les aliments français',
    offer: 'Crêpes, quiche, fromage blanc… La table Ciqual de l’Anses, 1,5\u00a0Mo.',
    install: 'Installer',
    otherWays: 'Utiliser un fichier',
    later: 'Plus tard',
  },
});
