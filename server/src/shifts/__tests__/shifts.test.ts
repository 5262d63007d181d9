import { HOUR } from '@safety/domain/common/time';
import { dashboardApi } from '@safety/domain/dashboard/api';
import { offeredAt, roundsAt } from '@safety/domain/inspections/agenda';
import { taskApi } from '@safety/domain/inspections/api';
import { obligationApi } from '@safety/domain/obligations/api';
import { calendarApi, shiftApi } from '@safety/domain/shifts/api';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { START, startServer } from '../../__tests__/support/server';
import { createTemplate, editTemplate, roundsOf, walk } from '../../inspections/__tests__/support';
import { createCrews, ON_DUTY } from './support';

let server, plant, crews;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(START);
  plant = await createPlant(server);
  crews = await createCrews(plant);
});

/** A day of March 2027 and a time in Shanghai. The tests start on Wednesday the 10th at 09:00. */
const march = (time: string) => Date.parse(`2027-03-${time.replace(' ', 'T')}+08:00`);
async function passTo(time: string) {
  server.clock.set(march(time));
  await server.sweep();
}
const keyOf = ({ id }) => id.split('_2027-03-')[1];
const listed = async (person) =>
  (await person.call(taskApi.agenda)).items.map((round) => `${keyOf(round)} ${round.state}`);
const onDuty = async (time: string, departmentId?) => {
  const query = { at: new Date(march(time)).toISOString(), departmentId };
  return (await plant.officer.call(shiftApi.onDuty, { query })).items.map(({ name }) => name);
};
const swap = (kind, first, second, day = '2027-03-10') =>
  plant.officer.call(shiftApi.createSwap, {
    body: { day, kind, firstId: first.id, secondId: second.id },
  });
async function told({ id }, event) {
  const alerts = server.db.selectFrom('alerts').select('userId').distinct();
  const rows = await alerts.where('subjectId', '=', id).where('event', '=', event).execute();
  return Object.keys(plant).filter((part) => rows.some(({ userId }) => userId === plant[part].id));
}

describe('who is on duty', () => {
  test('changes with the shift, and a night runs past midnight', async () => {
    expect(await onDuty('10 19:59')).toEqual(['Wen Worker', 'Ray Rectifier']);
    expect(await onDuty('10 20:00')).toEqual(['Bo Bystander']);
    expect(await onDuty('11 07:59', plant.workshop.id)).toEqual(['Bo Bystander']);
    expect(await onDuty('11 07:59', plant.warehouse.id)).toEqual([]);
  });

  test('follows a swap for the whole of that night, until it is cancelled', async () => {
    const { id } = await swap('people', plant.worker, plant.bystander);
    expect(await onDuty('10 12:00')).toEqual(['Bo Bystander', 'Ray Rectifier']);
    expect(await onDuty('11 03:00')).toEqual(['Wen Worker']);
    expect(await onDuty('11 21:00')).toEqual(['Bo Bystander']);
    await plant.officer.call(shiftApi.cancelSwap, { params: { id } });
    await swap('crews', crews.days, crews.nights);
    expect(await onDuty('11 03:00')).toEqual(['Wen Worker', 'Ray Rectifier']);
    await refused(swap('people', plant.worker, plant.rectifier), 400, 'swap_changes_nothing');
    await refused(swap('crews', crews.days, crews.nights, '2027-03-08'), 400, 'swap_is_over');
  });
});

describe('a two-hourly round for whoever is on duty', () => {
  const hourly = (more = {}) =>
    createTemplate(plant, { ...ON_DUTY, recurrence: 'hourly', ...more });

  test('is listed for the shift at work, and recorded under whoever walks it', async () => {
    const [round] = await roundsOf(plant, await hourly());
    expect(await listed(plant.worker)).toEqual(['10T0800 pending']);
    expect(await listed(plant.bystander)).toEqual([]);
    expect((await plant.worker.call(obligationApi.mine)).items).toMatchObject([{ id: round.id }]);
    await refused(walk(plant.otherHead, round, START), 404, 'not_found');
    expect(await walk(plant.rectifier, round, START)).toMatchObject({
      crewName: 'Crew A',
      run: { byName: 'Ray Rectifier' },
    });
    expect(await listed(plant.worker)).toEqual(['10T0800 done']);
    const query = { assigneeId: plant.rectifier.id };
    expect((await plant.leader.call(taskApi.list, { query })).items).toHaveLength(1);
  });

  test('reminds the crew, is missed by it, and passes to the next shift for one period', async () => {
    server.clock.set(march('10 18:30'));
    const [round] = await roundsOf(plant, await hourly({ remindMinutes: 15 }));
    await passTo('10 19:44');
    expect(await told(round, 'round_due_soon')).toEqual([]);
    await passTo('10 19:45');
    expect(await told(round, 'round_due_soon')).toEqual(['worker', 'rectifier']);
    await passTo('10 20:00');
    expect(await told(round, 'round_overdue')).toEqual(['head', 'rectifier']);
    expect(await listed(plant.bystander)).toEqual(['10T1800 overdue', '10T2000 pending']);
    expect(await listed(plant.worker)).toEqual(['10T1800 overdue']);

    await swap('crews', crews.days, crews.nights);
    const { departments } = await plant.leader.call(dashboardApi.get);
    const [blamed] = departments.flatMap(({ overdueBy }) => overdueBy);
    expect(blamed).toEqual({ assigneeId: crews.days.id, name: 'Crew A', count: 1 });
    const query = { assigneeId: blamed.assigneeId, state: 'overdue' };
    expect((await plant.leader.call(taskApi.list, { query })).items).toMatchObject([
      { id: round.id },
    ]);

    await walk(
      plant.worker,
      { ...round, id: round.id.replace('T1800', 'T2000') },
      march('10 20:00'),
    );
    await passTo('10 22:00');
    expect(await listed(plant.worker)).toEqual(['10T2200 pending', '10T2000 done']);
  });

  test('is worked out by a phone that is offline across midnight, and counts when it arrives', async () => {
    const template = await hourly();
    const agenda = await plant.bystander.call(taskApi.agenda);
    const timetable = { timeZone: 'Asia/Shanghai', roster: agenda.roster };
    const offline = (at) =>
      offeredAt(roundsAt(agenda, at, timetable), plant.bystander.id, at, timetable);
    const [missed, round] = offline(march('11 00:30'));
    expect([keyOf(missed), keyOf(round), round.crewName]).toEqual(['10T2200', '11T0000', 'Crew B']);
    expect(offline(march('11 10:30'))).toEqual([]);

    await passTo('11 09:00');
    await plant.officer.call(shiftApi.updateCrew, {
      params: crews.nights,
      body: { memberIds: [] },
    });
    expect(await walk(plant.bystander, round, march('11 00:40'))).toMatchObject({ late: false });
    expect(await roundsOf(plant, template)).toHaveLength(13);
  });

  test('can be given to one person, who is told', async () => {
    const [round] = await roundsOf(plant, await hourly());
    const body = { assigneeId: plant.otherHead.id };
    await plant.officer.call(taskApi.reassign, { params: { id: round.id }, body });
    expect(await told(round, 'round_assigned')).toEqual(['otherHead']);
    expect(await listed(plant.worker)).toEqual([]);
    expect(await listed(plant.otherHead)).toEqual(['10T0800 pending']);
  });

  test('is refused for a department that no crew covers', () =>
    refused(hourly({ departmentId: plant.warehouse.id }), 400, 'nobody_on_duty'));
});

describe('a round each shift', () => {
  test('for one crew skips the shifts that it is off, and keeps the crew in use', async () => {
    const body = { recurrence: 'shift', assignTo: 'crew', crewId: crews.nights.id, graceHours: 0 };
    const template = await createTemplate(plant, body);
    expect(template).toMatchObject({ assigneeId: null, nextRound: '2027-03-10T2000' });
    await passTo('11 21:00');
    expect((await roundsOf(plant, template)).map(keyOf)).toEqual(['10T2000', '11T2000']);
    const archive = { params: crews.nights, body: { archived: true } };
    await refused(plant.officer.call(shiftApi.updateCrew, archive), 409, 'still_in_use');
    const shifts = { body: { shifts: [crews.day] } };
    await refused(plant.officer.call(shiftApi.setShifts, shifts), 409, 'still_in_use');
  });

  test('follows new shift times from the next shift on, and an edit doubles none', async () => {
    const template = await createTemplate(plant, { ...ON_DUTY, recurrence: 'shift' });
    const shifts = [
      { ...crews.day, to: '18:00' },
      { ...crews.night, from: '18:00' },
    ];
    await plant.officer.call(shiftApi.setShifts, { body: { shifts } });
    await editTemplate(plant, template, { title: 'Patrol' });
    await passTo('10 18:00');
    expect((await roundsOf(plant, template)).map(keyOf)).toEqual(['10T0800', '10T1800']);
  });

  test('is kept when an offline phone walked it by the old shift times', async () => {
    const template = await createTemplate(plant, { ...ON_DUTY, recurrence: 'shift' });
    const agenda = await plant.bystander.call(taskApi.agenda);
    for (const from of ['19:00', '18:00']) {
      const shifts = [crews.day, { ...crews.night, from }];
      await plant.officer.call(shiftApi.setShifts, { body: { shifts } });
    }
    await passTo('11 09:00');
    const walkedAt = march('11 01:00');
    const timetable = { timeZone: 'Asia/Shanghai', roster: agenda.roster };
    const round = roundsAt(agenda, walkedAt, timetable).find((each) => keyOf(each) === '10T2000');
    expect(await walk(plant.bystander, round, walkedAt)).toMatchObject({
      id: round.id,
      state: 'done',
      late: false,
      crewName: 'Crew B',
    });
    const invented = { ...round, id: `${template.id}_2027-03-10T2100` };
    await refused(walk(plant.bystander, invented, walkedAt), 404, 'not_found');
  });
});

describe('the calendar', () => {
  test('is filled in for a known year, once, and says which year is missing', async () => {
    const fill = (year) => plant.admin.call(calendarApi.fill, { body: { year } });
    const { entries, missingYears } = await fill(2026);
    expect(entries).toContainEqual({
      kind: 'holiday',
      name: '春节',
      from: '2026-02-15',
      to: '2026-02-23',
    });
    expect(entries).toContainEqual({
      kind: 'workday',
      name: '春节',
      from: '2026-02-28',
      to: '2026-02-28',
    });
    expect((await fill(2026)).entries).toEqual(entries);
    expect(missingYears).toEqual([2027]);
    await refused(fill(2099), 400, 'holidays_unknown');
  });

  test('decides the days of a working-day round, also when it is edited at the last moment', async () => {
    const template = await createTemplate(plant, { workingDaysOnly: true });
    const everyDay = await createTemplate(plant);
    await passTo('12 09:00');
    const entries = [
      { kind: 'workday', name: '', from: '2027-03-14', to: '2027-03-14' },
      { kind: 'holiday', name: '', from: '2027-03-15', to: '2027-03-15' },
      { kind: 'shutdown', name: 'Overhaul', from: '2027-03-16', to: '2027-03-17' },
    ];
    const saved = await plant.admin.call(calendarApi.set, {
      body: { restWeekdays: [6, 7], entries },
    });
    expect(saved.missingYears).toEqual([]);
    server.clock.advance(6 * 24 * HOUR);
    await server.sweep();
    expect((await roundsOf(plant, template)).map(keyOf)).toEqual(['10', '11', '12', '14', '18']);
    expect(await roundsOf(plant, everyDay)).toHaveLength(9);
  });
});
