import { randomUUID } from 'node:crypto';

import { DAY } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant, nextPhone } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const keyed = (key = randomUUID()) => ({ 'idempotency-key': key });
const report = (body, headers, by = plant.worker) => by.call(hazardApi.report, { body, headers });
const rowsOf = (table, column, id) =>
  server.db.selectFrom(table).selectAll().where(column, '=', id).execute();

test('eight identical reports at once get the same success: one hazard, one set of alerts', async () => {
  const body = await plant.reportBody(plant.worker, { id: randomUUID() });
  const headers = keyed();
  const answers = await Promise.all(Array.from({ length: 8 }, () => report(body, headers)));
  expect(answers).toEqual(Array(8).fill(answers[0]));
  expect(await rowsOf('hazards', 'id', body.id)).toHaveLength(1);
  expect(await rowsOf('alerts', 'subjectId', body.id)).toHaveLength(3);
  const events = await rowsOf('auditEvents', 'entityId', body.id);
  expect(events.filter(({ entity }) => entity === 'hazard')).toHaveLength(1);
});

test('the id alone identifies a repeat, months later and after the hazard has moved on', async () => {
  const body = await plant.reportBody(plant.worker, { id: randomUUID() });
  const first = await report(body, keyed());
  await plant.officer.call(hazardApi.assign, {
    params: first,
    body: { assigneeId: plant.rectifier.id },
  });
  server.clock.advance(80 * DAY);
  await server.sweep();
  expect(await report(body)).toEqual(first);
  expect(await report(body, keyed())).toEqual(first);
});

test('the same id or key with other content gets 409', async () => {
  const [id, headers] = [randomUUID(), keyed()];
  await report(await plant.reportBody(plant.worker, { id }), headers);
  await refused(report(await plant.reportBody(plant.worker, { id })), 409, 'id_reused');
  await refused(report(await plant.reportBody(), headers), 409, 'id_reused');
  await refused(
    report(await plant.reportBody(plant.head, { id }), {}, plant.head),
    409,
    'id_reused',
  );
});

test('a key belongs to its author', async () => {
  const headers = keyed();
  const first = await report(await plant.reportBody(), headers);
  const second = await report(await plant.reportBody(plant.head), headers, plant.head);
  expect(second.id).not.toBe(first.id);
});

test('a repeated move gets its first answer, not a conflict', async () => {
  const { id } = await plant.hazard('awaiting_acceptance');
  const request = {
    params: { id },
    body: { signatureKey: await plant.head.signature() },
    headers: keyed(),
  };
  const first = await plant.head.call(hazardApi.accept, request);
  expect(await plant.head.call(hazardApi.accept, request)).toEqual(first);
});

test('a refusal is not remembered, so the corrected request can use the same key', async () => {
  const headers = keyed();
  const create = (name) =>
    plant.admin.call(organisationApi.createDepartment, { body: { name }, headers });
  await refused(create('Workshop'), 409, 'name_taken');
  expect((await create('Foundry')).name).toBe('Foundry');
});

test('an answer with a secret is repeated, but not stored in the clear', async () => {
  const request = {
    body: { name: 'Ivy', phone: nextPhone(), roles: ['worker'] },
    headers: keyed('secret'),
  };
  const first = await plant.admin.call(peopleApi.invite, request);
  expect(await plant.admin.call(peopleApi.invite, request)).toEqual(first);
  const stored = await Promise.all([
    rowsOf('storedAnswers', 'key', 'secret'),
    rowsOf('inviteCodes', 'userId', first.id),
    rowsOf('auditEvents', 'entityId', first.id),
  ]);
  expect(stored.map((rows) => rows.length)).toEqual([1, 1, 1]);
  expect(JSON.stringify(stored)).not.toContain(first.inviteCode);
});
