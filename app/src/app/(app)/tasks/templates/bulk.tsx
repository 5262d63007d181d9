export { BulkTemplatesScreen as default } from '@/components/inspections/templates/bulk-screen';
