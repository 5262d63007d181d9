export { ReportScreen as default } from '@/components/hazards/report/report-screen';
