import { type DetailField, type EventWording, namedBy } from '../audit/wording';
import { FAULT_NAMES } from './delivery';
import { CHANNEL_NAMES } from './notifier';

export const deliveryCatalogue = {
  alert: {
    send: { zh: '发出了提醒：', en: 'sent an alert about' },
    deliver: { zh: '确认提醒已送达：', en: 'confirmed delivery of an alert about' },
    retry: { zh: '发送提醒失败，将重试：', en: 'could not send, and will retry, an alert about' },
    fail: { zh: '未能送达提醒：', en: 'failed to deliver an alert about' },
    resend: { zh: '重发了提醒：', en: 'resent an alert about' },
    test: { zh: '发送了测试消息', en: 'sent a test message', alone: true },
    connect: {
      zh: '保存了提醒渠道的接入设置',
      en: 'saved the settings of an alert channel',
      alone: true,
    },
    disconnect: { zh: '断开了一个提醒渠道', en: 'disconnected an alert channel', alone: true },
    bind_wechat: { zh: '绑定了微信', en: 'linked their WeChat', alone: true },
    unbind_wechat: { zh: '解除了微信绑定', en: 'unlinked their WeChat', alone: true },
  },
} satisfies Record<string, EventWording>;

export const deliveryFields: Record<string, DetailField> = {
  recipient: { zh: '接收人', en: 'Recipient' },
  channel: { zh: '渠道', en: 'Channel', show: namedBy(CHANNEL_NAMES) },
  headline: { zh: '提醒内容', en: 'Alert' },
  fault: { zh: '失败原因', en: 'Fault', show: namedBy(FAULT_NAMES) },
  faultCode: { zh: '网关代码', en: 'Gateway code' },
  retries: { zh: '此前失败次数', en: 'Earlier failures' },
};
