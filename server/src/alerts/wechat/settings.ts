import { z } from 'zod';

import { type Environment, readSettings } from '../../platform/settings';
import { gatewayUrl, ratePerSecond } from '../gateway';
import { templateFields } from './template';

const required = z.object({
  WECHAT_APP_ID: z.string(),
  WECHAT_APP_SECRET: z.string(),
  WECHAT_TEMPLATE_ID: z.string(),
  WECHAT_TEMPLATE_FIELDS: templateFields,
  WECHAT_CALLBACK_TOKEN: z.string().min(3).max(32),
  WECHAT_AES_KEY: z
    .string()
    .regex(/^[A-Za-z0-9]{43}$/, 'must be the 43 characters of the EncodingAESKey')
    .transform((key) => Buffer.from(key, 'base64')),
});

const wechatSettings = required.extend({
  WECHAT_API_URL: gatewayUrl
    .transform((url) => url.replace(/\/+$/, ''))
    .default('https://api.weixin.qq.com'),
  WECHAT_PER_SECOND: ratePerSecond.default(100),
});

export type WechatSettings = z.output<typeof wechatSettings>;

/** Null when no Official Account is set. Half of a set-up stops the start. */
export function readWechatSettings(env: Environment): WechatSettings | null {
  return Object.keys(required.shape).some((name) => env[name])
    ? readSettings(wechatSettings, env)
    : null;
}
