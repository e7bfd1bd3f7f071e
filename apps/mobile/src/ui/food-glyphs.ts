import type { Category } from '@carb-diary/core/records/food';
import type { Meal, MealItem, MealType } from '@carb-diary/core/records/meal';
import Apple from 'lucide-react-native/icons/apple';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import Cookie from 'lucide-react-native/icons/cookie';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Hash from 'lucide-react-native/icons/hash';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import Zap from 'lucide-react-native/icons/zap';
import type { Glyph } from './icon';

export const CATEGORY_GLYPHS: Record<Category, Glyph> = {
  starch: Wheat,
  bread: Croissant,
  fruit: Apple,
  vegetable: Carrot,
  dairy: Milk,
  sweet: Candy,
  drink: CupSoda,
  dish: CookingPot,
  other: Utensils,
};

export const MEAL_TYPE_GLYPHS: Record<MealType, Glyph> = {
  breakfast: Sunrise,
  lunch: Sun,
  snack: Cookie,
  dinner: Moon,
};

export const HYPO_GLYPH = Zap;

export function mealGlyph({ type, hypo }: Pick<Meal, 'type' | 'hypo'>): Glyph {
  return hypo ? HYPO_GLYPH : MEAL_TYPE_GLYPHS[type];
}

export function itemGlyph(item: MealItem): Glyph {
  return item.kind === 'food' ? CATEGORY_GLYPHS[item.category] : Hash;
}
