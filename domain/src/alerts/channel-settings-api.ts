import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { nothing, requiredText } from '../common/fields';
import { versioned, versionRead } from '../common/version';
import { smsSettings, smsWording, wechatCredentials, wechatSettings } from './channel-settings';

const stored = z.object({
  /** Where the connection in use was set. One from the environment cannot be changed here. */
  source: z.enum(['none', 'screen', 'environment']),
  /** Environment variables that are set, and win over what is saved. */
  overriddenBy: z.array(z.string()),
  /** Where phones and gateways reach this server. Null if they cannot. */
  address: z.string().nullable(),
  ...versioned,
});
export type StoredChannel = z.output<typeof stored>;

const storedSms = stored.extend({
  /** With every secret empty. Null unless the source is `screen`. */
  settings: smsSettings.nullable(),
  /** The part of the wording that the environment sets. */
  fixedWording: z.partialRecord(smsWording.keyof(), z.string()),
});
const storedWechat = stored.extend({ settings: wechatSettings.nullable() });

const testStep = z.object({
  step: z.enum(['text', 'answer', 'verdict', 'token', 'mapping', 'message']),
  outcome: z.enum(['passed', 'failed', 'skipped']),
  /** What was sent or what the far end answered, with secrets masked. */
  detail: z.string(),
});
export type TestStep = z.output<typeof testStep>;
const testSteps = z.object({ steps: z.array(testStep) });

const wechatTemplate = z.object({
  id: z.string(),
  title: z.string(),
  keys: z.array(z.object({ key: z.string(), label: z.string() })),
});
export type WechatTemplate = z.output<typeof wechatTemplate>;

const unaudited = 'Audited in each organisation where the operator is active, which may be none';

export const smsSettingsApi = {
  get: endpoint({
    method: 'GET',
    path: '/channel-settings/sms',
    summary: 'How SMS is connected, without its secret',
    access: 'operator',
    response: storedSms,
  }),
  save: endpoint({
    method: 'PUT',
    path: '/channel-settings/sms',
    summary: 'Connects SMS in every server process. An empty secret keeps the stored one',
    access: 'operator',
    body: smsSettings.and(z.object(versionRead)),
    response: z.object(versioned),
    unaudited,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/channel-settings/sms',
    summary: 'Disconnects SMS and forgets its settings',
    access: 'operator',
    response: nothing,
    unaudited,
  }),
  test: endpoint({
    method: 'POST',
    path: '/channel-settings/sms/tests',
    summary: 'Sends one text with these settings, or with those in use, and reports each step',
    access: 'operator',
    body: z.object({ phone: requiredText(40), settings: smsSettings.optional() }),
    response: testSteps,
    unaudited,
  }),
};

export const wechatSettingsApi = {
  get: endpoint({
    method: 'GET',
    path: '/channel-settings/wechat',
    summary: 'How WeChat is connected, without its secrets',
    access: 'operator',
    response: storedWechat,
  }),
  save: endpoint({
    method: 'PUT',
    path: '/channel-settings/wechat',
    summary: 'Connects WeChat in every server process. An empty secret keeps the stored one',
    access: 'operator',
    body: wechatSettings.extend(versionRead),
    response: z.object(versioned),
    unaudited,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/channel-settings/wechat',
    summary: 'Disconnects WeChat and forgets its settings',
    access: 'operator',
    response: nothing,
    unaudited,
  }),
  test: endpoint({
    method: 'POST',
    path: '/channel-settings/wechat/tests',
    summary: 'Tries these settings, or those in use, and reports each step',
    access: 'operator',
    body: z.object({ settings: wechatSettings.optional() }),
    response: testSteps,
    unaudited,
  }),
  templates: endpoint({
    method: 'POST',
    path: '/channel-settings/wechat/templates',
    summary: "An Official Account's templates and their keys",
    access: 'operator',
    body: wechatCredentials,
    response: z.object({ items: z.array(wechatTemplate) }),
    unaudited: 'Nothing is stored.',
  }),
};
