import { hazardApi } from '@safety/domain/hazards/api';
import { taskApi } from '@safety/domain/inspections/api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { createTemplate, editTemplate, roundsOf } from '../../inspections/__tests__/support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const of = ({ id }) => ({ params: { id } });
const newcomer = () => plant.add('Lou Leaver', ['worker']);
const deactivate = (person, successor?) =>
  plant.admin.call(handoverApi.deactivate, { ...of(person), body: { successorId: successor?.id } });
const holdsWork = async (person) =>
  Object.values(await plant.admin.call(handoverApi.holdings, of(person))).some(Boolean);

/** Lets `rival` finish after `request` has been decided, and before it is stored. */
function overtake(request, rival) {
  const { commit } = server.services;
  const spy = vi.spyOn(server.services, 'commit').mockImplementation(async (decision) => {
    if (Array.isArray(decision)) return commit(decision);
    spy.mockRestore();
    await rival();
    return commit(decision);
  });
  return request();
}

const WAYS_TO_GIVE_WORK = {
  async 'assigning a hazard'(assigneeId) {
    const hazard = await plant.hazard();
    return () => plant.officer.call(hazardApi.assign, { ...of(hazard), body: { assigneeId } });
  },
  async 'reassigning a hazard'(assigneeId) {
    const hazard = await plant.hazard('assigned');
    const body = { assigneeId, reason: 'Nearer' };
    return () => plant.officer.call(hazardApi.reassign, { ...of(hazard), body });
  },
  'creating a template': (assigneeId) => () => createTemplate(plant, { assigneeId }),
  async 'editing a template'(assigneeId) {
    const template = await createTemplate(plant);
    return () => editTemplate(plant, template, { assigneeId });
  },
  async 'reassigning a round'(assigneeId) {
    const [round] = await roundsOf(plant, await createTemplate(plant));
    return () => plant.officer.call(taskApi.reassign, { ...of(round), body: { assigneeId } });
  },
};

describe.each(Object.entries(WAYS_TO_GIVE_WORK))('%s', (_, prepare) => {
  test('is refused when the person leaves first', async () => {
    const leaver = await newcomer();
    const give = await prepare(leaver.id);
    await refused(
      overtake(give, () => deactivate(leaver)),
      400,
      'unknown_choice',
    );
    expect(await holdsWork(leaver)).toBe(false);
  });

  test('is handed over when it arrives first', async () => {
    const [leaver, successor] = [await newcomer(), await newcomer()];
    await overtake(() => deactivate(leaver, successor), await prepare(leaver.id));
    expect([await holdsWork(leaver), await holdsWork(successor)]).toEqual([false, true]);
  });
});

test('someone who is given work while leaving needs a successor after all', async () => {
  const leaver = await newcomer();
  const give = await WAYS_TO_GIVE_WORK['assigning a hazard'](leaver.id);
  await refused(
    overtake(() => deactivate(leaver), give),
    409,
    'successor_needed',
  );
});

test('an archived template cannot come back to someone who has left', async () => {
  const leaver = await newcomer();
  const template = await createTemplate(plant, { assigneeId: leaver.id, dueTime: '08:00' });
  await editTemplate(plant, template, { archived: true });
  await deactivate(leaver);
  await refused(editTemplate(plant, template, { archived: false }), 400, 'unknown_choice');
  await editTemplate(plant, template, { archived: false, assigneeId: plant.worker.id });
});

test('giving work does not make every process read the directory again', async () => {
  const directory = await server.services.directoryOf(plant.orgId);
  await plant.hazard('assigned');
  expect(await server.services.directoryOf(plant.orgId)).toBe(directory);
});
