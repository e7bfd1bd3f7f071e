import { plural } from '@carb-diary/core/text/words';
import { defineStrings } from '@/i18n/strings';
import { foodCount } from '@/parts/tables/strings';

export const foodImportStrings = defineStrings({
  en: {
    title: 'Import foods',
    introTitle: 'A list from your clinic, or your own',
    intro:
      'A CSV or Excel file with a column of names and one of carbohydrate, in French or English. You see a preview before anything is added.',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    reading: 'Reading the file…',
    saving: 'Adding the foods…',
    per: 'The figures in this list are',
    perHundred: 'Per 100 g',
    perPortion: 'Per portion',
    perHelp: 'The list does not say. A wrong answer makes every count wrong.',
    fibre: 'Its carbohydrate',
    fibreHelp: 'European lists exclude fibre; US and Canadian ones include it.',
    edited: 'Some foods differ here, and may have been edited by hand',
    keepMine: 'Keep mine',
    takeList: 'Take the list’s',
    editedInList: (count: number) => `Those foods, as the list has them (${count})`,
    scope: 'Add them to',
    scopes: { personal: 'My foods', shared: 'Shared foods' },
    preview: (count: number) => `Preview of ${foodCount.en(count)}`,
    amount: (amount: string) => `per ${amount}`,
    plan: (added: number, changed: number, unchanged: number) =>
      `New: ${added}. Updated: ${changed}. Already there: ${unchanged}.`,
    import: (count: number) => `Import ${foodCount.en(count)}`,
    nothingNew: 'Nothing to import',
    imported: (count: number) => `${foodCount.en(count)} imported.`,
    table: (name: string, count: number) =>
      `This is the ${name} table, with ${foodCount.en(count)}. It is installed as a table.`,
    problems: (count: number) => `${count} ${plural('en', count, 'row', 'rows')} left out or incomplete`,
  },
  fr: {
    title: 'Importer des aliments',
    introTitle: 'La liste de votre hôpital, ou la vôtre',
    intro:
      'Un fichier CSV ou Excel avec une colonne de noms et une de glucides, en français ou en anglais. Un aperçu s’affiche avant tout ajout.',
    choose: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    reading: 'Lecture du fichier…',
    saving: 'Ajout des aliments…',
    per: 'Les valeurs de cette liste sont',
    perHundred: 'Pour 100\u00a0g',
    perPortion: 'Par portion',
    perHelp: 'La liste ne le précise pas. Une erreur ici fausserait tous les calculs.',
    fibre: 'Ses glucides',
    fibreHelp:
      'Les listes européennes excluent les fibres\u00a0; celles des États-Unis et du Canada les incluent.',
    edited: 'Certains aliments diffèrent ici, peut-être modifiés à la main',
    keepMine: 'Garder les miens',
    takeList: 'Prendre la liste',
    editedInList: (count) => `Ces aliments, selon la liste (${count})`,
    scope: 'Les ajouter à',
    scopes: { personal: 'Mes aliments', shared: 'Aliments partagés' },
    preview: (count) => `Aperçu de ${foodCount.fr(count)}`,
    amount: (amount) => `pour ${amount}`,
    plan: (added, changed, unchanged) =>
      `Nouveaux\u00a0: ${added}. Mis à jour\u00a0: ${changed}. Déjà présents\u00a0: ${unchanged}.`,
    import: (count) => `Importer ${foodCount.fr(count)}`,
    nothingNew: 'Rien à importer',
    imported: (count) => `${foodCount.fr(count)} ${plural('fr', count, 'importé', 'importés')}.`,
    table: (name, count) =>
      `C’est la table ${name}, avec ${foodCount.fr(count)}. Elle s’installe comme une table.`,
    problems: (count) =>
      `${count} ${plural('fr', count, 'ligne écartée ou incomplète', 'lignes écartées ou incomplètes')}`,
  },
});
