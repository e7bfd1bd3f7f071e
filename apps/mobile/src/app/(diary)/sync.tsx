export { SyncScreen as default } from '@/features/sync/settle/sync-screen';
