import { taskApi } from '@safety/domain/inspections/api';
import { teamApi } from '@safety/domain/teams/api';

import { type AccessCase, MEMBERS, OVERSEERS } from '../../__tests__/support/access';
import { createTemplate, roundsOf, walk } from './support';
import { conclude, planTeam, teamBody, teamSeenBy, walkedTeam } from './team-support';

const AUTHORS = ['admin', 'officer'];
const READERS = [...OVERSEERS, 'worker', 'rectifier'];

const today = ({ server }) => {
  const day = new Date(server.clock.now() + 8 * 3_600_000).toISOString().slice(0, 10);
  return { startDate: day, dueDate: day };
};

/** Someone who may not upload still has to be refused by the route itself. */
const signatureOf = (actor) => actor.signature().catch(() => 'no-key');

async function concluded(scene) {
  const team = await walkedTeam(scene.server, scene.plant, today(scene));
  await conclude(scene.plant.leader, team);
  return teamSeenBy(scene.plant.leader, team);
}

export const cases: AccessCase[] = [
  {
    endpoint: taskApi.countersign,
    allowed: [...OVERSEERS, 'head'],
    async request({ server, plant, actor }) {
      const fields = { dueTime: '23:59', requires: ['countersignature'] };
      const [round] = await roundsOf(plant, await createTemplate(plant, fields));
      await walk(plant.worker, round, server.clock.now());
      // Other cases raise alarms in the area, which flag the round.
      const body = { signatureKey: await signatureOf(actor), note: 'Looked at it' };
      return { params: { id: round.id }, body };
    },
  },
  { endpoint: teamApi.list, allowed: MEMBERS },
  {
    endpoint: teamApi.get,
    allowed: READERS,
    request: async (scene) => ({ params: { id: (await planTeam(scene.plant, today(scene))).id } }),
  },
  {
    endpoint: teamApi.create,
    allowed: AUTHORS,
    request: async (scene) => ({ body: await teamBody(scene.plant, today(scene)) }),
  },
  {
    endpoint: teamApi.cancel,
    allowed: AUTHORS,
    request: async (scene) => ({
      params: { id: (await planTeam(scene.plant, today(scene))).id },
      body: { reason: 'Postponed' },
    }),
  },
  {
    endpoint: teamApi.conclude,
    allowed: ['leader'],
    request: async (scene) => ({
      params: { id: (await walkedTeam(scene.server, scene.plant, today(scene))).id },
      body: { conclusion: 'Good', signatureKey: await signatureOf(scene.actor) },
    }),
  },
  {
    endpoint: teamApi.sign,
    allowed: ['worker', 'rectifier'],
    request: async (scene) => ({
      params: { id: (await concluded(scene)).id },
      body: { signatureKey: await signatureOf(scene.actor) },
    }),
  },
  {
    endpoint: teamApi.file,
    allowed: READERS,
    async request(scene) {
      const { id, members } = await concluded(scene);
      return { params: { id, evidenceId: members[0].signature.id } };
    },
  },
];
