export { OrganisationsScreen as default } from '@/components/accounts/organisations-screen';
