export { QuestionImportScreen as default } from '@/components/imports/import-screen';
