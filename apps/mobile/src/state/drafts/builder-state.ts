import type { FoodChange } from '@carb-diary/core/counting/log-again';
import type { OpenDraft } from '@carb-diary/core/records/drafts';
import type { Food } from '@carb-diary/core/records/food';
import { create } from 'zustand';

/** A meal that is logged again, copied or planned, on its way to a person's builder. */
export interface IncomingMeal extends Pick<OpenDraft, 'personId' | 'items' | 'type' | 'moment' | 'hypo'> {
  changes: FoodChange[];
  /** What a plan brings besides. */
  planned?: Pick<OpenDraft, 'mealId' | 'line' | 'note'>;
}

interface BuilderState {
  /** The saved meal whose editor is open. Foods go to it, or else to the person's new meal. */
  editedMealId: string | null;
  /** Chosen on another screen, and waiting for its amount. */
  incomingFood: Food | null;
  incomingMeal: IncomingMeal | null;
  /** Foods whose value is not what it was, by the id of the meal that holds them. */
  foodChanges: { mealId: string; changes: FoodChange[] } | null;
}

/** What other screens hand to the builder. The meal itself is in its draft. */
export const useBuilderState = create<BuilderState>(() => ({
  editedMealId: null,
  incomingFood: null,
  incomingMeal: null,
  foodChanges: null,
}));

export function reportFoodChanges(mealId: string, changes: FoodChange[]): void {
  if (changes.length > 0) useBuilderState.setState({ foodChanges: { mealId, changes } });
}
