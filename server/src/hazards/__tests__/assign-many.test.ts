import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { DAY, MINUTE } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { startSmsReceiver } from '../../alerts/__tests__/support/sms-receiver';
import { move } from './support';

let server, plant;
beforeEach(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterEach(() => server.close());

const assign = (hazards, more = {}, by = plant.head) =>
  by.call(hazardApi.assignMany, {
    body: {
      hazards: hazards.map(({ id, version }) => ({ id, version })),
      assigneeId: plant.rectifier.id,
      ...more,
    },
  });
const textsTo = ({ id }) =>
  server.db
    .selectFrom('alerts')
    .select(['event', 'title', 'body', 'state'])
    .where((eb) => eb.and({ userId: id, channel: 'sms' }))
    .orderBy('event')
    .execute();

test('each hazard gets its event, and the assignee one message that leads with the major one', async () => {
  const hazards = [
    await plant.hazard(),
    await plant.hazard('reported', { level: 'major', title: 'Gas leak' }),
    await plant.hazard(),
  ];
  const { assigned, failed } = await assign([...hazards, hazards[0]], { note: 'By Friday' });
  expect([assigned.length, failed]).toEqual([3, []]);
  expect(assigned.map(({ deadline }) => deadline)).toEqual(hazards.map(({ deadline }) => deadline));

  expect(await textsTo(plant.rectifier)).toMatchObject([
    { title: expect.stringContaining('H-2027-0002'), body: expect.stringMatching(/3.*Gas leak/) },
  ]);
  expect((await plant.rectifier.call(inboxApi.list)).items).toMatchObject([
    { urgent: true, path: `/hazards?state=open&assigneeId=${plant.rectifier.id}` },
  ]);
  expect(await plant.rectifier.call(inboxApi.counts)).toEqual({ unread: 1 });

  for (const { id } of hazards) {
    const { timeline, instructions } = await plant.head.call(hazardApi.get, { params: { id } });
    expect(timeline.filter(({ action }) => action === 'assign')).toHaveLength(1);
    expect(instructions.text).toBe('By Friday');
    const { told } = await plant.head.call(inboxApi.ofHazard, { params: { id } });
    const theirs = told.filter(({ userId }) => userId === plant.rectifier.id);
    expect(theirs.map(({ channels }) => channels.map(({ channel }) => channel).sort())).toEqual([
      ['push', 'sms'],
    ]);
  }
});

test('those that cannot be assigned are listed, and hold up no other', async () => {
  const [free, taken] = [await plant.hazard(), await plant.hazard()];
  const major = await plant.hazard('reported', { level: 'major' });
  const hidden = await plant.bystander.call(hazardApi.report, {
    body: await plant.reportBody(plant.bystander, { areaId: null, area: 'Dock' }),
  });
  await assign([taken], { assigneeId: plant.worker.id }, plant.officer);

  const { assigned, failed } = await assign([free, taken, major, hidden], {
    deadline: '2027-03-20',
  });
  expect(assigned).toMatchObject([{ id: free.id, deadline: '2027-03-20' }]);
  expect(failed).toMatchObject([
    { number: taken.number, message: expect.stringContaining('Olive Officer') },
    { number: major.number },
    { id: hidden.id, number: null, code: 'not_found' },
  ]);
  expect((await plant.rectifier.call(inboxApi.list)).items).toMatchObject([
    { path: `/hazards/${free.id}` },
  ]);
  expect(await assign([taken])).toMatchObject({ assigned: [], failed: [{ id: taken.id }] });
  await refused(assign([major], { assigneeId: plant.author.id }), 400, 'unknown_choice');
});

test('someone who was texted about many is texted when one of them is called off', async () => {
  const hazards = [await plant.hazard(), await plant.hazard()];
  await assign(hazards);
  await server.sweep();
  await plant.head.call(hazardApi.reassign, {
    params: { id: hazards[1].id },
    body: { assigneeId: plant.worker.id, reason: 'Nearer' },
  });
  await server.sweep();
  expect(await textsTo(plant.rectifier)).toMatchObject([
    { event: 'hazard_assigned', state: 'recorded' },
    { event: 'hazard_passed_on', state: 'recorded' },
  ]);
});

test('a message about many that is held up goes out with only the orders that still stand', async () => {
  const sms = await startSmsReceiver();
  onTestFinished(sms.close);
  await server.close();
  server = await startServer({ env: sms.env });
  plant = await createPlant(server);
  const reason = 'Because';
  const passOn = (hazard) =>
    move(plant.officer, 'reassign', hazard, { assigneeId: plant.worker.id, reason });
  const report = async (...titles) => {
    const hazards = [];
    for (const title of titles) hazards.push(await plant.hazard('reported', { title }));
    return hazards;
  };
  /** What the rectifier is texted once the gateway is back. */
  async function afterOutage(during) {
    const before = sms.messages.length;
    sms.answer = () => ({ status: 503 });
    await during();
    await server.sweep();
    sms.answer = () => ({ status: 200 });
    server.clock.advance(5 * MINUTE);
    await server.sweep();
    return sms.messages
      .slice(before)
      .filter(({ to }) => to.endsWith(plant.rectifier.phone))
      .map(({ template, params }) => [template, params.number, params.summary]);
  }

  const [leak, hose, rail] = await report('Leak', 'Hose', 'Rail');
  expect(await afterOutage(() => assign([leak, hose, rail]).then(() => passOn(leak)))).toEqual([
    ['hazard_assigned', hose.number, expect.stringMatching(/2.*Hose/)],
  ]);
  expect(await afterOutage(() => passOn(rail))).toEqual([
    ['hazard_passed_on', rail.number, 'Rail'],
  ]);

  const [step, lamp] = await report('Step', 'Lamp');
  expect(await afterOutage(() => assign([step, lamp]).then(() => passOn(step)))).toEqual([
    ['hazard_assigned', lamp.number, 'Lamp'],
  ]);

  const [door, vent] = await report('Door', 'Vent');
  const calledOff = async () => {
    await assign([door, vent]);
    await passOn(door);
    await move(plant.officer, 'dismiss', vent, { reason });
  };
  expect(await afterOutage(calledOff)).toEqual([]);
});

test('the people on offer start with me, the last chosen and the department, with their load', async () => {
  await plant.hazard('assigned');
  await plant.hazard('closed');
  server.clock.advance(8 * DAY);
  await plant.hazard('rectifying');
  const query = { lastId: plant.rectifier.id, departmentId: plant.workshop.id };
  const { items } = await plant.officer.call(hazardApi.candidates, { query });
  expect(items.slice(0, 4)).toMatchObject([
    { id: plant.officer.id, openHazards: 0 },
    { id: plant.rectifier.id, openHazards: 2, overdueHazards: 1 },
    { departmentId: plant.workshop.id },
    { departmentId: plant.workshop.id },
  ]);
});

test('people are found by pinyin, whole or by initials', async () => {
  for (const name of ['孙维修', '曾志', '吕布']) await plant.add(name, ['worker']);
  for (const route of [hazardApi.candidates, peopleApi.list]) {
    const found = async (q) =>
      (await plant.officer.call(route, { query: { q } })).items.map(({ name }) => name);
    expect(await Promise.all(['SWX', 'sunwei', 'zz', 'lvbu', 'xws'].map(found))).toEqual([
      ['孙维修'],
      ['孙维修'],
      ['曾志'],
      ['吕布'],
      [],
    ]);
  }
});
