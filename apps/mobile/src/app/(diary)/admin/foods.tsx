export { SharedFoodsScreen as default } from '@/features/shared-foods/shared-foods-screen';
