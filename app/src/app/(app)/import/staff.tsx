export { StaffImportScreen as default } from '@/components/imports/import-screen';
