import { emergencyApi } from '@safety/domain/emergency/api';
import { agencyApi } from '@safety/domain/organisations/agency-api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { operatorApi } from '@safety/domain/organisations/operator-api';
import { peopleApi } from '@safety/domain/organisations/people-api';

import { type AccessCase, MEMBERS, unique } from '../../__tests__/support/access';
import { nextPhone, PASSWORD } from '../../__tests__/support/plant';
import { createAgency, invitation } from './agency-support';

const by =
  (who: string) =>
  (endpoint, request?): AccessCase => ({ endpoint, allowed: [who], request });
const [byAdmin, byOperator] = [by('admin'), by('operator')];

async function newcomer({ plant }) {
  const body = { name: unique('Newcomer'), phone: nextPhone(), roles: ['worker'] };
  return { params: { id: (await plant.admin.call(peopleApi.invite, { body })).id } };
}

export const cases: AccessCase[] = [
  { endpoint: emergencyApi.get, allowed: MEMBERS },
  {
    endpoint: peopleApi.adoptContacts,
    allowed: MEMBERS,
    request: () => ({ body: { currentPassword: PASSWORD } }),
  },
  byAdmin(emergencyApi.set, async ({ plant }) => ({
    body: {
      contacts: [{ name: 'Gatehouse', phone: '8001' }],
      plan: unique('Plan'),
      version: (await plant.admin.call(emergencyApi.get)).version,
    },
  })),
  byAdmin(peopleApi.codeSheet, async (scene) => {
    await newcomer(scene);
    return { body: {} };
  }),
  byAdmin(handoverApi.holdings, ({ plant }) => ({ params: { id: plant.head.id } })),
  byAdmin(handoverApi.deactivate, async (scene) => ({ ...(await newcomer(scene)), body: {} })),
  byAdmin(handoverApi.reactivate, async (scene) => {
    const request = await newcomer(scene);
    await scene.plant.admin.call(handoverApi.deactivate, { ...request, body: {} });
    return request;
  }),
  byAdmin(agencyApi.invite, async ({ server }) => invitation(await createAgency(server))),
  byAdmin(agencyApi.setLastDay, async ({ server, plant }) => {
    const { id } = await plant.admin.call(agencyApi.invite, invitation(await createAgency(server)));
    return { params: { id }, body: { lastDay: '2027-12-31' } };
  }),
  byOperator(operatorApi.list),
  {
    endpoint: operatorApi.handOver,
    allowed: ['operator'],
    request: ({ plant }) => ({ body: { login: plant.admin.phone, currentPassword: PASSWORD } }),
    triedElsewhere: 'It would change who the operator is; see operator.test.ts',
  },
  byOperator(operatorApi.create, () => ({
    body: { name: unique('Works'), adminName: 'Ann', adminPhone: nextPhone() },
  })),
  byOperator(operatorApi.adminCode, ({ plant }) => ({
    params: { id: plant.orgId, userId: plant.admin.id },
  })),
  byOperator(operatorApi.resetCode, ({ plant }) => ({ body: { login: plant.bystander.phone } })),
];
