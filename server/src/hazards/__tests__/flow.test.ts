import { createHash } from 'node:crypto';

import { auditApi } from '@safety/domain/audit/api';
import { DAY } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { addPerson, createOrganisation, createPlant } from '../../__tests__/support/plant';
import { START, startServer } from '../../__tests__/support/server';
import { accept, detail, move, rectify } from './support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
beforeEach(() => server.clock.set(START));
afterAll(() => server.close());

describe('from report to closure', () => {
  test('check 7: accepting with a signature closes it, and the log names each actor', async () => {
    const hazard = await plant.hazard('closed');
    expect(hazard).toMatchObject({ state: 'closed', closedAt: new Date(START).toISOString() });
    const { items } = await plant.leader.call(auditApi.search, { query: { q: hazard.number } });
    const steps = items.filter(({ entity }) => entity === 'hazard');
    expect(steps.map(({ action, actorId }) => [action, actorId]).reverse()).toEqual([
      ['report', plant.worker.id],
      ['assign', plant.officer.id],
      ['start', plant.rectifier.id],
      ['rectify', plant.rectifier.id],
      ['accept', plant.officer.id],
    ]);
    const [attempt] = (await detail(plant.worker, hazard)).rectifications;
    expect(attempt).toMatchObject({ verdict: 'passed', verdictByName: 'Olive Officer' });
    expect(steps[0].detail.evidence).toEqual([attempt.signature.sha256]);
  });

  test.each(['', ' \n\t', '\u3000', '\u200b'])(
    'check 6: %j is no reason to reject',
    async (reason) => {
      const hazard = await plant.hazard('awaiting_acceptance');
      await refused(move(plant.officer, 'reject', hazard, { reason }), 400, 'invalid_input');
      const rejected = await move(plant.officer, 'reject', hazard, { reason: 'Still blocked' });
      expect(rejected.state).toBe('rectifying');
    },
  );

  test('check 8: nobody signs off work that they did, whatever their role', async () => {
    const hazard = await plant.hazard();
    await move(plant.officer, 'assign', hazard, { assigneeId: plant.admin.id });
    await move(plant.admin, 'start', hazard);
    await rectify(plant.admin, hazard);
    expect((await detail(plant.admin, hazard)).moves).toEqual(['plan', 'correct']);
    await refused(accept(plant.admin, hazard), 403, 'own_work');
    await refused(move(plant.admin, 'reject', hazard, { reason: 'x' }), 403, 'own_work');

    await move(plant.officer, 'reject', hazard, { reason: 'Not enough' });
    await move(plant.admin, 'reassign', hazard, { assigneeId: plant.rectifier.id, reason: 'Busy' });
    await move(plant.rectifier, 'start', hazard);
    await rectify(plant.rectifier, hazard);
    await refused(accept(plant.admin, hazard), 403, 'own_work');
    expect((await accept(plant.head, hazard)).state).toBe('closed');
  });

  test('evidence survives assignment and two rejections, and the cost sums three attempts', async () => {
    const hazard = await plant.hazard('rectifying');
    for (const cost of [0.1, 0.2]) {
      await rectify(plant.rectifier, hazard, cost);
      await move(plant.officer, 'reject', hazard, { reason: 'Again' });
    }
    await rectify(plant.rectifier, hazard, 1999.99);
    await accept(plant.officer, hazard);

    const { costYuan, media, rectifications } = await detail(plant.worker, hazard);
    expect(costYuan).toBe(2000.29);
    expect(rectifications.map(({ verdict, signature }) => [verdict, signature !== null])).toEqual([
      ['failed', false],
      ['failed', false],
      ['passed', true],
    ]);
    const files = [...media, ...rectifications.flatMap((attempt) => attempt.media)];
    expect(files).toHaveLength(4);
    for (const { id: evidenceId, sha256 } of files) {
      const response = await plant.worker.send(hazardApi.file, {
        params: { id: hazard.id, evidenceId },
      });
      expect(response.headers.get('content-type')).toBe('image/jpeg');
      const bytes = Buffer.from(await response.arrayBuffer());
      expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
    }
  });

  test('a list shows a thumbnail', async () => {
    const { thumbnailUrl } = await plant.hazard();
    const headers = { authorization: `Bearer ${plant.worker.tokens.token}` };
    const response = await fetch(`${server.url}/api${thumbnailUrl}`, { headers });
    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ format: 'jpeg' });
  });

  test('reading it starts nothing, and starting twice is one event', async () => {
    const hazard = await plant.hazard('assigned');
    expect((await detail(plant.rectifier, hazard)).state).toBe('assigned');
    await Promise.all([
      move(plant.rectifier, 'start', hazard),
      move(plant.rectifier, 'start', hazard),
    ]);
    const { timeline } = await detail(plant.rectifier, hazard);
    expect(timeline.map(({ action }) => action)).toEqual(['report', 'assign', 'start']);
  });
});

describe('two people at once', () => {
  test('of Accept and Reject one wins, and the loser is told who did what', async () => {
    for (let repeat = 0; repeat < 5; repeat++) {
      const hazard = await plant.hazard('awaiting_acceptance');
      const signatureKey = await plant.officer.signature();
      const results = await Promise.allSettled([
        move(plant.officer, 'accept', hazard, { signatureKey }),
        move(plant.head, 'reject', hazard, { reason: 'No' }),
      ]);
      const lost = results.filter(({ status }) => status === 'rejected');
      expect(lost).toHaveLength(1);
      expect(lost[0].reason.status).toBe(409);
      expect(lost[0].reason.message).toMatch(/Olive Officer accepted|Hugh Head rejected/);
      const { state, rectifications, timeline } = await detail(plant.officer, hazard);
      expect(rectifications[0].verdict).toBe(state === 'closed' ? 'passed' : 'failed');
      expect(timeline).toHaveLength(5);
    }
  });

  test('a signature given for one attempt cannot accept a later one', async () => {
    const seen = await plant.hazard('awaiting_acceptance');
    await move(plant.head, 'reject', seen, { reason: 'No' });
    await rectify(plant.rectifier, seen);
    await refused(accept(plant.officer, seen, { version: seen.version }), 409, 'conflict');
  });

  test('numbers have no gaps or repeats, even when reports beside them fail', async () => {
    const other = await createPlant(server);
    const bodies = await Promise.all(Array.from({ length: 12 }, () => other.reportBody()));
    const results = await Promise.allSettled(
      [...bodies, ...bodies.slice(0, 4)].map((body) =>
        other.worker.call(hazardApi.report, { body }),
      ),
    );
    const numbers = results.flatMap(({ value }) => value?.number ?? []).sort();
    expect(numbers).toEqual(bodies.map((_, i) => `H-2027-${String(i + 1).padStart(4, '0')}`));
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
      Array(4).fill('evidence_reused'),
    );
  });
});

describe('deadlines', () => {
  test("default to 7 or 3 days from the organisation's day, not the server's", async () => {
    server.clock.set('2027-12-31T16:30:00Z');
    const other = await createPlant(server);
    expect(await other.hazard()).toMatchObject({ number: 'H-2028-0001', deadline: '2028-01-08' });
    expect((await other.hazard('reported', { level: 'major' })).deadline).toBe('2028-01-04');
  });

  test('may be today but not yesterday, and end with their day', async () => {
    const hazard = await plant.hazard();
    const assign = (deadline) =>
      move(plant.officer, 'assign', hazard, { assigneeId: plant.rectifier.id, deadline });
    await refused(assign('2027-03-09'), 400, 'deadline_in_past');
    await assign('2027-03-10');
    server.clock.set('2027-03-10T15:59:59Z');
    expect((await detail(plant.officer, hazard)).overdue).toBe(false);
    server.clock.advance(1000);
    expect((await detail(plant.officer, hazard)).overdue).toBe(true);
  });

  test('a late assignment gets a fresh deadline, and the missed one stays on show', async () => {
    const hazard = await plant.hazard();
    server.clock.advance(10 * DAY);
    expect(
      await move(plant.officer, 'assign', hazard, { assigneeId: plant.rectifier.id }),
    ).toMatchObject({
      deadline: '2027-03-27',
      originalDeadline: '2027-03-17',
    });
  });

  test('a phone clock that is a day wrong is kept and flagged, and moves no deadline', async () => {
    const deviceTime = new Date(START - DAY).toISOString();
    const hazard = await plant.hazard('reported', {
      media: [await plant.worker.photo({ deviceTime })],
    });
    const { media, deadline } = await detail(plant.worker, hazard);
    expect(media[0]).toMatchObject({ deviceTime, takenAt: hazard.createdAt, clockFlagged: true });
    expect(deadline).toBe('2027-03-17');
  });
});

describe('where a report goes', () => {
  test("a place in words goes to the reporter's department, or one must be picked", async () => {
    const place = { areaId: null, area: 'Behind the boiler' };
    expect((await plant.hazard('reported', place)).departmentName).toBe('Workshop');
    const body = await plant.reportBody(plant.officer, place);
    await refused(plant.officer.call(hazardApi.report, { body }), 400, 'department_needed');
  });

  test('assigning is refused when nobody would be left to accept', async () => {
    const admin = await createOrganisation(server);
    const worker = await addPerson(server, admin, 'Only Worker', ['worker']);
    const body = await plant.reportBody(admin, { areaId: null, area: 'Gate' });
    const hazard = await admin.call(hazardApi.report, { body });
    await refused(
      move(admin, 'assign', hazard, { assigneeId: admin.id }),
      409,
      'nobody_left_to_accept',
    );
    expect((await move(admin, 'assign', hazard, { assigneeId: worker.id })).state).toBe('assigned');
  });
});

describe('the rest of its life', () => {
  const reason = 'Looked again';

  test('extending keeps the original deadline, and goes only later', async () => {
    const hazard = await plant.hazard('assigned');
    const extend = (deadline) => move(plant.head, 'extend', hazard, { deadline, reason });
    await refused(extend('2027-03-17'), 400, 'deadline_not_later');
    expect(await extend('2027-04-01')).toMatchObject({
      deadline: '2027-04-01',
      originalDeadline: '2027-03-17',
    });
    expect((await detail(plant.head, hazard)).timeline.at(-1).detail).toMatchObject({
      reason,
      before: { deadline: '2027-03-17' },
      after: { deadline: '2027-04-01' },
    });
  });

  test('an upgrade shortens the deadline, and only a leader or admin undoes it', async () => {
    const hazard = await plant.hazard('assigned');
    const major = await move(plant.officer, 'regrade', hazard, { level: 'major', reason });
    expect(major.deadline).toBe('2027-03-13');
    await refused(
      move(plant.officer, 'regrade', hazard, { level: 'general', reason }),
      403,
      'leader_needed',
    );
    await refused(move(plant.head, 'dismiss', hazard, { reason }), 403, 'leader_needed');
    expect((await move(plant.leader, 'regrade', hazard, { level: 'general', reason })).level).toBe(
      'general',
    );
  });

  test('a duplicate names a live hazard, and dismissal is final', async () => {
    const [first, second] = [await plant.hazard(), await plant.hazard()];
    const dismiss = (hazard, { id }) =>
      move(plant.officer, 'dismiss', hazard, { reason, duplicateOfId: id });
    await refused(dismiss(second, second), 400, 'bad_duplicate');
    await refused(dismiss(second, await plant.hazard('closed')), 400, 'bad_duplicate');
    await dismiss(second, first);
    await refused(dismiss(first, second), 400, 'bad_duplicate');
    expect(await detail(plant.officer, second)).toMatchObject({
      state: 'dismissed',
      duplicateOf: { id: first.id, number: first.number },
      moves: [],
    });
  });

  test('two hazards cannot be dismissed as duplicates of each other at once', async () => {
    const pair = [await plant.hazard(), await plant.hazard()];
    const results = await Promise.allSettled(
      pair.map((hazard, index) =>
        move(plant.officer, 'dismiss', hazard, { reason, duplicateOfId: pair[1 - index].id }),
      ),
    );
    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['bad_duplicate']);
  });

  test('plan parts that are left out stay as they were', async () => {
    const hazard = await plant.hazard('assigned');
    await move(plant.rectifier, 'plan', hazard, { plan: { cause: 'No storage space' } });
    await move(plant.officer, 'plan', hazard, { plan: { measures: 'New racks' } });
    expect((await detail(plant.worker, hazard)).plan).toEqual({
      cause: 'No storage space',
      measures: 'New racks',
    });
  });
});
