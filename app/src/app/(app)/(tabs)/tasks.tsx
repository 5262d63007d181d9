export { TasksScreen as default } from '@/components/inspections/list/tasks-screen';
