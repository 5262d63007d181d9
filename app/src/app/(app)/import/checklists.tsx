export { ChecklistImportScreen as default } from '@/components/imports/import-screen';
