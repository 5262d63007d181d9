export { CalendarScreen as default } from '@/components/shifts/calendar-screen';
