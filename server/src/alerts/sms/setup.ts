import {
  SMS_TRANSPORTS,
  smsOptions,
  type SmsSettings,
  smsSettings,
} from '@safety/domain/alerts/channel-settings';
import { placeholdersIn } from '@safety/domain/alerts/request-template';

import { SetupError } from '../../platform/settings';
import { type ChannelSetup, endpointOf, fieldsIn, readVariables } from '../setup/channel';

const OPTIONS = {
  signature: 'SMS_SIGNATURE',
  link: 'SMS_LINK',
  language: 'SMS_LANGUAGE',
  perSecond: 'SMS_PER_SECOND',
};

const TRANSPORTS = {
  http: {
    url: 'SMS_HTTP_URL',
    secret: 'SMS_HTTP_KEY',
    method: 'SMS_HTTP_METHOD',
    headers: 'SMS_HTTP_HEADERS',
    format: 'SMS_HTTP_FORMAT',
    body: 'SMS_HTTP_BODY',
    successField: 'SMS_HTTP_SUCCESS_FIELD',
    successValue: 'SMS_HTTP_SUCCESS_VALUE',
    numberFormat: 'SMS_HTTP_NUMBER_FORMAT',
  },
  kannel: {
    url: 'SMS_KANNEL_URL',
    user: 'SMS_KANNEL_USER',
    secret: 'SMS_KANNEL_PASSWORD',
    from: 'SMS_KANNEL_FROM',
    numberFormat: 'SMS_KANNEL_NUMBER_FORMAT',
  },
  webhook: { url: 'SMS_WEBHOOK_URL', secret: 'SMS_WEBHOOK_SECRET' },
};

const REQUEST_DEFAULTS = {
  method: 'POST',
  headers: '',
  format: 'json',
  body: '',
  successField: '',
};

function needsSecret({
  transport,
  url = '',
  headers = '',
  body = '',
}: {
  transport: string;
  url?: string;
  headers?: string;
  body?: string;
}): boolean {
  return transport !== 'http' || placeholdersIn(url + headers + body).includes('key');
}

export const smsSetup: ChannelSetup<SmsSettings> = {
  channel: 'sms',
  schema: smsSettings,
  secrets: ['secret'],
  needsSecrets: needsSecret,
  recipientOf: ({ transport, url }) => `${transport} ${endpointOf(url)}`,
  readEnvironment(env) {
    const options = { schema: smsOptions, names: OPTIONS };
    const [transport, second] = SMS_TRANSPORTS.filter((each) =>
      Object.values(TRANSPORTS[each]).some((name) => env[name]),
    );
    if (!transport) return readVariables(env, smsSettings, { options, connection: null });
    if (second) {
      const [one, other] = [transport, second].map((each) => `SMS_${each.toUpperCase()}_*`);
      throw new SetupError(`Set either ${one} or ${other}, not both.`);
    }
    const names = TRANSPORTS[transport];
    const fields = { ...REQUEST_DEFAULTS, ...fieldsIn(env, names), transport };
    const secrets = needsSecret(fields) ? ['secret'] : [];
    return readVariables(env, smsSettings, { options, connection: { fields, names, secrets } });
  },
};
