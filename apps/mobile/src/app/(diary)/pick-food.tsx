export { PickFoodScreen as default } from '@/features/builder/pick-food-screen';
