import type { Bilingual } from '../common/language';
import { DAY, MINUTE, SECOND } from '../common/time';
import type { Member } from '../organisations/directory';
import { ALERT_STATE_NAMES, type AlertState, type Channel } from './notifier';
import type { AlertEvent } from './routing';

/** The channels that leave through a gateway. A push waits for the app instead. */
export const GATEWAY_CHANNELS = ['sms', 'wechat'] as const;
export type GatewayChannel = (typeof GATEWAY_CHANNELS)[number];

export function addressOf(member: Member, channel: Channel): string | null {
  return { push: member.userId, sms: member.phone, wechat: member.wechatOpenid }[channel];
}

export const FAULTS = [
  'unavailable',
  'setup',
  'quota',
  'rejected',
  'recipient',
  'undelivered',
] as const;
export type Fault = (typeof FAULTS)[number];

export const FAULT_NAMES: Record<Fault, Bilingual> = {
  unavailable: { zh: '网关无响应或繁忙', en: 'The gateway is down or busy' },
  setup: {
    zh: '配置有误，请联系系统运维人',
    en: 'The set-up is wrong: tell the operator',
  },
  quota: { zh: '今日发送额度已用完', en: "Today's quota is spent" },
  rejected: { zh: '网关拒绝了这条消息', en: 'The gateway refused this message' },
  recipient: {
    zh: '接收人没有可用的号码或绑定，或已拒收',
    en: 'This person has no working address, or blocks the messages',
  },
  undelivered: { zh: '已发出，但未能送达', en: 'It went out but did not arrive' },
};

/** A queued message that has failed at least once. */
export function isRetrying({ state, fault }: { state: AlertState; fault: unknown }): boolean {
  return state === 'queued' && fault !== null;
}

export function stateName(alert: { state: AlertState; fault: unknown }): Bilingual {
  return isRetrying(alert)
    ? { zh: '发送失败，重试中', en: 'Failing, being retried' }
    : ALERT_STATE_NAMES[alert.state];
}

/** Faults that concern one person, and say nothing about the channel. */
export const PERSONAL_FAULTS: readonly Fault[] = ['recipient', 'undelivered'];

/**
 * Faults that are retried. A wrong set-up is one, so that waiting messages go out once it is fixed.
 */
const PASSING_FAULTS: readonly Fault[] = ['unavailable', 'setup', 'quota'];

/** Long enough for an outage that starts on a Friday evening. */
export const RETRY_SPAN = 3 * DAY;
const FIRST_PAUSE = 4 * SECOND;

interface Attempted {
  event: AlertEvent;
  createdAt: number;
  retries: number;
  urgent: 0 | 1;
}

/** When to try again, or null to give up. `chance` is a random number from 0 to 1. */
export function nextTry(
  alert: Attempted,
  fault: Fault,
  now: number,
  chance: number,
): number | null {
  // A test message is not retried, since its sender is waiting for the result.
  if (alert.event === 'test' || !PASSING_FAULTS.includes(fault)) return null;
  if (now - alert.createdAt >= RETRY_SPAN) return null;
  const longest = alert.urgent ? MINUTE : 5 * MINUTE;
  const pause = Math.min(FIRST_PAUSE * 2 ** alert.retries, longest);
  return now + Math.round((pause * (1 + chance)) / 2);
}

export function canResend(alert: {
  state: AlertState;
  event: AlertEvent;
  resentAt: number | null;
  outdated: 1 | null;
}): boolean {
  return (
    ['failed', 'recorded', 'sent'].includes(alert.state) &&
    alert.resentAt === null &&
    alert.outdated === null &&
    alert.event !== 'test'
  );
}
