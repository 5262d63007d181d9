export { CellsScreen as default } from '@/components/grid/cells/cells-screen';
