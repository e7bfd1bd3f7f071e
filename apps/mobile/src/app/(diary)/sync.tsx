export { SyncScreen as default } from '@/features/account/settle/sync-screen';
