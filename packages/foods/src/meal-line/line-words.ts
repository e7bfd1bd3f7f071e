import type { Language } from '@carb-diary/core/text/language';
import { COOKED_WORDS, UNCOOKED_WORDS } from '../words/states';
import { anyOf, phrases } from './tokens';

export const CONJUNCTIONS = anyOf('and|et|&|with|avec|plus|then|puis|ensuite|also|aussi|ainsi qu|ainsi que');
/** These part two foods only before an amount: "jam on 2 crackers", but "peaches in syrup". */
export const PLACES = anyOf('on|sur|in|dans');
/** What follows these is no further item: "a peach or 2 plums", "le jus de 2 oranges". */
export const DEPENDS = anyOf('or|ou|of|de|d|not|no|pas|without|sans|minus|less|moins|except|sauf');
export const OF = anyOf('of|de|d');
export const TIMES = anyOf('x|×|*|times|fois');
export const CARBS = anyOf(
  'carb*|carbohydrate*|cho|glucide*|of carb*|of carbohydrate*|de glucide*|d hydrates de carbone',
);
export const VAGUE = anyOf(
  `some|a few|few|a couple|a bit|a little|a lot|lots|several|a splash|a dash|a drizzle|a bite|
   un peu|un petit peu|quelques|plusieurs|beaucoup|une dizaine|une quinzaine|une vingtaine|une bouchee`,
);

/** After a figure, these make it a rate: "30 g carbs per 100 g". */
export const PER = anyOf('per|par|/|pour 100|for 100|aux 100');

/** Whether a weight beside a count is that of each, or of all. */
export const SHARING = phrases<'each' | 'all'>([
  ['each', 'each|apiece|chacun*|chaque|l unite'],
  ['all', 'total|in total|in all|altogether|en tout|au total'],
]);

/** `whole` says that the weight includes the peel. `skin` may say that, or only that the skin is eaten. */
export type Peel = 'whole' | 'skin';
export const PEEL = phrases<Peel>([
  ['whole', 'weighed whole|avec dechets|pese* entier|pesee entiere|pesees entieres'],
  [
    'skin',
    `unpeeled|non epluche*|non pele*|skin on|peel on|avec peau|avec la peau|avec sa peau|avec leur peau|
     dans sa peau|${['with', 'in', 'weighed with', 'weighed in']
       .flatMap((link) =>
         ['', 'its ', 'the ', 'their '].map((owner) => `${link} ${owner}peel*|${link} ${owner}skin*`),
       )
       .join('|')}|pesee avec la peau|pesee avec sa peau`,
  ],
]);

const MEALS =
  'breakfast|lunch|dinner|supper|snack|dessert|petit dejeuner|petit dej|dejeuner|diner|souper|gouter|midi';

/** What people say around a meal, and that changes no figure. */
export const CHATTER = anyOf(
  `weighing|pesant|about|around|roughly|approx|approximately|~|environ|env|à peu pres|please|today|tonight|this morning|
   ce matin|ce midi|ce soir|aujourd hui|en dessert|en entree|j ai mange|j ai bu|j ai pris|
   ${['i', 'he', 'she', 'we'].map((who) => `${who} had|${who} ate|${who} drank`).join('|')}|
   ${['il', 'elle', 'on'].map((who) => `${who} a mange|${who} a bu|${who} a pris`).join('|')}|
   ${MEALS.replace(/[^|]+/g, '$& :|for $&|au $&|pour le $&')}`,
);

/** Words that describe the food before them, even after a comma or its amount: "pasta, 80 g, dry". */
export const DESCRIPTIONS = anyOf(
  `${[...UNCOOKED_WORDS, ...COOKED_WORDS].join('|')}|
   boiled|steamed|baked|fried|grilled|roasted|toasted|mashed|canned|tinned|
   drained|frozen|fresh|peeled|sliced|chopped|plain|homemade|sweetened|unsweetened|white|brown|wholemeal|
   whole wheat|skimmed|semi skimmed|weight|weighed|poids|pese*|pesee*|bouilli*|vapeur|
   grille*|grillee*|egoutte*|egouttee*|surgele*|surgelee*|nature|maison|complet*`,
);

/** Small words that show which language a line is in. */
export const LANGUAGE_SIGNS = phrases<Language>([
  ['en', 'of|an|and|with|two|three|half|grams|slice*|cup*|tbsp|tsp|handful*'],
  ['fr', 'de|d|du|des|un|une|et|avec|deux|trois|demi*|tranche*'],
]);
