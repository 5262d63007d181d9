import { feedApi, MESSAGE_KINDS } from '@safety/domain/devices/feed-api';

import { bearerToken } from '../../platform/http/caller';
import { repeatable } from '../../platform/http/idempotency';
import { type DecidingCall, respond, type Route } from '../../platform/http/routes';
import type { Platform } from '../../platform/services';
import type { Intake } from './intake';

export function feedRoutes(platform: Platform, intake: Intake): Route[] {
  return MESSAGE_KINDS.map((kind) =>
    respond(feedApi[kind], async (call) => {
      const { request, body } = call;
      await intake.take({
        key: bearerToken(request),
        kind,
        body,
        bytes: Buffer.byteLength(JSON.stringify(request.body ?? {})),
        identity: repeatable(platform, feedApi[kind], call as unknown as DecidingCall),
      });
      return {};
    }),
  );
}
