export { NewFoodScreen as default } from '@/features/foods/form/new-food-screen';
