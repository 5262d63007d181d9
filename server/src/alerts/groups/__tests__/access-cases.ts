import { randomUUID } from 'node:crypto';

import { groupChatApi as api } from '@safety/domain/alerts/group-api';

import type { AccessCase } from '../../../__tests__/support/access';
import { chatBody } from './support';

/** Its own server's address, and an event that no case raises, so nothing is posted elsewhere. */
async function newChat({ server, plant, people }) {
  const grant = { params: { id: plant.orgId }, body: { hosts: ['127.0.0.1'] } };
  await people.operator.call(api.setHosts, grant);
  return chatBody(`${server.url}/api/${randomUUID()}`, { events: ['sensor_fault'] });
}

async function storedChat(scene) {
  const body = await newChat(scene);
  const { id } = await scene.plant.admin.call(api.create, { body });
  return { params: { id }, body };
}

export const cases: AccessCase[] = [
  { endpoint: api.list, allowed: ['admin'] },
  {
    endpoint: api.create,
    allowed: ['admin'],
    request: async (scene) => ({ body: await newChat(scene) }),
  },
  { endpoint: api.update, allowed: ['admin'], request: storedChat },
  ...[api.remove, api.test].map((endpoint) => ({
    endpoint,
    allowed: ['admin'],
    request: async (scene) => ({ params: (await storedChat(scene)).params }),
  })),
  ...[api.hosts, api.setHosts].map((endpoint) => ({
    endpoint,
    allowed: ['operator'],
    request: ({ plant }) => ({
      params: { id: plant.orgId },
      body: 'body' in endpoint ? { hosts: ['127.0.0.1'] } : undefined,
    }),
  })),
];
