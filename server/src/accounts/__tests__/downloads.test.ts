import { paperApi } from '@safety/domain/audit/paper-api';
import { DOWNLOAD_LIFETIME, downloadApi } from '@safety/domain/common/download-api';
import { importTemplateApi } from '@safety/domain/imports/api';
import { labelApi } from '@safety/domain/inspections/api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const labels = { route: labelApi.sheet.path, name: 'labels.pdf' };
const linkTo = async (person, body) =>
  server.url + (await person.call(downloadApi.link, { body })).url;
const startOf = async (response) => (await response.text()).slice(0, 2);

test('an address gives its file with no headers, under the name that was asked for', async () => {
  const body = { route: importTemplateApi.staff.path, name: '../人员\r\n(1).xlsx' };
  const response = await fetch(await linkTo(plant.admin, body));
  expect(response.headers.get('content-disposition')).toBe(
    `attachment; filename*=UTF-8''--${encodeURIComponent('人员')}--%281%29.xlsx`,
  );
  expect(await startOf(response)).toBe('PK');
});

test('it carries parameters and a query, takes a long name, and can be followed twice', async () => {
  const { id } = await plant.officer.call(paperApi.start, { body: { kind: 'ledger' } });
  await server.sweep();
  const ledger = { route: paperApi.file.path, params: { id }, name: '台账'.repeat(100) };
  const url = await linkTo(plant.officer, ledger);
  expect([await startOf(await fetch(url)), await startOf(await fetch(url))]).toEqual(['PK', 'PK']);
  const sheet = await linkTo(plant.officer, { ...labels, query: { areaId: plant.area.id } });
  expect(await startOf(await fetch(sheet))).toBe('%P');
});

test('what the route would refuse is refused when the address is asked for', async () => {
  const answer = async (person, body) => {
    const response = await person.send(downloadApi.link, { body });
    return [response.status, typeof (await response.json()).message];
  };
  expect(await answer(plant.worker, labels)).toEqual([403, 'string']);
  const missing = { ...labels, route: paperApi.file.path, params: { id: 'none' } };
  expect(await answer(plant.officer, missing)).toEqual([404, 'string']);
  for (const route of ['/hazards', '/inbox/stream', '/metrics', downloadApi.file.path]) {
    expect(await answer(plant.admin, { ...labels, route }), route).toEqual([404, 'string']);
  }
});

test('a sheet of invite codes is given again only to the admin who made it', async () => {
  const other = await plant.add('Second Admin', ['admin']);
  const body = { name: 'New Hand', phone: '13900001234', roles: ['worker'] };
  await plant.admin.call(peopleApi.invite, {
    body: { ...body, departmentId: plant.workshop.id },
    headers: { 'idempotency-key': 'person' },
  });
  const headers = { 'idempotency-key': 'sheet' };
  const { pdf, key } = await plant.admin.call(peopleApi.codeSheet, { body: {}, headers });
  const sheet = { route: peopleApi.codeSheetFile.path, params: { key }, name: 'a.pdf' };
  const saved = await fetch(await linkTo(plant.admin, sheet));
  expect(Buffer.from(await saved.arrayBuffer()).toString('base64')).toBe(pdf);

  expect((await other.send(downloadApi.link, { body: sheet })).status).toBe(404);
  const params = { key: 'person' };
  expect((await plant.admin.send(peopleApi.codeSheetFile, { params })).status).toBe(404);
});

test('an address stops working when altered, when its holder leaves, and in time', async () => {
  const officer = await plant.add('Leaving Officer', ['safety_officer']);
  const [leavers, url] = [await linkTo(officer, labels), await linkTo(plant.officer, labels)];
  expect((await fetch(url.replace('link=', 'link=A'))).status).toBe(403);

  await plant.admin.call(handoverApi.deactivate, { params: { id: officer.id }, body: {} });
  expect([401, 403]).toContain((await fetch(leavers)).status);

  expect((await fetch(url)).status).toBe(200);
  server.clock.advance(DOWNLOAD_LIFETIME);
  expect(await (await fetch(url)).json()).toMatchObject({ code: 'download_expired' });
});
