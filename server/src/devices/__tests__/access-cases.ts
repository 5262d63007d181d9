import { alarmApi } from '@safety/domain/devices/alarm-api';
import { deviceApi as api } from '@safety/domain/devices/api';
import { feedApi } from '@safety/domain/devices/feed-api';

import { type AccessCase, HEADS, OVERSEERS } from '../../__tests__/support/access';
import { addDevice, keepStill } from './support';

const WATCHERS = [...OVERSEERS, 'head'];

const onDevice = (endpoint, allowed, more = {}): AccessCase => ({
  endpoint,
  allowed,
  request: async ({ server, plant }) => ({
    params: (await addDevice(server, plant)).params,
    ...more,
  }),
});

async function alarm({ server, plant }) {
  const device = await addDevice(server, plant);
  await device.alarm({ type: 'gas', value: 30 });
  const [{ id }] = await device.alarms();
  return { params: { id, evidenceId: await keepStill(server, plant, id) } };
}

async function hazardFromAlarm(scene) {
  const { params } = await alarm(scene);
  const { officer, reportBody } = scene.plant;
  const { id } = await officer.call(alarmApi.reportHazard, {
    params,
    body: await reportBody(officer),
  });
  return { params: { ...params, id } };
}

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
  ...Object.values(feedApi).map((endpoint) => ({ endpoint, open: "It takes a device's key" })),
  { endpoint: alarmApi.list, allowed: [...OVERSEERS, ...HEADS] },
  { endpoint: alarmApi.counts, allowed: [...OVERSEERS, ...HEADS] },
  { endpoint: alarmApi.get, allowed: WATCHERS, request: alarm },
  { endpoint: alarmApi.file, allowed: WATCHERS, request: alarm },
  {
    endpoint: alarmApi.acknowledge,
    allowed: WATCHERS,
    request: async (scene) => ({ ...(await alarm(scene)), body: { outcome: 'resolved' } }),
  },
  {
    endpoint: alarmApi.clear,
    allowed: WATCHERS,
    async request(scene) {
      const { params } = await alarm(scene);
      await scene.plant.admin.call(alarmApi.acknowledge, { params, body: { outcome: 'resolved' } });
      return { params, body: {} };
    },
  },
  {
    endpoint: alarmApi.reportHazard,
    allowed: WATCHERS,
    request: async (scene) => ({
      ...(await alarm(scene)),
      body: await scene.plant.reportBody(scene.actor),
    }),
  },
  { endpoint: alarmApi.ofHazard, allowed: [...WATCHERS, 'worker'], request: hazardFromAlarm },
  { endpoint: alarmApi.fileOfHazard, allowed: [...WATCHERS, 'worker'], request: hazardFromAlarm },
];
