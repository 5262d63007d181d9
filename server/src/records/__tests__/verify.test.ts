import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { auditApi } from '@safety/domain/audit/api';
import { describeFinding } from '@safety/domain/audit/integrity';
import { recordsApi } from '@safety/domain/audit/records-api';
import { MINUTE } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { command } from '../../__tests__/support/command';
import { refused } from '../../__tests__/support/expectations';
import { createOrganisation, createPlant } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import {
  BEFORE_FIRST_SEAL,
  digestOf,
  entriesOf,
  journalEntriesOf,
  nextSeal,
} from '../../audit/chain';
import { eventsById, signingKey } from '../../audit/seals';
import { loadSigningKey } from '../../audit/signing';
import { isPostgres } from '../../platform/db/dialect';
import { verifyRecord } from '../verify/record';
import { edit, erase, findingAfter } from './tampering';

let installation, server, plant, rival, hazard, events, seals, photos, saved;

beforeAll(async () => {
  installation = await createInstallation();
  server = await startServer({ installation });
  plant = await createPlant(server);
  rival = await createOrganisation(server, { name: 'Rival' });
  await server.sweep();
  hazard = await plant.hazard('closed');
  await server.sweep();
  const { id } = await plant.hazard('awaiting_acceptance', { title: 'Loose guard' });
  await plant.officer.call(hazardApi.reject, { params: { id }, body: { reason: 'Still loose' } });
  saved = await plant.leader.call(recordsApi.saveCheckpoint, { body: {} });
  await server.sweep();
  const all = (table) => server.db.selectFrom(table).selectAll().where('orgId', '=', plant.orgId);
  events = await all('auditEvents').orderBy('id').execute();
  seals = await all('auditSeals').orderBy('number').execute();
  photos = await all('evidence').where('kind', '=', 'photo').execute();
});
afterAll(() => server.close().then(installation.destroy));

const step = (action) => events.find((e) => e.entityId === hazard.id && e.action === action);
const check = (options?) => verifyRecord(server.services, plant.orgId, options);

const afterTampering = (tamper, checkpoint?) =>
  findingAfter(server, plant.orgId, tamper, checkpoint);

const inChain = (query) => query.where('orgId', '=', plant.orgId);

/** Changes who accepted the hazard, and seals everything afresh. */
const rebuildWith = (key) => async (db) => {
  await edit('auditEvents', step('accept').id, { actorName: 'Someone Else' })(db);
  await inChain(db.deleteFrom('auditSeals')).execute();
  let head = BEFORE_FIRST_SEAL;
  for (const seal of seals) {
    const ids = entriesOf(seal).map(([id]) => id);
    const stored = await eventsById(db, ids);
    head = nextSeal(
      key,
      head,
      seal,
      ids.map((id) => [id, digestOf(stored.get(id))]),
      journalEntriesOf(seal),
    );
    await db.insertInto('auditSeals').values(head).execute();
  }
};

test('an untouched record is intact, with or without its checkpoint', async () => {
  const counts = { events: events.length, seals: seals.length, files: 5, hazards: 2 };
  expect(await check()).toMatchObject({ finding: null, checkpoint: null, ...counts });
  expect(await check({ checkpoint: saved })).toMatchObject({ finding: null, checkpoint: 3 });
});

test.each(['auditEvents', 'auditSeals', 'evidence', 'journal'])(
  '%s is append-only',
  async (name) => {
    const table = sql.id(name);
    const changes = [sql`update ${table} set "orgId" = 'x'`, sql`delete from ${table}`];
    if (isPostgres(server.db)) changes.push(sql`truncate ${table}`);
    for (const change of changes) {
      await expect(change.execute(server.db)).rejects.toThrow(`${name} is append-only`);
    }
  },
);

describe('with the guards dropped', () => {
  test.each([
    ['actorName', 'Someone Else'],
    ['detail', '{}'],
    ['at', 1],
    ['departmentId', null],
    ['orgId', 'elsewhere'],
  ])("editing an event's %s is caught", async (column, value) => {
    const { id } = step('assign');
    expect(await afterTampering(edit('auditEvents', id, { [column]: value }))).toMatchObject({
      problem: 'event_changed',
      which: String(id),
    });
  });

  test('the first of two changes is the one named', async () => {
    const finding = await afterTampering(async (db) => {
      await inChain(db.deleteFrom('auditSeals')).where('number', '=', 3).execute();
      await edit('auditEvents', step('report').id, { actorName: 'Nobody' })(db);
    });
    expect(describeFinding(finding).en).toBe(
      'The event “Nobody reported H-2027-0001 Blocked fire exit” of 2027-03-10 09:00:00 was changed after it was sealed.',
    );
    expect(finding.path).toBe(`/audit?entityId=${hazard.id}`);
  });

  test.each([
    ['middle', () => step('start')],
    ['end', () => events.at(-1)],
  ])('deleting an event from the %s is caught', async (_, pick) => {
    const { id } = pick();
    expect(await afterTampering(erase('auditEvents', id))).toMatchObject({
      problem: 'event_missing',
      name: { en: expect.stringMatching(/^The event after “.+” of 2027-03-10/) },
      which: String(id),
    });
  });

  test('two events that change places are caught', async () => {
    const [one, other] = [step('assign').id, step('start').id];
    const finding = await afterTampering(async (db) => {
      for (const [from, id] of [
        [one, 0],
        [other, one],
        [0, other],
      ]) {
        await edit('auditEvents', from, { id })(db);
      }
    });
    expect(finding).toMatchObject({ problem: 'event_moved', which: String(one) });
  });

  test('an event slipped in outside the seals is caught', async () => {
    const finding = await afterTampering(async (db) => {
      await db
        .insertInto('auditEvents')
        .values({ ...step('assign'), id: -5, terms: '{}' })
        .execute();
      await db.deleteFrom('unsealedEvents').execute();
    });
    expect(finding).toMatchObject({ problem: 'event_unsealed', which: '-5' });
  });

  test.each([
    ['seal_missing', (db) => db.deleteFrom('auditSeals')],
    ['seal_broken', (db) => db.updateTable('auditSeals').set({ entries: 'not a list' })],
    ['seal_broken', (db) => db.updateTable('auditSeals').set({ hash: seals[0].hash })],
    ['seal_unsigned', (db) => db.updateTable('auditSeals').set({ sealedAt: 1 })],
  ])('%s', async (problem, change) => {
    const tamper = (db) => inChain(change(db)).where('number', '=', 2).execute();
    expect(await afterTampering(tamper)).toMatchObject({ problem, which: '2' });
  });

  test('cutting off the newest events with their seals is caught by a saved checkpoint', async () => {
    const cut = async (db) => {
      await inChain(db.deleteFrom('auditSeals')).where('number', '>', 2).execute();
      await inChain(db.deleteFrom('auditEvents')).where('id', '>', seals[1].lastEventId).execute();
    };
    expect(await afterTampering(cut, saved)).toMatchObject({ problem: 'checkpoint_ahead' });
  });

  test('a chain rebuilt without the key is caught', async () => {
    const otherKey = await loadSigningKey(join(installation.env.DATA_DIR, 'elsewhere'));
    expect(await afterTampering(rebuildWith(otherKey))).toMatchObject({ problem: 'seal_unsigned' });
  });

  test('a chain rebuilt with the key is caught only by a saved checkpoint', async () => {
    const rebuild = rebuildWith(await signingKey(server.services));
    expect(await afterTampering(rebuild)).toBeNull();
    expect(await afterTampering(rebuild, saved)).toMatchObject({ problem: 'checkpoint_differs' });
  });

  test('a checkpoint that was edited proves nothing', async () => {
    const { finding } = await check({ checkpoint: { ...saved, events: 1 } });
    expect(finding.problem).toBe('checkpoint_invalid');
  });

  test('a row pointed at another file is caught', async () => {
    const repoint = edit('evidence', photos[0].id, { sha256: 'f'.repeat(64) });
    expect(await afterTampering(repoint)).toMatchObject({ problem: 'evidence_differs' });
  });

  test('a photo added to a hazard without an event is caught', async () => {
    const extra = { ...photos[0], id: 'extra', sha256: 'f'.repeat(64) };
    expect(
      await afterTampering((db) => db.insertInto('evidence').values(extra).execute()),
    ).toMatchObject({
      problem: 'row_added',
      name: { en: expect.stringContaining('evidence file ffffffff') },
    });
  });

  test('a deleted hazard is caught', async () => {
    expect(await afterTampering(erase('hazards', hazard.id))).toMatchObject({
      problem: 'hazard_missing',
    });
  });
});

async function swapPhoto() {
  const [path, other] = await Promise.all(
    photos.map(({ sha256 }) => server.services.files.localPath(sha256)),
  );
  const original = readFileSync(path);
  onTestFinished(() => writeFileSync(path, original));
  copyFileSync(other, path);
  return path;
}

test('a swapped photo and a lost one are caught', async () => {
  const path = await swapPhoto();
  const clue = expect.stringContaining(photos[0].sha256);
  expect((await check()).finding).toMatchObject({ problem: 'file_changed', clue });
  rmSync(path);
  expect((await check()).finding).toMatchObject({ problem: 'file_missing', clue });
});

test('the files of an event that is not sealed yet are checked too', async () => {
  const { media } = await plant.leader.call(hazardApi.get, {
    params: { id: (await plant.hazard('reported')).id },
  });
  const path = await server.services.files.localPath(media[0].sha256);
  const original = readFileSync(path);
  onTestFinished(() => writeFileSync(path, original));
  writeFileSync(path, 'another picture');
  expect(await server.db.selectFrom('unsealedEvents').selectAll().execute()).not.toEqual([]);
  expect((await check()).finding).toMatchObject({ problem: 'file_changed', clue: media[0].sha256 });
});

test('the command reports each organisation, and its exit code tells the result', async () => {
  const file = join(installation.env.DATA_DIR, 'saved.json');
  writeFileSync(file, JSON.stringify(saved));
  const run = (...args) => command(['verify', ...args], installation.env).finished;
  const intact = await run('--checkpoint', file);
  expect(intact.stdout).toMatch(/Riverside Works .*: intact\. .* 6 files.* Matches checkpoint 3/);
  expect(intact.status).toBe(0);

  await swapPhoto();
  const [swapped, foreign] = await Promise.all([
    run(),
    run('--checkpoint', file, '--org', rival.orgId),
  ]);
  expect(swapped.stdout).toMatch(/Riverside Works .*: FAILED\. .* evidence file that was changed/);
  expect(swapped.stdout).toContain(`的证据文件被替换。\n  /audit?entityId=${hazard.id}`);
  expect(swapped.stdout).toMatch(/Rival .*: intact/);
  expect(swapped.status).toBe(2);
  expect(foreign).toMatchObject({ status: 1, stderr: expect.stringContaining('another organi') });
}, 60_000);

test("a leader's check runs as a job, and its result goes on record", async () => {
  const start = (person, body = {}) => person.call(recordsApi.verify, { body });
  await refused(start(rival, { checkpoint: saved }), 400, 'foreign_checkpoint');
  expect(await start(plant.leader, { checkpoint: saved })).toMatchObject({ report: null });
  await server.sweep();
  const { verification, sealed } = await plant.admin.call(recordsApi.integrity);
  expect(verification).toMatchObject({
    askerName: 'Lee Leader',
    report: { finding: null, checkpoint: saved.number },
  });
  expect(sealed.events).toBeGreaterThanOrEqual(events.length);
  const { items } = await plant.admin.call(auditApi.search, { query: { action: 'verify' } });
  expect(items).toMatchObject([{ actorId: plant.leader.id, detail: { intact: true } }]);
});

test('a check that a crash cut short blocks another, and starts again by itself', async () => {
  const leased = { finishedAt: null, report: null, runAt: server.clock.now() + MINUTE };
  await server.db.updateTable('verifications').set(leased).execute();
  await refused(plant.admin.call(recordsApi.verify, { body: {} }), 409, 'verification_running');
  server.clock.advance(MINUTE);
  await server.sweep();
  expect((await plant.admin.call(recordsApi.integrity)).verification.report.finding).toBeNull();
});
