export { AreasScreen as default } from '@/components/admin/areas-screen';
