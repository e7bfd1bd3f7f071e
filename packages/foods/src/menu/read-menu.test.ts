import { expect, it } from 'vitest';
import { dishLines } from './dish-line';
import { likelyStart } from './menu-calendar';
import { readMenu } from './read-menu';

// A Tuesday.
const DATES = { today: '2027-01-05', start: '2027-01-11', monthFirst: false };
const read = (text, dates = {}) => readMenu(text, { ...DATES, ...dates });
const plain = (text, dates = {}) =>
  read(text, dates).meals.map(
    ({ day, type, dishes }) =>
      `${day.slice(5)} ${type}: ${dishes.map((dish) => dish.join(' | ')).join(', ')}`,
  );

it('reads a French menu with its title, courses, marks and legend', () => {
  const text = `École Jules-Ferry
    Menus du 18 au 22 janvier
    LUNDI
    Entrée : Carottes râpées BIO*
    Plat
    - Rôti de porc° Label Rouge
    Sans porc : Rôti de dinde (1, 7)
    Fromage : St Nectaire AOP 🧀
    Yaourt nature ou sucré
    Goûter : Pain
    Mercredi
    Pas de cantine
    Jeudi 21 : Soupe faite maison - Omelette
    ou
    Œufs durs
    Fromage
    * Produits issus de l’agriculture biologique`;
  expect(plain(text)).toEqual([
    '01-18 lunch: Carottes râpées, Rôti de porc | Rôti de dinde, saint-Nectaire, Yaourt nature | Yaourt sucré',
    '01-18 snack: Pain',
    '01-21 lunch: Soupe, Omelette | Œufs durs, Fromage',
  ]);
  expect(read(text).ignored).toEqual([
    'École Jules-Ferry',
    'Pas de cantine',
    "Produits issus de l'agriculture biologique",
  ]);
});

it('reads an English menu over two weeks', () => {
  const text = `Week commencing 11th January
    Thursday
    Main: Homemade lasagne (G, M)
    Vegetarian option: Bean chilli
    Sun-dried tomatoes
    Fri: Sunday roast or organic pasta (150 g)
    Monday
    Mars bar`;
  expect(plain(text)).toEqual([
    '01-14 lunch: lasagne | Bean chilli, Sun-dried tomatoes',
    '01-15 lunch: Sunday roast | pasta (150 g)',
    '01-18 lunch: Mars bar',
  ]);
});

it.each([
  ['Lundi 1er février', '02-01'],
  ['Mar. 12 janv.', '01-12'],
  ['12/01', '01-12'],
  ['12.01.27', '01-12'],
  ['2027-02-03', '02-03'],
  ['Wed, January 13, 2027', '01-13'],
  ['Tuesday 01/12', '01-12'],
  ['Mardi 2', '02-02'],
  ['Menu du vendredi', '01-15'],
  ['Semaine du 25 au 29 janvier\nMardi', '01-26'],
  ['Du 28 au 1 janvier 2027\nLundi 25/01', '01-25'],
])('dates "%s"', (heading, day) => {
  expect(plain(`${heading}\n1/2 pamplemousse`)).toEqual([`${day} lunch: 1/2 pamplemousse`]);
});

it('reads bare numbers the way of the region', () => {
  expect(plain('02/03\nRice')).toEqual(['03-02 lunch: Rice']);
  expect(plain('02/03\nRice', { monthFirst: true })).toEqual(['02-03 lunch: Rice']);
});

it('flags a date that contradicts its weekday, and leaves out days that cannot be planned', () => {
  expect(read('Lundi 12 janvier\nRiz').meals).toMatchObject([{ day: '2027-01-11', guessed: 'badDate' }]);
  const { meals, outOfReach } = read('4 janvier\nRiz\n5 janvier\nRiz\n6 mars\nRiz\n7 mars\nRiz');
  expect(meals.map(({ day }) => day)).toEqual(['2027-01-05', '2027-03-06']);
  expect(outOfReach.map(({ day }) => day)).toEqual(['2027-01-04', '2027-03-07']);
});

it('reads a table down its columns, or along its rows', () => {
  const days = ['01-11 lunch: Radis, Riz', '01-12 lunch: Pâtes'];
  expect(plain('\tLundi\tMardi\nEntrée\tRadis\t\nPlat\tRiz\tPâtes')).toEqual(days);
  expect(plain('Lundi\tMardi\nEntrée\tRadis\t\nPlat\tRiz\tPâtes')).toEqual(days);
  expect(plain('Lundi\tRadis\tRiz\nMardi\t\tPâtes')).toEqual(days);
});

it.each([
  'Lundi Mardi Jeudi\nRadis Melon Taboulé',
  'Lundi 11 Mardi 12\nRiz Pâtes',
  'Lundi\nMardi\nJeudi\nRadis\nMelon',
])('gives no dish to any day when a table has lost its columns: %j', (text) =>
  expect(read(text)).toMatchObject({ jumbled: true, meals: [] }),
);

it('gives dishes with no day to the day that was chosen, which from Friday is in the next week', () => {
  expect(plain('Riz\nPomme')).toEqual(['01-11 lunch: Riz, Pomme']);
  expect(['2027-01-07', '2027-01-08', '2027-01-10'].map(likelyStart)).toEqual([
    '2027-01-07',
    '2027-01-11',
    '2027-01-11',
  ]);
});

it('splits a dish at a stroke, unless the catalog knows it as one name', () => {
  const catalog = { named: (name) => (name === 'potage tomate vermicelle' ? [{}] : []) };
  expect(dishLines([['radis / beurre', 'potage tomate/vermicelle', '1/2 kiwi']], catalog)[0]).toEqual([
    'radis\nbeurre',
    'potage tomate vermicelle',
    '1/2 kiwi',
  ]);
});

it('sizes a pasta salad as a starter only when courses follow it, and grapes as a helping', () => {
  const first = (text) => dishLines(read(text).meals[0].dishes, { named: () => [] })[0][0];
  expect(first('Salade de pâtes\nOmelette\nYaourt')).toBe('1 petite assiette de Salade de pâtes');
  expect(first('Salade de pâtes\nYaourt')).toBe('Salade de pâtes');
  expect(first('Raisin')).toBe('1 portion de Raisin');
});
