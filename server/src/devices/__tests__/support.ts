import { alarmApi } from '@safety/domain/devices/alarm-api';
import { deviceApi } from '@safety/domain/devices/api';
import { feedApi } from '@safety/domain/devices/feed-api';

import type { Plant } from '../../__tests__/support/plant';
import type { TestServer } from '../../__tests__/support/server';
import { attachMedia } from '../../evidence/attach';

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
    view: () => plant.admin.call(deviceApi.get, { params: { id: device.id } }),
    /** Newest first. */
    alarms: async () =>
      (await plant.admin.call(alarmApi.list, { query: { deviceId: device.id } })).items,
  };
}

/** Who has been sent a text message about this alarm, in order of time and then name. */
export async function textedAbout(server: TestServer, plant: Plant, alarmId: string) {
  const rows = await server.db
    .selectFrom('alerts')
    .select(['userId', 'createdAt'])
    .where((eb) => eb.and({ subjectId: alarmId, channel: 'sms' }))
    .execute();
  const partOf = (userId) => Object.keys(plant.people).find((part) => plant[part].id === userId);
  return rows
    .map(({ userId, createdAt }) => `${createdAt} ${partOf(userId)}`)
    .sort()
    .map((line) => line.split(' ')[1]);
}

/** Gives an alarm a still where there is no camera to take one, and returns its id. */
export async function keepStill(server: TestServer, { admin, orgId }: Plant, ownerId: string) {
  const receivedAt = server.clock.now();
  const placement = { orgId, ownerId, attemptId: null, authorId: null, receivedAt };
  const uploader = { orgId, userId: admin.id, now: receivedAt };
  const { rows, writes } = await attachMedia(
    server.services,
    uploader,
    [await admin.photo()],
    placement,
  );
  await server.services.commit(writes);
  return rows[0].id;
}
