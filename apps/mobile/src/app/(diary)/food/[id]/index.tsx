export { FoodDetailScreen as default } from '@/features/food-detail/food-detail-screen';
