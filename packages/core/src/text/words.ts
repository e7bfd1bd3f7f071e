import type { Category, Nutrient } from '../records/food';
import type { MealType } from '../records/meal';
import type { Language } from './language';

/** The field's own words, which the screens, the report and shared text must agree on. */
export interface Words {
  mealType: Record<MealType, string>;
  category: Record<Category, string>;
  nutrient: Record<Nutrient, string>;
  hypo: string;
  /** The title of imported foods that belong to no meal type. */
  unsorted: string;
  /** The name of a direct figure that was given none. */
  directCarbs: string;
  unknown: string;
  convention: (fibreInCarbs: boolean) => string;
  servings: (count: number) => string;
  weighedWhole: string;
}

const pluralRules: Partial<Record<Language, Intl.PluralRules>> = {};

/** French keeps the singular below 2 ("1,5 portion"); English only at exactly 1. */
export function plural(language: Language, count: number, one: string, other: string): string {
  pluralRules[language] ??= new Intl.PluralRules(language);
  return pluralRules[language].select(count) === 'one' ? one : other;
}

export const WORDS: Record<Language, Words> = {
  en: {
    mealType: { breakfast: 'Breakfast', lunch: 'Lunch', snack: 'Snack', dinner: 'Dinner' },
    category: {
      starch: 'Starches',
      bread: 'Bread',
      fruit: 'Fruit',
      vegetable: 'Vegetables',
      dairy: 'Dairy',
      sweet: 'Sweets',
      drink: 'Drinks',
      dish: 'Dishes',
      other: 'Other',
    },
    nutrient: {
      kcal: 'Energy',
      carbs: 'Carbohydrate',
      sugars: 'of which sugars',
      polyols: 'of which polyols',
      fibre: 'Fibre',
      protein: 'Protein',
      fat: 'Fat',
      salt: 'Salt',
    },
    hypo: 'Hypo treatment',
    unsorted: 'Unsorted',
    directCarbs: 'Carbohydrate',
    unknown: 'Unknown',
    convention: (fibreInCarbs) => (fibreInCarbs ? 'Fibre included' : 'Fibre excluded'),
    servings: (count) => plural('en', count, 'serving', 'servings'),
    weighedWhole: 'weighed whole',
  },
  fr: {
    mealType: { breakfast: 'Petit-déjeuner', lunch: 'Déjeuner', snack: 'Collation', dinner: 'Dîner' },
    category: {
      starch: 'Féculents',
      bread: 'Pains',
      fruit: 'Fruits',
      vegetable: 'Légumes',
      dairy: 'Laitages',
      sweet: 'Produits sucrés',
      drink: 'Boissons',
      dish: 'Plats',
      other: 'Autres',
    },
    nutrient: {
      kcal: 'Énergie',
      carbs: 'Glucides',
      sugars: 'dont sucres',
      polyols: 'dont polyols',
      fibre: 'Fibres',
      protein: 'Protéines',
      fat: 'Matières grasses',
      salt: 'Sel',
    },
    hypo: 'Resucrage',
    unsorted: 'Non classé',
    directCarbs: 'Glucides',
    unknown: 'Inconnu',
    convention: (fibreInCarbs) => (fibreInCarbs ? 'Fibres comprises' : 'Hors fibres'),
    servings: (count) => plural('fr', count, 'portion', 'portions'),
    weighedWhole: 'pesé entier',
  },
};
