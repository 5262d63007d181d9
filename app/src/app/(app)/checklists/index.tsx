export { ChecklistsScreen as default } from '@/components/checklists/library/checklists-screen';
