export { ProductSearchScreen as default } from '@/features/foods/online/product-search-screen';
