import { ingredientsOf } from '@carb-diary/core/counting/recipe';
import type { FoodItem, Meal, MealItem } from '@carb-diary/core/records/meal';
import { useRef, useState } from 'react';
import { useFormat } from '@/i18n/language';
import { useLine, type Line } from '@/parts/meal/line/use-line';
import { useFibreConvention } from '@/state/diary/region';

/** What someone usually eats of a food says nothing of how much goes in the pot. */
const NO_HISTORY: readonly Meal[] = [];

export type ChangeIngredients = (changed: (current: FoodItem[]) => FoodItem[]) => void;

/** A recipe's line, and what it would add to the ingredients: its counted parts, then its proposals. */
export function useIngredientLine(
  ingredients: FoodItem[],
  changeIngredients: ChangeIngredients,
): { line: Line; typed: FoodItem[] } {
  const fibreInCarbs = useFibreConvention();
  const { words } = useFormat();
  const [text, setText] = useState('');
  const latestText = useRef(text);
  const asIngredients = (items: readonly MealItem[]): FoodItem[] =>
    ingredientsOf(items, fibreInCarbs, words.directCarbs);
  const line = useLine({
    purpose: 'recipe',
    line: text,
    items: ingredients,
    fibreInCarbs,
    hypo: false,
    history: NO_HISTORY,
    change: (next) =>
      changeIngredients((current) => {
        const { line: nextText = latestText.current, items } = next({
          line: latestText.current,
          items: current,
        });
        setText((latestText.current = nextText));
        return items ? asIngredients(items) : current;
      }),
  });
  return { line, typed: asIngredients([...line.items, ...line.proposals]) };
}
