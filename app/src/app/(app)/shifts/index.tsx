export { ShiftsScreen as default } from '@/components/shifts/shifts-screen';
