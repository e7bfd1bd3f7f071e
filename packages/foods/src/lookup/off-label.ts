import { round, scale } from '@carb-diary/core/counting/decimal';
import type { Label } from '@carb-diary/core/forms/food-label';
import { barcodeKey } from '@carb-diary/core/records/barcode';
import { fieldsOf, figureOf, textOf, textsOf, type Fields } from './loose-json';
import { plausibleLabel } from './plausible-label';
import type { Caution } from './product';
import type { StatedAmount } from './stated-amount';

const KJ_PER_KCAL = 4.184;
const SALT_PER_SODIUM = 2.5;
const KCAL_PER_ML_OF_ALCOHOL = 5.5;
const NORTH_AMERICA = ['en:united-states', 'en:canada'];

type Column = '100g' | 'serving' | 'prepared_100g' | 'prepared_serving';

/** "< 0.5" counts as half of it, as in the food tables. "> 1" says too little to be a figure. */
function read(nutriments: Fields, key: string, column: Column): number | null {
  const figure = figureOf(nutriments[`${key}_${column}`]);
  const modifier = textOf(nutriments[`${key}_modifier`]);
  if (figure === null || /[>≥]/.test(modifier)) return null;
  return scale(figure, 1, /[<≤]/.test(modifier) ? 2 : 1, 4);
}

function hasCarbs(nutriments: Fields, column: Column): boolean {
  return ['carbohydrates', 'carbohydrates-total'].some((key) => read(nutriments, key, column) !== null);
}

/** The column that the pack itself prints, where it can be told. */
function basisOf(
  product: Fields,
  serving: StatedAmount,
  unit: 'g' | 'ml',
): Pick<Label, 'per' | 'unit'> & { column: Column } {
  const nutriments = fieldsOf(product.nutriments);
  const per100 = { column: '100g', per: 100, unit } as const;
  const has100 = hasCarbs(nutriments, '100g');
  if (!hasCarbs(nutriments, 'serving') || (has100 && product.nutrition_data_per !== 'serving')) return per100;
  if (serving.size !== null && !serving.oneOfSeveral) return { column: 'serving', per: serving.size, unit };
  // Its figures per 100 g are a serving's divided by a weight: one that it guesses from "1 cup" will not do.
  const knowsWeight = figureOf(product.serving_quantity) && !/[\d¼-¾⅓⅔]/.test(textOf(product.serving_size));
  return has100 && knowsWeight ? per100 : { column: 'serving', per: 1, unit: 'serving' };
}

/**
 * `carbohydrates` is meant to exclude fibre, but many North American products hold their label's
 * total there. Where the product is sold, and its barcode, tell which is likelier.
 */
function guessConvention(product: Fields, barcode: string): { included: boolean; certain: boolean } {
  const countries = textsOf(product.countries_tags);
  const soldThere = countries.filter((country) => NORTH_AMERICA.includes(country)).length;
  const upc = /^0\d{12}$/.test(barcodeKey(barcode));
  const included = soldThere === countries.length ? soldThere > 0 || upc : soldThere > 0 && upc;
  return { included, certain: soldThere === 0 && !upc };
}

export function offLabel(
  product: Fields,
  barcode: string,
  serving: StatedAmount,
  unit: 'g' | 'ml',
): { label: Label; cautions: Caution[] } {
  const nutriments = fieldsOf(product.nutriments);
  const { column, ...basis } = basisOf(product, serving, unit);
  const figure = (key: string): number | null => read(nutriments, key, column);
  const total = figure('carbohydrates-total');
  const carbs = total ?? figure('carbohydrates');
  const fibre = figure('fiber');
  const kcal = figure('energy-kcal');
  const kJ = figure('energy-kj') ?? figure('energy');
  const sodium = figure('sodium');
  const guess = guessConvention(product, barcode);
  const given: Label = {
    ...basis,
    // More fibre than carbohydrate can only be a label that excludes it.
    fibreInCarbs: total !== null || (guess.included && (fibre ?? 0) <= (carbs ?? Infinity)),
    kcal: kcal === null ? kJ && scale(kJ, 1, KJ_PER_KCAL, 0) : round(kcal, 1),
    carbs,
    sugars: figure('sugars'),
    polyols: figure('polyols'),
    fibre,
    protein: figure('proteins'),
    fat: figure('fat'),
    salt: figure('salt') ?? (sodium && scale(sodium, SALT_PER_SODIUM, 1, 4)),
  };
  // Alcohol is a percentage by volume in every column.
  const alcoholMl = ((figure('alcohol') ?? 0) * basis.per) / 100;
  const label = plausibleLabel(given, alcoholMl * KCAL_PER_ML_OF_ALCOHOL);

  const cautions: Caution[] = [];
  if (total === null && !guess.certain && fibre !== 0 && label.carbs) cautions.push('fibreUncertain');
  if (label !== given) cautions.push('implausible');
  if (carbs === null && (hasCarbs(nutriments, 'prepared_100g') || hasCarbs(nutriments, 'prepared_serving'))) {
    cautions.push('preparedOnly');
  }
  return { label, cautions };
}
