import { deviceApi } from '@safety/domain/devices/api';
import { feedApi } from '@safety/domain/devices/feed-api';

import type { Plant } from '../../__tests__/support/plant';
import type { TestServer } from '../../__tests__/support/server';

/** A sensor in the workshop, which can speak for itself over HTTP. */
export async function addDevice(server: TestServer, plant: Plant, fields = {}) {
  const body = { name: 'Gas detector', areaId: plant.area.id, ...fields };
  const device = await plant.admin.call(deviceApi.register, { body });
  const say =
    (endpoint) =>
    (message = {}, headers = {}) =>
      server.anonymous.call(endpoint, {
        body: message,
        headers: { authorization: `Bearer ${device.key}`, ...headers },
      });
  return {
    ...device,
    params: { id: device.id },
    beat: say(feedApi.heartbeat),
    read: say(feedApi.readings),
    alarm: say(feedApi.alarms),
  };
}
