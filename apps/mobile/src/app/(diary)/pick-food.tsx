export { PickFoodScreen as default } from '@/features/meal/builder/pick-food-screen';
