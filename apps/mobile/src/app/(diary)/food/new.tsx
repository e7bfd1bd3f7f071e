export { NewFoodScreen as default } from '@/features/food-form/new-food-screen';
