export { FoodsScreen as default } from '@/features/food-search/foods-screen';
