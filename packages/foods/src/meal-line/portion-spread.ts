import type { Quantity } from '@carb-diary/core/counting/items';
import type { Food } from '@carb-diary/core/records/food';
import type { Amount } from './amount';
import { labelWords } from './described-portions';

/** The share by which real ones differ from our portion. A pack is sold in several sizes, whichever one we know. */
const SPREAD = { pack: 0.6, helping: 0.35, cut: 0.25, poured: 0.19, madeUp: 0.17 };

const nounOf = (label = ''): string | undefined => labelWords(label).nouns[0];

/** How far an amount that was neither weighed nor measured may be from what was eaten, as a share of it. */
export function portionSpread(food: Food, amount: Amount, { measure }: Quantity): number {
  const { category, density, portions } = food;
  const noun = amount.noun ?? nounOf(measure.label ?? '') ?? '';
  // A bar of plain chocolate may be one row of it, or the whole slab.
  const slab = noun === 'bar' && portions.some(({ label }) => nounOf(label) === 'tablet');
  const packed =
    /^(packet|box|bottle|container)$/.test(noun) && (amount.noun !== undefined || density !== undefined);
  if (slab || packed) return SPREAD.pack;
  // Each café and chain has its own "medium".
  if (density && !amount.noun && amount.sizes.length > 0) return SPREAD.helping;
  const cut =
    /^(slice|share|wedge)$/.test(noun) || (category === 'sweet' && /^(piece|lump)$/.test(amount.noun ?? ''));
  if (cut && (category === 'sweet' || category === 'dish')) return SPREAD.cut;
  if (!measure.estimate) return 0;
  if (density && category !== 'sweet') return noun === 'can' || noun === 'carton' ? 0 : SPREAD.poured;
  if (/^(plate|bowl|serving|handful|scoop|ladle|bunch)$/.test(noun)) return SPREAD.helping;
  return category === 'dish' ? SPREAD.madeUp : 0;
}
