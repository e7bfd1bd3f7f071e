export { AppRoot as default } from '@/shell/app-root';
