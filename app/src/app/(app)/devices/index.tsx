export { DevicesScreen as default } from '@/components/devices/list/devices-screen';
