import { round, scale } from '@carb-diary/core/counting/decimal';
import type { Label } from '@carb-diary/core/forms/food-label';
import { barcodeKey } from '@carb-diary/core/records/barcode';
import { textsOf, type Fields } from './loose-json';
import { offBasis } from './off-basis';
import { bestSet, figureIn, gramsIn, hasCarbs } from './off-nutrition';
import { plausibleLabel } from './plausible-label';
import type { Caution } from './product';
import type { StatedAmount } from './stated-amount';

const KJ_PER_KCAL = 4.184;
const SALT_PER_SODIUM = 2.5;
const KCAL_PER_ML_OF_ALCOHOL = 5.5;
const NORTH_AMERICA = ['en:united-states', 'en:canada'];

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
  pack: StatedAmount,
): { label: Label; cautions: Caution[] } {
  const asSold = bestSet(product, 'as_sold');
  const stated = offBasis(product, asSold, serving, pack);
  const set = stated ? asSold : {};
  const { unitUncertain = false, ...basis } = stated ?? { per: 100, unit: 'g' as const };
  const figure = (key: string): number | null => gramsIn(set, key);
  const total = figure('carbohydrates-total');
  const carbs = total ?? figure('carbohydrates');
  const fibre = figure('fiber');
  const kcal = figureIn(set, 'energy-kcal', 'kcal');
  const kJ = figureIn(set, 'energy-kj', 'kj');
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
  const alcoholMl = ((figureIn(set, 'alcohol', '% vol') ?? 0) * basis.per) / 100;
  const label = plausibleLabel(given, alcoholMl * KCAL_PER_ML_OF_ALCOHOL);

  const cautions: Caution[] = [];
  if (total === null && !guess.certain && fibre !== 0 && label.carbs) cautions.push('fibreUncertain');
  if (label !== given) cautions.push('implausible');
  if (unitUncertain && label.carbs) cautions.push('unitUncertain');
  if (carbs === null && hasCarbs(bestSet(product, 'prepared'))) cautions.push('preparedOnly');
  return { label, cautions };
}
