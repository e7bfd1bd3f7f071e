import { add } from '@carb-diary/core/counting/decimal';
import { withEaten, type Quantity } from '@carb-diary/core/counting/items';
import type { NumberRule } from '@carb-diary/core/forms/number-schema';
import {
  amountEaten,
  countInMeasure,
  leftoverSize,
  quantityProblems,
  shareEaten,
  validNumber,
  type Leftover,
  type QuantityForm,
} from '@carb-diary/core/forms/quantity-form';
import type { FoodUnit } from '@carb-diary/core/records/food';
import type { MealItem, Measure } from '@carb-diary/core/records/meal';
import { useState } from 'react';
import { useFormat } from '@/i18n/language';

export interface AmountSubject<Item extends MealItem> {
  unit: FoodUnit;
  fibreInCarbs: boolean;
  /** A null count starts blank. */
  initial: { measure: Measure; count: number | null };
  /** The initial amount is only a proposal, so a portion chosen instead starts at 1. */
  proposed: boolean;
  /** The item being changed, whose leftovers the form starts with. */
  edited?: Item;
  ruleOf: (measure: Measure) => NumberRule;
  build: (quantity: Quantity) => Item;
}

export interface AmountForm<Item extends MealItem> {
  measure: Measure;
  text: string;
  /** The text is the user's own, rather than one that was put there. */
  typed: boolean;
  count: number | null;
  leftover: Leftover;
  /** What confirming would give. Null while a field has a problem. */
  item: Item | null;
  problems: Partial<QuantityForm>;
  /** In the measure that is chosen, unless another is given. */
  type: (text: string, measure?: Measure) => void;
  setQuantity: (quantity: Quantity) => void;
  chooseMeasure: (measure: Measure) => void;
  setLeftover: (leftover: Leftover) => void;
}

interface Entry {
  measure: Measure;
  text: string;
  /** The number that `text` stands for until it is typed over: a third shows as 0.33 and stays a third. */
  exact: number | null;
  proposed: boolean;
}

interface Rest extends Leftover {
  /** What is left, exactly and in the food's unit, until it is typed over. */
  amount: number | null;
}

export function useAmountForm<Item extends MealItem>(subject: AmountSubject<Item>): AmountForm<Item> {
  const { unit, initial, edited, ruleOf, build, fibreInCarbs } = subject;
  const format = useFormat();
  const entryOf = (measure: Measure, exact: number | null, proposed = false): Entry => ({
    measure,
    exact,
    proposed,
    text: exact === null ? '' : format.number(exact, 2),
  });
  const [entry, setEntry] = useState(() => entryOf(initial.measure, initial.count, subject.proposed));
  const [rest, setRest] = useState<Rest>(() => {
    const share = edited ? shareEaten(edited) : 1;
    return { share, left: '', amount: edited && share === null ? add(edited.served, -edited.eaten) : null };
  });

  const { measure, text } = entry;
  const rule = ruleOf(measure);
  const typed = validNumber(text, rule);
  const count = typed === null ? null : (entry.exact ?? typed);
  const served = count === null ? null : build({ measure, count });
  const size = leftoverSize(measure);
  const leftover = rest.amount === null ? rest : { share: null, left: format.number(rest.amount / size, 2) };
  const checked = served && amountEaten(served.served, leftover, size);
  const eaten =
    served && checked !== null && rest.amount !== null ? add(served.served, -rest.amount) : checked;

  /** 1 slice left must not become 1 g left. */
  const keepAmountLeft = (): void => {
    const left = validNumber(rest.left, { min: 0, max: Infinity, fractions: true, sums: true });
    if (left !== null) setRest({ share: null, left: '', amount: left * size });
  };

  const chooseMeasure = (to: Measure): void => {
    keepAmountLeft();
    // Out of range for this measure, 150 may still be just right for the next.
    const number = entry.exact ?? validNumber(text, { ...rule, min: 0, max: Infinity });
    if (to.kind === 'portion' && (entry.proposed || number === null)) setEntry(entryOf(to, 1, true));
    else if (number === null) setEntry({ ...entry, measure: to });
    else {
      const justTyped = entry.exact === null;
      const next = countInMeasure({ measure, count: number }, to, unit, justTyped);
      setEntry(justTyped && next === number ? { ...entry, measure: to } : entryOf(to, next, entry.proposed));
    }
  };

  return {
    measure,
    text,
    typed: entry.exact === null && text !== '',
    count,
    leftover,
    item: served && eaten !== null ? withEaten(served, eaten, fibreInCarbs) : null,
    problems: quantityProblems({ count: text, left: leftover.left }, rule, served?.served ?? null, size),
    type: (next, to = measure) => {
      if (to !== measure) keepAmountLeft();
      setEntry({ measure: to, text: next, exact: null, proposed: false });
    },
    setQuantity: (quantity) => {
      keepAmountLeft();
      setEntry(entryOf(quantity.measure, quantity.count));
    },
    chooseMeasure,
    setLeftover: (next) => setRest({ ...next, amount: null }),
  };
}
