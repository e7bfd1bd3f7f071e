import { GRAMS_PER_OUNCE, ML_PER_US_FLUID_OUNCE } from '@carb-diary/core/counting/measures';

/** A unit of weight or volume. `size` is in the base unit. */
export interface Unit {
  base: 'g' | 'ml';
  size: number;
  /** Ounces keep their name, since the app has measures for them. */
  ounce?: boolean;
  /** Its folded English and French spellings. */
  names: string[];
}

const withPlurals = (...names: string[]): string[] => names.flatMap((name) => [name, `${name}s`]);
const grams = (prefix = ''): string[] =>
  withPlurals(...['gram', 'grame', 'gramm', 'gramme'].map((name) => prefix + name));
const litres = (prefix = ''): string[] => withPlurals(`${prefix}litre`, `${prefix}liter`);

export const GRAM: Unit = { base: 'g', size: 1, names: ['g', ...withPlurals('gr', 'gm'), ...grams()] };
export const MILLILITRE: Unit = { base: 'ml', size: 1, names: [...withPlurals('ml'), ...litres('milli')] };

/** The units that packs and servings are measured in. */
export const METRIC_UNITS: Unit[] = [
  GRAM,
  { base: 'g', size: 1000, names: [...withPlurals('kg', 'kilo'), ...grams('kilo')] },
  MILLILITRE,
  { base: 'ml', size: 10, names: ['cl', ...litres('centi')] },
  { base: 'ml', size: 100, names: ['dl', ...litres('deci')] },
  { base: 'ml', size: 1000, names: ['l', ...litres()] },
];

export const ALL_UNITS: Unit[] = [
  ...METRIC_UNITS,
  { base: 'g', size: 0.001, names: ['mg'] },
  { base: 'g', size: GRAMS_PER_OUNCE, ounce: true, names: ['oz', 'onces', ...withPlurals('ounce')] },
  { base: 'g', size: 16 * GRAMS_PER_OUNCE, names: withPlurals('lb', 'pound') },
  {
    base: 'ml',
    size: ML_PER_US_FLUID_OUNCE,
    ounce: true,
    names: ['fl oz', 'floz', 'fluid oz', ...withPlurals('fluid ounce')],
  },
];

export function unitNamed(name: string): Unit | undefined {
  return ALL_UNITS.find(({ names }) => names.includes(name));
}

/** The units' spellings between bars, for a regular expression. */
export function unitPattern(...units: Unit[]): string {
  return units.flatMap(({ names }) => names).join('|');
}
