import type { Food } from '@carb-diary/core/records/food';
import { fold } from '@carb-diary/core/text/fold';
import { stem, wordsOf } from '../search/words';
import { isRaw, isUncooked, type FoodTraits } from '../tables/food-knowledge';
import { RAW_WORDS, UNCOOKED_WORDS } from '../words/states';
import type { Amount } from './amount';
import { chooseFood, type FoodChoice, type FoodContext } from './choose-food';

/** Whether a rewording is true of the food that it found. */
type Holds = (food: Food, traits: FoodTraits) => boolean;

const isStarch = ({ category }: Food): boolean => category === 'starch';
const isNotSweet = ({ category }: Food): boolean => category !== 'sweet';
const isFruit = ({ category }: Food): boolean => category === 'fruit';
/** "Fresh" changes some foods: dates are otherwise dried, and fresh pasta is weighed raw. */
const isSameWhenFresh: Holds = (food, traits) => !isStarch(food) && (!isFruit(food) || isRaw(traits));
/** Meat, fish and greens hold little carbohydrate however they are cooked. */
const isSameWhenCooked: Holds = ({ nutrition }, traits) =>
  !isUncooked(traits) && nutrition.carbs / nutrition.per < 0.08;
const hasNoCarbs = ({ nutrition }: Food): boolean => nutrition.carbs / nutrition.per < 0.02;
const always = (): boolean => true;

const anyWord = (list: string): RegExp => new RegExp(`\\b(${list})\\b`, 'g');
const UNCOOKED = anyWord(`${UNCOOKED_WORDS.join('|')}|non cuite?s?`);
const SAYS_COOKED =
  /\b(cooked|boiled|steamed|baked|roast(ed)?|fried|grilled|mashed|canned|tinned|leftover|cuite?s?|durs?|vapeur|conserve|boite)\b/;
/** Words that change no food's carbohydrate. */
const NEUTRAL = anyWord(
  'weight|weighed|poids|pesee?s?|organic|bio|homemade|home made|maison|leftover|plain|natures?|' +
    'melted|softened|beaten|sifted|cubed|fondue?s?|battue?s?|tamisee?s?|emincee?s?|ramollie?s?|' +
    'sliced|chopped|diced|grated|rapee?s?|peeled|epluchee?s?|en morceaux|en rondelles|en des',
);

type Rewording = [said: RegExp, meant: string[], holds: Holds];

/** Toasting changes what a slice weighs, and not what it holds. */
const TOASTED: Rewording = [
  anyWord('toast|toasted|grillee?s?'),
  [''],
  ({ category }) => category === 'bread',
];

/** Other ways to say the same, tried in turn when the words name no food, each with the foods it holds for. */
const REWORDINGS: Rewording[] = [
  [anyWord('fresh|frais|fraiches?'), [''], isSameWhenFresh],
  [anyWord('ripe|(bien )?mure?s?$'), [''], isFruit],
  [anyWord('warm|cold|chaude?s?|froide?s?|tiedes?'), [''], isNotSweet],
  [UNCOOKED, ['raw', 'dry', 'cru', 'sec', 'seche'], isStarch],
  [anyWord(RAW_WORDS.join('|')), [''], (_, traits) => isRaw(traits)],
  [
    anyWord('boiled|steamed|bouillie?s?|(cuite?s? )?((a la )?vapeur|a l eau)'),
    ['cooked', 'boiled', 'cuit'],
    always,
  ],
  [anyWord('cooked'), ['boiled'], always],
  [
    anyWord('cooked|grilled|roast|roasted|baked|steamed|cuite?s?|grillee?s?|rotie?s?|au four'),
    ['cooked', 'cuit', ''],
    isSameWhenCooked,
  ],
  [
    anyWord('without sugar|no sugar|sans sucres?( ajoutes?)?'),
    ['unsweetened', 'non sucre', 'sans sucres ajoutes'],
    always,
  ],
  [anyWord('without sugar|no sugar|unsweetened|sans sucres?|non sucree?s?'), [''], hasNoCarbs],
];

/** A flavour that the list lacks is counted as the general food: "cherry yogurt" as fruit yogurt. */
function chooseUnflavoured(text: string, context: FoodContext): FoodChoice | null {
  const { catalog, findNamed } = context;
  const flavour = anyWord(catalog.words.fruitFlavours.join('|'));
  const standsForAny = ({ id }: { id: string }): boolean => catalog.traits(id).anyFruit === true;
  for (const instead of ['fruit', '']) {
    const general = text.replace(flavour, instead).trim();
    const choice = general === text ? null : chooseFood(general, context);
    const food = choice?.foods[0];
    if (!food) continue;
    // The family's own "Jam" has no traits, and is taken where the list's jam would be.
    const listed =
      food.scope === 'table'
        ? []
        : findNamed(general).filter(({ names }) => names.some((name) => fold(name) === fold(food.name)));
    if ([food, ...listed].some(standsForAny)) return choice;
  }
  return null;
}

/** "Penne" names cooked pasta, so "dry penne" is the food that cooked pasta is made from. */
function chooseUncooked(text: string, context: FoodContext): FoodChoice | null {
  const bare = text.replace(UNCOOKED, '').trim();
  const choice = bare === text ? null : chooseFood(bare, { ...context, habits: undefined });
  const cooked = choice?.sure ? choice.foods[0] : undefined;
  const name = cooked && context.catalog.traits(cooked.id).uncooked?.[context.language];
  return name ? chooseFood(name, { ...context, foreign: false }) : null;
}

/** The family's own "Oreo" is meant by "oreo biscuits", since both are names of one built-in food. */
function ownInstead(text: string, listed: Food, context: FoodContext): FoodChoice | null {
  const words = wordsOf(text);
  const bare = words.filter((word) => !context.catalog.words.kinds.some((kind) => stem(kind) === stem(word)));
  if (listed.scope !== 'table' || bare.length === words.length || bare.length === 0) return null;
  const own = chooseFood(bare.join(' '), context);
  if (!own || own.foods[0]?.scope === 'table') return null;
  const names = context.findNamed(bare.join(' ')).find(({ id }) => id === listed.id)?.names ?? [];
  return names.some((name) => wordsOf(name).map(stem).join() === bare.map(stem).join()) ? own : null;
}

/** The food that the words name as typed, or else said another way. */
function chooseAsSaid(text: string, amount: Amount | undefined, context: FoodContext): FoodChoice | null {
  const plain = fold(text)
    .replace(NEUTRAL, '')
    .replace(/\btinned\b/, 'canned')
    .replace(/\byoghurt/, 'yogurt')
    .replace(/\bwhole(wheat|meal)\b/, 'whole wheat')
    .trim();
  const direct = chooseFood(text, context) ?? (plain === fold(text) ? null : chooseFood(plain, context));
  const traitsOf = ({ id }: Food): FoodTraits => context.catalog.traits(id);
  if (direct) {
    const own = direct.foods[0] && ownInstead(plain, direct.foods[0], context);
    if (own) return own;
    // A crêpe from a shop is much sweeter than one made at home.
    const shopBought = direct.foods[0] && traitsOf(direct.foods[0]).shopBought;
    return shopBought && /homemade|maison/.test(fold(text)) ? { ...direct, sure: false } : direct;
  }
  const unflavoured = chooseUnflavoured(plain, context);
  if (unflavoured) return unflavoured;
  for (const [said, meant, holds] of amount?.measured ? REWORDINGS : [...REWORDINGS, TOASTED]) {
    for (const words of meant) {
      const reworded = plain.replace(said, words).trim();
      // The "rôtie" of "rôtie au fromage" is the food, and not how the cheese is cooked.
      const beheaded = /^aux? /.test(reworded);
      const choice = reworded === plain || beheaded ? null : chooseFood(reworded, context);
      if (choice?.foods[0] && holds(choice.foods[0], traitsOf(choice.foods[0]))) return choice;
    }
  }
  // Two words may be one in the list: "pop-corn", "milk shake".
  const joined = /^[a-z]+ [a-z]+$/.test(plain) ? chooseFood(plain.replace(' ', ''), context) : null;
  return joined ?? chooseUncooked(plain, context);
}

/** The food that the words name. In a recipe it is the raw or dry one, unless the words say that it is cooked. */
export function chooseReworded(
  text: string,
  amount: Amount | undefined,
  context: FoodContext,
): FoodChoice | null {
  // "A 400 g tin of chickpeas" is of canned ones.
  const tinned = amount?.measured?.unit.base === 'g' && /^(can|box)$/.test(amount.noun ?? '');
  const canned = tinned
    ? (chooseFood(`canned ${text}`, context) ?? chooseFood(`${text} en conserve`, context))
    : null;
  if (canned) return canned;
  const choice = chooseAsSaid(text, amount, context);
  const food = choice?.foods[0];
  if (!context.uncooked || !food || food.scope === 'personal' || SAYS_COOKED.test(fold(text))) return choice;
  const name = context.catalog.traits(food.id).uncooked?.[context.language];
  const raw = name
    ? chooseFood(name, { ...context, foreign: false, habits: undefined })
    : SAYS_COOKED.test(fold(food.name)) &&
      (chooseFood(`${text} raw`, context) ?? chooseFood(`${text} cru`, context));
  return raw ? { foods: [...raw.foods, food], sure: raw.sure && choice.sure } : choice;
}
