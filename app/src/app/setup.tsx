export { SetupScreen as default } from '@/components/accounts/setup-screen';
