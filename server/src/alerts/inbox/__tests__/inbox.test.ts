import { accountApi } from '@safety/domain/accounts/api';
import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { DAY, MINUTE, toIso } from '@safety/domain/common/time';
import { organisationApi } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { refused } from '../../../__tests__/support/expectations';
import { createOrganisation, createPlant } from '../../../__tests__/support/plant';
import { startServer } from '../../../__tests__/support/server';
import { system } from '../../../audit/author';
import { raiseRevision, update } from '../../../platform/db/writes';
import { emit } from '../../../platform/events';
import { eventually, listen } from './listen';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

/** Someone with an empty inbox, who hears of every new hazard. */
const newOfficer = () => plant.add('Nia New', ['safety_officer']);
const unread = async (person) => (await person.call(inboxApi.counts)).unread;
const pathOf = ({ id }) => `/hazards/${id}`;

describe('the inbox', () => {
  test('pages newest first, and "mark all read" spares what came after the person looked', async () => {
    const officer = await newOfficer();
    for (let made = 0; made < 3; made++) await plant.hazard();
    const first = await officer.call(inboxApi.list, { query: { limit: 2 } });
    const second = await officer.call(inboxApi.list, { query: { cursor: first.next } });
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(3);
    expect(second.next).toBeNull();
    await refused(officer.call(inboxApi.list, { query: { cursor: 'x' } }), 400, 'invalid_input');

    await officer.call(inboxApi.read, { body: { id: second.items[0].id } });
    expect(await unread(officer)).toBe(2);
    server.clock.advance(MINUTE);
    const latest = await plant.hazard();
    await officer.call(inboxApi.read, { body: { id: first.items[0].id, andEarlier: true } });
    const { items } = await officer.call(inboxApi.list, { query: { unread: true } });
    expect(items.map(({ path }) => path)).toEqual([pathOf(latest)]);
  });

  test('shows the reporter when an alert first arrived and was first opened', async () => {
    const hazard = await plant.hazard();
    const reportedAt = server.clock.now();
    await server.sweep();
    const heads = async () =>
      (await plant.worker.call(inboxApi.ofHazard, { params: { id: hazard.id } })).told.find(
        ({ userId }) => userId === plant.head.id,
      );
    const { items } = await plant.head.call(inboxApi.pending);
    const ids = [items.find(({ path }) => path === pathOf(hazard)).id];
    await plant.worker.call(inboxApi.delivered, { body: { ids } });
    expect(await heads()).toMatchObject({
      openedAt: null,
      channels: [{ state: 'queued' }, { state: 'recorded' }],
    });

    for (const opened of [1, 0]) {
      server.clock.advance(MINUTE);
      await plant.head.call(inboxApi.delivered, { body: { ids } });
      server.clock.advance(MINUTE);
      expect(await plant.head.call(inboxApi.opened, { body: { subjectId: hazard.id } })).toEqual({
        opened,
      });
    }
    expect(await heads()).toMatchObject({
      openedAt: toIso(reportedAt + 2 * MINUTE),
      channels: [
        { channel: 'push', state: 'delivered', at: toIso(reportedAt + MINUTE) },
        { channel: 'sms' },
      ],
    });
  });
});

describe('the stream', () => {
  test('catches up, then carries each new alert once, to its recipient only', async () => {
    const officer = await newOfficer();
    const outsider = await createOrganisation(server, { name: 'Rival' });
    const missed = await plant.hazard();
    const [own, colleague, stranger] = await Promise.all(
      [officer, plant.bystander, outsider].map(listen),
    );
    expect(own.headers).toMatchObject({
      'x-accel-buffering': 'no',
      'x-content-type-options': 'nosniff',
    });
    await eventually(own.paths).toEqual([pathOf(missed)]);
    const fresh = await plant.hazard();
    await eventually(own.paths).toEqual([pathOf(missed), pathOf(fresh)]);

    await eventually(own.changes).toContain(plant.orgId);
    await server.sweep();
    await eventually(() => colleague.text).toBe(':\n\n:\n\n');
    await eventually(() => stranger.text).toBe(':\n\n:\n\n');
  });

  test('gathers a burst of changes into fewer', async () => {
    const stream = await listen(plant.author);
    const names = Array.from({ length: 20 }, (_, index) => `Trade ${index}`);
    await Promise.all(
      names.map((name) => plant.admin.call(organisationApi.createJobType, { body: { name } })),
    );
    await eventually(stream.changes).not.toEqual([]);
    expect(stream.changes().length).toBeLessThan(names.length);
  });

  test("covers all of a person's organisations, and drops one that they leave", async () => {
    const admin = await createOrganisation(server, { name: 'Agency' });
    const body = { name: 'Ada Admin', phone: admin.phone, roles: ['safety_officer'] };
    const { inviteCode } = await plant.admin.call(peopleApi.invite, { body });
    const hazard = await plant.hazard();
    expect((await admin.call(inboxApi.pending)).items).toEqual([]);
    await admin.call(accountApi.join, { body: { code: inviteCode } });
    const stream = await listen(admin);
    await eventually(stream.notices).toMatchObject([{ orgId: plant.orgId, path: pathOf(hazard) }]);

    const membership = { orgId: plant.orgId, userId: admin.id };
    await server.services.commit([
      update('memberships', membership, { deactivatedAt: server.clock.now() }),
      emit('user.deactivate', {
        author: system(plant.orgId, server.clock.now()),
        entityId: admin.id,
        subject: admin.name,
      }),
    ]);
    await eventually(() => stream.ended).toBe(true);
    expect((await admin.call(inboxApi.pending)).items).toEqual([]);
  });

  test("ends at sign-out, and with an agency's end date", async () => {
    const [leaving, visiting] = [await newOfficer(), await newOfficer()];
    const membership = { orgId: plant.orgId, userId: visiting.id };
    await server.services.commit([
      update('memberships', membership, { endsAt: server.clock.now() + DAY }),
      raiseRevision(plant.orgId),
    ]);
    const [left, visit] = await Promise.all([leaving, visiting].map(listen));
    await leaving.call(accountApi.signOut);
    await eventually(() => left.ended).toBe(true);
    expect(visit.ended).toBe(false);

    server.clock.advance(DAY);
    await server.sweep();
    await eventually(() => visit.ended).toBe(true);
    expect((await visiting.send(inboxApi.stream)).status).toBe(403);
  });

  test("gives up a person's oldest when they open an eleventh", async () => {
    const officer = await newOfficer();
    const streams = [];
    while (streams.length < 11) streams.push(await listen(officer));
    await eventually(() => streams.map(({ ended }) => ended)).toEqual([
      true,
      ...Array(10).fill(false),
    ]);
  });

  test('does not keep the server from stopping', async () => {
    const other = await startServer();
    const stream = await listen(await createOrganisation(other));
    // The test server's own close cuts every connection, which would prove nothing.
    other.http.server.closeAllConnections = () => undefined;
    await other.close();
    await eventually(() => stream.ended).toBe(true);
  });
});
