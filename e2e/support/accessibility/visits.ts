import { expect } from '@playwright/test';
import { checklistApi } from '@safety/domain/checklists/api';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { deviceApi } from '@safety/domain/devices/api';
import { feedApi } from '@safety/domain/devices/feed-api';
import { equipmentApi } from '@safety/domain/equipment/api';
import { examApi, questionApi, sittingApi } from '@safety/domain/exams/api';
import { gridApi } from '@safety/domain/grid/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { taskApi, templateApi } from '@safety/domain/inspections/api';
import { shiftApi } from '@safety/domain/shifts/api';
import { teamApi } from '@safety/domain/teams/api';

import type { TestServer } from '../../../server/src/__tests__/support/server';
import { CAST, DISTRICT_CAST } from '../../../server/src/demo/cast';
import { type DemoPerson, signInToDemo } from '../demo';
import { describeHazard } from '../evidence';
import type { visitorAt } from './visitor';

export interface Visit {
  route: string;
  /** Fills the route's blank. */
  id?: (person: DemoPerson, server: TestServer) => Promise<string> | string;
  query?: string;
  /** The buttons that open a sheet each. */
  sheets?: string[];
  empty?: boolean;
  desktop?: boolean;
  /** Whatever else is to be looked at from there. */
  more?: (visitor: ReturnType<typeof visitorAt>) => Promise<unknown>;
}

const first = (list, query?) => (person: DemoPerson) => person.firstId(list, query);
const firstCell = async ({ call }: DemoPerson) => (await call(gridApi.overview)).cells[0]!;
const enterprise = async ({ call }: DemoPerson) =>
  (await call(gridApi.raised)).items[0]!.enterpriseId;

async function newAttempt({ call, firstId }: DemoPerson) {
  const exam = { params: { id: await firstId(sittingApi.assigned) }, body: {} };
  return (await call(sittingApi.start, exam)).id;
}

async function newAlarm({ call, firstId }: DemoPerson, server: TestServer) {
  const { key } = await call(deviceApi.register, { body: { name: 'Gas', area: 'Cellar' } });
  await server.anonymous.call(feedApi.alarms, {
    headers: { authorization: `Bearer ${key}` },
    body: { type: 'gas', value: 40 },
  });
  return firstId(alarmApi.list);
}

async function queueAReport({ page, part, look, peek, visit }: ReturnType<typeof visitorAt>) {
  await peek('take-photo', async () => {
    await part('camera-shutter').click();
    await expect(part('camera-done')).toBeEnabled();
    await look();
  });
  await describeHazard(page, 'Loose guard', '泵房');
  await page.route('**/api/hazards', (route) => route.abort());
  await part('form-submit').click();
  await expect(part('saved-offline-screen')).toBeVisible();
  await look();
  await visit('/outbox');
}

/** Examined on the way to something else, or by a stranger on an empty server. */
export const SEEN_ELSEWHERE = ['/', '/setup', '/sign-in', '/join', '/outbox', '/outbox/[id]'];

/** Screens that need a person, an id or more than a look. The admin visits every other route. */
export const TOURS: { name: string; by: { phone: string }; visits: Visit[] }[] = [
  {
    name: 'the grid',
    by: DISTRICT_CAST.gridOfficer,
    visits: [
      { route: '/grid' },
      { route: '/grid/cells/[id]', id: async (person) => (await firstCell(person)).id },
      { route: '/grid/enterprises/[id]', id: enterprise },
      { route: '/grid/hazards/[id]', id: first(gridApi.raised), sheets: ['move-dismiss'] },
      { route: '/grid/raise/[id]', id: enterprise },
      {
        route: '/cells',
        more: async ({ page, peek }) =>
          peek(
            (await page
              .getByTestId(/^edit-cell-/)
              .first()
              .getAttribute('data-testid'))!,
          ),
      },
      { route: '/cells/import' },
    ],
  },
  {
    name: "a safety officer's day",
    by: CAST.officer,
    visits: [
      { route: '/tasks', sheets: ['open-menu', 'scan'] },
      { route: '/tasks/[id]', id: first(taskApi.agenda), sheets: ['reassign-round'] },
      { route: '/tasks/[id]', id: first(taskApi.list, { state: 'done' }) },
      { route: '/tasks/[id]', id: first(taskApi.list, { flagged: true }), sheets: ['countersign'] },
      { route: '/tasks/teams/[id]', id: first(teamApi.list), sheets: ['sign-team'] },
      { route: '/scan/[id]', id: () => 'unknown', empty: true },
      { route: '/inbox' },
      { route: '/exams' },
      { route: '/attempts/[id]', id: newAttempt },
      { route: '/report', sheets: ['field-area-id'], more: queueAReport },
      { route: '/hazards', sheets: ['open-filters'] },
    ],
  },
  {
    name: 'hazards',
    by: CAST.admin,
    visits: [
      {
        route: '/hazards/[id]',
        id: first(hazardApi.list, { state: 'reported' }),
        sheets: ['evidence-0', 'move-dismiss'],
        more: ({ peek }) => peek('move-assign', () => peek('field-assignee-id')),
      },
      {
        route: '/hazards/[id]',
        id: first(hazardApi.list, { state: 'rectifying', level: 'major' }),
        sheets: [
          'move-plan',
          'move-extend',
          'move-regrade',
          'move-correct',
          'move-comment',
          'move-nudge',
          'move-disclose',
        ],
      },
      {
        route: '/hazards/[id]',
        id: first(hazardApi.list, { state: 'awaiting_acceptance' }),
        sheets: ['move-accept', 'move-reject'],
      },
      { route: '/dashboard' },
      { route: '/dashboard', desktop: true },
      { route: '/hazards', sheets: ['open-filters'], desktop: true },
    ],
  },
  {
    name: 'devices, exams and rounds',
    by: CAST.admin,
    visits: [
      {
        route: '/devices/[id]',
        id: first(deviceApi.list),
        sheets: ['maintenance', 'retire-device'],
      },
      { route: '/devices/[id]/edit', id: first(deviceApi.list) },
      { route: '/live/[id]', id: first(deviceApi.list) },
      { route: '/alarms/[id]', id: newAlarm, sheets: ['acknowledge'] },
      { route: '/exam-setup/[id]', id: first(examApi.list) },
      { route: '/exam-setup/[id]/edit', id: first(examApi.list) },
      { route: '/questions/[id]', id: first(questionApi.list) },
      { route: '/tasks/templates/[id]', id: first(templateApi.list) },
      { route: '/checklists/[id]', id: first(checklistApi.list) },
      { route: '/shifts', sheets: ['add-swap'] },
      {
        route: '/shifts/crews/[id]',
        id: async (_, server) =>
          (await (await signInToDemo(server, CAST.officer)).call(shiftApi.roster)).crews[0]!.id,
      },
      { route: '/admin/calendar', sheets: ['add', 'rest-days'] },
      { route: '/tasks/all', sheets: ['open-filters'] },
      { route: '/devices' },
      { route: '/devices', desktop: true },
    ],
  },
  {
    name: 'equipment',
    by: CAST.officer,
    visits: [
      { route: '/equipment', sheets: ['open-filters'] },
      { route: '/equipment/[id]', id: first(equipmentApi.list), sheets: ['service-item'] },
      { route: '/equipment/[id]/edit', id: first(equipmentApi.list) },
      { route: '/scan/equipment/[id]', id: first(equipmentApi.list) },
    ],
  },
  {
    name: 'the record and administration',
    by: CAST.admin,
    visits: [
      { route: '/audit', sheets: ['open-filters'] },
      { route: '/audit', query: '?view=day' },
      { route: '/audit', query: '?view=integrity' },
      {
        route: '/admin/people/[id]',
        id: async (_, server) => (await signInToDemo(server, CAST.officer)).id,
        sheets: ['deactivate'],
      },
      { route: '/admin/routing', sheets: ['rule-hazard_reported', 'add-owner'] },
      { route: '/admin/departments', sheets: ['add'] },
      { route: '/settings', sheets: ['change-password', 'stand-in', 'quiet-hours', 'theme'] },
      { route: '/operator', sheets: ['add', 'reset-password'] },
      { route: '/operator/placement/[orgId]', id: ({ memberships }) => memberships[0]!.orgId },
      { route: '/+not-found', empty: true },
    ],
  },
];
