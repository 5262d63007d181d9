export { SavedOfflineScreen as default } from '@/components/outbox/saved-offline-screen';
