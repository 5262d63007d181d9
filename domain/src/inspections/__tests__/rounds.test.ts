import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '../../common/time';
import { EMPTY_ROSTER } from '../../shifts/roster';
import { offeredAt, roundsAt } from '../agenda';
import { labelIn, labelLink } from '../labels';
import { judgeRun, timeWalked } from '../run';
import { SCHEDULE_DEFAULTS } from '../schedule-fields';

const TIMETABLE = { timeZone: 'Asia/Shanghai', roster: EMPTY_ROSTER };
const template = {
  ...SCHEDULE_DEFAULTS,
  assigneeId: 'me',
  crewIds: [],
  id: 't',
  recurrence: 'daily',
  dueTime: '17:00',
  graceHours: 2,
  nextPeriod: '2027-03-11',
};
const listed = (rounds, now) =>
  offeredAt(rounds, 'me', now, TIMETABLE).map(({ id, state }) => [id, state]);

test("a phone that has been offline for days offers today's round and the newest overdue one", () => {
  const now = Date.parse('2027-03-14T00:10+08:00');
  const rounds = roundsAt({ items: [], crewRounds: [], templates: [template] }, now, TIMETABLE);
  expect(listed(rounds, now)).toEqual([
    ['t_2027-03-13', 'overdue'],
    ['t_2027-03-14', 'pending'],
  ]);

  const completedAt = new Date(now).toISOString();
  rounds[2] = { ...rounds[2], state: 'done', late: true, completedAt };
  expect(listed(rounds, now)).toEqual([
    ['t_2027-03-14', 'pending'],
    ['t_2027-03-13', 'done'],
  ]);
});

test('a round is overdue from the end of its grace period', () => {
  const limit = Date.parse('2027-03-11T19:00+08:00');
  const stateAt = (now) =>
    roundsAt({ items: [], crewRounds: [], templates: [template] }, now, TIMETABLE)[0].state;
  expect([stateAt(limit - 1), stateAt(limit)]).toEqual(['pending', 'overdue']);
});

test.each([
  ['in time, and received after the limit', 9, 9, 30, [9, false, false]],
  ['after the limit', 10, 10, 10, [10, true, false]],
  ['by a clock a day out that the app corrected', 9, 33, 30, [9, false, true]],
  ['before the round began', -20, -20, 12, [12, true, true]],
  ['in the future', 33, 33, 9, [9, false, true]],
])('a run finished %s', (_, finished, device, received, [counted, late, clockSuspect]) => {
  const times = {
    finishedAt: finished * HOUR,
    deviceTime: device * HOUR + MINUTE,
    receivedAt: received * HOUR,
  };
  expect(judgeRun({ beganAt: 0, overdueAt: 10 * HOUR }, times)).toEqual({
    completedAt: counted * HOUR,
    late,
    clockSuspect,
  });
});

test('a label is read under any server name, and other codes are not', () => {
  const area = { kind: 'area', id: 'area-1' } as const;
  const item = { kind: 'equipment', id: 'item-1' } as const;
  expect(labelIn(labelLink('https://safety.example', area))).toEqual(area);
  expect(labelIn(labelLink('https://safety.example', item))).toEqual(item);
  expect(labelIn(labelLink(null, item))).toEqual(item);
  expect(labelIn('http://10.0.0.8:8080/scan/area-1')).toEqual(area);
  for (const other of ['area-1', 'https://safety.example/join?code=1', 'WIFI:S:/scan/x']) {
    expect(labelIn(other)).toBeNull();
  }
});

test('the time that a round took leaves out the weeks for which it was put aside', () => {
  const run = { startedAt: '2027-03-10T01:00:00Z', finishedAt: '2027-03-29T01:10:00Z' };
  const marks = ['2027-03-29T01:00:00Z', '2027-03-10T01:01:00Z'].map((markedAt) => ({ markedAt }));
  expect(timeWalked(run, marks)).toBe(11 * MINUTE);
});
