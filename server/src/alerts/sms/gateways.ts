import type { NUMBER_FORMATS, SmsSettings } from '@safety/domain/alerts/channel-settings';
import { composeSms } from '@safety/domain/alerts/sms-text';
import { Webhook } from 'standardwebhooks';

import { sharedAddress } from '../../platform/http/shared-address';
import type { Platform } from '../../platform/services';
import { callGateway, type Envelope, type Gateway, type OnAnswer } from '../gateway';
import { sendTemplated } from '../templated-request';
import { receiptUrl } from './receipts';

type Sms = Envelope & ReturnType<typeof composeSms> & { receiptUrl: string };
type Through<Transport> = Extract<SmsSettings, { transport: Transport }>;

/** A number outside mainland China has no national form here, and stays as it is. */
function formatNumber(phone: string, format: (typeof NUMBER_FORMATS)[number]): string {
  return { international: phone, digits: phone.slice(1), national: phone.replace(/^\+86/, '') }[
    format
  ];
}

function throughWebhook(
  { url, secret }: Through<'webhook'>,
  sms: Sms,
  onAnswer?: OnAnswer,
): Promise<unknown> {
  const { id, address: to, text, event: template, params, variables, receiptUrl } = sms;
  const body = JSON.stringify({ id, to, text, template, params, variables, receiptUrl });
  const now = new Date();
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, now, body),
  };
  return callGateway(url, { method: 'POST', headers, body }, onAnswer);
}

/** Delivered (1), not delivered (2), and refused by the carrier (16). */
const KANNEL_REPORTS = 1 + 2 + 16;

function throughKannel(
  settings: Through<'kannel'>,
  sms: Sms,
  onAnswer?: OnAnswer,
): Promise<unknown> {
  const url = new URL(settings.url);
  const query = {
    username: settings.user,
    password: settings.secret,
    from: settings.from,
    to: formatNumber(sms.address, settings.numberFormat),
    text: sms.text,
    // UCS-2, without which Chinese is lost.
    coding: 2,
    charset: 'UTF-8',
    // Kannel has a queue of its own.
    priority: sms.urgent ? 3 : 0,
    'dlr-mask': KANNEL_REPORTS,
    'dlr-url': `${sms.receiptUrl}?type=%d`,
  };
  for (const [name, value] of Object.entries(query)) {
    if (value !== '') url.searchParams.set(name, String(value));
  }
  return callGateway(url, {}, onAnswer);
}

function throughHttp(settings: Through<'http'>, sms: Sms, onAnswer?: OnAnswer): Promise<unknown> {
  const values = {
    ...sms.variables,
    variables: JSON.stringify(sms.variables),
    key: settings.secret,
    to: formatNumber(sms.address, settings.numberFormat),
    text: sms.text,
    id: sms.id,
    link: sms.params.link,
    signature: settings.signature.replace(/[【】]/g, ''),
  };
  return sendTemplated(settings, values, onAnswer);
}

function transmit(settings: SmsSettings, sms: Sms, onAnswer?: OnAnswer): Promise<unknown> {
  switch (settings.transport) {
    case 'http':
      return throughHttp(settings, sms, onAnswer);
    case 'kannel':
      return throughKannel(settings, sms, onAnswer);
    case 'webhook':
      return throughWebhook(settings, sms, onAnswer);
  }
}

export function smsFor(platform: Platform, settings: SmsSettings, envelope: Envelope): Sms {
  return {
    ...envelope,
    ...composeSms(settings, envelope.params, envelope.language, sharedAddress(platform)),
    receiptUrl: receiptUrl(platform, envelope.id),
  };
}

export function smsGateway(
  platform: Platform,
  settings: SmsSettings,
  onAnswer?: OnAnswer,
): Gateway {
  return {
    perSecond: settings.perSecond,
    async send(_userId, _channel, _title, _body, envelope) {
      await transmit(settings, smsFor(platform, settings, envelope), onAnswer);
      return { state: 'sent' };
    },
  };
}
