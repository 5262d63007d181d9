import { HOUR } from '@safety/domain/common/time';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { START, startServer } from '../../__tests__/support/server';
import { isPostgres } from '../../platform/db/dialect';
import { auditRow } from '../listeners';
import { findEvents } from '../search';

const PIECES = [
  ...['配电', '电箱', '箱门', '灭火器', '火', '𠮷', '3号', '，'],
  ...['Fire', 'ＦＩＲＥ', 'firewall', 'exit', 'É', 'ß', 'İ', 'internationally', 'internationalism'],
  ...['H-2027-0042', '42', '００４２', '1004', '㎡', '½', '🔥', 'Σ', 'ок'],
  ...['%', '_', '!', '"', "'", '\\', '*', '-', ' ', ' ', ' OR '],
];
const PEOPLE = [1, 2, 3].map((n) => `00000000-0000-4000-8000-00000000000${n}`);
const DEPARTMENTS = ['d1', 'd2', 'd3'];

const text = fc.array(fc.constantFrom(...PIECES), { maxLength: 7 }).map((all) => all.join(''));
const instant = fc
  .oneof(
    fc.nat(30 * HOUR),
    fc.nat(40_000).map((hours) => hours * HOUR),
  )
  .map((ms) => START + ms);
const sometimes = (arbitrary, nil?) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(nil) }, arbitrary);

const anyEvent = fc.record({
  orgId: fc.constantFrom('ours', 'ours', 'ours', 'theirs'),
  now: instant,
  userId: fc.constantFrom(null, ...PEOPLE),
  entity: fc.constantFrom('user', 'area'),
  entityId: fc.constantFrom(...PEOPLE),
  departmentId: fc.constantFrom(null, ...DEPARTMENTS),
  areaId: fc.constantFrom(null, 'a1', 'a2'),
  subject: text,
  note: text,
  assigneeId: sometimes(fc.constantFrom(...PEOPLE)),
});

/** Any stretch of text that events could hold, cut anywhere. */
const query = fc
  .tuple(fc.array(fc.constantFrom(...PIECES), { maxLength: 2 }), fc.nat(3), fc.nat(20))
  .map(([pieces, start, length]) => [...pieces.join('')].slice(start % 3, start + length).join(''));

const anyCriteria = fc.record({
  q: query,
  entity: sometimes(fc.constantFrom('user', 'area')),
  action: sometimes(fc.constantFrom('update', 'update', 'create')),
  actorId: sometimes(fc.constantFrom(...PEOPLE)),
  personId: sometimes(fc.constantFrom(...PEOPLE)),
  departmentIds: sometimes(fc.subarray(DEPARTMENTS)),
  areaId: sometimes(fc.constant('a1')),
  during: sometimes(fc.tuple(instant, instant)),
});

// The rule in plain words, sharing no code with the search.
const fold = (words) => words.normalize('NFKC').toLowerCase();
const isLatin = (character = '') => /\p{Script=Latin}/u.test(character);

function holds(words, word) {
  for (let at = words.indexOf(word); at >= 0; at = words.indexOf(word, at + 1)) {
    if (!isLatin(word[0]) || !isLatin(words[at - 1])) return true;
  }
  return false;
}

function scan(event, { q, personId, departmentIds, during, ...exact }) {
  const phrase = event.entity === 'user' ? '修改了人员 edited' : '修改了区域 edited the area';
  const words = fold([event.subject, event.note, phrase].join('\n'));
  const facts = { ...event, actorId: event.userId, action: 'update' };
  const people = [event.userId, event.assigneeId, event.entity === 'user' && event.entityId];
  return (
    event.orgId === 'ours' &&
    fold(q)
      .split(/\s+/)
      .every((word) => holds(words, word)) &&
    Object.entries(exact).every(([key, value]) => value === undefined || facts[key] === value) &&
    (!personId || people.includes(personId)) &&
    (!departmentIds || departmentIds.includes(event.departmentId)) &&
    (!during || (event.now >= during[0] && event.now < during[1]))
  );
}

let server;
const stored = [];

beforeAll(async () => {
  server = await startServer();
  // The index works in bands of ids, so the events lie in clumps across the edges of several.
  for (const [firstId, count] of [
    [1, 100],
    [64_000, 2000],
    [300_000, 100],
  ]) {
    const events = fc
      .sample(anyEvent, count)
      .map((event, n) => ({ ...event, id: firstId + n * 2 }));
    stored.unshift(...events.toReversed());
    await server.services.commit(
      events.map(({ id, orgId, now, userId, note, assigneeId, ...event }) => {
        const author = { orgId, now, userId, name: null };
        const write = auditRow(`${event.entity}.update`, {
          author,
          ...event,
          detail: { note, assigneeId },
        });
        return { ...write, row: { ...write.row, id } };
      }),
    );
  }
  if (isPostgres(server.db)) await sql`analyze`.execute(server.db);
});
afterAll(() => server.close());

async function idsFound(criteria, below, limit) {
  return (await findEvents(server.db, 'ours', criteria, { below, limit })).map(({ id }) => id);
}

test('indexed search returns exactly what a plain scan does', async () => {
  const anyBound = fc.oneof(fc.constant(1e9), fc.integer({ min: 63_000, max: 69_000 }));
  let withResults = 0;
  await fc.assert(
    fc.asyncProperty(anyCriteria, anyBound, fc.constantFrom(3, 51, 201), async (...search) => {
      const [criteria, below, limit] = search;
      const expected = stored.filter((event) => event.id < below && scan(event, criteria));
      if (expected.length > 0) withResults++;
      expect(await idsFound(...search)).toEqual(expected.slice(0, limit).map(({ id }) => id));
    }),
    { seed: 20270106, numRuns: 400 },
  );
  expect(withResults).toBeGreaterThan(100);
});

test('a word that is in every event is paged to the end with none lost', async () => {
  const found = [];
  for (let page; (page = await idsFound({ q: '修改' }, found.at(-1) ?? 1e9, 200)).length > 0;) {
    found.push(...page);
  }
  expect(found).toEqual(stored.filter(({ orgId }) => orgId === 'ours').map(({ id }) => id));
});
