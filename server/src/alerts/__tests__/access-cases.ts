import { smsSettingsApi, wechatSettingsApi } from '@safety/domain/alerts/channel-settings-api';
import { channelApi, smsReceiptApi, wechatApi } from '@safety/domain/alerts/channels-api';

import { type AccessCase, SIGNED_IN } from '../../__tests__/support/access';

const triedElsewhere = 'It needs a gateway; see sms.test.ts, setup.test.ts and wechat.test.ts';

export const cases: AccessCase[] = [
  { endpoint: channelApi.health, allowed: ['admin'] },
  { endpoint: channelApi.messages, allowed: ['admin'] },
  {
    endpoint: channelApi.resend,
    allowed: ['admin'],
    triedElsewhere,
    async request({ plant }) {
      const { items } = await plant.admin.call(channelApi.messages);
      return { params: { id: items[0].id } };
    },
  },
  {
    endpoint: channelApi.sendTest,
    allowed: ['admin'],
    triedElsewhere,
    request: () => ({ body: { channel: 'sms' } }),
  },
  ...[smsSettingsApi, wechatSettingsApi].flatMap(({ get, remove, ...calling }) => [
    ...[get, remove].map((endpoint) => ({ endpoint, allowed: ['operator'] })),
    ...Object.values(calling).map((endpoint) => ({
      endpoint,
      allowed: ['operator'],
      triedElsewhere,
    })),
  ]),
  { endpoint: smsReceiptApi.webhook, open: 'A token signed for that one message' },
  { endpoint: smsReceiptApi.kannel, open: 'A token signed for that one message' },
  { endpoint: wechatApi.binding, allowed: SIGNED_IN },
  { endpoint: wechatApi.createCode, allowed: SIGNED_IN, triedElsewhere },
  { endpoint: wechatApi.unbind, allowed: SIGNED_IN },
  { endpoint: wechatApi.handshake, open: "WeChat's signature" },
  { endpoint: wechatApi.callback, open: "WeChat's signature and encryption; fresh, and only once" },
];
