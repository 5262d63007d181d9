export { NewPersonScreen as default } from '@/components/admin/new-person-screen';
