import { afterAll, beforeAll, expect, test } from 'vitest';

import { STRANGERS } from './support/access';
import { attempt, cases, createCast, eventsByPeople, guarded, nameOf } from './support/every-route';
import { startServer } from './support/server';

let server, plant, people;
beforeAll(async () => {
  server = await startServer();
  ({ plant, people } = await createCast(server));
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
  // WeChat's domain verification file is the one route outside /api.
  expect(server.http.hasRoute({ method: 'GET', url: '/MP_verify_:rest' })).toBe(true);
  expect(mounted).toHaveLength(server.endpoints.length + 1);
});

test.each(guarded.map((each) => [nameOf(each.endpoint), each]))('%s', async (_, each) => {
  const { endpoint, allowed, triedElsewhere } = each;
  const build = async (name) => each.request?.({ server, plant, people, actor: people[name] });
  const request = await build(allowed[0]);
  const before = await eventsByPeople(server, plant);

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
  expect(await eventsByPeople(server, plant)).toEqual(before);

  for (const name of triedElsewhere ? [] : allowed) {
    const { status, text } = await attempt(people[name], endpoint, await build(name));
    expect(status, `${name}: ${text}`).toBeLessThan(300);
  }
});
