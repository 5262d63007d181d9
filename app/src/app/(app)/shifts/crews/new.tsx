export { CrewScreen as default } from '@/components/shifts/crew-screen';
