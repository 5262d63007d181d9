export { ChainScreen as default } from '@/components/inbox/chain-screen';
