import { totalCarbs } from '@carb-diary/core/counting/carbs';
import type { MealItem } from '@carb-diary/core/records/meal';
import type { LinePart } from './line-part';
import { itemOfPart } from './part-item';

export interface CountedPart {
  part: LinePart;
  item: MealItem;
}

export interface LineCount {
  counted: CountedPart[];
  proposed: CountedPart[];
  /** Of what is counted unasked. */
  total: number;
  /** With the proposals accepted. Null when some part has none. */
  proposedTotal: number | null;
}

export function countLine(parts: readonly LinePart[], fibreInCarbs: boolean): LineCount {
  const all = parts.flatMap((part): CountedPart[] => {
    const item = itemOfPart(part, '', fibreInCarbs);
    return item ? [{ part, item }] : [];
  });
  const sum = (some: readonly CountedPart[]): number => totalCarbs(some.map(({ item }) => item));
  const counted = all.filter(({ part }) => part.status !== 'unsettled');
  return {
    counted,
    proposed: all.filter(({ part }) => part.status === 'unsettled'),
    total: sum(counted),
    proposedTotal: all.length === parts.length ? sum(all) : null,
  };
}
