import { foodFormValues, type FoodFormValues } from '@carb-diary/core/forms/food-form-values';
import { NUTRIENTS } from '@carb-diary/core/records/food';
import type { Language } from '@carb-diary/core/text/language';
import type { Product } from './product';

export function hasFigures(values: FoodFormValues): boolean {
  const figures = [
    ...NUTRIENTS.map((nutrient) => values[nutrient]),
    ...values.portions.map(({ size }) => size),
  ];
  return figures.some((text) => text.trim() !== '');
}

/**
 * Fills the form's blanks from a product. A label is taken whole or not at all, since typed figures
 * may be for another amount or convention than the product's.
 */
export function prefilled(typed: FoodFormValues, product: Product, language: Language): FoodFormValues {
  const found = foodFormValues(product.food, language);
  const identity = {
    name: typed.name.trim() === '' ? found.name : typed.name,
    brand: typed.brand.trim() === '' ? found.brand : typed.brand,
    category: typed.category === 'other' ? found.category : typed.category,
    barcode: typed.barcode,
  };
  if (hasFigures(typed) || product.source === 'upcitemdb') return { ...typed, ...identity };
  return {
    ...found,
    ...identity,
    state: product.cautions.includes('stateUncertain') ? 'unanswered' : null,
  };
}
