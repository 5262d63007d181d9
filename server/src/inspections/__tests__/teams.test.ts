import { DAY, toIso } from '@safety/domain/common/time';
import { taskApi, templateApi } from '@safety/domain/inspections/api';
import { obligationApi } from '@safety/domain/obligations/api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { teamApi } from '@safety/domain/teams/api';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { verifyRecord } from '../../records/verify/record';
import { walk } from './support';
import { conclude, planTeam, signTeam, teamSeenBy, walkedTeam } from './team-support';

async function setUp() {
  const server = await startServer();
  onTestFinished(server.close);
  const plant = await createPlant(server);
  async function told(event) {
    const alerts = server.db.selectFrom('alerts').select('userId').distinct();
    const ids = (await alerts.where('event', '=', event).execute()).map(({ userId }) => userId);
    return Object.keys(plant.people).filter((name) => ids.includes(plant.people[name].id));
  }
  return { server, plant, told };
}

const codeOf = (request) =>
  request.then(
    () => 'accepted',
    ({ code }) => code,
  );
const actionsOf = async (person) =>
  (await person.call(obligationApi.mine)).items.map(({ action }) => action.name);

test('members walk side by side, and sign one report of what they found', async () => {
  const { server, plant, told } = await setUp();
  const { leader, worker, rectifier, bystander } = plant;
  const team = await planTeam(plant, { memberIds: [bystander.id] });
  expect(await told('team_planned')).toEqual(['leader', 'worker', 'rectifier', 'bystander']);
  expect((await plant.officer.call(templateApi.list)).items).toEqual([]);
  const [round] = (await worker.call(taskApi.agenda)).items;
  expect(round).toMatchObject({
    id: team.rounds[0].id,
    teamId: team.id,
    departmentName: 'Workshop',
  });
  expect(await codeOf(conclude(leader, team))).toBe('wrong_team_state');

  const report = async (title) =>
    worker.call(taskApi.report, {
      params: { id: round.id },
      body: await plant.reportBody(worker, { title }),
    });
  const hazard = await report('Pallets at the door');
  await report('Loose railing');
  const now = server.clock.now();
  const marks = [{ ok: true }, { ok: false, hazardId: hazard.id }].map((mark) => ({
    ...mark,
    markedAt: toIso(now),
  }));
  await Promise.all([
    walk(worker, round, now, { marks }),
    walk(rectifier, team.rounds[1], now, { marks }),
  ]);
  await server.sweep();
  await server.sweep();
  expect(await told('team_ready')).toEqual(['leader']);
  expect(await actionsOf(leader)).toContain('conclude');
  expect((await bystander.call(taskApi.get, { params: { id: round.id } })).state).toBe('done');
  expect((await teamSeenBy(bystander, team)).findings).toMatchObject([
    {
      title: 'Pallets at the door',
      points: ['Exits are clear', 'Exits are clear'],
      canOpen: false,
    },
    { title: 'Loose railing', points: [] },
  ]);
  expect(await codeOf(signTeam(worker, team))).toBe('wrong_team_state');

  expect((await conclude(leader, team)).state).toBe('signing');
  await report('Seen afterwards');
  expect(await actionsOf(bystander)).toEqual(['sign']);
  await Promise.all([worker, rectifier, bystander].map((member) => signTeam(member, team)));
  expect(await codeOf(signTeam(worker, team))).toBe('already_signed');
  const signed = await teamSeenBy(leader, team);
  expect(signed.state).toBe('signed');
  expect(signed.findings).toHaveLength(2);
  expect(signed.members.filter(({ signature }) => signature)).toHaveLength(4);
  expect(await actionsOf(bystander)).toEqual([]);
  await server.sweep();
  expect((await verifyRecord(server.services, plant.orgId)).finding).toBeNull();
});

test('one that is planned ahead opens on its first day, and issues its rounds once', async () => {
  const { server, plant } = await setUp();
  const team = await planTeam(plant, { startDate: '2027-03-11' });
  const walked = () => codeOf(walk(plant.worker, team.rounds[0], server.clock.now()));
  expect(team.rounds[0].opensAt).toBe('2027-03-10T16:00:00.000Z');
  expect(await walked()).not.toBe('accepted');
  server.clock.advance(DAY);
  await server.sweep();
  expect(await walked()).toBe('accepted');
  expect((await plant.officer.call(taskApi.list)).items).toHaveLength(2);
  expect((await planTeam(plant)).startDate).toBe('2027-03-11');
  expect(await codeOf(planTeam(plant, { dueDate: '2027-03-10' }))).toBe('due_date_out_of_range');
});

test('cancelling waives what is unfinished, and tells the members', async () => {
  const { server, plant, told } = await setUp();
  const team = await planTeam(plant);
  await walk(plant.worker, team.rounds[0], server.clock.now());
  await plant.officer.call(teamApi.cancel, {
    params: { id: team.id },
    body: { reason: 'Typhoon' },
  });
  await server.sweep();
  const { state, rounds } = await teamSeenBy(plant.leader, team);
  expect([state, ...rounds.map((round) => round.state)]).toEqual(['cancelled', 'done', 'waived']);
  expect(await told('team_cancelled')).toEqual(['leader', 'worker', 'rectifier']);
  expect(await told('team_ready')).toEqual([]);
});

test('a successor leads in a leaver’s place, and nobody waits for the leaver to sign', async () => {
  const { server, plant } = await setUp();
  const team = await walkedTeam(server, plant, { leaderId: plant.bystander.id });
  await plant.admin.call(handoverApi.deactivate, {
    params: { id: plant.bystander.id },
    body: { successorId: plant.officer.id },
  });
  await conclude(plant.officer, team);
  await signTeam(plant.worker, team);
  expect((await signTeam(plant.rectifier, team)).state).toBe('signed');
});
