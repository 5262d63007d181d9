import { HOUR } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { addPerson, createOrganisation, createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { accept, alertsAbout, detail, move, rectify, setChain } from './support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const reason = 'Because';

async function alertsFor(hazard, event, people = plant.people) {
  const nameOf = (userId) => Object.keys(people).find((key) => people[key].id === userId);
  return (await alertsAbout(server, hazard))
    .filter((row) => row.event === event)
    .map((row) => `${nameOf(row.userId)} ${row.channel}`)
    .sort();
}

describe('a new hazard', () => {
  test('it alerts the head and safety officers, and a major one the first step too', async () => {
    const general = await plant.hazard();
    const major = await plant.hazard('reported', { level: 'major' });
    const always = ['head push', 'head sms', 'officer push'];
    expect(await alertsFor(general, 'hazard_reported')).toEqual(always);
    expect(await alertsFor(major, 'major_hazard_reported')).toEqual([
      'admin push',
      'admin sms',
      ...always,
      'officer sms',
    ]);
    await server.sweep();
    const alerts = server.db
      .selectFrom('alerts')
      .select('state')
      .where('subjectId', '=', major.id)
      .where('channel', '=', 'sms');
    expect(await alerts.distinct().execute()).toEqual([{ state: 'recorded' }]);
  });

  test('with no head it reaches the nearest head above, and then the admins', async () => {
    const reportIn = async (body) => {
      const { id } = await plant.admin.call(organisationApi.createDepartment, { body });
      const fields = { areaId: null, area: 'Yard', departmentId: id };
      return plant.officer.call(hazardApi.report, {
        body: await plant.reportBody(plant.officer, fields),
      });
    };
    const below = await reportIn({ name: 'Line 1', parentId: plant.workshop.id });
    expect(await alertsFor(below, 'hazard_reported')).toEqual(['head push', 'head sms']);
    expect((await detail(plant.head, below)).moves).toContain('assign');
    const apart = await reportIn({ name: 'Canteen' });
    expect(await alertsFor(apart, 'hazard_reported')).toEqual(['admin push', 'admin sms']);
  });
});

test('each later step tells whoever has the next move, and the end tells the reporter', async () => {
  const hazard = await plant.hazard('awaiting_acceptance');
  await move(plant.head, 'reject', hazard, { reason });
  await move(plant.head, 'regrade', hazard, { level: 'major', reason });
  await move(plant.leader, 'reassign', hazard, { assigneeId: plant.bystander.id, reason });
  await move(plant.bystander, 'start', hazard);
  await rectify(plant.bystander, hazard);
  await accept(plant.officer, hazard);

  const both = (...names) => names.flatMap((name) => [`${name} push`, `${name} sms`]);
  for (const [event, told] of Object.entries({
    hazard_assigned: both('bystander', 'rectifier'),
    hazard_rectified: both('leader', 'officer'),
    hazard_rejected: both('rectifier'),
    hazard_upgraded: both('admin', 'head', 'officer', 'rectifier'),
    hazard_passed_on: both('rectifier'),
    hazard_closed: ['worker push'],
  })) {
    expect(await alertsFor(hazard, event), event).toEqual(told);
  }
});

describe('finished work is announced to someone who can accept it', () => {
  async function finishedBy(person, hazard) {
    await move(person, 'start', hazard);
    await rectify(person, hazard);
    return (await alertsFor(hazard, 'hazard_rectified')).filter((told) => told.endsWith('sms'));
  }

  test('when its assigner made an earlier attempt', async () => {
    const hazard = await plant.hazard();
    await move(plant.leader, 'assign', hazard, { assigneeId: plant.officer.id });
    await finishedBy(plant.officer, hazard);
    await move(plant.leader, 'reject', hazard, { reason });
    await move(plant.officer, 'reassign', hazard, { assigneeId: plant.rectifier.id, reason });
    expect(await finishedBy(plant.rectifier, hazard)).toEqual(['head sms', 'leader sms']);
  });

  test('when its assigner is no longer a manager', async () => {
    const deputy = await plant.add('Dee Deputy', ['leader']);
    const hazard = await plant.hazard();
    await move(deputy, 'assign', hazard, { assigneeId: plant.rectifier.id });
    await plant.admin.call(peopleApi.update, {
      params: { id: deputy.id },
      body: { roles: ['worker'] },
    });
    expect(await finishedBy(plant.rectifier, hazard)).toEqual(['head sms']);
  });

  test('when the only admin took it on in a department with no head', async () => {
    const { id } = await plant.admin.call(organisationApi.createDepartment, {
      body: { name: 'Yard' },
    });
    const body = await plant.reportBody(plant.admin, {
      areaId: null,
      area: 'Gate',
      departmentId: id,
    });
    const hazard = await plant.admin.call(hazardApi.report, { body });
    await move(plant.admin, 'assign', hazard, { assigneeId: plant.admin.id });
    expect(await finishedBy(plant.admin, hazard)).toEqual(['officer sms']);
  });
});

test('the admins hear of what would reach only people who have yet to join', async () => {
  const admin = await createOrganisation(server, { name: 'New Works' });
  const head = await admin.call(peopleApi.invite, {
    body: { name: 'Ivy Invited', email: 'ivy@example.com', roles: ['worker'] },
  });
  const { id: departmentId } = await admin.call(organisationApi.createDepartment, {
    body: { name: 'Foundry', headUserId: head.id },
  });
  await setChain({ admin }, [head, 1]);
  const worker = await addPerson(server, admin, 'Only Worker', ['worker'], { departmentId });
  const body = await plant.reportBody(worker, { areaId: null, area: 'Furnace' });
  const hazard = await worker.call(hazardApi.report, { body });
  server.clock.advance(HOUR);
  await server.sweep();
  for (const event of ['hazard_reported', 'escalated']) {
    expect(await alertsFor(hazard, event, { admin, head })).toEqual(['admin push', 'head push']);
  }
});
