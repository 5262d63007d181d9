import type { EventWording } from '../audit/wording';

export const alertEvents = {
  send: { zh: '发出了通知：', en: 'sent an alert about' },
  fail: { zh: '未能发出通知：', en: 'could not send an alert about' },
} satisfies EventWording;
