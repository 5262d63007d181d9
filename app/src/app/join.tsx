export { JoinScreen as default } from '@/components/accounts/join-screen';
