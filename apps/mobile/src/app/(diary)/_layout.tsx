export { DiaryLayout as default } from '@/features/navigation/diary-layout';
