import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { DAY, HOUR } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createPlant, nextPhone } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { alertsAbout, detail, move, setChain } from './support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const wait = (ms) => (server.clock.advance(ms), server.sweep());

test('someone from another department manages the hazard that reached them, and no other', async () => {
  const { bystander, otherHead, rectifier } = plant;
  await setChain(plant, [otherHead, 4], [bystander, 4]);
  const escalated = await plant.hazard();
  await wait(4 * HOUR);
  const [fresh, major] = [await plant.hazard(), await plant.hazard('reported', { level: 'major' })];
  const assignees = ({ id }) =>
    bystander.call(hazardApi.assignees, { params: { id }, query: { q: 'Ray' } });

  expect((await detail(bystander, escalated)).moves).toContain('assign');
  expect(await bystander.call(hazardApi.counts)).toMatchObject({ waiting: 1 });
  expect((await assignees(escalated)).items).toMatchObject([{ id: rectifier.id }]);
  await move(bystander, 'assign', escalated, { assigneeId: rectifier.id });
  await expect(assignees(fresh)).rejects.toMatchObject({ status: 404 });

  const { moves } = await detail(otherHead, major);
  expect(moves).toContain('assign');
  expect(moves).not.toContain('dismiss');
});

test('alerts pass over someone whose invitation has expired, until they have a new code', async () => {
  const { admin, officer } = plant;
  const body = { name: 'Nev Never', phone: nextPhone(), roles: ['safety_officer'] };
  const absent = await admin.call(peopleApi.invite, { body });
  const params = { id: absent.id };
  const { id: departmentId } = await admin.call(organisationApi.createDepartment, {
    body: { name: 'Line 1', parentId: plant.workshop.id, headUserId: absent.id },
  });
  await setChain(plant, [absent, 4]);
  async function told() {
    await server.sweep();
    const place = { level: 'major', areaId: null, area: 'Line 1', departmentId };
    const hazard = await officer.call(hazardApi.report, {
      body: await plant.reportBody(officer, place),
    });
    const texts = (await alertsAbout(server, hazard)).filter(({ channel }) => channel === 'sms');
    const people = new Set(texts.map(({ userId }) => userId));
    return Object.entries({ absent, head: plant.head, admin }).flatMap(([name, { id }]) =>
      people.has(id) ? name : [],
    );
  }
  expect(await told()).toEqual(['absent']);

  await wait(7 * DAY);
  expect(await told()).toEqual(['head', 'admin']);
  const { items } = await admin.call(inboxApi.list, { query: {} });
  expect(items.filter(({ event }) => event === 'invitation_expired')).toMatchObject([
    { path: '/admin/people', body: expect.stringContaining('Nev Never') },
  ]);
  expect(await admin.call(peopleApi.get, { params })).toMatchObject({
    invitationExpired: true,
    assignable: false,
  });
  await expect(
    move(admin, 'assign', await plant.hazard(), { assigneeId: absent.id }),
  ).rejects.toMatchObject({ code: 'invitation_expired' });

  await admin.call(peopleApi.issueCode, { params });
  expect(await told()).toEqual(['absent']);
});
