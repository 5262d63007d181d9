export { DepartmentsScreen as default } from '@/components/admin/departments-screen';
