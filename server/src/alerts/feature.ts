import { GATEWAY_CHANNELS } from '@safety/domain/alerts/delivery';

import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';
import { adminRoutes } from './admin-routes';
import { dispatcher } from './dispatch';
import { invitationWatch } from './expired-invitations';
import { localNotifier } from './gateway';
import { smsGateway } from './sms/gateways';
import { smsReceiptRoutes } from './sms/receipts';
import { officialAccount } from './wechat/account';
import { bindingRoutes } from './wechat/binding';
import { callbackRoutes } from './wechat/callback';
import { receiptMatcher } from './wechat/receipts';
import { readWechatSettings } from './wechat/settings';

export function alertsFeature(services: Services): Feature {
  const wechat = readWechatSettings(services.env);
  const account = wechat && officialAccount(wechat, services.clock);
  const gateways = { sms: smsGateway(services) ?? localNotifier, wechat: account ?? localNotifier };
  const stopping = new AbortController();
  return {
    routes: [
      ...adminRoutes(services, gateways),
      ...smsReceiptRoutes(services),
      ...bindingRoutes(services, account),
      ...callbackRoutes(services, wechat),
    ],
    workers: [
      ...GATEWAY_CHANNELS.map((channel) =>
        dispatcher(services, channel, gateways[channel], stopping.signal),
      ),
      invitationWatch(services),
      ...(wechat ? [receiptMatcher(services)] : []),
    ],
    stop: () => stopping.abort(),
  };
}
