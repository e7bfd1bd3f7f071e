import { add } from '@carb-diary/core/counting/decimal';
import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import type { OnTheScale } from '@carb-diary/core/counting/running-weight';
import { SCALE_RULE, validNumber } from '@carb-diary/core/forms/quantity-form';
import type { MealItem } from '@carb-diary/core/records/meal';
import { useState } from 'react';
import { useFormat } from '@/i18n/language';
import type { AmountForm } from './use-amount-form';

/** What the scale read before the food went on, and what it reads now, as typed. */
export interface Readings {
  before: string;
  now: string;
}

export interface Scale<Item> {
  /** Null while the amount is typed for itself. */
  readings: Readings | null;
  read: (readings: Readings) => void;
  start: () => void;
  stop: () => void;
  /** The item with the weight that it went onto, from which the next food's reading follows. */
  placed: (item: Item) => Item;
}

/** Fills the amount with the difference between two readings of the scale. */
export function useScale<Item extends MealItem>(form: AmountForm<Item>, plate?: OnTheScale): Scale<Item> {
  const format = useFormat();
  const [typed, setTyped] = useState<Readings | null>(null);
  const difference = (of: Readings): string => {
    const [before, now] = [of.before, of.now].map((text) => validNumber(text, SCALE_RULE));
    return typeof before === 'number' && typeof now === 'number' && now > before
      ? format.number(add(now, -before), 2)
      : '';
  };
  // Choosing a portion, or setting the amount in any other way, leaves the scale.
  const stands = typed !== null && form.measure.kind === 'unit' && form.text === difference(typed);
  if (typed && !stands) setTyped(null);
  const readings = stands ? typed : null;
  const read = (next: Readings): void => {
    setTyped(next);
    form.type(difference(next), UNIT_MEASURE);
  };
  return {
    readings,
    read,
    start: () => read({ before: format.number(plate?.grams ?? 0, 2), now: '' }),
    stop: () => setTyped(null),
    placed(item) {
      const weighedOnto = readings && validNumber(readings.before, SCALE_RULE);
      return weighedOnto === null ? item : { ...item, weighedOnto };
    },
  };
}
