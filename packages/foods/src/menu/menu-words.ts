import type { MealType } from '@carb-diary/core/records/meal';

// What menus print besides their dishes. All of it is matched against folded text.

const anyOf = (...phrases: string[]): string => `(?:${phrases.join('|')})`;
/** Alone on its line, or before a colon or a dash. */
const heading = (names: string): RegExp => new RegExp(`^${names}\\s*(?:$|:\\s*|[-–]\\s+)`);

export const MEAL_HEADINGS: readonly (readonly [MealType, RegExp])[] = [
  ['breakfast', heading('(?:petit[- ]dejeuner|breakfast)')],
  ['lunch', heading('(?:dejeuner|midi|lunch|school dinner)')],
  ['snack', heading('(?:gouter|collation|(?:afternoon |morning )?snack)')],
  ['dinner', heading('(?:diner|soir|dinner|supper)')],
];

export const COURSE_HEADING = heading(
  anyOf(
    'entrees?',
    "hors[- ]d'o(?:e)?uvres?",
    'plats?(?: principal| protidique| chaud| du jour)?',
    'accompagnements?',
    'garnitures?',
    'desserts?',
    'starters?',
    'mains?(?: course| meal| dish)?',
    'sides?(?: dish(?:es)?)?',
    'option 1',
  ),
);

/** These are dishes when they stand alone, and headings only before a colon. */
export const FOOD_HEADING =
  /^(?:laitages?|produits? laitiers?|fromages?|legumes?|feculents?|pudding|veg(?:etables?)?|dairy)\s*:\s*/;

/** What follows is served in place of the dish before. */
export const INSTEAD_HEADING = new RegExp(
  `^(?:(?:ou|or)(?:\\s+|$)|${anyOf(
    '(?:plat |option )?vegetarien(?:ne)?',
    'sans (?:porc|viande)',
    'substitut(?:ion)?',
    'veg(?:etarian|gie)(?: option| main)?',
    'halal(?: option)?',
    'option [2-4]',
  )}\\s*:\\s*)`,
);

/** A line that has one of these names no dish: a legend, a theme, or a day with no meal. */
export const NOT_A_DISH = new RegExp(
  `^${anyOf('menus?', 'repas', 'semaine', 'week', 'legende', 'key', 'origine', 'allergenes?', 'allergens?', 'contient', 'contains')}\\b|\\b${anyOf(
    'ferie',
    'greve',
    'vacances',
    'pas de (?:cantine|classe|repas|restauration)',
    'sans classe',
    'no (?:school|lunch)',
    'inset day',
    'holidays?',
    'half[- ]term',
    'closed',
    'sous reserve',
    'susceptibles?',
    'subject to',
    'bon appetit',
    'produits? (?:issus?|locaux|local|bio|labellises?|de saison)',
  )}\\b`,
);

/** Where a dish comes from or how it was made, which changes nothing in its carbohydrate. */
export const LABELS = new RegExp(
  `(?<![a-z'-])${anyOf(
    "(?:issue?s? de l')?agriculture biologique",
    'bio(?:logiques?)?',
    'ab|ao[pc]|igp|hve|msc|asc|vbf|vpf|bbc|ce2|rup',
    'label rouge',
    'bleu[- ]blanc[- ]co(?:e)?ur',
    'peche (?:durable|responsable)',
    '(?:du )?commerce equitable',
    '(?:faite?s? )?maison',
    '(?:du|de la) chef(?:fe)?',
    'loca(?:le?s?|ux)',
    'fermier(?:e)?s?',
    'circuit court',
    'origine france',
    'surgelee?s?',
    'agro',
    "terre a l'assiette",
    // The size of a caterer's tin.
    '[45]/[14]$',
    'organic',
    'home[- ]?made',
    'free[- ]range',
    'locally sourced',
    'red tractor',
    'fair ?trade',
    'freshly (?:baked|made)',
  )}(?![a-z-])`,
  'g',
);

/** Kitchens' shorthand, and the words that mean another amount on a menu than at home. */
export const SHORT_FORMS: readonly (readonly [RegExp, string])[] = [
  [/\bst\b\.?[ -]/g, 'saint-'],
  [/\b(?:pdt|p\.? de terre)\b/g, 'pommes de terre'],
  [/\b(?:vgte|vinaig)\b\.?/g, 'vinaigrette'],
  [/\baro\b/g, 'aromatisé'],
  [/\bchoco$/g, 'chocolat'],
  [/\bsce\b/g, 'sauce'],
  [/^suisses?\b/g, 'petit-suisse'],
  [/(?<=^petits?[- ]suisses? )aromatises?$/g, 'aux fruits'],
  [/^marmelade(?= de pommes?)/g, 'compote'],
  [/^fruits?(?: frais)?$/g, 'fruit de saison'],
  [/^(?:fresh fruit|fruit (?:bowl|platter))$/g, 'seasonal fruit'],
  // Without its accent, the meal line takes it for "but".
  [/^mais$/g, 'maïs'],
  [/^(?=(?:raisins?|fraises?|cerises?|pasteque)$)/g, '1 portion de '],
  [/^(?=pamplemousse$)/g, 'demi-'],
  [/(?<=[a-z] ?\/ ?)citron$/g, '1 quartier de citron'],
  [/\bw\/ ?/g, 'with '],
];

/** After "ou", these name another kind of the same dish: "yaourt nature ou sucré". */
export const KIND_OF_SAME = /^(?:nature|sucree?s?|aromatisee?s?|(?:a la|aux?) .*)$/;
