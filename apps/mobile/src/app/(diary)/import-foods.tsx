export { ImportFoodsScreen as default } from '@/features/food-import/import-foods-screen';
