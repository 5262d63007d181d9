import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';

import { asText, awkwardValues } from './support/awkward';
import { attempt, cases, createCast, eventsByPeople, nameOf } from './support/every-route';
import { startServer } from './support/server';

/** Every place in a request that can hold a value: those in the schemas, and those in the example. */
function placesIn(endpoint, request) {
  const declared = (schema) =>
    Object.keys(
      (schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties) ?? {},
    );
  const within = (value, path) =>
    Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) => [
      [...path, key],
      ...within(inner, [...path, key]),
    ]);
  return [
    ...(endpoint.path.match(/(?<=:)\w+/g) ?? []).map((name) => ['params', name]),
    ...declared(endpoint.query).map((name) => ['query', name]),
    ...declared(endpoint.body).map((name) => ['body', name]),
    ...(request.form ? declared(endpoint.upload).map((name) => ['form', 'fields', name]) : []),
    ...(endpoint.body ? [['body'], ...within(request.body, ['body'])] : []),
  ];
}

function withValue(holder, [key, ...rest], value) {
  const copy = Array.isArray(holder) ? [...holder] : { ...holder };
  copy[key] = rest.length > 0 ? withValue(copy[key], rest, value) : value;
  return copy;
}

let server, plant, people;
beforeAll(async () => {
  server = await startServer();
  ({ plant, people } = await createCast(server));
});
afterAll(() => server.close());

test.each(cases.map((each) => [nameOf(each.endpoint), each]))(
  '%s never fails, and never writes what it refuses',
  async (name, each) => {
    const endpoint = server.endpoints.find((candidate) => nameOf(candidate) === name);
    const actor = people[each.allowed?.[0]] ?? server.anonymous;
    const build = async () => (await each.request?.({ server, plant, people, actor })) ?? {};
    let request = await build();
    const places = placesIn(endpoint, request);
    const values = awkwardValues(name, places.length);
    let events = await eventsByPeople(server, plant);

    for (const [index, value] of values.entries()) {
      const place = places[index % places.length];
      const sent = place[0] === 'body' ? value : asText(value);
      const { status, text } = await attempt(actor, endpoint, withValue(request, place, sent));
      const what = `${place.join('.')} = ${JSON.stringify(sent).slice(0, 60)}: ${text}`;
      expect(status, what).toBeLessThan(500);
      if (status >= 400) expect(await eventsByPeople(server, plant), what).toEqual(events);
      else if (endpoint.method !== 'GET') {
        request = await build();
        events = await eventsByPeople(server, plant);
      }
    }
    expect((await fetch(`${server.url}/api/health`)).status).toBe(200);
  },
);
