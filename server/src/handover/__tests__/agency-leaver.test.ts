import { accountApi } from '@safety/domain/accounts/api';
import { auditApi } from '@safety/domain/audit/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { agencyApi } from '@safety/domain/organisations/agency-api';
import { organisationApi } from '@safety/domain/organisations/api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { addPerson, createOrganisation, createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { createAgency, invitation } from '../../organisations/__tests__/agency-support';
import { up } from '../../platform/db/migrations/260-agency-of-invitation';
import { raiseRevision, update } from '../../platform/db/writes';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const of = ({ id }) => ({ params: { id } });
const dismiss = (boss, person) => boss.call(handoverApi.deactivate, { ...of(person), body: {} });
const readPlant = (person) =>
  person.call(hazardApi.counts, { headers: { 'x-org-id': plant.orgId } });
const join = (person, { inviteCode: code }) => person.call(accountApi.join, { body: { code } });

async function inspectorAtWork() {
  const boss = await createAgency(server);
  const inspector = await addPerson(server, boss, 'Ian', ['safety_officer']);
  await join(inspector, await plant.admin.call(agencyApi.invite, invitation(inspector)));
  const hazard = await plant.hazard();
  await plant.officer.call(hazardApi.assign, { ...of(hazard), body: { assigneeId: inspector.id } });
  await boss.call(organisationApi.update, { body: { name: 'Renamed' } });
  return { boss, inspector, hazard };
}

test('dismissal by the agency ends every invitation, and hands their work to an admin', async () => {
  const { boss, inspector, hazard } = await inspectorAtWork();
  const client = await createOrganisation(server);
  const waiting = await client.call(agencyApi.invite, invitation(inspector));

  await dismiss(boss, inspector);
  await refused(readPlant(inspector), 403, 'not_a_member');
  await refused(join(inspector, waiting), 400, 'bad_invite_code');
  expect((await plant.admin.call(hazardApi.get, of(hazard))).assigneeId).toBe(plant.admin.id);
  const { items } = await plant.admin.call(auditApi.search, { query: { limit: 200 } });
  expect(items.filter(({ action }) => action === 'leave_agency')).toMatchObject([
    { entityId: inspector.id, detail: { successorId: plant.admin.id } },
  ]);

  const renew = () =>
    plant.admin.call(agencyApi.setLastDay, { ...of(inspector), body: { lastDay: '2027-04-01' } });
  await refused(renew(), 400, 'not_in_an_agency');
  await boss.call(handoverApi.reactivate, of(inspector));
  await refused(readPlant(inspector), 403, 'not_a_member');
  await renew();
  await readPlant(inspector);
});

test("leaving another agency does not end this one's invitation", async () => {
  const { inspector } = await inspectorAtWork();
  const other = await createAgency(server);
  const body = { name: 'Ian', phone: inspector.phone, roles: ['safety_officer' as const] };
  await join(inspector, await other.call(peopleApi.invite, { body }));
  await dismiss(other, inspector);
  await readPlant(inspector);
});

test('an invitation made at the moment of dismissal does not outlive it', async () => {
  const boss = await createAgency(server);
  const inspector = await addPerson(server, boss, 'Ian', ['safety_officer']);
  const inviting = plant.admin.call(agencyApi.invite, invitation(inspector)).catch(() => null);
  await Promise.all([dismiss(boss, inspector), inviting]);
  const { items } = await plant.admin.call(peopleApi.list);
  expect(items.map(({ id }) => id)).not.toContain(inspector.id);
});

test('the upgrade ends the invitations of those already dismissed, and links the rest', async () => {
  const [gone, staying] = [await inspectorAtWork(), await inspectorAtWork()];
  await server.db.schema.alterTable('memberships').dropColumn('agencyId').execute();
  const employment = { orgId: gone.boss.orgId, userId: gone.inspector.id };
  const deactivatedAt = server.clock.now();
  await server.services.commit([
    update('memberships', employment, { deactivatedAt }),
    raiseRevision(employment.orgId),
  ]);
  await up(server.db);
  // A server reads its directories afresh when it starts.
  await plant.admin.call(organisationApi.update, { body: { name: 'Upgraded' } });

  await refused(readPlant(gone.inspector), 403, 'not_a_member');
  await server.sweep();
  expect((await plant.admin.call(hazardApi.get, of(gone.hazard))).assigneeId).toBe(plant.admin.id);
  await readPlant(staying.inspector);
  await dismiss(staying.boss, staying.inspector);
  await refused(readPlant(staying.inspector), 403, 'not_a_member');
});
