export { EditFoodScreen as default } from '@/features/food-form/edit-food-screen';
