export { LabelsScreen as default } from '@/components/inspections/labels/labels-screen';
