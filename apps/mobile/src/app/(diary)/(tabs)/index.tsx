export { MealScreen as default } from '@/features/builder/meal-screen';
