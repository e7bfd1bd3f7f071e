import { ALL_UNITS, type Unit } from '../words/units';
import { phrases } from './tokens';

export const UNITS = phrases<Unit>(ALL_UNITS.map((unit) => [unit, unit.names.join('|')]));

const spoonsFor = (...uses: string[]): string =>
  ['c', 'cuil', 'cuill', 'cuiller*', 'cuilleree*']
    .flatMap((spoon) => uses.flatMap((use) => [`${spoon} à ${use}`, `${spoon} ${use}`]))
    .join('|');

/** Household measures. Those named like a `PortionKind` match it; all match the words of a label. */
export const NOUNS = phrases<string>([
  ['tsp', `tsp*|teaspoon*|teaspoonful*|tea spoon*|cc|cac|${spoonsFor('c', 'cafe', 'the')}`],
  ['tsp', 'petite cuiller*|petites cuiller*'],
  ['tbsp', `tbsp*|tbs|tablespoon*|tablespoonful*|table spoon*|cs|cas|${spoonsFor('s', 'soupe', 'table')}`],
  ['tbsp', 'grande cuiller*|grandes cuiller*|grosse cuiller*|grosses cuiller*'],
  ['spoon', 'spoon*|spoonful*|cuiller*|cuilleree*'],
  ['cup', 'cup*|cupful*|tasse*'],
  ['glass', 'glass*|verre*'],
  ['bowl', 'bowl*|bowlful*|bol*'],
  ['mug', 'mug*'],
  ['can', 'can|cans|tin|tins|canette*|cannette*'],
  ['box', 'box*|boite*'],
  ['bottle', 'bottle*|bouteille*'],
  ['pint', 'pint*'],
  ['pot', 'pot|pots|tub|tubs|jar*|ramekin*|ramequin*'],
  ['packet', 'packet*|pack*|bag*|sachet*|paquet*'],
  ['pouch', 'pouch*|gourde*'],
  ['carton', 'carton*|brique*|briquette*'],
  ['bar', 'bar|bars|barre*'],
  ['tablet', 'tablette*|whole tablet'],
  ['square', 'square*|carre*|carreau|carreaux'],
  ['scoop', 'scoop*|boule*'],
  ['handful', 'handful*|poignee*'],
  ['ladle', 'ladle*|ladleful*|louche*'],
  ['plate', 'plate|plates|plateful*|assiette*'],
  ['serving', 'serving*|portion*|helping*'],
  ['share', 'part|parts'],
  ['slice', 'slice*|tranche*|rondelle*|rasher*|ring|rings'],
  ['piece', 'piece*'],
  ['lump', 'lump*|cube*|chunk*|morceau|morceaux'],
  ['wedge', 'wedge*|segment*|quartier*'],
  ['bunch', 'bunch*|grappe*'],
  ['knob', 'knob*'],
  ['pinch', 'pinch*|pincee*'],
  ['clove', 'clove*|gousse*'],
  ['leaf', 'leaf|leaves|feuille*'],
  ['floret', 'floret*|fleurette*'],
  ['stalk', 'stalk*|spear*|sprig*|tige*|branche*|brin*'],
  ['stick', 'stick*|batonnet*'],
  ['loaf', 'loaf|loaves'],
]);

export type Size =
  'tiny' | 'small' | 'medium' | 'large' | 'huge' | 'thin' | 'thick' | 'heaped' | 'level' | 'whole' | 'us';

export const SIZES = phrases<Size>([
  ['tiny', 'mini*|tiny|very small|extra small|fun size|tres petit*|tout petit*|toute petite'],
  ['small', 'small|little|petit*'],
  ['medium', 'medium|medium size|medium sized|regular|moyen|moyens|moyenne*|de taille moyenne'],
  ['large', 'large|big|grand*|gros|grosse*'],
  ['huge', 'extra large|very large|very big|huge|tres gros|tres grosse*|tres grand*'],
  ['thin', 'thin|fine|fines|mince*'],
  ['thick', 'thick|epais|epaisse*'],
  ['heaped', 'heaped|heaping|rounded|bombee*'],
  ['level', 'level|rase*'],
  ['whole', 'whole|entire|entier*'],
  ['us', 'us|american|americain*'],
]);
