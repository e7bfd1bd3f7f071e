export { DiaryLayout as default } from '@/shell/diary-layout';
