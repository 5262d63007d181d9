import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { flag, id, instant, nothing, pageOf, pageQuery } from '../common/fields';
import { FAULTS, GATEWAY_CHANNELS } from './delivery';
import { ALERT_STATES } from './notifier';

const channel = z.enum(GATEWAY_CHANNELS);
const fault = z.object({ kind: z.enum(FAULTS), code: z.string().nullable() });

const channelHealth = z.object({
  channel,
  /** `idle` is connected, with nothing recent to judge it by. */
  status: z.enum(['off', 'idle', 'working', 'failing']),
  /** Why it is failing. */
  fault: fault.nullable(),
  /** The last 24 hours, by state. */
  counts: z.partialRecord(z.enum(ALERT_STATES), z.number()),
  /** How many of the organisation's people have an address on it. */
  reachable: z.number(),
  people: z.number(),
});
export type ChannelHealth = z.output<typeof channelHealth>;

const outgoingMessage = z.object({
  id,
  channel,
  recipientName: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  state: z.enum(ALERT_STATES),
  fault: fault.nullable(),
  retries: z.number(),
  createdAt: instant,
  sentAt: instant.nullable(),
  deliveredAt: instant.nullable(),
  resentAt: instant.nullable(),
  /** What it says is no longer true. */
  outdated: z.boolean(),
  canResend: z.boolean(),
});
export type OutgoingMessage = z.output<typeof outgoingMessage>;

export const channelApi = {
  health: endpoint({
    method: 'GET',
    path: '/channels',
    summary: 'Whether SMS and WeChat are connected and working',
    access: 'organisation.manage',
    response: pageOf(channelHealth),
  }),
  messages: endpoint({
    method: 'GET',
    path: '/channels/messages',
    summary: "The organisation's SMS and WeChat messages, newest first",
    access: 'organisation.manage',
    query: pageQuery.extend({ failing: flag.optional() }),
    response: pageOf(outgoingMessage),
  }),
  resend: endpoint({
    method: 'POST',
    path: '/channels/messages/:id/resend',
    summary: "Queues a copy of a message, to the person's present address",
    access: 'organisation.manage',
    response: outgoingMessage,
    creates: true,
  }),
  sendTest: endpoint({
    method: 'POST',
    path: '/channels/tests',
    summary: 'Sends the caller a test message',
    access: 'organisation.manage',
    body: z.object({ channel }),
    response: outgoingMessage,
    creates: true,
  }),
};

export const smsReceiptApi = {
  webhook: endpoint({
    method: 'POST',
    path: '/channels/sms/receipts/:token',
    summary: "A webhook gateway's delivery receipt, at the message's `receiptUrl`",
    access: 'public',
    body: z.object({
      status: z.enum(['delivered', 'failed']),
      /** The carrier's reason, such as UNDELIV. */
      code: z
        .string()
        .regex(/^[\w:.-]{1,40}$/)
        .nullish(),
    }),
    response: nothing,
  }),
  kannel: endpoint({
    method: 'GET',
    path: '/channels/sms/receipts/:token',
    summary: "Kannel's delivery report, at the message's `dlr-url`",
    access: 'public',
    query: z.object({ type: z.enum(['1', '2', '4', '8', '16']) }),
    response: nothing,
  }),
};

const signed = z.object({ timestamp: z.string().regex(/^\d{1,12}$/), nonce: z.string().max(100) });

export const wechatApi = {
  binding: endpoint({
    method: 'GET',
    path: '/me/wechat',
    summary: "Whether WeChat is connected, and linked to the caller's account",
    access: 'account',
    response: z.object({ available: z.boolean(), bound: z.boolean() }),
  }),
  createCode: endpoint({
    method: 'POST',
    path: '/me/wechat/code',
    summary: "A single-use QR code that links whoever scans it to the caller's account",
    access: 'account',
    response: z.object({
      url: z.string(),
      /** The code as a PNG, in a `data:` address. */
      image: z.string(),
      expiresAt: instant,
    }),
    unaudited: 'Nothing changes until the code is scanned, which is audited',
  }),
  unbind: endpoint({
    method: 'DELETE',
    path: '/me/wechat',
    summary: "Stops WeChat alerts to the caller's account",
    access: 'account',
    response: nothing,
    unaudited: 'Audited in each organisation where the person is active, which may be none',
  }),
  handshake: endpoint({
    method: 'GET',
    path: '/channels/wechat/callback',
    summary: "WeChat's check of the callback address",
    access: 'public',
    query: signed.extend({ signature: z.string(), echostr: z.string().regex(/^[\w-]{1,100}$/) }),
    produces: 'text/plain',
  }),
  callback: endpoint({
    method: 'POST',
    path: '/channels/wechat/callback',
    summary: "WeChat's scans, unfollows and receipts, as safe-mode XML",
    access: 'public',
    query: signed.extend({ msg_signature: z.string().default('') }),
    produces: 'text/plain',
    unaudited: 'Bindings and receipts are audited; other events change nothing',
  }),
};
