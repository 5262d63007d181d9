import { Webhook } from 'standardwebhooks';
import { z } from 'zod';

import type { Platform } from '../../platform/services';
import { readSettings, SetupError } from '../../platform/settings';
import { callGateway, type Envelope, type Gateway, gatewayUrl, ratePerSecond } from '../gateway';
import { receiptUrl } from './receipts';

const commonSettings = z.object({
  /** The sender's name as registered with the carriers, with or without its 【】. */
  SMS_SIGNATURE: z
    .string()
    .transform((name) => `【${name.replace(/[【】]/g, '')}】`)
    .default(''),
  SMS_PER_SECOND: ratePerSecond.default(200),
});

const webhookSettings = z.object({
  SMS_WEBHOOK_URL: gatewayUrl,
  SMS_WEBHOOK_SECRET: z
    .string()
    .transform((secret) => secret.replace(/^whsec_/, ''))
    .pipe(z.base64('must be whsec_ and then base64').min(22, 'must hold at least 16 bytes')),
});

const kannelSettings = z.object({
  SMS_KANNEL_URL: gatewayUrl,
  SMS_KANNEL_USER: z.string(),
  SMS_KANNEL_PASSWORD: z.string(),
  SMS_KANNEL_FROM: z.string().optional(),
});

type Transmit = (text: string, envelope: Envelope, receiptUrl: string) => Promise<unknown>;

function throughWebhook(settings: z.output<typeof webhookSettings>): Transmit {
  const webhook = new Webhook(settings.SMS_WEBHOOK_SECRET);
  return (text, { id, address, event, params }, receiptUrl) => {
    const body = JSON.stringify({ id, to: address, text, template: event, params, receiptUrl });
    const now = new Date();
    const headers = {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': webhook.sign(id, now, body),
    };
    return callGateway(settings.SMS_WEBHOOK_URL, { method: 'POST', headers, body });
  };
}

/** Delivered (1), not delivered (2), and refused by the carrier (16). */
const KANNEL_REPORTS = 1 + 2 + 16;

function throughKannel(settings: z.output<typeof kannelSettings>): Transmit {
  return (text, { address, urgent }, receiptUrl) => {
    const url = new URL(settings.SMS_KANNEL_URL);
    const query = {
      username: settings.SMS_KANNEL_USER,
      password: settings.SMS_KANNEL_PASSWORD,
      from: settings.SMS_KANNEL_FROM,
      to: address,
      text,
      // UCS-2, without which Chinese is lost.
      coding: 2,
      charset: 'UTF-8',
      // Kannel has a queue of its own.
      priority: urgent ? 3 : 0,
      'dlr-mask': KANNEL_REPORTS,
      'dlr-url': `${receiptUrl}?type=%d`,
    };
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    return callGateway(url);
  };
}

/** The operator's own gateway, or null when none is set. Half of a set-up stops the start. */
export function smsGateway(platform: Platform): Gateway | null {
  const { env } = platform;
  const [webhook, kannel] = [webhookSettings, kannelSettings].map(({ shape }) =>
    Object.keys(shape).some((name) => env[name]),
  );
  if (!webhook && !kannel) return null;
  if (webhook && kannel)
    throw new SetupError('Set either SMS_WEBHOOK_* or SMS_KANNEL_*, not both.');
  const { SMS_SIGNATURE, SMS_PER_SECOND } = readSettings(commonSettings, env);
  const transmit = webhook
    ? throughWebhook(readSettings(webhookSettings, env))
    : throughKannel(readSettings(kannelSettings, env));
  return {
    perSecond: SMS_PER_SECOND,
    async send(_userId, _channel, title, body, envelope) {
      const text = [SMS_SIGNATURE + title, body, envelope.params.link].filter(Boolean).join('\n');
      await transmit(text, envelope, receiptUrl(platform, envelope.id));
      return { state: 'sent' };
    },
  };
}
