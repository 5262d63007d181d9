import { Refusal } from '../common/refusal';
import { type Fault, FAULT_NAMES, type GatewayChannel } from './delivery';
import { CHANNEL_NAMES } from './notifier';

export const notConnected = (channel: GatewayChannel): Refusal =>
  new Refusal(409, 'channel_not_connected', {
    zh: `${CHANNEL_NAMES[channel].zh}尚未接入，请联系系统运维人。`,
    en: `${CHANNEL_NAMES[channel].en} is not connected. Ask the operator to set it up.`,
  });

export const noAddress = (channel: GatewayChannel, name: string): Refusal =>
  new Refusal(
    409,
    'no_address',
    {
      sms: {
        zh: `${name}没有手机号，请先在“人员”中填写。`,
        en: `${name} has no phone number. Add one under People first.`,
      },
      wechat: {
        zh: `${name}尚未绑定微信，请本人先在“设置”中绑定。`,
        en: `${name} has not linked WeChat. That is done in their own Settings.`,
      },
    }[channel],
  );

export const notResendable = (): Refusal =>
  new Refusal(409, 'not_resendable', {
    zh: '这条消息已送达、已重发、仍在发送中或内容已过时，或者接收人已停用、邀请已过期。',
    en: 'This message has arrived, was resent, is still being sent or is no longer true, or its recipient has left or never joined.',
  });

export const tooManyTries = (): Refusal =>
  new Refusal(429, 'too_many_requests', {
    zh: '操作过于频繁，请一小时后再试。',
    en: 'That is enough for now. Try again in an hour.',
  });

export const wechatFailed = (fault: Fault, code: string): Refusal =>
  new Refusal(502, 'wechat_failed', {
    zh: `微信未能生成二维码：${FAULT_NAMES[fault].zh}（${code}）。`,
    en: `WeChat gave no QR code. ${FAULT_NAMES[fault].en} (${code}).`,
  });

export const templatesFailed = (answer: string): Refusal =>
  new Refusal(409, 'wechat_refused', {
    zh: `未能读取公众号的模板：${answer}`,
    en: `The account's templates could not be read: ${answer}`,
  });

export const setByEnvironment = (): Refusal =>
  new Refusal(409, 'set_by_environment', {
    zh: '此渠道由服务器的环境变量配置，不能在这里修改。',
    en: "This channel is set by the server's environment, and cannot be changed here.",
  });

export const callbackRefused = (): Refusal =>
  new Refusal(403, 'callback_refused', {
    zh: '回调的签名无效或已过期。',
    en: 'This callback is not properly signed, or is too old.',
  });
