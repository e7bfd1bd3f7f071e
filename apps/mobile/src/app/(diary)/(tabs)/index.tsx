export { MealScreen as default } from '@/features/meal/builder/meal-screen';
