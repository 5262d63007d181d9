export { DrillScreen as default } from '@/components/inbox/drill-screen';
