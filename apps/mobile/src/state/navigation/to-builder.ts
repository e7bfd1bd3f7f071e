import type { Food } from '@carb-diary/core/records/food';
import { router } from 'expo-router';
import { useBuilderState, type IncomingMeal } from '@/state/drafts/builder-state';

/** Closes whatever screens are over the builder. */
function returnToBuilder(): void {
  const { editedMealId } = useBuilderState.getState();
  if (editedMealId) router.dismissTo(`/meal/${editedMealId}`);
  else if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** Goes to the builder with the quantity editor open on the food. */
export function addToMeal(food: Food): void {
  useBuilderState.setState({ incomingFood: food });
  returnToBuilder();
}

/** Goes to the builder with a whole meal, which is not saved until the user saves it. */
export function startMealFrom(incomingMeal: IncomingMeal): void {
  useBuilderState.setState({ incomingMeal });
  returnToBuilder();
}
