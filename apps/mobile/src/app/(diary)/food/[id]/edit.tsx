export { EditFoodScreen as default } from '@/features/foods/form/edit-food-screen';
