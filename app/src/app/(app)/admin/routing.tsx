export { RoutingScreen as default } from '@/components/inbox/routing-screen';
