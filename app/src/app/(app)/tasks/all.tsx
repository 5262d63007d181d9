export { HistoryScreen as default } from '@/components/inspections/list/history-screen';
