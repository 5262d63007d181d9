import { accountApi } from '@safety/domain/accounts/api';
import { chainApi } from '@safety/domain/alerts/chain-api';
import { standInApi } from '@safety/domain/alerts/stand-in-api';
import { hazardApi } from '@safety/domain/hazards/api';
import { agencyApi } from '@safety/domain/organisations/agency-api';
import { organisationApi } from '@safety/domain/organisations/api';
import { handoverApi as api } from '@safety/domain/organisations/handover-api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createOrganisation, createPlant, PASSWORD } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { createTemplate } from '../../inspections/__tests__/support';
import {
  createAgency,
  hireInspector,
  invitation,
} from '../../organisations/__tests__/agency-support';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const of = ({ id }) => ({ params: { id } });
const NOTHING = { hazards: 0, templates: 0, rounds: 0, departments: 0, chainSteps: 0, cells: 0 };
const held = ({ admin }, person) => admin.call(api.holdings, of(person));
const deactivate = ({ admin }, person, successor?) =>
  admin.call(api.deactivate, { ...of(person), body: { successorId: successor?.id } });
const setChain = ({ admin }, ...people) =>
  admin.call(chainApi.set, {
    body: { steps: people.map(({ id }) => ({ userId: id, afterHours: 4 })) },
  });
const stored = ({ id }) =>
  server.db.selectFrom('hazards').selectAll().where('id', '=', id).executeTakeFirst();
const eventsAbout = ({ id }, action) =>
  server.db
    .selectFrom('auditEvents')
    .selectAll()
    .where((eb) => eb.and({ entityId: id, action }))
    .execute();

describe('deactivation', () => {
  test('ends access at once and hands over everything, or does neither', async () => {
    const plant = await createPlant(server);
    const { admin, rectifier, bystander, head } = plant;
    const [begun, done, closed] = [
      await plant.hazard('rectifying'),
      await plant.hazard('awaiting_acceptance'),
      await plant.hazard('closed'),
    ];
    await createTemplate(plant, { assigneeId: rectifier.id });
    await admin.call(organisationApi.updateDepartment, {
      ...of(plant.warehouse),
      body: { headUserId: rectifier.id },
    });
    await setChain(plant, rectifier, plant.leader, bystander);
    const away = { userId: rectifier.id, from: '2027-03-10', to: '2027-04-01' };
    await head.call(standInApi.set, { body: away });
    const { inviteCode: code } = await admin.call(peopleApi.issueCode, of(rectifier));
    const all = { hazards: 2, templates: 1, rounds: 1, departments: 1, chainSteps: 1, cells: 0 };

    await refused(deactivate(plant, rectifier), 409, 'successor_needed');
    for (const unfit of [rectifier, plant.author, await createOrganisation(server)]) {
      await refused(deactivate(plant, rectifier, unfit), 400, 'unknown_choice');
    }
    expect(await held(plant, rectifier)).toEqual(all);
    await rectifier.call(hazardApi.counts);

    expect((await deactivate(plant, rectifier, bystander)).status).toBe('deactivated');
    await refused(rectifier.call(hazardApi.counts), 403, 'not_a_member');
    expect(await held(plant, bystander)).toEqual(all);
    expect(await Promise.all([begun, done, closed].map(stored))).toMatchObject([
      { assigneeId: bystander.id, state: 'assigned' },
      { assigneeId: bystander.id, state: 'awaiting_acceptance' },
      { assigneeId: rectifier.id, state: 'closed' },
    ]);
    const { steps } = await admin.call(chainApi.get);
    expect(steps.map(({ name }) => name)).toEqual(['Bo Bystander', 'Lee Leader']);

    await admin.call(api.reactivate, of(rectifier));
    await rectifier.call(hazardApi.counts);
    expect(await held(plant, rectifier)).toEqual(NOTHING);
    expect(await head.call(standInApi.get)).toMatchObject({ standIn: null });
    const body = { code, password: PASSWORD };
    await refused(server.anonymous.call(accountApi.redeemInvite, { body }), 400, 'bad_invite_code');
  });

  test('never leaves a hazard that nobody can accept', async () => {
    const plant = await createPlant(server);
    const { admin, rectifier, officer } = plant;
    const [begun, done] = [
      await plant.hazard('assigned'),
      await plant.hazard('awaiting_acceptance'),
    ];
    await deactivate(plant, plant.leader);
    await deactivate(plant, plant.head, officer);
    await admin.call(hazardApi.reassign, {
      ...of(begun),
      body: { assigneeId: admin.id, reason: 'Mine' },
    });
    await refused(deactivate(plant, officer, admin), 409, 'nobody_could_accept');
    await admin.call(hazardApi.reassign, {
      ...of(begun),
      body: { assigneeId: plant.worker.id, reason: 'Theirs' },
    });
    await deactivate(plant, officer, admin);
    await refused(deactivate(plant, plant.worker, admin), 409, 'nobody_could_accept');

    await deactivate(plant, rectifier, admin);
    const body = { signatureKey: await admin.signature() };
    expect((await admin.call(hazardApi.accept, { ...of(done), body })).state).toBe('closed');
  });

  test('keeps the last admin, even when two remove each other at once', async () => {
    const plant = await createPlant(server);
    await refused(deactivate(plant, plant.admin), 409, 'last_admin');
    const second = await plant.add('Second Admin', ['admin']);
    const results = await Promise.allSettled([
      deactivate(plant, second),
      deactivate({ admin: second }, plant.admin),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe("an agency's inspector", () => {
  let plant;
  beforeAll(async () => {
    plant = await createPlant(server);
  });
  const setLastDay = (person, lastDay) =>
    plant.admin.call(agencyApi.setLastDay, { ...of(person), body: { lastDay } });

  test('must belong to an agency, and is invited only by an enterprise, until a day to come', async () => {
    const invite = (person, more = {}, by = plant.admin) =>
      by.call(agencyApi.invite, invitation(person, more));
    const inspector = await createAgency(server);
    const government = await createOrganisation(server, { type: 'government' });
    await refused(invite(government), 400, 'not_in_an_agency');
    await refused(invite({ phone: 'nobody' }), 400, 'not_in_an_agency');
    await refused(invite(inspector, {}, government), 403, 'only_enterprises_invite');
    await refused(invite(inspector, { lastDay: '2027-03-09' }), 400, 'last_day_needed');
    await refused(invite(inspector, { roles: ['admin'] }), 400, 'invalid_input');
    expect(await invite(inspector)).toMatchObject({
      name: 'Ivy Inspector',
      agencyName: 'Safe Hands',
      lastDay: '2027-03-12',
      status: 'invited',
    });
    await refused(invite(inspector), 409, 'already_a_member');
    await refused(setLastDay(plant.worker, '2027-04-01'), 404, 'not_found');
  });

  test('holds no other role, acts under the agency’s name, and can be revoked and renewed', async () => {
    const inspector = await hireInspector(server, plant.admin);
    const promotion = { ...of(inspector), body: { roles: ['safety_officer', 'leader'] } };
    await refused(plant.admin.call(peopleApi.update, promotion), 400, 'agency_roles_only');
    const hazard = await inspector.call(hazardApi.report, {
      body: await plant.reportBody(inspector),
    });
    const [event] = await eventsAbout(hazard, 'report');
    expect(JSON.parse(event.detail).agency).toBe('Safe Hands');

    await deactivate(plant, inspector);
    await refused(inspector.call(hazardApi.counts), 403, 'not_a_member');
    const { memberships } = await inspector.call(accountApi.me);
    expect(memberships).toMatchObject([{ orgId: inspector.agencyId }]);
    await refused(plant.admin.call(api.reactivate, of(inspector)), 400, 'last_day_needed');
    expect((await setLastDay(inspector, '2027-03-12')).status).toBe('active');
    await inspector.call(hazardApi.counts);
  });

  test('leaves as the last day ends, and what they held goes to an admin, once', async () => {
    const inspector = await hireInspector(server, plant.admin, { lastDay: '2027-03-10' });
    const hazard = await plant.hazard();
    await plant.officer.call(hazardApi.assign, {
      ...of(hazard),
      body: { assigneeId: inspector.id },
    });
    await createTemplate(plant, { assigneeId: inspector.id });
    await setChain(plant, inspector);
    await setLastDay(inspector, '2027-03-11');

    server.clock.set('2027-03-11T15:59:59Z');
    await server.sweep();
    await inspector.call(hazardApi.counts);
    const holdings = await held(plant, inspector);
    expect(holdings).toMatchObject({ hazards: 1, templates: 1, chainSteps: 1 });

    server.clock.advance(1000);
    await refused(inspector.call(hazardApi.counts), 403, 'not_a_member');
    for (let run = 0; run < 3; run++) await server.sweep();
    expect(await held(plant, inspector)).toEqual(NOTHING);
    expect(await held(plant, plant.admin)).toEqual({ ...holdings, rounds: holdings.rounds + 1 });
    expect(await eventsAbout(inspector, 'invitation_end')).toHaveLength(1);
    expect(await eventsAbout(hazard, 'reassign')).toMatchObject([{ actorName: null }]);
  });
});
