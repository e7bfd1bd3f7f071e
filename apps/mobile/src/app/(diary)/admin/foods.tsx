export { SharedFoodsScreen as default } from '@/features/foods/shared/shared-foods-screen';
