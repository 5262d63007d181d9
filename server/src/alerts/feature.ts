import { GATEWAY_CHANNELS } from '@safety/domain/alerts/delivery';

import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';
import { adminRoutes } from './admin-routes';
import { openConnections } from './connections';
import { dispatcher } from './dispatch';
import { invitationWatch } from './expired-invitations';
import { setupRoutes } from './setup/routes';
import { smsReceiptRoutes } from './sms/receipts';
import { bindingRoutes } from './wechat/binding';
import { callbackRoutes } from './wechat/callback';
import { receiptMatcher } from './wechat/receipts';
import { serveVerificationFile } from './wechat/verification-file';

export function alertsFeature(services: Services): Feature {
  const connections = openConnections(services);
  const stopping = new AbortController();
  return {
    routes: [
      ...adminRoutes(services, connections),
      ...setupRoutes(services, connections),
      ...smsReceiptRoutes(services),
      ...bindingRoutes(services, connections.wechat),
      ...callbackRoutes(services, connections.wechat),
    ],
    workers: [
      ...GATEWAY_CHANNELS.map((channel) =>
        dispatcher(services, channel, connections[channel].gateway, stopping.signal),
      ),
      invitationWatch(services),
      receiptMatcher(services),
    ],
    mount: (http) => serveVerificationFile(http, connections.wechat),
    stop: () => stopping.abort(),
  };
}
