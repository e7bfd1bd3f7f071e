export { UsersScreen as default } from '@/features/account/admin/users-screen';
