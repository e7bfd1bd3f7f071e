import type { Food } from '@carb-diary/core/food';
import { router } from 'expo-router';
import { useBuilderState } from './builder-state';

/** Closes whatever screens are over the builder. */
export function returnToBuilder(): void {
  const { editedMealId } = useBuilderState.getState();
  if (editedMealId) router.dismissTo(`/meal/${editedMealId}`);
  else if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

function addToMeal(food: Food): void {
  useBuilderState.setState({ incomingFood: food });
  returnToBuilder();
}

/** Goes to the builder with the quantity editor open on the food. */
export function useAddToMeal(): (food: Food) => void {
  return addToMeal;
}
