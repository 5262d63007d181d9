import { accountApi } from '@safety/domain/accounts/api';
import { agencyApi } from '@safety/domain/organisations/agency-api';

import { createOrganisation } from '../../__tests__/support/plant';

export const createAgency = (server) =>
  createOrganisation(server, { name: 'Safe Hands', type: 'agency', adminName: 'Ivy Inspector' });

export const invitation = ({ phone }, more = {}) => ({
  body: { login: phone, roles: ['safety_officer' as const], lastDay: '2027-03-12', ...more },
});

/** An agency's inspector who has joined the enterprise, and whose client acts in it. */
export async function hireInspector(server, admin, more = {}) {
  const inspector = await createAgency(server);
  const { inviteCode: code } = await admin.call(agencyApi.invite, invitation(inspector, more));
  await inspector.call(accountApi.join, { body: { code } });
  return Object.assign(inspector, { agencyId: inspector.orgId, orgId: admin.orgId });
}
