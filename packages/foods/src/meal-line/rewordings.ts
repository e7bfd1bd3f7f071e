import type { Food } from '@carb-diary/core/records/food';
import { fold } from '@carb-diary/core/text/fold';
import type { Amount } from './amount';
import { chooseFood, isUnready, type FoodChoice, type FoodContext } from './choose-food';

const isStarch = ({ category }: Food): boolean => category === 'starch';
const isNotSweet = ({ category }: Food): boolean => category !== 'sweet';
const isFruit = ({ category }: Food): boolean => category === 'fruit';
const isRawInTable = ({ name, tableName = '' }: Food): boolean =>
  /\b(raw|crue?s?)\b/i.test(tableName) && !/\b(cooked|cuit)/i.test(`${name} ${tableName}`);
/** Dates are dried unless one says otherwise, and fresh pasta is weighed raw. */
const isSameFresh = (food: Food): boolean => !isStarch(food) && (!isFruit(food) || isRawInTable(food));
/** Meat, fish and greens hold about as little however they are cooked. */
const isLight = (food: Food): boolean => !isUnready(food) && food.nutrition.carbs / food.nutrition.per < 0.08;
const hasNoCarbs = ({ nutrition }: Food): boolean => nutrition.carbs / nutrition.per < 0.02;
const isYogurt = ({ name }: Food): boolean => /yogurt|yaourt/i.test(name);
const isMostlySugar = ({ name }: Food): boolean => /^(jam|confiture|sorbet)$/i.test(name);
const always = (): boolean => true;

const anyWord = (list: string): RegExp => new RegExp(`\\b(${list})\\b`, 'g');
const DRY = anyWord('uncooked|raw|dry|dried|crue?s?|secs?|seches?|non cuite?s?');
const DRY_WORDS = ['raw', 'dry', 'cru', 'sec', 'seche'];
const COOKED = anyWord('cooked|boiled|cuite?s?');
/** These change nothing of any food. */
const IDLE = anyWord(
  'weight|weighed|poids|pesee?s?|organic|bio|homemade|home made|maison|leftover|plain|natures?|' +
    'sliced|chopped|diced|grated|rapee?s?|peeled|epluchee?s?|en morceaux|en rondelles|en des',
);

const FRUIT_FLAVOUR = anyWord(
  '(straw|rasp|blue|black)berry|blackcurrant|cherry|peach|apricot|mango|pineapple|lemon|plum|fig|rhubarb|' +
    '(fraise|framboise|myrtille|bleuet|mure|cerise|peche|abricot|mangue|citron|prune|figue|poire)s?|' +
    'cassis|ananas|rhubarbe|fruits rouges',
);

type Rewording = [said: RegExp, meant: string[], holds: (food: Food) => boolean];

/** Toasting changes what a slice weighs, and not what it holds. */
const TOASTED: Rewording = [
  anyWord('toast|toasted|grillee?s?'),
  [''],
  ({ category }) => category === 'bread',
];

/** Other ways to say the same, tried in turn when the words name no food, each with the foods it holds for. */
const REWORDINGS: Rewording[] = [
  [anyWord('fresh|frais|fraiches?'), [''], isSameFresh],
  [FRUIT_FLAVOUR, ['fruit'], isYogurt],
  [FRUIT_FLAVOUR, [''], isMostlySugar],
  [anyWord('ripe|(bien )?mure?s?$'), [''], isFruit],
  [anyWord('warm|cold|chaude?s?|froide?s?|tiedes?'), [''], isNotSweet],
  [DRY, DRY_WORDS, isStarch],
  [anyWord('uncooked|raw|crue?s?'), [''], isRawInTable],
  [
    anyWord('boiled|steamed|bouillie?s?|(cuite?s? )?((a la )?vapeur|a l eau)'),
    ['cooked', 'boiled', 'cuit'],
    always,
  ],
  [anyWord('cooked'), ['boiled'], always],
  [
    anyWord('cooked|grilled|roast|roasted|baked|steamed|cuite?s?|grillee?s?|rotie?s?|au four'),
    ['cooked', 'cuit', ''],
    isLight,
  ],
  [
    anyWord('without sugar|no sugar|sans sucres?( ajoutes?)?'),
    ['unsweetened', 'non sucre', 'sans sucres ajoutes'],
    always,
  ],
  [anyWord('without sugar|no sugar|unsweetened|sans sucres?|non sucree?s?'), [''], hasNoCarbs],
];

/** "Dry penne": penne is cooked pasta, so it is dry pasta. */
function chooseUncooked(text: string, context: FoodContext): FoodChoice | null {
  const bare = text.replace(DRY, '').trim();
  const choice = bare === text ? null : chooseFood(bare, { ...context, habits: undefined });
  const cooked = choice?.sure ? choice.foods[0] : undefined;
  if (!cooked || !isStarch(cooked)) return null;
  for (const word of DRY_WORDS) {
    const dry = chooseFood(fold(cooked.name).replace(COOKED, word), { ...context, foreign: false });
    if (dry?.foods[0] && isUnready(dry.foods[0])) return dry;
  }
  return null;
}

/** The food that the words name as typed, or else said another way. */
export function chooseReworded(
  text: string,
  amount: Amount | undefined,
  context: FoodContext,
): FoodChoice | null {
  const plain = fold(text)
    .replace(IDLE, '')
    .replace(/\btinned\b/, 'canned')
    .replace(/\byoghurt/, 'yogurt')
    .replace(/\bwhole(wheat|meal)\b/, 'whole wheat')
    .trim();
  const direct = chooseFood(text, context) ?? (plain === fold(text) ? null : chooseFood(plain, context));
  // A crêpe from a shop is much sweeter than one made at home.
  if (
    direct &&
    /homemade|maison/.test(fold(text)) &&
    /shop-bought|du commerce/.test(direct.foods[0]?.name ?? '')
  )
    return { ...direct, sure: false };
  if (direct) return direct;
  for (const [said, meant, holds] of amount?.measured ? REWORDINGS : [...REWORDINGS, TOASTED]) {
    for (const words of meant) {
      const reworded = plain.replace(said, words).trim();
      const choice = reworded === plain ? null : chooseFood(reworded, context);
      if (choice?.foods[0] && holds(choice.foods[0])) return choice;
    }
  }
  // "Pop-corn", "milk shake".
  const joined = /^[a-z]+ [a-z]+$/.test(plain) ? chooseFood(plain.replace(' ', ''), context) : null;
  return joined ?? chooseUncooked(plain, context);
}
