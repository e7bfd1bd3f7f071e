import Big from 'big.js';
import { parseBarcode } from '../records/barcode';
import {
  NUTRIENTS,
  type Category,
  type Food,
  type FoodRecord,
  type Nutrient,
  type Portion,
} from '../records/food';
import type { NewId, Unstamped } from '../records/record';
import type { Language } from '../text/language';
import { quotedFigure, SERVING_PORTION_ID, type FoodDetails, type Label } from './food-label';
import { describedServing, servingWords } from './serving-words';
import { parseTypedNumber, type TypedNumber } from './typed-number';

/** What a label's figures describe, for a pack that gives both dry and cooked or drained weights. */
export const FOOD_STATES = ['asSold', 'cooked', 'drained'] as const;
export type FoodState = (typeof FOOD_STATES)[number];

/** The state goes into the name, which is what the user sees when weighing. */
const STATE_WORDS: Record<Language, Record<FoodState, string>> = {
  en: { asSold: 'weighed as sold', cooked: 'weighed cooked', drained: 'weighed drained' },
  fr: { asSold: 'poids tel que vendu', cooked: 'poids cuit', drained: 'poids égoutté' },
};

export interface PortionValues {
  /** Null for a portion that the user has just added. */
  portionId: string | null;
  label: string;
  size: string;
}

/** The food form as typed. */
export interface FoodFormValues extends Record<Nutrient, string> {
  name: string;
  brand: string;
  barcode: string;
  category: Category;
  /** Whether the figures are for a serving rather than for 100 of `unit`. */
  perServing: boolean;
  unit: 'g' | 'ml';
  /** In `unit`. Empty for a serving with no weight. */
  servingSize: string;
  /** What the serving is, such as "3 biscuits". May be empty. */
  servingWords: string;
  fibreInCarbs: boolean;
  /** Null when there is nothing to ask. */
  state: FoodState | 'unanswered' | null;
  portions: PortionValues[];
}

/** A stored number as text that reads back as exactly that number. */
export function numberText(value: number | null, language: Language): string {
  if (value === null) return '';
  const digits = new Big(value).round(9).toFixed();
  // "28.349" could be read as thousands; "28.3490" cannot.
  const text = parseTypedNumber(digits).problem === 'ambiguous' ? `${digits}0` : digits;
  return language === 'fr' ? text.replace('.', ',') : text;
}

export function parseNutrient(nutrient: Nutrient, text: string): TypedNumber {
  return parseTypedNumber(text, { belowThousand: nutrient !== 'kcal' });
}

/** Such a food is counted in servings, so it has no portions by weight. */
export function isWeightless(values: Pick<FoodFormValues, 'perServing' | 'servingSize'>): boolean {
  return values.perServing && values.servingSize.trim() === '';
}

export function foodFormValues(food: FoodDetails, language: Language): FoodFormValues {
  const { nutrition } = food;
  const weightless = nutrition.unit === 'serving';
  const perServing = weightless || nutrition.per !== 100;
  const figures = NUTRIENTS.map((nutrient) => [
    nutrient,
    numberText(weightless ? quotedFigure(nutrition, nutrient) : nutrition[nutrient], language),
  ]);
  const isTheServing = ({ id, size }: Portion): boolean =>
    perServing && id === SERVING_PORTION_ID && size === nutrition.per;
  return {
    ...(Object.fromEntries(figures) as Record<Nutrient, string>),
    name: food.name,
    brand: food.brand ?? '',
    barcode: food.barcode ?? '',
    category: food.category,
    perServing,
    unit: nutrition.unit === 'ml' ? 'ml' : 'g',
    servingSize: perServing && !weightless ? numberText(nutrition.per, language) : '',
    servingWords: servingWords(food.portions.find(isTheServing) ?? { label: '' }),
    fibreInCarbs: nutrition.fibreInCarbs,
    state: null,
    portions: (weightless ? [] : food.portions)
      .filter((portion) => !isTheServing(portion))
      .map(({ id, label, size }) => ({ portionId: id, label, size: numberText(size, language) })),
  };
}

/** The figures typed so far. What is blank or unreadable is unknown; an unreadable serving size is NaN. */
export function typedLabel(values: FoodFormValues): Label {
  const figures = NUTRIENTS.map((nutrient) => [
    nutrient,
    parseNutrient(nutrient, values[nutrient]).value ?? null,
  ]);
  const size = values.perServing ? (parseTypedNumber(values.servingSize).value ?? NaN) : 100;
  return {
    ...(Object.fromEntries(figures) as Record<Nutrient, number | null>),
    ...(isWeightless(values) ? { per: 1, unit: 'serving' } : { per: size, unit: values.unit }),
    fibreInCarbs: values.fibreInCarbs,
  };
}

/** A row left wholly empty is not a portion. */
export function isBlankPortion({ label, size }: PortionValues): boolean {
  return label.trim() === '' && size.trim() === '';
}

function portionsOf(values: FoodFormValues, before: Portion[], language: Language, newId: NewId): Portion[] {
  const isDescribed = values.servingWords.trim() !== '';
  const serving = describedServing(typedLabel(values).per, values.servingWords, language);
  if (isWeightless(values)) return isDescribed ? [serving] : [];
  const typed = values.portions
    .filter((row) => !isBlankPortion(row))
    .map((row): Portion => {
      const label = row.label.trim();
      const size = parseTypedNumber(row.size).value ?? NaN;
      const old = before.find(({ id }) => id === row.portionId);
      if (old?.label !== label) return { id: newId(), label, size };
      const { estimate, ...measured } = old;
      return old.size === size ? old : { ...measured, size };
    });
  if (!values.perServing) return typed;
  const others = typed.map((portion) => (portion.id === serving.id ? { ...portion, id: newId() } : portion));
  // A row may already stand for it, such as "slice" on a label given per slice.
  return !isDescribed && others.some(({ size }) => size === serving.size) ? others : [serving, ...others];
}

/** The food that a form saves into: the stored record, a new one, or a correction of another. */
export type FoodFormTarget = Omit<Unstamped<FoodRecord>, 'nutrition'> & FoodDetails;

/** A table's own wording of a figure holds only while that figure is untouched. */
function stillPublished(target: FoodFormTarget, label: Label): Pick<Food, 'published'> {
  const kept = Object.entries(target.published ?? {}).filter(
    ([nutrient]) =>
      label.per === target.nutrition.per &&
      label[nutrient as Nutrient] === target.nutrition[nutrient as Nutrient],
  );
  return kept.length > 0 ? { published: Object.fromEntries(kept) } : {};
}

/** `values` must have passed `foodFormSchema`. Fields that the form does not show are kept. */
export function foodFromForm(
  values: FoodFormValues,
  target: FoodFormTarget,
  language: Language,
  newId: NewId,
): Unstamped<FoodRecord> {
  const label = typedLabel(values);
  if (label.carbs === null) throw new Error('The food form was not validated');
  const { published, ...kept } = target;
  const { state } = values;
  const name = values.name.trim();
  return {
    ...kept,
    ...stillPublished(target, label),
    name: state === null || state === 'unanswered' ? name : `${name} (${STATE_WORDS[language][state]})`,
    brand: values.brand.trim() || null,
    barcode: parseBarcode(values.barcode),
    category: values.category,
    nutrition: { ...target.nutrition, ...label, carbs: label.carbs },
    portions: portionsOf(values, target.portions, language, newId),
  };
}
