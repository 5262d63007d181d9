export { ChannelsScreen as default } from '@/components/channels/channels-screen';
