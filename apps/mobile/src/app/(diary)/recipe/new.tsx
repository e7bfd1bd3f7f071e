export { NewRecipeScreen as default } from '@/features/foods/recipes/recipe-screens';
