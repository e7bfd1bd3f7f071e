export { DiarySearchScreen as default } from '@/features/diary/diary-search-screen';
