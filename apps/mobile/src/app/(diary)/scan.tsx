export { ScannerScreen as default } from '@/features/foods/scanner/scanner-screen';
