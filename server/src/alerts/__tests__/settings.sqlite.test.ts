import { expect, test } from 'vitest';

import { openConnections } from '../connections';

const url = 'http://127.0.0.1:9/sms';

test.each([
  [{ SMS_WEBHOOK_URL: url }, /SMS_WEBHOOK_SECRET/],
  [{ SMS_WEBHOOK_URL: url, SMS_WEBHOOK_SECRET: 'not base64!' }, /whsec_/],
  [{ SMS_WEBHOOK_URL: 'http://user:pass@127.0.0.1:9/' }, /user name or password/],
  [{ SMS_KANNEL_URL: url, SMS_KANNEL_USER: 'safety' }, /SMS_KANNEL_PASSWORD/],
  [{ SMS_KANNEL_URL: url, SMS_WEBHOOK_URL: url }, /not both/],
  [{ WECHAT_APP_ID: 'wx1' }, /WECHAT_APP_SECRET/],
  [{ WECHAT_AES_KEY: 'short' }, /43 characters/],
  [{ WECHAT_TEMPLATE_FIELDS: 'thing1=colour' }, /FIELDS: Must be one of: level/],
  [{ WECHAT_TEMPLATE_FIELDS: 'amount1=number' }, /amount1 takes: An amount/],
  [{ SMS_HTTP_URL: url, SMS_HTTP_BODY: '"{{key}}"' }, /SMS_HTTP_SUCCESS_VALUE[^]*SMS_HTTP_KEY/],
  [{ SMS_LINK: 'yes' }, /SMS_LINK: Must be one of/],
])('%o stops the start, naming what is wrong', (env, message) => {
  expect(() => openConnections({ env })).toThrow(message);
});
