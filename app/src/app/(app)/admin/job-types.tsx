export { JobTypesScreen as default } from '@/components/admin/job-types-screen';
