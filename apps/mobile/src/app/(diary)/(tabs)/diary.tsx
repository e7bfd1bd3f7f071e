export { DiaryScreen as default } from '@/features/diary/diary-screen';
