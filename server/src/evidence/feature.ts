import { evidenceApi } from '@safety/domain/evidence/api';

import type { Feature } from '../platform/feature';
import { respond, type Route } from '../platform/http/routes';
import type { Platform } from '../platform/services';
import { videoBurner } from './burn';
import { uploadCleaner } from './clean-up';
import { createIntake, type Intake } from './intake';
import { signMediaKey } from './media-keys';

/** `ownersRoute` is where the files that were promised to an owner arrive. */
export function evidenceFeature(
  platform: Platform,
  ownersRoute: (platform: Platform, intake: Intake) => Route,
): Feature {
  const intake = createIntake(platform);
  const stopping = new AbortController();
  return {
    workers: [videoBurner(platform, stopping.signal), uploadCleaner(platform, stopping.signal)],
    stop: () => stopping.abort(),
    routes: [
      respond(evidenceApi.upload, async ({ caller, request }) => {
        const { claims, store } = await intake(caller, request);
        return { key: signMediaKey(platform.keys, caller, await store(claims)) };
      }),
      ownersRoute(platform, intake),
    ],
  };
}
