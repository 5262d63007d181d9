export { EquipmentImportScreen as default } from '@/components/imports/import-screen';
