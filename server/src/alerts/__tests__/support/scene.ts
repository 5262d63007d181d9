import { channelApi } from '@safety/domain/alerts/channels-api';

import type { Plant } from '../../../__tests__/support/plant';
import type { TestServer } from '../../../__tests__/support/server';

/** The first message on a channel about a hazard, once the workers have had their turn. */
export async function messageAbout(server: TestServer, { id }, channel: 'sms' | 'wechat' = 'sms') {
  await server.sweep();
  return server.db
    .selectFrom('alerts')
    .selectAll()
    .where((eb) => eb.and({ subjectId: id, channel }))
    .orderBy('createdAt')
    .executeTakeFirstOrThrow();
}

export async function actionsOn(server: TestServer, { id }) {
  const events = server.db.selectFrom('auditEvents').select('action').where('entityId', '=', id);
  return (await events.orderBy('id').execute()).map(({ action }) => action);
}

export async function healthOf({ admin }: Plant, channel: 'sms' | 'wechat') {
  return (await admin.call(channelApi.health)).items.find((each) => each.channel === channel);
}
