import { auditApi } from '@safety/domain/audit/api';
import { detailLines } from '@safety/domain/audit/details';
import { factName } from '@safety/domain/audit/facts';
import { describeFinding } from '@safety/domain/audit/integrity';
import { paperApi } from '@safety/domain/audit/paper-api';
import { recordsApi } from '@safety/domain/audit/records-api';
import { hazardApi } from '@safety/domain/hazards/api';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { photoBytes, uploadForm } from '../../__tests__/support/media';
import { createOrganisation, createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { addDevice } from '../../devices/__tests__/support';
import { move } from '../../hazards/__tests__/support';
import { createTemplate, roundsOf, walk } from '../../inspections/__tests__/support';
import { planTeam } from '../../inspections/__tests__/team-support';
import { JOURNALLED, JOURNALLED_TABLES } from '../../platform/db/journalled';
import { update, updateAll } from '../../platform/db/writes';
import { verifyRecord } from '../verify/record';
import { dropGuards, edit, erase, findingAfter } from './tampering';

let server, plant, rival, hazard, round;
/** One row of each table. */
const samples = Object.create(null);

beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
  rival = await createOrganisation(server, { name: 'Rival' });
  const { fields } = uploadForm(await photoBytes()).form;
  hazard = await plant.hazard('closed', { media: undefined, evidence: [fields] });
  const correction = { category: 'plant', reason: 'Misfiled' };
  await move(plant.officer, 'correct', await plant.hazard(), correction);
  [round] = await roundsOf(plant, await createTemplate(plant));
  await walk(plant.worker, round, server.clock.now());
  await planTeam(plant);
  const device = await addDevice(server, plant);
  for (const value of [30, 32.5]) await device.alarm({ type: 'gas', value });
  await server.sweep();
  // Again, to seal what the first one's sweeps wrote.
  await server.sweep();
  for (const table of JOURNALLED_TABLES) {
    samples[table] = await server.db.selectFrom(table).selectAll().executeTakeFirstOrThrow();
  }
  samples.tasks = await server.db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', round.id)
    .executeTakeFirstOrThrow();
  samples.alerts = await server.db
    .selectFrom('alerts')
    .selectAll()
    .where((eb) => eb.and({ subjectId: hazard.id, userId: plant.head.id, channel: 'push' }))
    .executeTakeFirstOrThrow();
});
afterAll(() => server.close());

const afterTampering = (tamper) => findingAfter(server, plant.orgId, tamper);
const finding = async () => (await verifyRecord(server.services, plant.orgId)).finding;

test('what the server wrote is intact, and is counted', async () => {
  const report = await verifyRecord(server.services, plant.orgId);
  expect(report).toMatchObject({ finding: null, hazards: 2, rounds: 3, alarms: 1 });
  expect(report.alerts).toBeGreaterThan(5);
});

describe.each(JOURNALLED_TABLES)('%s', (table) => {
  test('a change to any column is caught and has a name, or the column says why not', async () => {
    const { columns } = (await server.db.introspection.getTables()).find((t) => t.name === table);
    const row = samples[table];
    const [missed, unnamed] = [[], []];
    for (const { name, dataType } of columns) {
      if (JOURNALLED[table].ignored[name]) continue;
      const forged = /text/i.test(dataType) ? `${row[name] ?? ''}x` : (row[name] ?? 0) + 1000;
      if (!(await afterTampering(edit(table, row.id, { [name]: forged })))) missed.push(name);
      if (!factName(table, name)) unnamed.push(name);
    }
    expect({ missed, unnamed }).toEqual({ missed: [], unnamed: [] });
    const names = columns.map(({ name }) => name);
    expect(names).toEqual(expect.arrayContaining(Object.keys(JOURNALLED[table].ignored)));
  }, 60_000);

  test('a deleted row is caught', async () => {
    const { problem } = await afterTampering(erase(table, samples[table].id));
    expect(['row_missing', 'hazard_missing', 'evidence_differs']).toContain(problem);
  });

  test('an inserted row is caught', async () => {
    const unique = {
      ordinal: 7,
      number: 'H-7',
      attempt: 7,
      sha256: 'f',
      periodStart: '2020-01-01',
    };
    const row = { ...samples[table], id: 'forged' };
    for (const name in { ...unique, activeType: null }) if (name in row) row[name] = unique[name];
    const found = await afterTampering((db) => db.insertInto(table).values(row).execute());
    expect(found.problem).toBe('row_added');
  });
});

test("an attempt added under another organisation's id is caught", async () => {
  const row = { ...samples.rectifications, id: 'forged', attempt: 2, orgId: rival.orgId };
  const found = await afterTampering((db) => db.insertInto('rectifications').values(row).execute());
  expect(found).toMatchObject({ problem: 'row_added', path: `/hazards/${hazard.id}` });
});

describe('a failure names the fact, both values and the screen', () => {
  const forging = (table, values) => afterTampering(edit(table, samples[table].id, values));

  test('of a hazard', async () => {
    const found = await forging('hazards', { title: '小问题' });
    expect(describeFinding(found)).toEqual({
      zh: '隐患“H-2027-0001 Blocked fire exit”被绕过系统修改。标题：封存的是“Blocked fire exit”，被改为“小问题”。',
      en: 'Hazard “H-2027-0001 Blocked fire exit” was changed outside the system. Title: sealed as “Blocked fire exit”, changed to “小问题”.',
    });
    expect(found.path).toBe(`/hazards/${hazard.id}`);
  });

  test('of a person, a sum, a time and a part of a list', async () => {
    const said = async (table, values) => describeFinding(await forging(table, values)).en;
    expect(await said('hazards', { assigneeId: plant.head.id })).toContain(
      'Assignee: sealed as “Ray Rectifier”, changed to “Hugh Head”.',
    );
    expect(await said('rectifications', { costFen: 100 })).toContain(
      'attempt 1 was changed outside the system. Cost: sealed as “¥120.50”, changed to “¥1.00”.',
    );
    expect(await said('alerts', { openedAt: server.clock.now() })).toMatch(
      /the alert to Hugh Head .* Opened: sealed as “\(empty\)”, changed to “2027-03-10 09:00:00”/,
    );
    const results = samples.tasks.results.replace('"ok":true', '"ok":false');
    expect(await said('tasks', { results })).toMatch(
      /^Round “Fire round 2027-03-10” .* Results › 1 › Result: sealed as “OK”, changed to “Not OK”/,
    );
  });

  test('of values that are absurd or very long', async () => {
    const { difference } = await forging('alarms', { lastAt: 9e15 });
    expect(difference.found.en).toBe('9000000000000000');
    const long = await forging('hazards', { description: '假'.repeat(5000) });
    expect(long.difference.found.zh).toBe(`${'假'.repeat(200)}…`);
  });
});

describe('the journal itself', () => {
  const lastEntry = (db) =>
    db
      .selectFrom('journal')
      .selectAll()
      .where('subjectId', '=', samples.alarms.id)
      .orderBy('id', 'desc')
      .executeTakeFirstOrThrow();

  test('cannot be edited, added to, repeated or cut', async () => {
    const { id, ...entry } = await lastEntry(server.db);
    const content = JSON.stringify({ changes: [] });
    const adding = (row) => (db) => db.insertInto('journal').values(row).execute();
    for (const tamper of [
      edit('journal', id, { content }),
      adding({ ...entry, content, mac: 'x' }),
      adding(entry),
    ]) {
      expect(await afterTampering(tamper)).toMatchObject({ problem: 'journal_forged' });
    }
    expect(await afterTampering(erase('journal', id))).toMatchObject({
      problem: 'journal_missing',
    });
  });

  test('agrees with text that holds half of an emoji', async () => {
    const { id } = samples.alarms;
    await server.services.commit([update('alarms', { id }, { note: 'cut \ud83d' })]);
    expect(await finding()).toBeNull();
  });

  test('keeps up with changes made during a check', async () => {
    const { id } = samples.alarms;
    let checking = true;
    const writers = ['a', 'b'].map(async (name) => {
      for (let n = 0; checking && n < 200; n++) {
        await server.services.commit([updateAll('alarms', { id }, { note: name + n })]);
      }
    });
    const found = await finding().finally(() => (checking = false));
    await Promise.all(writers);
    expect([found, await finding()]).toEqual([null, null]);
  });
});

describe('on a server of its own', () => {
  async function scene(state) {
    const own = await startServer();
    onTestFinished(() => own.close());
    const people = await createPlant(own);
    const { id } = await people.hazard(state);
    await own.sweep();
    await dropGuards(own.db);
    return {
      own,
      people,
      params: { id },
      forge: (values) => edit('hazards', id, values)(own.db),
      found: async () => (await verifyRecord(own.services, people.orgId)).finding,
    };
  }

  test('an honest step does not make good the forgery that it writes over', async () => {
    const { people, params, forge, found } = await scene('assigned');
    await forge({ assigneeId: people.bystander.id });
    const body = { assigneeId: people.worker.id, reason: 'Nearer' };
    await people.officer.call(hazardApi.reassign, { params, body });
    expect((await found()).difference).toMatchObject({
      sealed: { en: 'Ray Rectifier' },
      found: { en: 'Bo Bystander' },
    });
  });

  test('nor one beside it, even if that is then undone', async () => {
    const { people, params, forge, found } = await scene('assigned');
    await forge({ category: 'other' });
    await people.rectifier.call(hazardApi.start, { params, body: {} });
    expect(await found()).toMatchObject({ problem: 'row_differs', clue: 'category' });
    await forge({ category: 'fire' });
    expect(await found()).toMatchObject({ problem: 'row_was_altered' });
  });

  test('a pack is refused over a forgery, and both it and a check put that on record', async () => {
    const { own, people, params, forge } = await scene('closed');
    const { leader } = people;
    async function pack() {
      const { id } = await leader.call(paperApi.start, {
        body: { kind: 'pack', hazardId: params.id, language: 'en' },
      });
      await own.sweep();
      return leader.call(paperApi.get, { params: { id } });
    }
    const words = 'Title: sealed as “Blocked fire exit”, changed to “Nothing much”.';

    await forge({ title: 'Nothing much' });
    expect(await pack()).toMatchObject({
      state: 'failed',
      failure: expect.stringContaining(words),
    });
    await leader.call(recordsApi.verify, { body: {} });
    await own.sweep();
    const { items } = await leader.call(auditApi.search, {
      query: { entity: 'record', q: 'Nothing much' },
    });
    expect(items.map(({ action }) => action)).toEqual(['verify', 'refuse_paper']);
    for (const event of items) {
      expect(detailLines(event, 'en').at(-1).value).toContain(words);
      expect(detailLines(event, 'zh').at(-1).value).toContain('标题：封存的是');
    }

    await forge({ title: 'Blocked fire exit' });
    expect((await pack()).state).toBe('ready');
    await own.db.deleteFrom('auditEvents').where('action', '=', 'start').execute();
    expect((await pack()).failure).toContain('has had an event deleted');
    await own.db.deleteFrom('alerts').where('userId', '=', people.head.id).execute();
    expect((await pack()).failure).toMatch(/the alert to Hugh Head .* was deleted/);
  });
});
