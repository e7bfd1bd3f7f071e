import type { PortionKind } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { TableRow } from './pack';
import { readMeasures, type UsdaMeasure } from './usda-measures';

type Portion = NonNullable<TableRow['portions']>[number];

const DEFAULT_AMOUNT = /^quantity not specified/i;
const USUAL = { en: 'usual amount', fr: 'quantité habituelle', kind: 'serving' } as const;
/** Aids for coding a survey. "1 cup, dry, yields" weighs the food after cooking, so it is no cup of it. */
const NOT_SERVED = /(surface|linear) inch|\byields\b|yield after cooking$|^1 fl oz \((with ice|NFS)\)/i;
const SIZES = ['small', 'medium', 'large'] as const;

const withDecimalCount = (text: string): string =>
  text.replace(/^(\d+)\/(\d+) /, (_, top: string, bottom: string) => `${Number(top) / Number(bottom)} `);

/** The kinds that USDA's survey words in its own way: "medium or regular slice", "small drink", "regular". */
function kindOf({ en, kind }: Portion, foodName: string): PortionKind | undefined {
  const [head = ''] = en.split(',');
  const [food = ''] = foodName.toLowerCase().split(',');
  if (head === 'piece' && /\bpizza\b/.test(`${en} ${food}`)) return 'slice';
  if (kind) return kind;
  if (/^((medium|regular|or) )+slice$|^piece\/slice$/.test(head)) return 'slice';
  if (/slice|piece|wedge/.test(head)) return undefined;
  if (head === 'can or bottle') return 'can';
  const namesFood =
    !/ (or|with|and) /.test(food) && [head, `${head}s`].some((word) => ` ${food}`.endsWith(` ${word}`));
  if (namesFood || /^(regular|whole|(regular )?sandwich)$/.test(head)) return 'piece';
  return SIZES.find((size) => head.startsWith(size));
}

/** A food's measures in USDA's survey table as portions, with USDA's default amount first. */
export function surveyPortions(
  foodName: string,
  measures: readonly UsdaMeasure[],
): Pick<TableRow, 'portions' | 'density'> {
  const isAmount = ({ grams }: { grams: number }): boolean =>
    grams >= LIMITS.minAmount && grams <= LIMITS.maxAmount;
  const isUnspecified = ({ text }: UsdaMeasure): number => Number(/NFS|any size/.test(text));
  const { portions = [], density } = readMeasures(
    measures
      .filter(({ text }) => !NOT_SERVED.test(text))
      // "1 slice, NFS" is what a plain "slice" means, and the first portion of a kind is the one counted.
      .sort((a, b) => isUnspecified(b) - isUnspecified(a))
      .map(({ text, grams }) => ({ text: withDecimalCount(text), grams })),
  );
  const listed = portions.filter(isAmount).map((portion): Portion => {
    const kind = kindOf(portion, foodName);
    return kind ? { ...portion, kind } : portion;
  });
  const grams = measures.find((one) => DEFAULT_AMOUNT.test(one.text) && isAmount(one))?.grams;
  const usual = grams ? (listed.find((one) => one.grams === grams) ?? { ...USUAL, grams }) : undefined;
  const ordered = usual ? [usual, ...listed.filter((one) => one !== usual)] : listed;
  return { portions: ordered.slice(0, LIMITS.portionsPerFood), density };
}
