export { PersonScreen as default } from '@/components/admin/person-screen';
