import { scale } from '@carb-diary/core/counting/decimal';
import { ML_PER_US_FLUID_OUNCE } from '@carb-diary/core/counting/measures';
import { PORTION_KINDS, type PortionKind } from '@carb-diary/core/records/food';
import type { TableRow } from './pack';

export interface UsdaMeasure {
  /** With its count: "0.5 cup, sliced". */
  text: string;
  grams: number;
}

function wordList(pairs: string): Map<string, string> {
  return new Map(pairs.split(/\s*[;\n]\s*/).map((pair) => pair.split('=') as [string, string]));
}

const FRENCH =
  wordList(`cup=tasse US; tbsp=c. à soupe; tsp=c. à café; serving=portion; piece=morceau; slice=tranche
  package=paquet; packet=sachet; envelope=sachet; pouch=sachet; bag=sac; box=boîte; can=boîte; jar=pot; container=pot
  bottle=bouteille; glass=verre; bowl=bol; bar=barre; scoop=dose; item=pièce; each=pièce; unit=pièce; order=portion
  small=petit; medium=moyen; large=gros; extra large=très gros; half=moitié; roast=rôti; fillet=filet; chop=côtelette
  cookie=biscuit; patty=galette; drumstick=pilon; thigh=haut de cuisse; breast=blanc; wing=aile; leg=cuisse; rib=côte
  link=saucisse; sausage=saucisse; frankfurter=saucisse; pastry=pâtisserie; pie=tarte; cake=gâteau; roll=petit pain
  waffle=gaufre; doughnut=beignet; loaf=pain; crust=fond de tarte; leaf=feuille; head=tête; stalk=tige; root=racine
  bunch=botte; ear=épi; pod=gousse; clove=gousse; sprig=brin; strip=lanière; stick=bâtonnet; block=bloc; cone=cornet
  potato=pomme de terre; pepper=poivron; egg=œuf; bird=volaille; chicken=poulet; entree=plat; dash=pincée; wedge=quartier
  chopped=haché; sliced=en tranches; slices=en tranches; diced=en dés; cubes=en dés; chopped or diced=haché ou en dés
  shredded=râpé; grated=râpé; mashed=en purée; crushed=concassé; ground=moulu; crumbled=émietté; whole=entier
  halves=en moitiés; pieces=en morceaux; pitted=dénoyauté; drained=égoutté; cooked=cuit; raw=cru; dry=sec
  thawed=décongelé; unthawed=surgelé; condensed=concentré; prepared=préparé; packed=tassé; not packed=non tassé
  with skin=avec peau; without skin=sans peau; boneless=sans os; bone removed=sans os; with liquid=avec le jus
  bone and skin removed=sans os ni peau; without refuse=partie comestible; excluding refuse=partie comestible`);

const SPELLINGS = wordList(
  'tablespoon=tbsp; teaspoon=tsp; leaves=leaf; halves=half; patties=patty; pastries=pastry',
);
const OTHER_KINDS = new Map<string, PortionKind>([
  ['item', 'piece'],
  ['each', 'piece'],
  ['fruit', 'piece'],
  ['package', 'packet'],
  ['container', 'pot'],
  ['jar', 'pot'],
]);

/** Weights and volumes that the app offers anyway, and butchers' yields that nobody is served. */
const NOT_A_PORTION =
  /^(oz|ounces?|lbs?|g|grams?|ml|fl\.? ?oz|quart|cubic inch)\b|yield from 1 lb|^serving\W+[\d.]+ ?(oz|g)\W*$/i;
/** Remarks that say nothing to someone who sees the weight. */
const NOISE = /NLEA|NFS|yield|refuse,|"|^1 serving$/i;

function singular(words: string): string {
  return words.replace(/^(\S+)( .*)?$/, (_, first: string, rest: string = '') => {
    const known = SPELLINGS.get(first);
    if (known) return known + rest;
    const one = (word: string): string =>
      word.replace(/(ch|sh|to|x|ss)es$|([^su])s$/, '$1$2').replace(/rrie$/, 'rry');
    return first === one(first) ? one(words) : one(first) + rest;
  });
}

function portionOf(
  count: number,
  description: string,
  grams: number,
): NonNullable<TableRow['portions']>[number] {
  const [first = '', ...rest] = description
    .replace(/^NLEA /i, '')
    .split(/\(([^)]*)\)|,/)
    .map((part: string | undefined) => part?.replace(/\s+/g, ' ').trim())
    .filter((part) => part !== undefined && part !== '') as string[];
  const head = singular(first.toLowerCase());
  // A figure beside "3 cookies" or "0.5 cup" may describe all of them, and would be false of one.
  const remarks = [...new Set(rest)].filter(
    (part) => !NOISE.test(part) && (count === 1 || !/\d|serving/.test(part)),
  );
  const parts = [head, ...remarks];
  const kind = PORTION_KINDS.find((one) => one === head) ?? OTHER_KINDS.get(head);
  return {
    en: parts.join(', '),
    fr: parts.map((part) => FRENCH.get(part.toLowerCase()) ?? part).join(', '),
    grams: scale(grams, 1, count, 2),
    ...(kind ? { kind } : {}),
  };
}

/** USDA's measures as single portions, and the density that a measure in fluid ounces gives. */
export function readMeasures(measures: readonly UsdaMeasure[]): Pick<TableRow, 'portions' | 'density'> {
  const portions: NonNullable<TableRow['portions']> = [];
  let density: number | undefined;
  for (const { text, grams } of measures) {
    const [, number, description] = /^([\d.]+) (.+)$/.exec(text.trim()) ?? [];
    const count = Number(number);
    if (!description || !(count > 0) || !(grams > 0)) continue;
    if (/^fl\.? ?oz/.test(description)) {
      const poured = scale(grams, 1, count * ML_PER_US_FLUID_OUNCE, 2);
      // Outside this range the measure is of a powder, or of the drink that it makes.
      if (poured >= 0.9 && poured <= 1.4) density ??= poured;
    }
    if (NOT_A_PORTION.test(description)) continue;
    // The 6 of "6 inch sub" is a length, not a count.
    const portion = /^inch/.test(description)
      ? portionOf(1, `${count}-${description.replace(',', '').replace(/\s+/g, ' ')}`, grams)
      : portionOf(count, description, grams);
    if (!portions.some(({ en }) => en === portion.en)) portions.push(portion);
  }
  return { portions, density };
}
