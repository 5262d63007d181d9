import {
  wechatOptions,
  type WechatSettings,
  wechatSettings,
} from '@safety/domain/alerts/channel-settings';
import { kindOf } from '@safety/domain/alerts/wechat-fields';

import { type ChannelSetup, endpointOf, fieldsIn, readVariables } from '../setup/channel';

const OPTIONS = {
  apiUrl: 'WECHAT_API_URL',
  perSecond: 'WECHAT_PER_SECOND',
  verifyFile: 'WECHAT_VERIFY_FILE',
  verifyText: 'WECHAT_VERIFY_TEXT',
};

const ACCOUNT = {
  appId: 'WECHAT_APP_ID',
  appSecret: 'WECHAT_APP_SECRET',
  callbackToken: 'WECHAT_CALLBACK_TOKEN',
  aesKey: 'WECHAT_AES_KEY',
  templateId: 'WECHAT_TEMPLATE_ID',
  fields: 'WECHAT_TEMPLATE_FIELDS',
};

const SECRETS = ['appSecret', 'callbackToken', 'aesKey'] satisfies (keyof WechatSettings)[];

/** Reads `thing1=level+summary,phrase2="待处理"`. A key that takes only fixed words needs no quotes. */
function readMappings(text = ''): object[] {
  return (text.match(/([^,"]|"[^"]*")+/g) ?? []).map((pair) => {
    const [, key = '', source = ''] = /^(\w+)=(.*)$/.exec(pair.trim()) ?? [];
    const quoted = /^"(.*)"$/.exec(source)?.[1];
    return quoted !== undefined || kindOf(key).facts.length === 0
      ? { key, words: quoted ?? source }
      : { key, facts: source.split('+') };
  });
}

export const wechatSetup: ChannelSetup<WechatSettings> = {
  channel: 'wechat',
  schema: wechatSettings,
  secrets: SECRETS,
  needsSecrets: () => true,
  recipientOf: ({ apiUrl, appId }) => `${appId} ${endpointOf(apiUrl)}`,
  readEnvironment(env) {
    const given = fieldsIn(env, ACCOUNT);
    const fields = { ...given, fields: readMappings(env[ACCOUNT.fields]) };
    return readVariables(env, wechatSettings, {
      options: { schema: wechatOptions, names: OPTIONS },
      connection:
        Object.keys(given).length > 0 ? { fields, names: ACCOUNT, secrets: SECRETS } : null,
    });
  },
};
