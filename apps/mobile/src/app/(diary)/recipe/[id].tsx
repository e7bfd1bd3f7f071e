export { EditRecipeScreen as default } from '@/features/recipes/recipe-screens';
