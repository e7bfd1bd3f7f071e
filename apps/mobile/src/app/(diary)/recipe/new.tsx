export { NewRecipeScreen as default } from '@/features/recipes/recipe-screens';
