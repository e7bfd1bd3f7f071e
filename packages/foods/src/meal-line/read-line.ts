import type { Language } from '@carb-diary/core/language';
import { LIMITS } from '@carb-diary/core/limits';
import { portionMeasure, UNIT_MEASURE } from '@carb-diary/core/measures';
import { validNumber } from '@carb-diary/core/quantity-form';
import type { Catalog } from '../catalog';
import type { LineMatch, LinePart, Reading } from './line-part';

export interface LineContext {
  catalog: Catalog;
  language: Language;
  /** How often this person has logged each food id. */
  habits?: ReadonlyMap<string, number>;
}

const PART = /(?:(?!\s(?:and|et)\s)(?:[^,;+]|,(?=\d)))+/g;
const AMOUNT = /(?:^|\s)([\d.,/]+|an?|une?)(?: ?(g)\b|\s)/i;

function readPart(text: string, { catalog, habits }: LineContext): Reading {
  const [amount = '', number = '', grams] = AMOUNT.exec(text) ?? [];
  const count = /^[au]/i.test(number)
    ? 1
    : validNumber(number, { min: LIMITS.minAmount, max: LIMITS.maxAmount, fractions: true });
  const name = text.replace(amount, ' ').trim();
  if (count && /^(de |of )?(carbs?|glucides?)$/i.test(name))
    return { status: 'direct', grams: count, name: '' };
  const matches = catalog.match(name, habits).slice(0, 6);
  const others = matches.flatMap(({ id }): LineMatch[] => {
    const food = catalog.get(id);
    if (!food) return [];
    const portion = food.portions.find(({ kind }) => kind === 'medium');
    const weighed = food.nutrition.unit === 'g' ? UNIT_MEASURE : undefined;
    const measure = grams ? weighed : portion && portionMeasure(portion);
    return [{ food, quantity: measure && count ? { measure, count } : null }];
  });
  const [best, ...rest] = others;
  if (!best) return { status: 'unsettled', reason: 'noFood', others };
  if (matches[0]?.confidence !== 'exact') return { status: 'unsettled', reason: 'unsureFood', others };
  if (!best.quantity) return { status: 'unsettled', reason: count ? 'unknownMeasure' : 'noAmount', others };
  return { status: 'food', food: best.food, quantity: best.quantity, others: rest };
}

export function readMealLine(line: string, context: LineContext): LinePart[] {
  if (line.length > LIMITS.mealLine)
    return [{ text: line, start: 0, end: line.length, status: 'unsettled', reason: 'tooLong', others: [] }];
  return [...line.matchAll(PART)].flatMap((found) => {
    const text = found[0].replace(/^\s*(?:(?:and|et)\s)?/, '').trim();
    const start = found.index + found[0].indexOf(text);
    return text === '' ? [] : [{ text, start, end: start + text.length, ...readPart(text, context) }];
  });
}
