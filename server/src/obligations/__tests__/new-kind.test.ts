import { randomUUID } from 'node:crypto';

import { verbatim } from '@safety/domain/common/language';
import { DAY, HOUR } from '@safety/domain/common/time';
import { obligationApi } from '@safety/domain/obligations/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { queueAlerts } from '../../alerts/queue';
import { setChain } from '../../hazards/__tests__/support';
import { createTable } from '../../platform/db/schema-builder';
import { insert, update } from '../../platform/db/writes';
import { REVIEW_SOON } from '../kind';

const PERMITS = { zh: '动火许可', en: 'Hot work permits' };

/** A made-up kind: a permit that its holder must renew. This is all of its code. */
function permitObligations({ db }) {
  const open = (where) =>
    db
      .selectFrom('permits')
      .selectAll()
      .where((eb) => eb.and({ ...where, renewedAt: null }))
      .execute();
  const describe = (permit) => ({
    id: permit.id,
    path: `/permits/${permit.id}`,
    number: null,
    title: verbatim(permit.title),
    place: null,
    departmentId: null,
    assigneeId: permit.holderId,
    action: { name: 'renew', label: { zh: '续期', en: 'Renew' } },
    urgency: 'normal',
    dueAt: permit.expiresAt,
    escalation: {
      level: permit.escalationLevel,
      escalatedAt: permit.escalatedAt,
      waitingSince: null,
      overdueFrom: permit.renewedAt === null ? permit.expiresAt : null,
    },
  });
  return {
    name: 'permit',
    describe,
    waitingOn: ({ orgId, userId }) => open({ orgId, holderId: userId }),
    schedule: {
      table: 'permits',
      open: { renewedAt: null },
      load: (ids) => db.selectFrom('permits').selectAll().where('id', 'in', ids).execute(),
      asRead: ({ holderId, renewedAt }) => ({ holderId, renewedAt }),
      reminders: ({ expiresAt, holderId, renewedAt }) =>
        renewedAt ? [] : [{ at: expiresAt - DAY, event: 'test', userIds: [holderId] }],
      announce(permit, { event, userIds }, { directory, now }) {
        if (permit.title === 'Broken') throw new Error('cannot be announced');
        const { id, path, ...about } = describe(permit);
        const subject = { kind: 'permit', id, path };
        const parties = { chain: userIds, alerted: userIds };
        return queueAlerts(directory, { ...about, place: '', event, subject, parties }, now);
      },
    },
    holdings: [
      {
        name: 'permits',
        label: PERMITS,
        heldBy: (orgId, holderId) => open({ orgId, holderId }),
        passOn: ({ id }, { successor }) => ({
          writes: [
            update('permits', { id }, { holderId: successor.userId, reviewAt: REVIEW_SOON }),
          ],
          objections: [],
        }),
      },
    ],
    dependencies: [
      {
        label: PERMITS,
        list: async ({ organisation }) =>
          (await open({ orgId: organisation.id })).map(({ title, holderId, areaId }) => ({
            name: title,
            assigneeId: holderId,
            uses: [areaId],
          })),
      },
    ],
  };
}

let server, plant;
beforeAll(async () => {
  const env = { LOG_LEVEL: 'silent' };
  server = await startServer({ env, obligationKinds: [permitObligations] });
  await createTable(server.db, 'permits', {
    columns: {
      ...{ id: 'text', orgId: 'text', title: 'text', holderId: 'text', areaId: 'text' },
      ...{ expiresAt: 'bigint', renewedAt: 'bigint?', reviewAt: 'bigint?' },
      ...{ escalationLevel: 'bigint', escalatedAt: 'bigint?' },
    },
  });
});
beforeEach(async () => {
  plant = await createPlant(server);
  await setChain(plant, [plant.officer, 4], [plant.leader, 8], [plant.admin, 2]);
});
afterAll(() => server.close());

async function addPermit(title = 'Welding') {
  const permit = {
    ...{ id: randomUUID(), orgId: plant.orgId, title, holderId: plant.worker.id },
    ...{ areaId: plant.area.id, expiresAt: server.clock.now() + 2 * DAY },
    ...{ escalationLevel: 0, reviewAt: REVIEW_SOON },
  };
  await server.services.commit([insert('permits', permit)]);
  return permit;
}

const seen = new Set();
async function toldAfter(ms, { id }) {
  server.clock.advance(ms);
  await server.sweep();
  const rows = await server.db
    .selectFrom('alerts')
    .selectAll()
    .where((eb) => eb.and({ subjectId: id, channel: 'push' }))
    .execute();
  const partOf = (userId) => Object.keys(plant.people).find((part) => plant[part].id === userId);
  return rows
    .filter((row) => !seen.has(row.id) && seen.add(row.id))
    .map(({ event, userId }) => `${event} ${partOf(userId)}`)
    .sort();
}

test('it is reminded of once, climbs, and follows an edit of the chain, beside a row that fails', async () => {
  await addPermit('Broken');
  const permit = await addPermit();
  expect(await toldAfter(DAY - 1, permit)).toEqual([]);
  expect(await toldAfter(1, permit)).toEqual(['test worker']);
  expect(await toldAfter(DAY, permit)).toEqual(['escalated leader', 'escalated officer']);
  expect(await toldAfter(HOUR, permit)).toEqual([]);
  await setChain(plant, [plant.officer, 4], [plant.leader, 1], [plant.admin, 2]);
  expect(await toldAfter(0, permit)).toEqual(['escalated admin']);
  expect(await toldAfter(DAY, permit)).toEqual(['reminder admin']);
  await server.services.commit([update('permits', { id: permit.id }, { renewedAt: 1 })]);
  expect(await toldAfter(DAY, permit)).toEqual([]);
});

test('its wait starts again when the clock goes back', async () => {
  const permit = await addPermit();
  expect(await toldAfter(12 * DAY, permit)).toContain('escalated leader');
  expect(await toldAfter(-9 * DAY, permit)).toEqual([]);
  expect(await toldAfter(8 * HOUR, permit)).toEqual(['escalated admin']);
});

test('it waits on its holder, keeps its area in use, and passes to a successor', async () => {
  const { admin, worker, bystander, area } = plant;
  const permit = await addPermit();
  const waiting = async (person) => (await person.call(obligationApi.mine)).items;
  expect(await waiting(worker)).toMatchObject([{ kind: 'permit', action: { name: 'renew' } }]);

  const archive = { params: { id: area.id }, body: { archived: true } };
  await expect(admin.call(organisationApi.updateArea, archive)).rejects.toMatchObject({
    code: 'still_in_use',
    message: expect.stringContaining('Welding'),
  });

  const params = { id: worker.id };
  expect((await admin.call(handoverApi.holdings, { params })).other).toEqual([
    { label: PERMITS, count: 1 },
  ]);
  await expect(admin.call(handoverApi.deactivate, { params, body: {} })).rejects.toMatchObject({
    code: 'successor_needed',
  });
  await admin.call(handoverApi.deactivate, { params, body: { successorId: bystander.id } });
  expect(await waiting(bystander)).toMatchObject([{ id: permit.id }]);
  expect(await toldAfter(DAY, permit)).toEqual(['test bystander']);
});
