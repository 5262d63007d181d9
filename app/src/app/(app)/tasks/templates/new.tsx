export { NewTemplateScreen as default } from '@/components/inspections/templates/template-screens';
