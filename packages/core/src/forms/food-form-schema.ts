import { array, boolean, mixed, object, string, type ObjectSchema, type StringSchema } from 'yup';
import { add } from '../counting/decimal';
import { parseBarcode } from '../records/barcode';
import { CATEGORIES, type Category, type Nutrient } from '../records/food';
import { LIMITS } from '../records/limits';
import {
  isBlankPortion,
  isWeightless,
  parseNutrient,
  typedLabel,
  type FoodFormValues,
  type FoodState,
  type PortionValues,
} from './food-form-values';
import type { FoodDetails, Label } from './food-label';
import { numberProblem, problemMessage, type NumberRule } from './number-schema';

/** The form's own problems, besides those of any field (`FieldProblem`). */
export type FoodFormProblem =
  | 'barcodeDigits'
  | 'overWeight'
  | 'overServing'
  | 'overEnergy'
  | 'overCarbs'
  | 'fibreOverCarbs'
  | 'sumOverWeight'
  | 'stateUnanswered'
  | 'tooManyPortions';

/** A serving with no weight is taken to hold no more than this many grams of anything. */
const LARGEST_SERVING = LIMITS.directCarbs;

/** The most of a nutrient that the label's amount of food can hold. */
export function nutrientCeiling(label: Pick<Label, 'per' | 'unit'>, nutrient: Nutrient): number {
  const grams = label.unit === 'serving' ? LARGEST_SERVING : label.per;
  return nutrient === 'kcal' ? (grams * LIMITS.kcalPer100) / 100 : grams;
}

/** By how much a part of the carbohydrate is more than the whole. */
export function excessOverCarbs(label: Label, part: 'sugars' | 'polyols' | 'fibre'): number {
  const figure = label[part];
  if (figure === null || label.carbs === null || (part === 'fibre' && !label.fibreInCarbs)) return 0;
  return Math.max(0, add(figure, -label.carbs));
}

/** By how much carbohydrate, protein and fat together outweigh the food. */
export function excessOverWeight(label: Label): number {
  if (label.unit === 'serving' || Number.isNaN(label.per)) return 0;
  return Math.max(0, [label.carbs ?? 0, label.protein ?? 0, label.fat ?? 0].reduce(add, -label.per));
}

/** `original` is allowed its own excess: tables publish rounded figures, which do not always add up. */
function nutrientProblem(nutrient: Nutrient, values: FoodFormValues, original: Label): string | null {
  const { value, problem } = parseNutrient(nutrient, values[nutrient]);
  if (problem === 'empty') return nutrient === 'carbs' ? 'required' : null;
  if (problem) return problem;
  const label = typedLabel(values);
  if (value > nutrientCeiling(label, nutrient)) {
    if (nutrient === 'kcal') return 'overEnergy';
    return label.unit === 'serving' ? 'overServing' : 'overWeight';
  }
  if (nutrient === 'carbs') {
    return excessOverWeight(label) > excessOverWeight(original) ? 'sumOverWeight' : null;
  }
  if (nutrient !== 'sugars' && nutrient !== 'polyols' && nutrient !== 'fibre') return null;
  if (excessOverCarbs(label, nutrient) <= excessOverCarbs(original, nutrient)) return null;
  return nutrient === 'fibre' ? 'fibreOverCarbs' : 'overCarbs';
}

export function ruleProblem(text: string, rule: NumberRule): string | null {
  const problem = numberProblem(text, rule);
  return problem && problemMessage(problem);
}

function amountProblem(text: string): string | null {
  return ruleProblem(text, { min: LIMITS.minAmount, max: LIMITS.maxAmount });
}

function lengthProblem(text: string, limit: number): string | null {
  return text.trim().length > limit ? problemMessage({ code: 'tooLong', limit }) : null;
}

/** A table's long name passes for as long as it is not retyped. */
export function nameProblem(text: string, original: string): string | null {
  if (text.trim() === '') return 'required';
  return text.trim() === original.trim() ? null : lengthProblem(text, LIMITS.typedFoodName);
}

/** A typed field, checked with the object that it is in and the whole form. */
export function typedField<Parent, Form = Parent>(
  problemOf: (text: string, parent: Parent, form: Form) => string | null,
): StringSchema<string> {
  return string()
    .defined()
    .test((text, { parent, from, createError }) => {
      const message = problemOf(text, parent as Parent, from?.at(-1)?.value as Form);
      return message === null || createError({ message });
    });
}

function portionField(problemOf: (text: string) => string | null): StringSchema<string> {
  return typedField<PortionValues, FoodFormValues>((text, row, form) =>
    isBlankPortion(row) || isWeightless(form) ? null : problemOf(text),
  );
}

/** The rules for what a person types. `original` is the food that the form opened with. */
export function foodFormSchema(original: FoodDetails): ObjectSchema<FoodFormValues> {
  const nutrient = (name: Nutrient): StringSchema<string> =>
    typedField<FoodFormValues>((_, form) => nutrientProblem(name, form, original.nutrition));
  return object({
    name: typedField((text) => nameProblem(text, original.name)),
    brand: typedField((text) => lengthProblem(text, LIMITS.brand)),
    barcode: typedField((text) => (text.trim() === '' || parseBarcode(text) ? null : 'barcodeDigits')),
    category: mixed<Category>().required().oneOf(CATEGORIES),
    perServing: boolean().required(),
    unit: mixed<'g' | 'ml'>().required(),
    servingSize: typedField<FoodFormValues>((text, form) =>
      form.perServing && !isWeightless(form) ? amountProblem(text) : null,
    ),
    servingWords: typedField((text) => lengthProblem(text, LIMITS.portionLabel)),
    fibreInCarbs: boolean().required(),
    state: mixed<FoodState | 'unanswered'>().defined().nullable().notOneOf(['unanswered'], 'stateUnanswered'),
    kcal: nutrient('kcal'),
    carbs: nutrient('carbs'),
    sugars: nutrient('sugars'),
    polyols: nutrient('polyols'),
    fibre: nutrient('fibre'),
    protein: nutrient('protein'),
    fat: nutrient('fat'),
    salt: nutrient('salt'),
    portions: array(
      object({
        portionId: string().defined().nullable(),
        label: portionField((text) =>
          text.trim() === '' ? 'required' : lengthProblem(text, LIMITS.portionLabel),
        ),
        size: portionField(amountProblem),
      }),
    )
      .required()
      .test('count', 'tooManyPortions', (rows, { parent }) => {
        const serving = (parent as FoodFormValues).perServing ? 1 : 0;
        return rows.filter((row) => !isBlankPortion(row)).length + serving <= LIMITS.portionsPerFood;
      }),
  });
}
