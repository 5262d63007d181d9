export { WechatSetupScreen as default } from '@/components/channels/setup/wechat-screen';
