import { array, mixed, object, type ObjectSchema } from 'yup';
import { scale } from '../counting/decimal';
import { recipeCarbs, recipeNutrition } from '../counting/recipe';
import type { Food, FoodRecord } from '../records/food';
import { LIMITS } from '../records/limits';
import type { FoodItem } from '../records/meal';
import type { Unstamped } from '../records/record';
import type { Language } from '../text/language';
import { nameProblem, ruleProblem, typedField } from './food-form-schema';
import { numberText } from './food-form-values';
import { SERVING_PORTION_ID, servingPortion } from './food-label';
import type { NumberRule } from './number-schema';
import { parseTypedNumber } from './typed-number';

const MAX_SERVINGS = 200;

/** The recipe editor as typed. It needs the cooked weight, the servings or both. */
export interface RecipeFormValues {
  name: string;
  ingredients: FoodItem[];
  weight: string;
  servings: string;
}

/** Besides the food form's own. */
export type RecipeFormProblem = 'noIngredients' | 'tooManyIngredients' | 'noYield' | 'lighterThanCarbs';

const WEIGHT_RULE: NumberRule = { min: LIMITS.minAmount, max: LIMITS.maxAmount, sums: true };

/** The cooked weight, which may be typed as a sum. */
export function cookedWeight(text: string): number | undefined {
  const { value = 0 } = parseTypedNumber(text, WEIGHT_RULE);
  return value > 0 ? value : undefined;
}

function weightProblem(text: string, form: RecipeFormValues): string | null {
  if (text.trim() === '') return form.servings.trim() === '' ? 'noYield' : null;
  const weight = cookedWeight(text) ?? 0;
  return (
    ruleProblem(text, WEIGHT_RULE) ??
    (weight < recipeCarbs(form.ingredients, false) ? 'lighterThanCarbs' : null)
  );
}

export const recipeFormSchema: ObjectSchema<RecipeFormValues> = object({
  name: typedField((text) => nameProblem(text, '')),
  ingredients: array(mixed<FoodItem>().required())
    .required()
    .min(1, 'noIngredients')
    .max(LIMITS.itemsPerMeal, 'tooManyIngredients'),
  weight: typedField(weightProblem),
  servings: typedField((text) => ruleProblem(text, { min: 1, max: MAX_SERVINGS, optional: true })),
});

export function recipeFormValues(food: FoodRecord, language: Language): RecipeFormValues {
  const { per, unit } = food.nutrition;
  const serving = food.portions.find(({ id }) => id === SERVING_PORTION_ID);
  const servings = unit === 'serving' ? per : serving ? scale(per, 1, serving.size, 2) : null;
  return {
    name: food.name,
    ingredients: food.recipe?.ingredients ?? [],
    weight: numberText(unit === 'serving' ? null : per, language),
    servings: numberText(servings, language),
  };
}

/** `values` must have passed `recipeFormSchema`. `target` is the recipe being edited, or a new id. */
export function foodFromRecipe(
  { name, ingredients, ...typed }: RecipeFormValues,
  target: FoodRecord | Pick<FoodRecord, 'id' | 'scope'>,
  foodOf: (id: string) => Food | null,
  language: Language,
): Unstamped<FoodRecord> {
  const weight = cookedWeight(typed.weight);
  const servings = parseTypedNumber(typed.servings).value;
  const made = weight
    ? { per: weight, unit: 'g' as const }
    : { per: servings ?? 1, unit: 'serving' as const };
  return {
    kind: 'food',
    source: 'recipe',
    brand: null,
    barcode: null,
    category: 'dish',
    overrides: null,
    hidden: false,
    ...target,
    name: name.trim(),
    nutrition: recipeNutrition(ingredients, made, foodOf),
    portions: weight && servings ? [servingPortion(scale(weight, 1, servings, 6), language)] : [],
    recipe: { ingredients },
  };
}
