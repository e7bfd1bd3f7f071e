export { ImportFoodsScreen as default } from '@/features/foods/import/import-foods-screen';
