export { SignInsScreen as default } from '@/components/settings/sign-ins-screen';
