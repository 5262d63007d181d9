export { AlarmsScreen as default } from '@/components/devices/alarms/alarms-screen';
