export { EditMealScreen as default } from '@/features/builder/edit-meal-screen';
