import { scale } from '@carb-diary/core/counting/decimal';
import { LIMITS } from '@carb-diary/core/records/limits';
import { GRAM } from '../words/units';
import type { Guess } from './guess';
import type { TypedItem } from './split-line';

/** The name of an item as it was typed. */
export function labelOf({ name }: Pick<TypedItem, 'name'>, line: string): string {
  const typed = line.slice(name[0]?.start ?? 0, name[name.length - 1]?.end ?? 0);
  return typed.replace(/^(of|for|from|de|pour)(\s+|$)|^d['’]/i, '').slice(0, LIMITS.typedFoodName);
}

function typedCarbs({ amount, rate }: TypedItem): number {
  const { measured, count = 1, sharing } = amount ?? {};
  const figure = (rate ?? amount)?.measured;
  if (!measured || figure?.unit !== GRAM) return NaN;
  const times = sharing === 'each' ? count : 1;
  if (!rate) return figure.value * times;
  const per = rate.per ? rate.per.value * rate.per.unit.size : NaN;
  const clear =
    !amount?.carbs && !amount?.plus && (count === 1 || sharing) && rate.per?.unit.base === measured.unit.base;
  return clear && figure.value <= per
    ? (figure.value * measured.value * measured.unit.size * times) / per
    : NaN;
}

/** An item whose carbohydrate was typed: outright, or as a weight at a label's rate. */
export function readFigure(item: TypedItem, line: string): Guess {
  const grams = typedCarbs(item);
  if (!(grams <= LIMITS.directCarbs)) return { reason: 'badAmount', others: [] };
  const name = labelOf({ name: item.name.length > 0 ? item.name : item.aside }, line);
  const denied = item.name.some(({ type }) => type === 'denied');
  const unsure = item.amount?.range || item.rate?.range || item.doubtful || denied;
  return {
    figure: { grams: scale(grams, 1, 1, 2), name },
    others: [],
    ...(unsure && { reason: 'badAmount' }),
  };
}
