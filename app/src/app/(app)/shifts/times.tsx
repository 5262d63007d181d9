export { ShiftTimesScreen as default } from '@/components/shifts/shift-times-screen';
