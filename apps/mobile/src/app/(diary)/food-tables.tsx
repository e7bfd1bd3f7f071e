export { FoodTablesScreen as default } from '@/features/catalog/food-tables-screen';
