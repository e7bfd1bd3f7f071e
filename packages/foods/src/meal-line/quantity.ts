import { round, scale } from '@carb-diary/core/counting/decimal';
import type { Quantity } from '@carb-diary/core/counting/items';
import {
  measuredAmount,
  ML_PER_US_FLUID_OUNCE,
  portionMeasure,
  UNIT_MEASURE,
  unitMeasures,
} from '@carb-diary/core/counting/measures';
import type { Food } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { Measure } from '@carb-diary/core/records/meal';
import type { Catalog } from '../catalog';
import type { Unit } from '../words/units';
import type { Amount } from './amount';
import type { UnsettledReason } from './line-part';
import type { Peel } from './line-words';
import { VOLUMES } from './measure-words';
import { choosePortion } from './portions';
import { servingOfOne } from './serving-of-one';
import type { TypedItem } from './split-line';

type Item = TypedItem & Pick<Catalog, 'region' | 'words'>;

type Outcome = Quantity | Extract<UnsettledReason, 'noAmount' | 'badAmount' | 'unknownMeasure'>;

/** From this share of refuse up, a skin is not eaten. */
const INEDIBLE_SKIN_PERCENT = 20;
/** How far a typed weight may be from the portion's, and still be recognised as its weight. */
const SAME_WEIGHT_RATIO = 1.35;

const measureOf = (food: Food, kind: Measure['kind']): Measure | undefined =>
  unitMeasures(food).find((measure) => measure.kind === kind);

export function measuredQuantity(food: Food, value: number, unit: Omit<Unit, 'names'>, peel?: Peel): Outcome {
  const { unit: foodUnit } = food.nutrition;
  const inBase = (measure: Measure | undefined, size = unit.size): Outcome =>
    measure ? { measure, count: scale(value, size, 1, 2) } : 'unknownMeasure';
  const poured = foodUnit === 'ml' ? UNIT_MEASURE : measureOf(food, 'ml');

  // A drink's "8 oz" is in fluid ounces.
  const drink = poured && (foodUnit === 'ml' || food.category === 'drink' || food.category === 'dairy');
  if (unit.ounce && (unit.base === 'ml' || drink)) {
    const ounces = measureOf(food, 'floz');
    return ounces ? inBase(ounces, 1) : inBase(poured, ML_PER_US_FLUID_OUNCE);
  }
  if (unit.base === 'ml') return inBase(poured);
  if (foodUnit !== 'g') return 'unknownMeasure';

  const { refusePercent, category } = food;
  const eatenSkin = refusePercent ? refusePercent < INEDIBLE_SKIN_PERCENT : category !== 'fruit';
  if (peel === 'whole' || (peel === 'skin' && !eatenSkin && category === 'fruit'))
    return inBase(measureOf(food, 'whole'));
  return unit.ounce ? inBase(measureOf(food, 'oz'), 1) : inBase(UNIT_MEASURE);
}

/** A level spoon, a cup or a pint is a volume, which a density or the other spoon turns into a weight. */
function spoonedQuantity(food: Food, count: number, { noun = '', sizes }: Amount, { region }: Item): Outcome {
  const volumes = VOLUMES[region];
  const ml = Object.hasOwn(volumes, noun) ? volumes[noun] : undefined;
  if (!ml || sizes.some((size) => size !== 'level' && size !== 'us')) return 'unknownMeasure';
  const poured = measuredQuantity(food, count, { base: 'ml', size: ml });
  if (poured !== 'unknownMeasure') return poured;
  for (const other of ['tbsp', 'tsp']) {
    const spoon = choosePortion(food, {
      count,
      noun: other,
      sizes: ['level'],
      name: [],
      sliceWords: [],
      region,
    });
    if (spoon)
      return {
        measure: portionMeasure(spoon.portion),
        count: scale(count * spoon.per, ml, volumes[other] ?? ml, 2),
      };
  }
  return 'unknownMeasure';
}

function countedQuantity(food: Food, count: number, amount: Amount, item: Item): Outcome {
  const { name, region, words } = item;
  const { sizes } = amount;
  if (amount.packaging) return 'unknownMeasure';
  // A label's pint is one region's, and the line means its own.
  if (amount.noun === 'pint') return spoonedQuantity(food, count, amount, item);
  const said = name.map(({ word }) => word).join(' ');
  const noun = amount.noun ?? words.countedIn.find((one) => one.said.includes(said))?.measure[region];
  const choice = choosePortion(food, { count, noun, sizes, name, sliceWords: words.slices, region });
  if (choice) return { measure: portionMeasure(choice.portion), count: count * choice.per };
  const servings = food.nutrition.unit === 'serving' && sizes.length === 0;
  if (servings && (noun === 'serving' || noun === 'share')) return { measure: UNIT_MEASURE, count };
  const one = !noun && sizes.length === 0 ? servingOfOne(food) : null;
  if (one) return { measure: one, count };
  return spoonedQuantity(food, count, amount, item);
}

/** "2 slices of bread (60 g)" is 60 g or 120 g. The weight of a slice tells which; null when it does not. */
function weightMultiplier(
  food: Food,
  one: Quantity,
  count: number,
  amount: Amount,
  item: Item,
): number | null {
  if (count === 1 || amount.sharing === 'all') return 1;
  if (amount.sharing === 'each') return count;
  const counted = countedQuantity(food, count, amount, item);
  if (typeof counted === 'string') return null;
  const ratio = measuredAmount(counted.measure, counted.count) / measuredAmount(one.measure, one.count);
  const fitting = [1, count].filter((times) => Math.max(ratio / times, times / ratio) <= SAME_WEIGHT_RATIO);
  return fitting.length === 1 ? (fitting[0] ?? null) : null;
}

/** Whether a number with no unit may be a weight: "rice 150", "sucre 5", "100 strawberries". */
export function mayBeWeight(count: number, total: number, { name, amountLast }: TypedItem): boolean {
  const plural = name.some(({ word }) => /[sx]$/.test(word));
  if (amountLast) return count > (plural ? 9 : 4);
  return plural ? count > 50 || (count > 12 && total > 400) : count > 12;
}

function uncheckedQuantity(food: Food, amount: Amount, item: Item): Outcome {
  const { count, measured } = amount;
  if (measured) {
    const one = measuredQuantity(food, measured.value, measured.unit, item.peel);
    if (typeof one === 'string' || count === undefined) return one;
    const times = one.count > 0 ? weightMultiplier(food, one, count, amount, item) : null;
    return times === null ? 'badAmount' : { ...one, count: scale(one.count, times, 1, 2) };
  }
  if (count === undefined) return 'noAmount';
  const counted = countedQuantity(food, count, amount, item);
  if (amount.noun || amount.times) return counted;
  const total = typeof counted === 'string' ? 0 : measuredAmount(counted.measure, counted.count);
  return mayBeWeight(count, total, item) ? 'badAmount' : counted;
}

export const amountOf = ({ measure, count }: Quantity): number => measuredAmount(measure, count);

export function isPossible(quantity: Quantity): boolean {
  const total = Number.isFinite(quantity.count) ? amountOf(quantity) : NaN;
  return total >= LIMITS.minAmount && total <= LIMITS.maxAmount;
}

export const isReadable = ({ count = 1, measured }: Amount): boolean =>
  count > 0 && (measured?.value ?? 1) > 0;

/** The typed amount as it applies to a food, or why it does not. A range gives its middle. */
export function quantityOf(food: Food, item: TypedItem, catalog: Catalog): Outcome {
  const { amount } = item;
  if (!amount || amount.vague) return 'noAmount';
  if (!isReadable(amount)) return 'badAmount';
  let quantity = uncheckedQuantity(food, amount, { ...item, region: catalog.region, words: catalog.words });
  if (typeof quantity === 'string') return quantity;
  if (amount.plus) {
    const more = quantityOf(food, { ...item, amount: amount.plus }, catalog);
    if (typeof more === 'string') return more;
    quantity = { measure: UNIT_MEASURE, count: round(amountOf(quantity) + amountOf(more), 1) };
  }
  return isPossible(quantity) ? quantity : 'badAmount';
}
