import { quotedFigure, type FoodDetails } from '@carb-diary/core/forms/food-label';
import { weightlessServingWords } from '@carb-diary/core/forms/serving-words';
import { NUTRIENTS, type Category, type FoodUnit, type Nutrient } from '@carb-diary/core/records/food';

type Figures = Record<Nutrient, number | null>;

/** A food as the command prints it. Its figures are per 100 g or 100 ml, and null when unknown. */
export interface FlatFood extends Figures {
  name: string;
  brand: string | null;
  barcode: string | null;
  category: Category;
  unit: FoodUnit;
  fibreInCarbs: boolean;
  portions: { label: string; grams: number }[];
  /** Only for a serving with no weight, which has no figure per 100 g. */
  perServing?: Figures;
  /** What that serving is said to be: "3 biscuits". */
  serving?: string;
}

function figures(figureOf: (nutrient: Nutrient) => number | null): Figures {
  return Object.fromEntries(NUTRIENTS.map((nutrient) => [nutrient, figureOf(nutrient)])) as Figures;
}

export function flatFood({ name, brand, barcode, category, nutrition, portions }: FoodDetails): FlatFood {
  const { unit, fibreInCarbs } = nutrition;
  const food = { name, brand, barcode, category, unit, fibreInCarbs };
  const quoted = figures((nutrient) => quotedFigure(nutrition, nutrient));
  if (unit === 'serving') {
    const serving = weightlessServingWords({ nutrition, portions });
    return { ...food, ...figures(() => null), portions: [], perServing: quoted, ...(serving && { serving }) };
  }
  return { ...food, ...quoted, portions: portions.map(({ label, size }) => ({ label, grams: size })) };
}
