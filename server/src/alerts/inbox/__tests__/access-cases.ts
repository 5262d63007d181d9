import { chainApi } from '@safety/domain/alerts/chain-api';
import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { routingApi } from '@safety/domain/alerts/routing-api';
import { standInApi } from '@safety/domain/alerts/stand-in-api';

import {
  type AccessCase,
  MEMBERS,
  OVERSEERS,
  SIGNED_IN,
  STAFF,
} from '../../../__tests__/support/access';

export const cases: AccessCase[] = [
  { endpoint: inboxApi.list, allowed: MEMBERS },
  { endpoint: inboxApi.counts, allowed: MEMBERS },
  {
    // Only its recipient can mark an alert.
    endpoint: inboxApi.read,
    allowed: ['head'],
    request: async ({ plant }) => ({
      body: { id: (await plant.head.call(inboxApi.list)).items[0].id },
    }),
  },
  { endpoint: inboxApi.opened, allowed: MEMBERS, request: () => ({ body: { subjectId: 'none' } }) },
  { endpoint: inboxApi.pending, allowed: SIGNED_IN },
  {
    endpoint: inboxApi.delivered,
    allowed: SIGNED_IN,
    request: () => ({ body: { ids: ['none'] } }),
  },
  { endpoint: inboxApi.stream, allowed: SIGNED_IN },
  {
    endpoint: inboxApi.ofHazard,
    allowed: [...OVERSEERS, 'head', 'worker', 'rectifier'],
    request: async ({ plant }) => ({ params: { id: (await plant.hazard('assigned')).id } }),
  },
  { endpoint: chainApi.get, allowed: ['admin'] },
  { endpoint: chainApi.set, allowed: ['admin'], request: () => ({ body: { steps: [] } }) },
  { endpoint: routingApi.get, allowed: ['admin'] },
  { endpoint: routingApi.set, allowed: ['admin'], request: () => ({ body: { rules: [] } }) },
  { endpoint: routingApi.owners, allowed: ['admin'] },
  {
    endpoint: routingApi.setOwner,
    allowed: ['admin'],
    request: ({ plant }) => ({ body: { areaId: plant.area.id, userId: null } }),
  },
  {
    endpoint: routingApi.drill,
    allowed: ['admin'],
    request: ({ plant }) => ({
      query: { areaId: plant.area.id, day: '2030-01-01', time: '02:00' },
    }),
  },
  { endpoint: routingApi.quietHours, allowed: STAFF },
  {
    endpoint: routingApi.setQuietHours,
    allowed: STAFF,
    request: () => ({ body: { enabled: false, from: '22:00', to: '07:00' } }),
  },
  { endpoint: standInApi.get, allowed: STAFF },
  { endpoint: standInApi.candidates, allowed: STAFF },
  {
    endpoint: standInApi.set,
    allowed: STAFF,
    request: ({ plant, actor }) => {
      const { id } = actor === plant.leader ? plant.admin : plant.leader;
      return { body: { userId: id, from: '2030-01-01', to: '2030-01-02' } };
    },
  },
  { endpoint: standInApi.end, allowed: STAFF },
];
