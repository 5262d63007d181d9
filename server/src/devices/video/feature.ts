import { setMaxListeners } from 'node:events';

import { HOUR } from '@safety/domain/common/time';

import type { Services } from '../../organisations/directories';
import type { Feature } from '../../platform/feature';
import type { Worker } from '../../platform/jobs/workers';
import { alarmStills } from './alarm-stills';
import { removeAbandonedRuns } from './hls';
import { createRelays, endFutureLeases } from './relays';
import { videoRoutes } from './routes';
import { periodicStills } from './stills';

function tidying(services: Services): Worker {
  return {
    name: 'live view tidying',
    everyMs: HOUR,
    async run(now) {
      await services.db.deleteFrom('linkRenewals').where('expiresAt', '<', now).execute();
      await removeAbandonedRuns(services);
    },
  };
}

export function liveViewFeature(services: Services): Feature {
  const stopper = new AbortController();
  const stopping = stopper.signal;
  setMaxListeners(0, stopping);
  const relays = createRelays(services, stopping);
  return {
    routes: videoRoutes(services, relays, stopping),
    workers: [
      periodicStills(services, stopping),
      alarmStills(services, stopping),
      tidying(services),
    ],
    resetFutureTimes: () => endFutureLeases(services.db),
    stop() {
      stopper.abort();
      return relays.stopAll();
    },
  };
}
