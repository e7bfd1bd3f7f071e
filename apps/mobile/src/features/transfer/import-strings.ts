import { plural } from '@carb-diary/core/text/words';
import { defineStrings } from '@/i18n/strings';

const en = (count: number, one: string, other = `${one}s`): string =>
  `${count.toLocaleString('en')} ${plural('en', count, one, other)}`;
const fr = (count: number, one: string, other = `${one}s`): string =>
  `${count.toLocaleString('fr')} ${plural('fr', count, one, other)}`;

export const importStrings = defineStrings({
  en: {
    title: 'Import',
    sources: 'Files that can be imported',
    sourcesHelp: 'CSV or Excel files up to 50 MB. You see what will be added before anything changes.',
    sourceHelp: {
      backup: 'A backup or a CSV',
      cronometer: 'The export of food and recipe entries',
      myfitnesspal: 'The zip as delivered, or its nutrition summary',
      mysugr: 'The CSV or Excel report',
    },
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    reading: 'Reading the file',
    checking: 'Comparing with the diary',
    importing: 'Importing',
    refused: 'Nothing was imported',
    unreadable: 'The file could not be opened. Choose it again.',
    interrupted: 'The import stopped',
    interruptedHelp:
      'This device could not store it all. Free some space and try again: nothing is added twice.',

    whose: (name: string | null) => (name === null ? 'Whose meals are these?' : `${name}’s meals go to`),
    newPerson: (name: string) => `${name} (new)`,
    wasDeleted: (name: string) => `${name} was deleted from this account, and comes back as a new person.`,
    newFromCsv: (name: string, convention: string) =>
      `${name} is added with the file’s way of counting: ${convention}.`,
    keepsConvention: (name: string, own: string, file: string) =>
      `${name}’s new meals are still counted with ${own}. The imported ones stay as they were counted, with ${file}.`,
    csvLacks:
      'A CSV brings meals only: no targets, exchanges, favourites, foods or recipes. A backup has them all.',
    part: (number: number) =>
      `This is file ${number} of a backup in several files. Import each of them, in any order.`,
    noPerson: 'Add the person whose meals these are first.',
    addPerson: 'Add a person',
    dateQuestion: (date: string) => `Which day is ${date}?`,
    dateHelp: 'All the dates in the file are read the same way.',
    unitQuestion: 'In mySugr, carbohydrate was entered in',
    inGrams: 'Grams',
    inExchanges: (grams: string) => `Exchanges of ${grams}`,
    fibreQuestion: 'Most foods logged there had',
    fibreAnswer: (included: boolean): string => (included ? 'US or Canadian labels' : 'European labels'),
    fibreHelp: 'US and Canadian labels count fibre as carbohydrate.',

    meals: (count: number) => en(count, 'meal'),
    foods: (count: number) => en(count, 'food'),
    persons: (count: number) => en(count, 'person'),
    drafts: (count: number) => en(count, 'draft'),
    plans: (count: number) => en(count, 'plan'),
    toAdd: 'To add',
    nothingNew: 'Nothing new',
    known: (count: number) => `Already in the diary: ${count}`,
    latest: 'Latest meals',
    untimed: (count: number) => `A usual time is given to ${en(count, 'meal')} that had none.`,
    returning: (count: number) => `This brings back ${en(count, 'entry', 'entries')} deleted earlier.`,
    differing: (count: number) => `${en(count, 'entry differs', 'entries differ')} from the diary`,
    keep: 'Keep the diary’s',
    replace: 'Take the file’s',
    start: (meals: number) => (meals === 0 ? 'Import' : `Import ${en(meals, 'meal')}`),
    imported: 'Imported',

    past: 'Past imports',
    pastHelp: 'Undoing one takes out its meals and foods, and leaves persons in place.',
    findOthers: 'Find imports made elsewhere',
    found: (count: number) =>
      count === 0 ? 'No other import was found.' : `Added to the past imports: ${count}.`,
    undo: 'Undo the import',
    undoTitle: 'Undo this import?',
    undoRemoves: (what: string) => `This takes ${what} out of the diary, on every device.`,
    undoRestores: (count: number) =>
      `It puts back ${en(count, 'entry', 'entries')} that the import replaced.`,
    undoIsReversible: '“Import again” reverses it.',
    undoEdited: (count: number) => `Edited since the import, and undone too (${count})`,
    undoConfirm: 'Take them out',
    undoCancel: 'Keep them',
    redo: 'Import again',
    undoing: 'Undoing',
    undone: 'Undone',
    unfinished: 'Interrupted',
    unfinishedHelp: 'Choose the same file to finish it.',
    pastFailed: 'This device could not store the change. Free some space and try again.',
  },
  fr: {
    title: 'Importer un journal',
    sources: 'Fichiers acceptés',
    sourcesHelp: 'Fichiers CSV ou Excel jusqu’à 50 Mo. Vous voyez ce qui sera ajouté avant tout changement.',
    sourceHelp: {
      backup: 'Une sauvegarde ou un CSV',
      cronometer: 'L’export des aliments et recettes',
      myfitnesspal: 'Le zip tel que reçu, ou son résumé nutritionnel',
      mysugr: 'Le rapport CSV ou Excel',
    },
    choose: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    reading: 'Lecture du fichier',
    checking: 'Comparaison avec le journal',
    importing: 'Import en cours',
    refused: 'Rien n’a été importé',
    unreadable: 'Le fichier n’a pas pu être ouvert. Choisissez-le de nouveau.',
    interrupted: 'L’import s’est arrêté',
    interruptedHelp:
      'Cet appareil n’a pas pu tout stocker. Libérez de l’espace et réessayez : rien ne sera ajouté deux fois.',

    whose: (name) => (name === null ? 'À qui sont ces repas ?' : `Les repas de « ${name} » vont à`),
    newPerson: (name) => `${name} (à créer)`,
    wasDeleted: (name) =>
      `Le profil « ${name} » a été supprimé de ce compte. Il revient comme une nouvelle personne.`,
    newFromCsv: (name, convention) =>
      `Le profil de ${name} est créé avec le mode de calcul du fichier\u00a0: ${convention}.`,
    keepsConvention: (name, own, file) =>
      `Les prochains repas de ${name} restent comptés ${own}. Les repas importés restent comptés ${file}.`,
    csvLacks:
      'Un CSV n’apporte que les repas\u00a0: ni objectifs, ni équivalents, ni favoris, ni aliments, ni recettes. Une sauvegarde contient tout.',
    part: (number) =>
      `C’est le fichier ${number} d’une sauvegarde en plusieurs fichiers. Importez-les tous, dans n’importe quel ordre.`,
    noPerson: 'Ajoutez d’abord la personne à qui sont ces repas.',
    addPerson: 'Ajouter une personne',
    dateQuestion: (date) => `Quel jour est le ${date} ?`,
    dateHelp: 'Toutes les dates du fichier sont lues de la même façon.',
    unitQuestion: 'Dans mySugr, les glucides étaient saisis en',
    inGrams: 'Grammes',
    inExchanges: (grams) => `Équivalents de ${grams}`,
    fibreQuestion: 'Étiquettes de la plupart des aliments notés',
    fibreAnswer: (included) => (included ? 'États-Unis, Canada' : 'Europe'),
    fibreHelp: 'Aux États-Unis et au Canada, les glucides comprennent les fibres.',

    meals: (count) => fr(count, 'repas', 'repas'),
    foods: (count) => fr(count, 'aliment'),
    persons: (count) => fr(count, 'personne'),
    drafts: (count) => fr(count, 'brouillon'),
    plans: (count) => fr(count, 'menu'),
    toAdd: 'À ajouter',
    nothingNew: 'Rien de nouveau',
    known: (count) => `Déjà dans le journal : ${count}`,
    latest: 'Derniers repas',
    untimed: (count) => `Une heure habituelle est donnée à ${fr(count, 'repas', 'repas')} sans heure.`,
    returning: (count) => `L’import rétablit ${fr(count, 'élément supprimé', 'éléments supprimés')}.`,
    differing: (count) => `${fr(count, 'élément diffère', 'éléments diffèrent')} du journal`,
    keep: 'Garder le journal',
    replace: 'Prendre le fichier',
    start: (meals) => (meals === 0 ? 'Importer' : `Importer ${fr(meals, 'repas', 'repas')}`),
    imported: 'Import terminé',

    past: 'Imports précédents',
    pastHelp: 'Annuler un import retire ses repas et ses aliments, mais garde les personnes.',
    findOthers: 'Rechercher les imports faits ailleurs',
    found: (count) =>
      count === 0 ? 'Aucun autre import trouvé.' : `Ajout aux imports précédents : ${count}.`,
    undo: 'Annuler l’import',
    undoTitle: 'Annuler cet import\u00a0?',
    undoRemoves: (what) => `Cela retire ${what} du journal, sur tous les appareils.`,
    undoRestores: (count) =>
      `Cela remet aussi ${fr(count, 'élément remplacé', 'éléments remplacés')} par l’import.`,
    undoIsReversible: 'Vous pourrez rétablir l’import.',
    undoEdited: (count) => `Modifiés depuis l’import, et annulés aussi (${count})`,
    undoConfirm: 'Les retirer',
    undoCancel: 'Les garder',
    redo: 'Rétablir l’import',
    undoing: 'Annulation',
    undone: 'Annulé',
    unfinished: 'Interrompu',
    unfinishedHelp: 'Choisissez le même fichier pour le terminer.',
    pastFailed: 'Cet appareil n’a pas pu enregistrer le changement. Libérez de l’espace et réessayez.',
  },
});
