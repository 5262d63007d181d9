export { CodeSheetScreen as default } from '@/components/admin/code-sheet-screen';
