export { ReportScreen as default } from '@/features/transfer/report-screen';
