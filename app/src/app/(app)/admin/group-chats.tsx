export { GroupChatsScreen as default } from '@/components/channels/group-chats-screen';
