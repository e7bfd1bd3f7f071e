import type { Quantity } from '@carb-diary/core/counting/items';
import type { Food } from '@carb-diary/core/records/food';
import { carbsOf, type ReadContext } from './guess';
import { times } from './likely/likely-quantity';
import type { UnsettledReason } from './line-part';
import { amountOf, quantityOf } from './quantity';
import { textOf } from './read-name';
import type { TypedItem } from './split-line';

/** A weight this many times over or under the usual one's may be something else, such as its carbohydrate. */
const FAR_FROM_USUAL = 2.5;
const MOST_PLATED_CARBS = 45;
const DRAINED_SHARE = 0.6;
/** Pieces of this weight are a helping each. */
const HELPING_GRAMS = 100;

/** The small size, when several pieces that are each a helping were counted: "3 poissons panés". */
function smallerPieces(
  food: Food,
  item: TypedItem,
  typed: Quantity,
  { catalog }: ReadContext,
): Quantity | null {
  const { amount } = item;
  const bare = amount && !amount.noun && !amount.measured && amount.sizes.length === 0;
  if (!bare || food.scope !== 'table' || typed.count <= FAR_FROM_USUAL || typed.measure.size < HELPING_GRAMS)
    return null;
  if (food.category === 'fruit') return null;
  const small = quantityOf(food, { ...item, amount: { ...amount, sizes: ['small'] } }, catalog);
  return typeof small === 'string' ? null : small;
}

/** Whether real ones vary widely. A general word such as "burrito" does when most dishes of that name do. */
function varies(
  { id, scope, category }: Food,
  item: TypedItem,
  { catalog, findNamed }: ReadContext,
): boolean {
  if (scope !== 'table') return false;
  const sorts =
    category === 'dish' ? findNamed(textOf(item.name)).filter(({ shelf }) => shelf === 'everyday') : [];
  const varying = sorts.filter((one) => catalog.traits(one.id).spread);
  return catalog.traits(id).spread === true || (varying.length > 1 && 2 * varying.length >= sorts.length);
}

/** The usual size, when "a yogurt 15 g" is so far under it that the figure is more likely its carbohydrate. */
function doubtedWeight(food: Food, item: TypedItem, typed: Quantity, context: ReadContext): Quantity | null {
  const { amount } = item;
  if (!amount?.measured || amount.count === undefined || amount.weighed || item.amountLast === undefined)
    return null;
  if (amount.sharing === 'each' || amount.sharing === 'all') return null;
  const counted = quantityOf(food, { ...item, amount: { ...amount, measured: undefined } }, context.catalog);
  if (typeof counted === 'string') return null;
  const ratio = amountOf(counted) / amountOf(typed);
  if (Math.max(ratio, 1 / ratio) <= FAR_FROM_USUAL) return null;
  return ratio > 1 && amountOf(typed) <= 2 * FAR_FROM_USUAL * carbsOf(food, counted, context.fibreInCarbs)
    ? counted
    : typed;
}

/** Why a food that is sure cannot be counted at the typed amount, with the amount to propose if it is another. */
export function amountDoubt(
  food: Food,
  item: TypedItem,
  context: ReadContext,
): { reason: UnsettledReason; quantity?: Quantity } | null {
  const { catalog } = context;
  const typed = quantityOf(food, item, catalog);
  if (typeof typed === 'string') return { reason: typed };
  if (item.amount?.range) return { reason: 'badAmount' };
  // A tin's weight includes its liquid.
  if (
    item.amount?.measured &&
    /^(can|box|pot)$/.test(item.amount.noun ?? '') &&
    /drained|égoutt/.test(food.name)
  )
    return { reason: 'badAmount', quantity: times(typed, DRAINED_SHARE) };
  const instead = doubtedWeight(food, item, typed, context) ?? smallerPieces(food, item, typed, context);
  if (instead) return { reason: 'badAmount', quantity: instead };
  const measured = item.amount?.measured ?? /^(cup|tbsp|tsp|pint)$/.test(item.amount?.noun ?? '');
  // Plates differ by a third, which matters when they hold much.
  const plated = /^(plate|bowl|serving)$/.test(item.amount?.noun ?? '') && typed.measure.estimate;
  const heaped =
    plated && food.scope === 'table' && carbsOf(food, typed, context.fibreInCarbs) > MOST_PLATED_CARBS;
  return !measured && (heaped || varies(food, item, context)) ? { reason: 'noAmount' } : null;
}
