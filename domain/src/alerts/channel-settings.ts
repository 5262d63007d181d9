import { z } from 'zod';

import { requiredText, text } from '../common/fields';
import { withMessage } from '../common/validation';
import { checkBodyFormat, gatewayUrl, requestTemplate } from './request-template';
import { SMS_LANGUAGES, SMS_LINKS, SMS_VARIABLES } from './sms-text';
import { keyMappings } from './wechat-fields';

export const SMS_TRANSPORTS = ['http', 'kannel', 'webhook'] as const;
export const NUMBER_FORMATS = ['national', 'international', 'digits'] as const;
export const SMS_PLACEHOLDERS = [
  'key',
  'to',
  'text',
  'id',
  ...SMS_VARIABLES,
  'variables',
  'link',
  'signature',
] as const;

/** Never sent back. Empty in a save, it keeps the stored one. */
const secret = z.string().max(500);
const perSecond = z.number().positive().max(10_000);
const numberFormat = z.enum(NUMBER_FORMATS);

export const smsWording = z.object({
  /** The sender's name as registered with the carriers, with or without its 【】. */
  signature: text(40).default(''),
  link: z.enum(SMS_LINKS).default('none'),
  language: z.enum(SMS_LANGUAGES).default('zh'),
});

/** What applies to every transport. */
export const smsOptions = smsWording.extend({ perSecond: perSecond.default(200) });

const webhookSecret = secret.refine(
  (value) =>
    value === '' ||
    z
      .base64()
      .min(22)
      .safeParse(value.replace(/^whsec_/, '')).success,
  withMessage({
    zh: '应为 whsec_ 加上至少 16 字节的 base64',
    en: 'This must be whsec_ and then at least 16 bytes in base64',
  }),
);

export const smsSettings = z.discriminatedUnion('transport', [
  smsOptions
    .extend({
      transport: z.literal('http'),
      ...requestTemplate(SMS_PLACEHOLDERS).shape,
      secret: secret.default(''),
      numberFormat: numberFormat.default('national'),
    })
    .superRefine(checkBodyFormat),
  smsOptions.extend({
    transport: z.literal('kannel'),
    url: gatewayUrl,
    user: requiredText(200),
    secret: secret.default(''),
    from: text(40).default(''),
    numberFormat: numberFormat.default('international'),
  }),
  smsOptions.extend({
    transport: z.literal('webhook'),
    url: gatewayUrl,
    secret: webhookSecret.default(''),
  }),
]);
export type SmsSettings = z.output<typeof smsSettings>;

function emptyOr(pattern: RegExp, zh: string, en: string): z.ZodDefault<z.ZodString> {
  return text(500)
    .refine((value) => value === '' || pattern.test(value), withMessage({ zh, en }))
    .default('');
}

export const WECHAT_API = 'https://api.weixin.qq.com';

export const wechatOptions = z.object({
  apiUrl: gatewayUrl.default(WECHAT_API),
  perSecond: perSecond.default(100),
  /** The file that proves the domain to WeChat, served at the root. */
  verifyFile: emptyOr(
    /^MP_verify_\w{1,64}\.txt$/,
    '文件名形如 MP_verify_….txt',
    'The name is like MP_verify_….txt',
  ),
  verifyText: emptyOr(
    /^[\w-]+$/,
    '请粘贴文件中的那一行字符',
    'Paste the one line that the file holds',
  ),
});

export const wechatCredentials = wechatOptions.pick({ apiUrl: true }).extend({
  appId: requiredText(64),
  appSecret: text(500).default(''),
});
export type WechatCredentials = z.output<typeof wechatCredentials>;

export const wechatSettings = wechatOptions.extend({
  ...wechatCredentials.shape,
  callbackToken: emptyOr(/^.{3,32}$/, '应为 3 至 32 个字符', 'This must be 3 to 32 characters'),
  aesKey: emptyOr(
    /^[A-Za-z0-9]{43}$/,
    '应为 43 个字符的 EncodingAESKey',
    'This must be the 43 characters of the EncodingAESKey',
  ),
  templateId: requiredText(200),
  fields: keyMappings,
});
export type WechatSettings = z.output<typeof wechatSettings>;
