import { accountApi } from '../accounts/api';
import { authenticatorApi, signInsApi } from '../accounts/security-api';
import type { Entity } from '../audit/catalogue';
import type { Endpoint } from '../common/endpoint';
import { dashboardApi } from '../dashboard/api';
import { alarmApi } from '../devices/alarm-api';
import { deviceApi } from '../devices/api';
import { emergencyApi } from '../emergency/api';
import { equipmentApi } from '../equipment/api';
import { examApi, questionApi, sittingApi } from '../exams/api';
import { hazardApi } from '../hazards/api';
import { taskApi, templateApi } from '../inspections/api';
import { organisationApi } from '../organisations/api';
import { peopleApi } from '../organisations/people-api';
import { calendarApi, shiftApi } from '../shifts/api';
import { teamApi } from '../teams/api';
import { chainApi } from './chain-api';
import { channelApi } from './channels-api';
import { inboxApi } from './inbox-api';
import { routingApi } from './routing-api';
import { standInApi } from './stand-in-api';

/** The kind of thing that has changed, as the live stream names it. */
export type Topic = Entity | 'inbox' | 'everything';

/**
 * What each route's answer shows. A later line overrules an earlier one. A route that is not
 * listed is fetched again after any change. People, departments and areas are named everywhere,
 * so a change to them is sent as `everything`.
 */
const SHOWN: [routes: Record<string, Endpoint> | Endpoint[], topics: Topic[]][] = [
  [hazardApi, ['hazard']],
  [
    [hazardApi.assignees, hazardApi.candidates],
    ['hazard', 'user'],
  ],
  [inboxApi, ['inbox']],
  [[inboxApi.ofHazard], ['hazard', 'alert']],
  [channelApi, ['alert']],
  [equipmentApi, ['equipment', 'hazard']],
  [templateApi, ['task_template', 'equipment']],
  [[templateApi.openHazards], ['task_template', 'hazard']],
  [taskApi, ['task', 'task_template', 'equipment']],
  [[taskApi.get], ['task', 'task_template', 'equipment', 'hazard']],
  [teamApi, ['team_inspection', 'task', 'hazard']],
  [deviceApi, ['device', 'alarm']],
  [alarmApi, ['device', 'alarm', 'hazard', 'alert']],
  [[alarmApi.counts], ['alarm']],
  [dashboardApi, ['hazard', 'task', 'task_template', 'alarm', 'device', 'exam']],
  [[dashboardApi.trends], ['hazard']],
  [questionApi, ['question']],
  [examApi, ['exam', 'question']],
  [sittingApi, ['exam']],
  [emergencyApi, ['emergency']],
  [accountApi, ['user']],
  [signInsApi, ['user']],
  [authenticatorApi, ['user']],
  [peopleApi, ['user']],
  [organisationApi, []],
  [chainApi, []],
  [routingApi, []],
  [standInApi, []],
  [shiftApi, []],
  [calendarApi, []],
];

const TOPICS_BY_PATH = new Map(
  SHOWN.flatMap(([routes, topics]) =>
    Object.values(routes)
      .filter(({ method }) => method === 'GET')
      .map(({ path }) => [path, topics] as const),
  ),
);

/** Whether changes of these kinds can alter what a route answers. */
export function isAffected(path: string, changed: ReadonlySet<string>): boolean {
  const shown = TOPICS_BY_PATH.get(path);
  return !shown || changed.has('everything') || shown.some((topic) => changed.has(topic));
}
