export { NewDeviceScreen as default } from '@/components/devices/admin/new-device-screen';
