import { checklistApi } from '@safety/domain/checklists/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { teamApi } from '@safety/domain/teams/api';

import { unique } from '../../__tests__/support/access';
import { walk } from './support';

/** Led by `leader`. `worker` takes the workshop and `rectifier` the warehouse. */
export async function teamBody(plant, more = {}) {
  const points = ['Power is off', 'Exits are clear'].map((text, at) => ({ id: `p${at}`, text }));
  const list = { title: unique('Shutdown'), points };
  const { id: checklistId } = await plant.officer.call(checklistApi.create, { body: list });
  const { areas } = await plant.admin.call(organisationApi.structure);
  const store = areas.find(({ departmentId }) => departmentId === plant.warehouse.id);
  return {
    title: 'Before the holiday',
    leaderId: plant.leader.id,
    startDate: '2027-03-10',
    dueDate: '2027-03-12',
    parts: [
      { areaId: plant.area.id, checklistId, assigneeId: plant.worker.id },
      { areaId: store.id, checklistId, assigneeId: plant.rectifier.id },
    ],
    ...more,
  };
}

export const teamSeenBy = (person, { id }) => person.call(teamApi.get, { params: { id } });

export async function planTeam(plant, more = {}) {
  const team = await plant.officer.call(teamApi.create, { body: await teamBody(plant, more) });
  return teamSeenBy(plant.officer, team);
}

export async function walkedTeam(server, plant, more = {}) {
  const team = await planTeam(plant, more);
  await walk(plant.worker, team.rounds[0], server.clock.now());
  await walk(plant.rectifier, team.rounds[1], server.clock.now());
  return team;
}

export const conclude = async (person, { id }, conclusion = 'Fit for the holiday') =>
  person.call(teamApi.conclude, {
    params: { id },
    body: { conclusion, signatureKey: await person.signature() },
  });

export const signTeam = async (person, { id }) =>
  person.call(teamApi.sign, { params: { id }, body: { signatureKey: await person.signature() } });
