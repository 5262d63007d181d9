import type { DetailField, EventWording } from '../audit/wording';
import { type EditableEvent, eventName } from './rules';

export const groupChatCatalogue = {
  group_chat: {
    create: { zh: '添加了群通知', en: 'added the group chat' },
    update: { zh: '修改了群通知', en: 'changed the group chat' },
    remove: { zh: '删除了群通知', en: 'removed the group chat' },
    test: { zh: '发送了测试消息到群', en: 'sent a test post to' },
    retry: { zh: '发送群消息失败，将重试：', en: 'could not post, and will retry, to' },
    fail: { zh: '放弃发送群消息：', en: 'gave up on posts to' },
  },
} satisfies Record<string, EventWording>;

export const groupChatFields: Record<string, DetailField> = {
  chatHosts: { zh: '群通知主机', en: 'Group chat hosts' },
  chatHost: { zh: '主机', en: 'Host' },
  chatEvents: {
    zh: '事项',
    en: 'Events',
    show: (event, language) => eventName(event as EditableEvent)[language],
  },
  postsLost: { zh: '未发出的消息数', en: 'Posts not sent' },
};
