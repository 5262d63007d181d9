import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { flag, id, nothing, pageOf, pageQuery, text } from '../common/fields';
import { periodFilter } from '../common/period';
import { hazardApi } from '../hazards/api';
import { newHazard } from '../hazards/report';
import { hazard } from '../hazards/views';
import { sortBy } from '../lists/model';
import { OUTCOMES, SEVERITIES } from './model';
import { alarm, alarmDetail, alarmWithStill } from './views';

/** `from` and `to` are the first and last day that they were raised on. */
const alarmFilter = periodFilter.safeExtend({
  /** Includes the departments beneath it. */
  departmentId: id.optional(),
  deviceId: id.optional(),
  areaId: id.optional(),
  severity: z.enum(SEVERITIES).optional(),
  type: text(40).optional(),
  outcome: z.enum(OUTCOMES).optional(),
  acknowledgedBy: id.optional(),
  /** Words in its device's name, its area, its type or its note. */
  q: text(100).optional(),
  active: flag.optional(),
  waiting: flag.optional(),
});
export type AlarmFilter = z.output<typeof alarmFilter>;

export const alarmListView = alarmFilter.safeExtend({
  sort: sortBy(['time', 'severity', 'type', 'device', 'area', 'state', 'outcome', 'acknowledger']),
});
export type AlarmListView = z.output<typeof alarmListView>;

export const alarmApi = {
  list: endpoint({
    method: 'GET',
    path: '/alarms',
    summary: 'List alarms, newest first',
    access: 'records.read',
    query: alarmListView.safeExtend(pageQuery.shape),
    response: pageOf(alarm),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/alarms/counts',
    summary: 'How many alarms are waiting to be acknowledged',
    access: 'records.read',
    response: z.object({ waiting: z.number() }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/alarms/:id',
    summary: 'One alarm with its still and timeline, also for anyone who was alerted about it',
    access: 'member',
    response: alarmDetail,
  }),
  file: endpoint({
    method: 'GET',
    path: '/alarms/:id/media/:evidenceId',
    summary: 'The still that an alarm kept',
    access: 'member',
    query: hazardApi.file.query,
    produces: 'image/jpeg',
  }),
  acknowledge: endpoint({
    method: 'POST',
    path: '/alarms/:id/acknowledge',
    summary: 'Take an alarm on, which stops its climb up the chain',
    access: 'member',
    body: z.object({ outcome: z.enum(OUTCOMES).exclude(['hazard']), note: text(1000).default('') }),
    response: alarm,
  }),
  clear: endpoint({
    method: 'POST',
    path: '/alarms/:id/clear',
    summary: 'Say that a concluded alarm is over, where its device has not',
    access: 'member',
    body: nothing,
    response: alarm,
  }),
  reportHazard: endpoint({
    method: 'POST',
    path: '/alarms/:id/hazard',
    summary: 'Report a hazard that is linked to an alarm, which also acknowledges it',
    access: 'hazard.report',
    body: newHazard,
    response: hazard,
    creates: true,
  }),
  ofHazard: endpoint({
    method: 'GET',
    path: '/hazards/:id/alarm',
    summary: 'The alarm that a hazard came from',
    access: 'member',
    response: alarmWithStill.extend({ canOpen: z.boolean() }),
  }),
  fileOfHazard: endpoint({
    method: 'GET',
    path: '/hazards/:id/alarm/media/:evidenceId',
    summary: 'The still of the alarm that a hazard came from',
    access: 'member',
    query: hazardApi.file.query,
    produces: 'image/jpeg',
  }),
};
