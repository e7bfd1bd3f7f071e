export { MenuScreen as default } from '@/features/plans/menu-screen';
