export { NewChecklistScreen as default } from '@/components/checklists/library/checklist-screens';
