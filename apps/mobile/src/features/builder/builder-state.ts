import type { Food } from '@carb-diary/core/food';
import type { FoodChange } from '@carb-diary/core/log-again';
import { create } from 'zustand';

interface BuilderState {
  /** The saved meal whose editor is open. Foods go to it, or else to the person's new meal. */
  editedMealId: string | null;
  /** Chosen on another screen, and waiting for its amount. */
  incomingFood: Food | null;
  /** What "log again" found changed, by the id of the meal that it filled. */
  foodChanges: { mealId: string; changes: FoodChange[] } | null;
}

/** What other screens hand to the builder. The meal itself is in its draft. */
export const useBuilderState = create<BuilderState>(() => ({
  editedMealId: null,
  incomingFood: null,
  foodChanges: null,
}));
