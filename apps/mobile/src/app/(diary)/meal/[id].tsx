export { EditMealScreen as default } from '@/features/meal/builder/edit-meal-screen';
