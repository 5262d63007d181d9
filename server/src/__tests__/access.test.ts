import { afterAll, beforeAll, expect, test } from 'vitest';

import { type AccessCase, STRANGERS } from './support/access';
import { addPerson, createOrganisation, createPlant } from './support/plant';
import { startServer } from './support/server';

const cases: AccessCase[] = Object.values(
  import.meta.glob('../**/__tests__/*access-cases.ts', { eager: true, import: 'cases' }),
).flat();
const nameOf = ({ method, path }) => `${method} ${path}`;

let server, plant, people;
beforeAll(async () => {
  server = await startServer();
  const operator = await createOrganisation(server, { name: 'Host' });
  const outsider = await createOrganisation(server, { name: 'Rival' });
  const district = await createOrganisation(server, { name: 'District', type: 'government' });
  const gridOfficer = await addPerson(server, district, 'Gail Grid', ['grid_officer', 'admin']);
  plant = await createPlant(server);
  people = { ...plant.people, operator, outsider, gridOfficer };
  await plant.hazard('closed');
});
afterAll(() => server.close());

test('every route is in the table, and is open only if the table says so', () => {
  const open = (each) => 'open' in each;
  expect(cases.map((each) => [nameOf(each.endpoint), open(each)]).sort()).toEqual(
    server.endpoints.map((endpoint) => [nameOf(endpoint), endpoint.access === 'public']).sort(),
  );
  const mounted = server.http
    .printRoutes({ commonPrefix: false })
    .match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);
  expect(mounted).toHaveLength(server.endpoints.length);
});

const eventsByPeople = () =>
  server.db
    .selectFrom('auditEvents')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('orgId', '=', plant.orgId)
    .where('actorId', 'is not', null)
    .execute();

async function attempt(client, endpoint, request, headers = {}) {
  const response = await client.send(endpoint, { ...request, headers });
  if (response.headers.get('content-type')?.includes('json')) {
    return { status: response.status, text: await response.text() };
  }
  await response.body?.cancel();
  return { status: response.status, text: '' };
}

const guarded = cases.filter((each) => 'allowed' in each);

test.each(guarded.map((each) => [nameOf(each.endpoint), each]))('%s', async (_, each) => {
  const { endpoint, allowed, triedElsewhere } = each;
  const build = async (name) => each.request?.({ server, plant, people, actor: people[name] });
  const request = await build(allowed[0]);
  const before = await eventsByPeople();

  expect((await attempt(server.anonymous, endpoint, request)).status).toBe(401);
  for (const name of Object.keys(people).filter((other) => !allowed.includes(other))) {
    const inPlant = await attempt(people[name], endpoint, request, { 'x-org-id': plant.orgId });
    expect([403, 404], `${name}: ${inPlant.text}`).toContain(inPlant.status);
    if (!STRANGERS.includes(name)) continue;
    // In their own organisation they may use the route, but must reach nothing of the plant.
    const atHome = await attempt(people[name], endpoint, request);
    if (endpoint.path.includes(':')) expect([403, 404], name).toContain(atHome.status);
    expect(atHome.status, name).toBeLessThan(500);
    for (const { id } of [plant.workshop, plant.area, ...Object.values(plant.people)]) {
      expect(atHome.text, name).not.toContain(id);
    }
  }
  expect(await eventsByPeople()).toEqual(before);

  for (const name of triedElsewhere ? [] : allowed) {
    const { status, text } = await attempt(people[name], endpoint, await build(name));
    expect(status, `${name}: ${text}`).toBeLessThan(300);
  }
});
