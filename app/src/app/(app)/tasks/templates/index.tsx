export { TemplatesScreen as default } from '@/components/inspections/templates/templates-screen';
