export { TrendsScreen as default } from '@/features/trends/trends-screen';
