import { deviceApi as api } from '@safety/domain/devices/api';

import { type AccessCase, HEADS, OVERSEERS } from '../../__tests__/support/access';
import { addDevice } from './support';

const WATCHERS = [...OVERSEERS, 'head'];

const onDevice = (endpoint, allowed, more = {}): AccessCase => ({
  endpoint,
  allowed,
  request: async ({ server, plant }) => ({
    params: (await addDevice(server, plant)).params,
    ...more,
  }),
});

export const cases: AccessCase[] = [
  {
    endpoint: api.register,
    allowed: ['admin'],
    request: () => ({ body: { name: 'Smoke detector', area: 'Roof' } }),
  },
  { endpoint: api.list, allowed: [...OVERSEERS, ...HEADS] },
  { endpoint: api.counts, allowed: [...OVERSEERS, ...HEADS] },
  onDevice(api.get, WATCHERS),
  onDevice(api.readings, WATCHERS, { query: { type: 'gas' } }),
  onDevice(api.edit, ['admin'], { body: { name: 'Renamed' } }),
  onDevice(api.replaceKey, ['admin'], { body: {} }),
  onDevice(api.retire, ['admin'], { body: {} }),
  onDevice(api.startMaintenance, WATCHERS, { body: { minutes: 60, reason: 'Calibration' } }),
  onDevice(api.endMaintenance, WATCHERS, { body: {} }),
];
