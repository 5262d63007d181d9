export { SmsSetupScreen as default } from '@/components/channels/setup/sms-screen';
