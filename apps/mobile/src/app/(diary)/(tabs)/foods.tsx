export { FoodsScreen as default } from '@/features/foods/foods-screen';
