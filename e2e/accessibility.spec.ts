import { accountApi } from '@safety/domain/accounts/api';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { deviceApi } from '@safety/domain/devices/api';
import { feedApi } from '@safety/domain/devices/feed-api';
import { examApi, questionApi, sittingApi } from '@safety/domain/exams/api';
import { gridApi } from '@safety/domain/grid/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { taskApi, templateApi } from '@safety/domain/inspections/api';

import type { TestServer } from '../server/src/__tests__/support/server';
import { apiClient } from '../server/src/client/api-client';
import { CAST, DISTRICT_CAST } from '../server/src/demo/cast';
import { demoPassword } from '../server/src/demo/plant';
import { seedDemo } from '../server/src/demo/seed';
import { everyRoute } from './support/accessibility/routes';
import { visitorAt } from './support/accessibility/visitor';
import { describeHazard } from './support/evidence';
import { expect, test } from './support/fixtures';
import { DESKTOP } from './support/viewports';

async function signIn(server: TestServer, { phone }: { phone: string }) {
  const password = demoPassword(server);
  const body = { login: phone, password };
  const client = apiClient(server.url, await server.anonymous.call(accountApi.signIn, { body }));
  const firstId = async (list, query = {}): Promise<string> =>
    (await (await client.send(list, { query })).json()).items[0].id;
  return { ...client, ...(await client.call(accountApi.me)), phone, password, firstId };
}

// One test, since the demo takes longer to make than any dozen screens take to examine.
test('every screen passes axe in light and dark, takes a gloved tap, and holds large text', async ({
  server,
  open,
}) => {
  test.setTimeout(30 * 60_000);
  const unseen = new Set(everyRoute());

  async function arrive(person, address: string, screen: string) {
    const visitor = visitorAt(await open(person, address));
    await expect(visitor.part(screen)).toBeVisible();
    /** `id` fills the route's blank, and `sheets` are the buttons that open one each. */
    async function see(
      route: string,
      { id = '', query = '', sheets = [] as string[], empty = false } = {},
    ) {
      unseen.delete(route);
      await visitor.visit(route.replace(/\[\w+\]/, id) + query, { empty });
      for (const button of sheets) await visitor.peek(button);
    }
    return { ...visitor, see };
  }

  await test.step('a stranger', async () => {
    const { page, see } = await arrive(null, '/', 'sign-in-screen');
    // It draws nothing, and has just led here.
    unseen.delete('/');
    await see('/setup', { query: new URL((await server.setupLink())!).search });
    await see('/sign-in', { sheets: ['server-address'] });
    await see('/join');
    await page.close();
  });

  const now = server.clock.now();
  await seedDemo(server, { now, set: server.clock.set });
  server.clock.set(now);
  const admin = await signIn(server, CAST.admin);
  const officer = await signIn(server, CAST.officer);
  const gridOfficer = await signIn(server, DISTRICT_CAST.gridOfficer);

  await test.step('a grid officer', async () => {
    const { page, see } = await arrive(gridOfficer, '/', 'tasks-screen');
    const { cells } = await gridOfficer.call(gridApi.overview);
    const raised = (await gridOfficer.call(gridApi.raised)).items[0]!;
    await see('/grid');
    await see('/grid/cells/[id]', { id: cells[0]!.id });
    await see('/grid/enterprises/[id]', { id: raised.enterpriseId });
    await see('/grid/hazards/[id]', { id: raised.id, sheets: ['move-dismiss'] });
    await see('/grid/raise/[id]', { id: raised.enterpriseId });
    await see('/cells', { sheets: [`edit-cell-${cells[0]!.name}`] });
    await see('/cells/import');
    await page.close();
  });

  await test.step('a safety officer', async () => {
    const { page, part, look, peek, see } = await arrive(officer, '/', 'tasks-screen');
    await see('/tasks', { sheets: ['open-menu', 'scan'] });
    await see('/tasks/[id]', {
      id: await officer.firstId(taskApi.agenda),
      sheets: ['reassign-round'],
    });
    await see('/tasks/[id]', { id: await officer.firstId(taskApi.list, { state: 'done' }) });
    await see('/scan/[id]', { id: 'unknown', empty: true });
    await see('/inbox');

    await see('/exams');
    const exam = { params: { id: await officer.firstId(sittingApi.assigned) }, body: {} };
    const { id } = await officer.call(sittingApi.start, exam);
    await see('/attempts/[id]', { id });

    await see('/report', { sheets: ['field-area-id'] });
    await peek('take-photo', async () => {
      await part('camera-shutter').click();
      await expect(part('camera-done')).toBeEnabled();
      await look();
    });
    await describeHazard(page, 'Loose guard', '泵房');
    await page.route('**/api/media', (route) => route.abort());
    await part('form-submit').click();
    await expect(part('receipt-screen')).toBeVisible();
    unseen.delete('/outbox/[id]');
    await look();
    await see('/outbox');
    await see('/hazards', { sheets: ['open-filters'] });
    await page.close();
  });

  await test.step('an admin', async () => {
    const { page, peek, see } = await arrive(admin, '/', 'tasks-screen');
    const hazard = (query) => admin.firstId(hazardApi.list, query);
    await see('/hazards/[id]', {
      id: await hazard({ state: 'reported' }),
      sheets: ['evidence-0', 'move-dismiss'],
    });
    await peek('move-assign', () => peek('field-assignee-id'));
    await see('/hazards/[id]', {
      id: await hazard({ state: 'rectifying', level: 'major' }),
      sheets: ['move-plan', 'move-extend', 'move-regrade'],
    });
    await see('/hazards/[id]', {
      id: await hazard({ state: 'awaiting_acceptance' }),
      sheets: ['move-accept', 'move-reject'],
    });

    const device = await admin.firstId(deviceApi.list);
    await see('/devices/[id]', { id: device, sheets: ['maintenance', 'retire-device'] });
    await see('/devices/[id]/edit', { id: device });
    await see('/live/[id]', { id: device });
    const { key } = await admin.call(deviceApi.register, { body: { name: 'Gas', area: 'Cellar' } });
    await server.anonymous.call(feedApi.alarms, {
      headers: { authorization: `Bearer ${key}` },
      body: { type: 'gas', value: 40 },
    });
    await see('/alarms/[id]', { id: await admin.firstId(alarmApi.list), sheets: ['acknowledge'] });

    const exam = await admin.firstId(examApi.list);
    await see('/exam-setup/[id]', { id: exam });
    await see('/exam-setup/[id]/edit', { id: exam });
    await see('/questions/[id]', { id: await admin.firstId(questionApi.list) });
    await see('/tasks/templates/[id]', { id: await admin.firstId(templateApi.list) });
    await see('/tasks/all', { sheets: ['open-filter'] });

    await see('/audit', { sheets: ['open-filters'] });
    await see('/audit', { query: '?view=day' });
    await see('/audit', { query: '?view=integrity' });
    await see('/admin/people/[id]', { id: officer.id, sheets: ['deactivate'] });
    await see('/admin/departments', { sheets: ['add'] });
    await see('/settings', { sheets: ['change-password', 'stand-in', 'theme'] });
    await see('/operator', { sheets: ['add', 'reset-password'] });
    await see('/operator/placement/[orgId]', { id: admin.memberships[0]!.orgId });
    await see('/+not-found', { empty: true });

    expect(
      [...unseen].filter((route) => route.includes('[')),
      'routes that this test must be given an id for',
    ).toEqual([]);
    for (const route of unseen) await see(route);

    await page.setViewportSize(DESKTOP);
    await see('/dashboard');
    await see('/devices');
    await see('/hazards', { sheets: ['open-filters'] });
  });
});
