import { DAY } from '@safety/domain/common/time';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { detail, move } from './support';

const reason = 'The part comes from abroad';
let server, plant;

beforeEach(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterEach(() => server.close());

const assign = (hazard, { id }, more) =>
  move(plant.head, 'assign', hazard, { assigneeId: id, ...more });

test('nobody assigns themselves a deadline past the default, even with a reason', async () => {
  for (const [level, latest, later] of [
    ['major', '2027-03-13', '2027-12-31'],
    ['general', '2027-03-17', '2027-03-18'],
  ]) {
    const hazard = await plant.hazard('reported', { level });
    await expect(assign(hazard, plant.head, { deadline: later, reason })).rejects.toMatchObject({
      code: 'own_deadline',
    });
    expect((await assign(hazard, plant.head, { deadline: latest })).deadline).toBe(latest);
  }
});

test('whoever gave more time cannot take the work over, but can be given it', async () => {
  const [assigned, extended] = [await plant.hazard(), await plant.hazard('assigned')];
  await assign(assigned, plant.rectifier, { deadline: '2027-12-31' });
  await move(plant.head, 'extend', extended, { deadline: '2027-12-31', reason });
  const toHead = (by, hazard) =>
    move(by, 'reassign', hazard, { assigneeId: plant.head.id, reason });
  for (const hazard of [assigned, extended]) {
    await expect(toHead(plant.head, hazard)).rejects.toMatchObject({ code: 'own_deadline' });
    expect((await toHead(plant.leader, hazard)).assigneeId).toBe(plant.head.id);
  }
  expect((await toHead(plant.head, await plant.hazard('assigned'))).deadline).toBe('2027-03-17');
});

test("a major hazard's later deadline needs a reason, and the default stays on show", async () => {
  const hazard = await plant.hazard('reported', { level: 'major' });
  const deadline = '2027-12-31';
  await expect(assign(hazard, plant.rectifier, { deadline, reason: ' ' })).rejects.toMatchObject({
    code: 'reason_needed',
  });
  await assign(hazard, plant.rectifier, { deadline, reason });
  const shown = await detail(plant.worker, hazard);
  expect(shown).toMatchObject({ deadline, defaultDeadline: '2027-03-13', missedDeadlines: [] });
  expect(shown.timeline.at(-1).detail.reason).toBe(reason);
});

test('every deadline that was missed stays on show, and none that was moved in time', async () => {
  const hazard = await plant.hazard('assigned');
  const extend = (deadline) => move(plant.head, 'extend', hazard, { deadline, reason });
  await move(plant.head, 'regrade', hazard, { level: 'major', reason });
  server.clock.advance(4 * DAY);
  await extend('2027-03-15');
  server.clock.advance(DAY);
  await extend('2027-03-16');
  server.clock.advance(2 * DAY);
  await extend('2027-04-01');
  expect(await detail(plant.worker, hazard)).toMatchObject({
    deadline: '2027-04-01',
    defaultDeadline: '2027-03-13',
    missedDeadlines: ['2027-03-13', '2027-03-16'],
  });
});

test('a report is dated by its first photo, and its deadline counts from the receipt', async () => {
  const now = server.clock.now();
  const iso = (offset) => new Date(now + offset).toISOString();
  async function reportTaken(...offsets) {
    const media = await Promise.all(
      offsets.map((each) => plant.worker.photo({ takenAt: iso(each) })),
    );
    return plant.hazard('reported', { media });
  }
  const hazard = await reportTaken(-DAY, -2 * DAY);
  expect(hazard).toMatchObject({
    foundAt: iso(-2 * DAY),
    createdAt: iso(0),
    deadline: '2027-03-17',
  });
  expect((await detail(plant.worker, hazard)).timeline[0].detail.foundAt).toBe(hazard.foundAt);
  expect((await reportTaken(DAY, -4000 * DAY)).foundAt).toBe(iso(0));
});
