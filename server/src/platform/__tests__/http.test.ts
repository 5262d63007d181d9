import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { organisationApi } from '@safety/domain/organisations/api';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createOrganisation } from '../../__tests__/support/plant';
import { createInstallation, START, startServer } from '../../__tests__/support/server';
import { respond } from '../http/routes';

let server, admin, webDir;
beforeAll(async () => {
  webDir = mkdtempSync(join(tmpdir(), 'safety-web-'));
  writeFileSync(join(webDir, 'index.html'), '<title>App</title>');
  server = await startServer({ webDir });
  admin = await createOrganisation(server);
});
afterAll(() => server.close().then(() => rmSync(webDir, { recursive: true })));

const send = (path, body, type = 'application/json') =>
  fetch(`${server.url}${path}`, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      authorization: `Bearer ${admin.tokens.token}`,
      'content-type': type,
      'accept-language': 'en',
    },
    body,
  });

test.each(
  [
    ['/api/nothing', undefined, 404, 'not_found'],
    ['/api/hazards/%00', undefined, 404, 'not_found'],
    ['/api/hazards/%E0%A4%A', undefined, 400, 'bad_request'],
    ['/api/hazards?limit=0', undefined, 400, 'invalid_input'],
    ['/api/departments', '{"name":', 400, 'bad_request'],
    ['/api/departments', '', 400, 'invalid_input'],
    ['/api/departments', '[]', 400, 'invalid_input'],
    ['/api/departments', '{"name":"a\\u0000b"}', 400, 'invalid_input'],
    ['/api/departments', '{"name":"a\\ud800"}', 400, 'invalid_input'],
    ['/api/departments', `{"name":"${'a'.repeat(2 ** 20)}"}`, 413, 'too_large'],
  ].map(([path, body, ...rest]) => [path, body?.slice(0, 24), body, ...rest]),
)('%s with %s is refused with a code', async (path, _, body, status, code) => {
  const response = await send(path, body);
  expect([response.status, await response.json()]).toMatchObject([status, { code }]);
});

test('bad input is named by its field', async () => {
  expect(await (await send('/api/departments', '{"name":" "}')).json()).toEqual({
    code: 'invalid_input',
    field: 'name',
    message: 'name: This is required',
  });
});

test('any screen address gives the web app, under a strict policy', async () => {
  const response = await send('/hazards/some-id');
  expect(await response.text()).toBe('<title>App</title>');
  expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
  expect((await send('/_expo/missing.js')).status).toBe(404);
});

test("answers carry the server's time, and are never cached", async () => {
  const { headers } = await send('/api/health');
  expect([headers.get('x-server-time'), headers.get('cache-control')]).toEqual([
    String(START),
    'no-store',
  ]);
});

test('OpenAPI describes every route', async () => {
  const { paths } = await (await send('/api/openapi.json')).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(server.endpoints.length);
  const { schema } = paths['/api/hazards/{id}/reject'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['reason']);
});

test('a write cannot be declared without an audit event or a reason for having none', () => {
  expect(() => respond(organisationApi.createDepartment, () => ({}))).toThrow(/unaudited/);
});

test('bad settings are named, and data from a newer version is refused', async () => {
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  const env = { PORT: 'eighty', PUBLIC_URL: 'plant.example' };
  await expect(startServer({ installation, env })).rejects.toThrow(/PORT[^]*PUBLIC_URL/);
  const older = await startServer({ installation });
  await sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(older.db);
  await older.close();
  await expect(startServer({ installation })).rejects.toThrow(/newer version/);
});
