export { AgencyScreen as default } from '@/components/admin/agency-screen';
