import { chainApi } from '@safety/domain/alerts/chain-api';
import { groupChatApi } from '@safety/domain/alerts/group-api';
import { routingApi } from '@safety/domain/alerts/routing-api';
import { standInApi } from '@safety/domain/alerts/stand-in-api';
import { checklistApi } from '@safety/domain/checklists/api';
import { deviceApi } from '@safety/domain/devices/api';
import { emergencyApi } from '@safety/domain/emergency/api';
import { equipmentApi } from '@safety/domain/equipment/api';
import { examApi, questionApi } from '@safety/domain/exams/api';
import { cellApi, placementApi } from '@safety/domain/grid/cells-api';
import { templateApi } from '@safety/domain/inspections/api';
import { agencyApi } from '@safety/domain/organisations/agency-api';
import { organisationApi } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { calendarApi, shiftApi } from '@safety/domain/shifts/api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { unique } from './support/access';
import { cases, createCast, nameOf } from './support/every-route';
import { refused } from './support/expectations';
import { startServer } from './support/server';

let server, plant, people;
beforeAll(async () => {
  server = await startServer();
  ({ plant, people } = await createCast(server));
});
afterAll(() => server.close());

const named = () => ({ name: unique('Edited') });
const titled = () => ({ title: unique('Edited') });

/** Every route that edits, where its version is read, and the nth of a run of distinct edits. */
const EDITORS = [
  { edit: organisationApi.update, read: organisationApi.structure, change: named },
  { edit: organisationApi.updateDepartment, list: 'departments', change: named },
  { edit: organisationApi.updateArea, list: 'areas', change: named },
  { edit: organisationApi.updateJobType, list: 'jobTypes', change: named },
  { edit: peopleApi.update, read: peopleApi.get, change: named },
  {
    edit: agencyApi.setLastDay,
    read: peopleApi.get,
    change: (n) => ({ lastDay: `2031-01-0${n}` }),
  },
  { edit: emergencyApi.set, read: emergencyApi.get, change: (n) => ({ plan: `Plan ${n}` }) },
  {
    edit: chainApi.set,
    read: chainApi.get,
    change: (n) => ({ steps: [{ userId: plant.leader.id, afterHours: n }] }),
  },
  {
    edit: routingApi.set,
    read: routingApi.get,
    change: (n) => {
      const audience = ['head', 'firstStep', 'safetyOfficers', 'admins', 'onDuty'][n - 1];
      return {
        rules: [{ event: 'hazard_closed', tell: { reporter: ['push'], [audience]: ['push'] } }],
      };
    },
  },
  {
    edit: routingApi.setQuietHours,
    read: routingApi.quietHours,
    change: (n) => ({ enabled: true, to: `0${n}:00` }),
  },
  { edit: groupChatApi.update, listedBy: groupChatApi.list, list: 'items', change: named },
  { edit: standInApi.set, read: standInApi.get, change: (n) => ({ to: `2031-01-0${n}` }) },
  { edit: templateApi.update, read: templateApi.get, change: titled },
  { edit: checklistApi.update, read: checklistApi.get, change: titled },
  { edit: equipmentApi.update, read: equipmentApi.get, change: (n) => ({ place: `Door ${n}` }) },
  {
    edit: shiftApi.setShifts,
    read: shiftApi.roster,
    change: (n) => ({ shifts: [{ name: `Shift ${n}`, from: '08:00', to: '20:00' }] }),
  },
  { edit: shiftApi.updateCrew, listedBy: shiftApi.roster, list: 'crews', change: named },
  { edit: calendarApi.set, read: calendarApi.get, change: (n) => ({ restWeekdays: [n] }) },
  { edit: deviceApi.edit, read: deviceApi.get, change: (n) => ({ staleAfterMinutes: 20 + n }) },
  { edit: questionApi.update, read: questionApi.get, change: (n) => ({ text: `Question ${n}` }) },
  { edit: examApi.update, read: examApi.get, change: titled },
  { edit: cellApi.update, read: cellApi.get, change: named },
  { edit: placementApi.place, read: placementApi.get, change: (n) => ({ lat: 30 + n }) },
];

const UNVERSIONED = {
  'PATCH /me': "One choice of the caller's own",
  'PATCH /questions/:id': 'Archives or restores, and carries nothing that was read',
  'PATCH /exams/:id': 'Archives or restores, and carries nothing that was read',
  'PUT /organisations/:id/chat-hosts': 'No form edits it',
  'PUT /channel-settings/sms': 'Has a version, but needs a gateway; see setup.test.ts',
  'PUT /channel-settings/wechat': 'Has a version, but needs a gateway; see setup.test.ts',
  'PUT /organisations/:id/camera-networks': 'No form edits it',
};

test('every PUT and PATCH is tried below, or says why it needs no version', () => {
  const editing = server.endpoints.filter(({ method }) => ['PUT', 'PATCH'].includes(method));
  expect([...EDITORS.map(({ edit }) => nameOf(edit)), ...Object.keys(UNVERSIONED)].sort()).toEqual(
    editing.map(nameOf).sort(),
  );
});

test.each(EDITORS.map((editor) => [nameOf(editor.edit), editor]))(
  '%s refuses an older version, and takes the current one or none',
  async (_, { edit, read, listedBy = organisationApi.structure, list, change }) => {
    const { allowed, request } = cases.find(({ endpoint }) => endpoint === edit);
    const actor = people[allowed[0]];
    const { params, body } = await request({ server, plant, people, actor });
    const save = (n, version?) =>
      actor.call(edit, { params, body: { ...body, ...change(n), version } });
    async function storedVersion() {
      if (read) return (await actor.call(read, { params })).version;
      const structure = await actor.call(listedBy);
      return structure[list].find(({ id }) => id === params.id).version;
    }

    const opened = await storedVersion();
    const { version } = await save(1, opened);
    await refused(save(2, opened), 409, 'conflict');
    expect(await storedVersion()).toBe(version);

    const racing = await Promise.allSettled([save(3, version), save(4, version)]);
    expect(racing.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

    expect((await save(5)).version).toBe(await storedVersion());
  },
);

test('a form opened before the admin role was taken away cannot give it back', async () => {
  const { id } = await plant.add('Dee Deputy', ['admin', 'worker']);
  const params = { id };
  const { roles, version } = await plant.admin.call(peopleApi.get, { params });
  await plant.admin.call(peopleApi.update, { params, body: { roles: ['worker'] } });
  const body = { name: 'Dee D.', roles, version };
  await refused(plant.admin.call(peopleApi.update, { params, body }), 409, 'conflict');
  expect((await plant.admin.call(peopleApi.get, { params })).roles).toEqual(['worker']);
});
