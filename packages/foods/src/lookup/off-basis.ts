import { scale } from '@carb-diary/core/counting/decimal';
import type { Label } from '@carb-diary/core/forms/food-label';
import { LIMITS } from '@carb-diary/core/records/limits';
import { unitNamed } from '../words/units';
import { figureOf, textOf, textsOf, type Fields } from './loose-json';
import type { InputSet } from './off-nutrition';
import { statedAmount, type StatedAmount } from './stated-amount';

/** The amount that a column's figures are for. */
export interface Basis extends Pick<Label, 'per' | 'unit'> {
  /** The label may be by weight or by volume. */
  unitUncertain?: boolean;
}

const ONE_SERVING: Basis = { per: 1, unit: 'serving' };

function servingBasis(product: Fields, set: InputSet, serving: StatedAmount): Basis {
  const quantity = figureOf(set.per_quantity);
  const unit = unitNamed(textOf(set.per_unit).toLowerCase());
  const size = quantity && scale(quantity, unit?.size ?? 1, 1, 1);
  const own = unit && size && size >= LIMITS.minAmount && size <= LIMITS.maxAmount;
  const ownBasis = own ? { per: size, unit: unit.base } : ONE_SERVING;
  if (serving.oneOfSeveral) return ONE_SERVING;
  if (serving.size !== null && serving.unit) {
    // The service gave older columns the pack's unit, so the serving's own text is the better witness.
    const agrees = !size || Math.abs(size - serving.size) <= serving.size * 0.02;
    return agrees ? { per: serving.size, unit: serving.unit } : ownBasis;
  }
  // A weight that the service guessed from a text such as "1 cup" will not do.
  return unit?.ounce || !/[\d¼-¾⅓⅔]/.test(textOf(product.serving_size)) ? ownBasis : ONE_SERVING;
}

/** Null when the column is for an amount that cannot be read. */
export function offBasis(
  product: Fields,
  set: InputSet,
  serving: StatedAmount,
  pack: StatedAmount,
): Basis | null {
  if (set.per === 'serving') return servingBasis(product, set, serving);
  const { size: per, unit } = statedAmount(textOf(set.per ?? '100g'), null);
  if (per === null) return null;
  // Ice cream is sold by the litre, and a cocoa powder is served by the cup: both are labelled by weight.
  const frozen = textsOf(product.categories_tags).includes('en:frozen-desserts');
  if (unit === 'ml') {
    // The service turned "per 100 g" into "per 100 ml" for every older product that is packed by volume.
    const converted = per === 100 && pack.unit === 'ml' && (frozen || serving.unit === 'g');
    return converted ? { per, unit: 'g', unitUncertain: true } : { per, unit };
  }
  // "Per 100 g" is the default, which contributors leave as it is for drinks too.
  return { per, unit: pack.unit === 'g' || frozen ? 'g' : (serving.unit ?? pack.unit ?? 'g') };
}
