import { chainApi } from '@safety/domain/alerts/chain-api';
import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { standInApi } from '@safety/domain/alerts/stand-in-api';
import { DAY, HOUR, MINUTE, toIso } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { START, startServer } from '../../__tests__/support/server';
import { obligationsFeature } from '../../obligations/feature';
import { raiseRevision, update } from '../../platform/db/writes';
import { hazardObligations } from '../obligation';
import { alertsAbout, move, rowOf, setChain } from './support';

const sweepOf = (services) =>
  obligationsFeature(services, { kinds: [hazardObligations(services)] }).workers[0];

// A general hazard reported at START is due on 17 March, which ends at this instant in Shanghai.
const OVERDUE = Date.parse('2027-03-17T16:00:00Z') - START;
const reason = 'Because';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
beforeEach(async () => {
  server.clock.set(START);
  await setChain(
    plant,
    [plant.otherHead, 4],
    [plant.bystander, 8],
    [plant.author, 2],
    [plant.leader, 1],
  );
});
afterEach(() =>
  server.db.updateTable('hazards').set({ state: 'dismissed', reviewAt: null }).execute(),
);
afterAll(() => server.close());

const nameOf = (userId) => Object.keys(plant.people).find((key) => plant[key].id === userId);
const levelOf = async (hazard) => (await rowOf(server, hazard)).escalationLevel;

/** Who is told what, by whatever `act` does. */
async function toldBy(hazard, act, channel = 'push') {
  const before = new Set((await alertsAbout(server, hazard)).map(({ id }) => id));
  await act();
  return (await alertsAbout(server, hazard))
    .filter((row) => !before.has(row.id) && row.channel === channel)
    .map((row) => `${row.event} ${nameOf(row.userId)}`)
    .sort();
}

function sweepAt(sinceStart, hazard, channel = 'push') {
  server.clock.set(START + sinceStart);
  return toldBy(hazard, server.sweep, channel);
}

describe('an unassigned hazard', () => {
  test('check 5: reaches level 1 after four hours, which tells step 2, and step 1 as well', async () => {
    const hazard = await plant.hazard();
    const params = { id: hazard.id };
    expect((await plant.worker.call(inboxApi.ofHazard, { params })).next).toEqual({
      at: toIso(START + 4 * HOUR),
      level: 1,
      isReminder: false,
      names: ['Otto Keeper', 'Bo Bystander'],
    });
    expect(await sweepAt(4 * HOUR - 1, hazard)).toEqual([]);
    expect(await sweepAt(4 * HOUR, hazard, 'sms')).toEqual([
      'escalated bystander',
      'escalated otherHead',
    ]);
    // Being alerted is what lets step 2 see it.
    const seen = await plant.bystander.call(hazardApi.get, { params });
    expect(seen).toMatchObject({ escalationLevel: 1, version: hazard.version });
    expect(seen.timeline.at(-1)).toMatchObject({
      action: 'escalate',
      actorId: null,
      detail: { escalationLevel: 1, escalatedTo: ['Otto Keeper', 'Bo Bystander'] },
    });
  });

  test('does not tell step 1 again at level 1 if they have opened it', async () => {
    const hazard = await plant.hazard('reported', { level: 'major' });
    await plant.otherHead.call(inboxApi.opened, { body: { subjectId: hazard.id } });
    expect(await sweepAt(4 * HOUR, hazard)).toEqual(['escalated bystander']);
  });

  test('waits the hours of the step last told, then reminds the last step every 24 hours', async () => {
    const hazard = await plant.hazard();
    await sweepAt(4 * HOUR, hazard);
    for (const [hours, told] of [
      [12, 'escalated author'],
      [14, 'escalated leader'],
      [38, 'reminder leader'],
      [62, 'reminder leader'],
    ]) {
      expect(await sweepAt(hours * HOUR - 1, hazard)).toEqual([]);
      expect(await sweepAt(hours * HOUR, hazard)).toEqual([told]);
    }
    const { escalationLevel, timeline } = await plant.leader.call(hazardApi.get, {
      params: { id: hazard.id },
    });
    expect(escalationLevel).toBe(3);
    expect(timeline.map(({ action }) => action).join()).toBe(
      'report,escalate,escalate,escalate,remind,remind',
    );
  });

  test('climbs one level after downtime, not several', async () => {
    const hazard = await plant.hazard();
    await sweepAt(30 * DAY, hazard);
    expect(await sweepAt(30 * DAY + MINUTE, hazard)).toEqual([]);
    expect(await levelOf(hazard)).toBe(1);
  });

  test('goes to the admins when there is no chain', async () => {
    await setChain(plant);
    const hazard = await plant.hazard();
    expect(await sweepAt(4 * HOUR, hazard)).toEqual(['escalated admin']);
    expect(await sweepAt(28 * HOUR, hazard)).toEqual(['reminder admin']);
  });

  test('goes to the admins for a step whose person has left', async () => {
    const leaver = await plant.add('Lev Leaver', ['leader']);
    await setChain(plant, [plant.head, 4], [leaver, 4]);
    const membership = { orgId: plant.orgId, userId: leaver.id };
    await server.services.commit([
      update('memberships', membership, { deactivatedAt: START }),
      raiseRevision(plant.orgId),
    ]);
    expect((await plant.admin.call(chainApi.get)).steps.map(({ hasLeft }) => hasLeft)).toEqual([
      false,
      true,
    ]);
    expect(await sweepAt(4 * HOUR, await plant.hazard())).toEqual([
      'escalated admin',
      'escalated head',
    ]);
  });
});

describe('an assigned hazard', () => {
  test('keeps its level until the deadline, then rises at once and climbs on', async () => {
    const hazard = await plant.hazard();
    await sweepAt(4 * HOUR, hazard);
    await move(plant.officer, 'assign', hazard, { assigneeId: plant.rectifier.id });
    expect(await sweepAt(OVERDUE - 1, hazard)).toEqual([]);
    expect(await levelOf(hazard)).toBe(1);
    expect(await sweepAt(OVERDUE, hazard)).toEqual(['escalated author']);
    expect(await sweepAt(OVERDUE + 2 * HOUR - 1, hazard)).toEqual([]);
    expect(await sweepAt(OVERDUE + 2 * HOUR, hazard)).toEqual(['escalated leader']);
  });

  test('stops climbing when it is extended, until the new deadline', async () => {
    const hazard = await plant.hazard('awaiting_acceptance');
    await sweepAt(OVERDUE, hazard);
    await move(plant.officer, 'extend', hazard, { deadline: '2027-03-20', reason });
    expect(await sweepAt(OVERDUE + 3 * DAY - 1, hazard)).toEqual([]);
    expect(await levelOf(hazard)).toBe(1);
    expect(await sweepAt(OVERDUE + 3 * DAY, hazard)).toEqual(['escalated author']);
  });

  test('warns its rectifier at 09:00 on the day before, once for each deadline', async () => {
    const hazard = await plant.hazard('assigned');
    expect(await sweepAt(6 * DAY - 1, hazard)).toEqual([]);
    expect(await sweepAt(6 * DAY, hazard, 'sms')).toEqual(['hazard_due_tomorrow rectifier']);
    await move(plant.rectifier, 'start', hazard);
    expect(await sweepAt(6 * DAY + HOUR, hazard)).toEqual([]);
    await move(plant.officer, 'extend', hazard, { deadline: '2027-03-18', reason });
    expect(await sweepAt(7 * DAY - 1, hazard)).toEqual([]);
    expect(await sweepAt(7 * DAY, hazard)).toEqual(['hazard_due_tomorrow rectifier']);
  });

  test('gives no such warning once the work is handed in, or when "tomorrow" has come', async () => {
    expect(await sweepAt(6 * DAY, await plant.hazard('awaiting_acceptance'))).toEqual([]);
    server.clock.set(START);
    expect(await sweepAt(7 * DAY, await plant.hazard('assigned'))).toEqual([]);
  });
});

describe('closure', () => {
  test.each([
    ['accept', async () => ({ signatureKey: await plant.officer.signature() })],
    ['dismiss', () => ({ reason })],
  ])('by %s stops everything, and withdraws what is still queued', async (name, body) => {
    const hazard = await plant.hazard('awaiting_acceptance');
    await sweepAt(OVERDUE, hazard);
    const inbox = async () =>
      (await plant.bystander.call(inboxApi.list)).items.filter(({ path }) =>
        path.endsWith(hazard.id),
      );
    expect(await inbox()).toHaveLength(1);
    await move(plant.officer, name, hazard, await body());
    expect(await inbox()).toEqual([]);
    expect(await sweepAt(OVERDUE + 9 * DAY, hazard)).toEqual([]);
    expect(await rowOf(server, hazard)).toMatchObject({ escalationLevel: 1, reviewAt: null });
  });

  test('wins over a sweep that read the hazard before it', async () => {
    const hazard = await plant.hazard();
    async function commit(writes) {
      await move(plant.officer, 'dismiss', hazard, { reason });
      return server.services.commit(writes);
    }
    const sweep = sweepOf({ ...server.services, commit });
    expect(await toldBy(hazard, () => sweep.run(START + 4 * HOUR))).toEqual([
      'hazard_dismissed worker',
    ]);
    expect(await levelOf(hazard)).toBe(0);
  });
});

test('the sweep runs at least every minute, and several at once escalate once', async () => {
  const hazard = await plant.hazard();
  const sweeps = [1, 2, 3].map(() => sweepOf(server.services));
  expect(sweeps[0].everyMs).toBeLessThanOrEqual(MINUTE);
  const together = () => Promise.all(sweeps.map((sweep) => sweep.run(START + 4 * HOUR)));
  expect(await toldBy(hazard, together)).toEqual(['escalated bystander', 'escalated otherHead']);
});

describe('a major hazard that nobody opens', () => {
  const AGAIN = ['head', 'officer', 'otherHead'].map((name) => `hazard_unopened ${name}`);

  test('is alerted once more after 30 minutes, whatever is merely fetched or marked read', async () => {
    const hazard = await plant.hazard('reported', { level: 'major' });
    await plant.head.call(hazardApi.get, { params: { id: hazard.id } });
    const [{ id }] = (await plant.head.call(inboxApi.list)).items;
    await plant.head.call(inboxApi.read, { body: { id, andEarlier: true } });
    await plant.worker.call(inboxApi.opened, { body: { subjectId: hazard.id } });
    expect(await sweepAt(30 * MINUTE - 1, hazard)).toEqual([]);
    expect(await sweepAt(30 * MINUTE, hazard, 'sms')).toEqual(AGAIN);
    await move(plant.leader, 'plan', hazard, { plan: { cause: reason } });
    expect(await sweepAt(90 * MINUTE, hazard)).toEqual([]);
  });

  test('is left alone once one of them has opened it', async () => {
    const hazard = await plant.hazard('reported', { level: 'major' });
    await plant.officer.call(inboxApi.opened, { body: { subjectId: hazard.id } });
    expect(await sweepAt(30 * MINUTE, hazard)).toEqual([]);
  });

  test('counts from its regrading', async () => {
    const hazard = await plant.hazard();
    await plant.head.call(inboxApi.opened, { body: { subjectId: hazard.id } });
    expect(await sweepAt(HOUR, hazard)).toEqual([]);
    await move(plant.leader, 'regrade', hazard, { level: 'major', reason });
    expect(await sweepAt(HOUR + 29 * MINUTE, hazard)).toEqual([]);
    expect(await sweepAt(HOUR + 30 * MINUTE, hazard)).toEqual(AGAIN);
  });
});

describe('the chain', () => {
  test('re-times open hazards when it is edited', async () => {
    const hazard = await plant.hazard();
    await setChain(plant, [plant.head, 1], [plant.leader, 1]);
    expect(await sweepAt(HOUR - 1, hazard)).toEqual([]);
    expect(await sweepAt(HOUR, hazard)).toEqual(['escalated head', 'escalated leader']);
  });

  test("follows a change of the organisation's time zone", async () => {
    const hazard = await plant.hazard('awaiting_acceptance');
    const setZone = (timeZone) => plant.admin.call(organisationApi.update, { body: { timeZone } });
    await setZone('Asia/Tokyo');
    await sweepAt(OVERDUE - HOUR, hazard);
    await setZone('Asia/Shanghai');
    expect(await levelOf(hazard)).toBe(1);
  });

  test('refuses a stranger, a repeat and a wait of no hours, and stays as it was', async () => {
    const before = await plant.admin.call(chainApi.get);
    await expect(setChain(plant, [plant.head, 1], [{ id: 'nobody' }, 1])).rejects.toMatchObject({
      field: 'steps.1.userId',
    });
    await refused(setChain(plant, [plant.head, 1], [plant.head, 1]), 400, 'invalid_input');
    await refused(setChain(plant, [plant.head, 0]), 400, 'invalid_input');
    expect(await plant.admin.call(chainApi.get)).toEqual(before);
  });
});

describe('a stand-in', () => {
  const name = (person, { id }, from, to) =>
    person.call(standInApi.set, { body: { userId: id, from, to } });

  test('is alerted as well from the first day through the last, and no longer', async () => {
    await name(plant.head, plant.rectifier, '2027-03-11', '2027-03-12');
    async function standsIn(at) {
      server.clock.set(at);
      const { told } = await plant.worker.call(inboxApi.ofHazard, {
        params: { id: (await plant.hazard()).id },
      });
      expect(told.map(({ name }) => name)).toContain('Hugh Head');
      return told.some(
        (each) => each.name === 'Ray Rectifier' && each.standsInForName === 'Hugh Head',
      );
    }
    expect(await standsIn('2027-03-10T23:59:00+08:00')).toBe(false);
    expect(await standsIn('2027-03-11T00:00:00+08:00')).toBe(true);
    expect(await standsIn('2027-03-12T23:59:00+08:00')).toBe(true);
    expect(await standsIn('2027-03-13T00:00:00+08:00')).toBe(false);
    expect(await plant.head.call(standInApi.get)).toMatchObject({ standIn: null });
    server.clock.set(START);
    await plant.head.call(standInApi.end);
    expect(await standsIn('2027-03-11T12:00:00+08:00')).toBe(false);
  });

  test('is a colleague, for days that are in order and not over', async () => {
    const { head, worker, author } = plant;
    for (const [person, from, to, field] of [
      [head, '2027-03-10', '2027-03-11', 'userId'],
      [author, '2027-03-10', '2027-03-11', 'userId'],
      [worker, '2027-03-12', '2027-03-11', 'to'],
      [worker, '2027-03-01', '2027-03-09', 'to'],
    ]) {
      await expect(name(head, person, from, to)).rejects.toMatchObject({ field });
    }
    const { items } = await worker.call(standInApi.candidates);
    expect(items[0]).toEqual({ id: head.id, name: 'Hugh Head', departmentName: 'Workshop' });
    expect((await worker.call(standInApi.candidates, { query: { q: 'OLI' } })).items).toHaveLength(
      1,
    );
  });
});
