export { EquipmentScreen as default } from '@/components/equipment/equipment-screen';
