import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { AccessCase } from './access';
import { addPerson, createOrganisation, createPlant } from './plant';

const SOURCES = join(import.meta.dirname, '../..');

export const cases: AccessCase[] = [];
for (const path of readdirSync(SOURCES, { recursive: true, encoding: 'utf8' }).sort()) {
  if (path.endsWith('access-cases.ts')) cases.push(...(await import(join(SOURCES, path))).cases);
}
export const nameOf = ({ method, path }) => `${method} ${path}`;

export const guarded = cases.filter((each) => 'allowed' in each);

/** The standing plant, and everyone whom the table names. */
export async function createCast(server) {
  const operator = await createOrganisation(server, { name: 'Host' });
  const outsider = await createOrganisation(server, { name: 'Rival' });
  const district = await createOrganisation(server, { name: 'District', type: 'government' });
  const gridOfficer = await addPerson(server, district, 'Gail Grid', ['grid_officer', 'admin']);
  const plant = await createPlant(server);
  const people = { ...plant.people, operator, outsider, gridOfficer };
  await plant.hazard('closed');
  return { plant, people };
}

export const eventsByPeople = (server, plant) =>
  server.db
    .selectFrom('auditEvents')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('orgId', '=', plant.orgId)
    .where('actorId', 'is not', null)
    .execute();

export async function attempt(client, endpoint, request, headers = {}) {
  const response = await client.send(endpoint, { ...request, headers });
  if (response.headers.get('content-type')?.includes('json')) {
    return { status: response.status, text: await response.text() };
  }
  await response.body?.cancel();
  return { status: response.status, text: '' };
}
