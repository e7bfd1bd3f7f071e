export { FoodDetailScreen as default } from '@/features/foods/detail/food-detail-screen';
