import { expect, test } from 'vitest';

import { smsGateway } from '../sms/gateways';
import { readWechatSettings } from '../wechat/settings';

const url = 'http://127.0.0.1:9/sms';

test.each([
  [{ SMS_WEBHOOK_URL: url }, /SMS_WEBHOOK_SECRET/],
  [{ SMS_WEBHOOK_URL: url, SMS_WEBHOOK_SECRET: 'not base64!' }, /whsec_/],
  [{ SMS_WEBHOOK_URL: 'http://user:pass@127.0.0.1:9/' }, /user name or password/],
  [{ SMS_KANNEL_URL: url, SMS_KANNEL_USER: 'safety' }, /SMS_KANNEL_PASSWORD/],
  [{ SMS_KANNEL_URL: url, SMS_WEBHOOK_URL: url }, /not both/],
  [{ WECHAT_APP_ID: 'wx1' }, /WECHAT_APP_SECRET/],
  [{ WECHAT_AES_KEY: 'short' }, /43 characters/],
  [{ WECHAT_TEMPLATE_FIELDS: 'thing1=colour' }, /facts are level/],
  [{ WECHAT_TEMPLATE_FIELDS: 'amount1=number' }, /Keys start with/],
])('%o stops the start, naming what is wrong', (env, message) => {
  expect(() => [smsGateway({ env }), readWechatSettings(env)]).toThrow(message);
});
