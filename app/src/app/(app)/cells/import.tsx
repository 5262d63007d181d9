export { ImportCellsScreen as default } from '@/components/grid/cells/import-cells-screen';
