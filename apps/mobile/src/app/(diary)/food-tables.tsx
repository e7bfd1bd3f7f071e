export { FoodTablesScreen as default } from '@/features/foods/tables/food-tables-screen';
