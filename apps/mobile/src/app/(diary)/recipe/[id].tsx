export { EditRecipeScreen as default } from '@/features/foods/recipes/recipe-screens';
