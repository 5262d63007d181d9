import type { Bilingual } from '../common/language';

export const CHANNELS = ['push', 'sms', 'wechat'] as const;
export type Channel = (typeof CHANNELS)[number];

export const CHANNEL_NAMES: Record<Channel, Bilingual> = {
  push: { zh: '应用通知', en: 'App' },
  sms: { zh: '短信', en: 'SMS' },
  wechat: { zh: '微信', en: 'WeChat' },
};

/** `recorded` means that nothing left the machine, and is never shown as sent. */
export type SendOutcome = 'sent' | 'recorded';

/** A push stays `queued` until an app has received it, and is then `delivered`. */
export const ALERT_STATES = [
  'queued',
  'sent',
  'delivered',
  'failed',
  'recorded',
  'withdrawn',
] as const;
export type AlertState = (typeof ALERT_STATES)[number];

export const ALERT_STATE_NAMES: Record<AlertState, Bilingual> = {
  queued: { zh: '等待发送', en: 'Queued' },
  sent: { zh: '已发送', en: 'Sent' },
  delivered: { zh: '已送达', en: 'Delivered' },
  failed: { zh: '发送失败', en: 'Failed' },
  recorded: { zh: '仅记录，未发送', en: 'Recorded only' },
  withdrawn: { zh: '已撤回', en: 'Withdrawn' },
};

/**
 * How an alert reaches a person. The server and the app each have a local one. The envelope is
 * whatever else a transport needs, such as an address and an id that stays the same across retries.
 */
export interface Notifier<Envelope = void, Outcome = SendOutcome> {
  /** This device's address for pushes, or null when it has none. */
  registerToken(): Promise<string | null>;
  send(
    userId: string,
    channel: Channel,
    title: string,
    body: string,
    envelope: Envelope,
  ): Promise<Outcome>;
}
