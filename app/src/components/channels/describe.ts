import type { ChannelHealth } from '@safety/domain/alerts/channels-api';
import { FAULT_NAMES, isRetrying } from '@safety/domain/alerts/delivery';
import type { AlertState } from '@safety/domain/alerts/notifier';
import type { Language } from '@safety/domain/common/language';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import { factLine } from '@/components/people/describe';
import type { Tone } from '@/lib/theme/colors';

export const CHANNEL_ICONS = { sms: MessageSquareText, wechat: MessageCircle };

const STATE_TONES: Record<AlertState, Tone> = {
  queued: 'neutral',
  sent: 'info',
  delivered: 'success',
  failed: 'error',
  recorded: 'warning',
  withdrawn: 'neutral',
};

export function stateTone(alert: { state: AlertState; fault: unknown }): Tone {
  return isRetrying(alert) ? 'warning' : STATE_TONES[alert.state];
}

export function faultLine(
  { kind, code }: NonNullable<ChannelHealth['fault']>,
  language: Language,
): string {
  return factLine(FAULT_NAMES[kind][language], code);
}
